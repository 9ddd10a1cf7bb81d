import { MINUTE, SECOND } from '@docvault/protocol';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { setAppState } from './support/appState';

import { AppLock } from '~/components/shell/AppLock';
import { setAppLock, useAppLock } from '~/services/appLock';
import { session } from '~/services/session';
import { loadPreferences, usePreferences } from '~/stores/preferences';

const mockPhone = { hasScreenLock: true, recognises: true };

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => (mockPhone.hasScreenLock ? 3 : 0),
  authenticateAsync: async () =>
    mockPhone.recognises ? { success: true } : { success: false, error: 'user_cancel' },
}));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('~/services/appSwitcher', () => ({ hideFromAppSwitcher: () => () => {} }));

const isOpen = () => screen.queryByText('My papers') !== null;

async function coldStart() {
  usePreferences.setState(usePreferences.getInitialState());
  useAppLock.setState(useAppLock.getInitialState());
  await loadPreferences();
  await mount();
}

async function mount() {
  render(
    <AppLock>
      <Text>My papers</Text>
    </AppLock>
  );
  await act(async () => {});
}

async function leaveFor(ms: number) {
  await act(async () => setAppState('background'));
  expect(isOpen()).toBe(false);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);
  await act(async () => setAppState('active'));
  clock.mockRestore();
}

beforeEach(() => {
  Object.assign(mockPhone, { hasScreenLock: true, recognises: true });
  usePreferences.setState({ appLock: false });
  session.state.setState({ phase: 'signedIn' });
});

test('with the lock on, the app opens only once the phone recognises its owner', async () => {
  await setAppLock(true);
  mockPhone.recognises = false;
  await coldStart();
  expect(isOpen()).toBe(false);

  mockPhone.recognises = true;
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Unlock' })));
  expect(isOpen()).toBe(true);
});

test.each([
  ['half a minute', 30 * SECOND, true],
  ['two minutes', 2 * MINUTE, false],
  ['a while, with the clock set back', -MINUTE, false],
])('away for %s', async (_name, ms, staysOpen) => {
  await setAppLock(true);
  await coldStart();
  mockPhone.recognises = false;
  await leaveFor(ms);
  expect(isOpen()).toBe(staysOpen);
});

test('screens that the system destroyed in the background come back with a way to unlock', async () => {
  await setAppLock(true);
  await coldStart();
  mockPhone.recognises = false;
  await act(async () => setAppState('background'));
  screen.unmount();
  setAppState('active');
  await mount();
  expect(isOpen()).toBe(false);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeTruthy();
});

test('a stranger cannot turn the lock off', async () => {
  await setAppLock(true);
  mockPhone.recognises = false;
  await setAppLock(false);
  expect(usePreferences.getState().appLock).toBe(true);
});

test('a phone with no screen lock cannot turn it on, and is never shut out', async () => {
  await setAppLock(true);
  Object.assign(mockPhone, { hasScreenLock: false, recognises: false });
  await coldStart();
  expect(isOpen()).toBe(true);
  await expect(setAppLock(true)).rejects.toMatchObject({ code: 'noScreenLock' });
});
