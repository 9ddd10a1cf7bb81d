import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import NewPaperScreen from '~/app/papers/new';

const mockAdd = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'lease.pdf', uri: 'file:///lease.pdf' }] }),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-router', () => ({ useNavigation() {}, useFocusEffect() {} }));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('~/utils/navigation');
jest.mock('~/hooks/account/useAccount', () => ({ useAccount() {} }));
jest.mock('~/services/papers', () => ({ paperDraftsOf: () => ({ add: mockAdd }) }));

const press = (name: string | RegExp) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a denied camera is explained and leads to the settings, and a file can still be chosen', async () => {
  render(<NewPaperScreen />);
  await press(/Take a photo/);
  await press(/settings/i);
  expect(openSettings).toHaveBeenCalled();

  await press(/Choose a file/);
  await press('Save');
  expect(mockAdd).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'lease.pdf' }),
    { expiresOn: null },
    'Papers'
  );
});
