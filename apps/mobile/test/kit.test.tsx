import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DateField, Sheet } from '~/components/common';

const mockOpenDialog = jest.fn(() => new Promise(() => {}));

// The libraries' own JavaScript runs here, since that is where both faults would lie.
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@react-native-community/datetimepicker')
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options) => mockOpenDialog(options),
  dismiss: async () => true,
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({})
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({})
);
jest.mock('react-native-actions-sheet', () => jest.requireActual('react-native-actions-sheet'));
jest.mock('react-native-reanimated', () => {
  const same = (value) => value;
  return {
    View: require('react-native').View,
    Easing: { in: same },
    useSharedValue: (value) => require('react').useRef({ value, removeListener() {} }).current,
    useAnimatedStyle: (style) => style(),
    createAnimatedComponent: same,
    runOnUI: same,
    withSpring: same,
    withTiming: same,
  };
});
jest.mock('react-native-gesture-handler', () => {
  const gesture = new Proxy({}, { get: () => () => gesture });
  return { Gesture: gesture, GestureDetector: () => null };
});
jest.mock('expo-router', () => ({}));

const Paper = (props) => <PaperProvider settings={{ icon: () => null }} {...props} />;
const wait = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a sheet that is taken off the screen leaves Back as it found it', async () => {
  const listeners = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const onClose = jest.fn();
  const sheet = (visible: boolean) => (
    <Sheet visible={visible} title="Actions" onClose={onClose}>
      {null}
    </Sheet>
  );
  async function open() {
    screen.rerender(sheet(true));
    await wait();
    const layout = { x: 0, y: 0, width: 390, height: 844 };
    const [outermost] = screen.UNSAFE_root.findAll(({ props }) => props.onLayout);
    act(() => outermost!.props.onLayout({ nativeEvent: { layout } }));
    expect(listeners.size).toBeGreaterThan(0);
  }

  render(sheet(false), { wrapper: Paper });
  await open();
  screen.rerender(sheet(false));
  await wait();
  expect(listeners.size).toBe(0);
  expect(onClose).not.toHaveBeenCalled();

  await open();
  act(() => listeners.forEach((listener) => listener()));
  await wait();
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('an open date picker is left alone when its form is drawn again', async () => {
  const field = () => <DateField label="Expires" value={null} onChange={() => {}} />;
  const handedToTheSystem = () =>
    Platform.OS === 'android'
      ? mockOpenDialog.mock.calls.flat()
      : screen.root
          .findAll(({ type }) => type === 'RNDateTimePicker')
          .map(({ props }) => props.date);

  render(field(), { wrapper: Paper });
  fireEvent.press(screen.getByRole('button', { name: /Expires/ }));
  const first = handedToTheSystem();
  expect(first).toHaveLength(1);
  await wait();
  screen.rerender(field());
  expect(handedToTheSystem()).toEqual(first);
});
