import { emptyLogin } from '@docvault/core/passwords';
import type { Vault } from '@docvault/core/vault';
import { MINUTE } from '@docvault/protocol';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import Toast from 'react-native-toast-message';

import { signUp } from './support/account';
import { setAppState } from './support/appState';
import { secureStore } from './support/secureStore';

import { LoginDetail } from '~/components/vault/LoginDetail';
import { VaultGate } from '~/components/vault/VaultGate';
import { en } from '~/locales/en';
import { watchForAutoLock } from '~/services/autoLock';
import { session } from '~/services/session';
import { vaultOf } from '~/services/vault';
import { showMenu, useOverlays } from '~/stores/overlays';
import { useVaultView } from '~/stores/vaultView';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));

const PASSWORD = 'l’été à Noël gêne';
const login = { ...emptyLogin, name: 'Library', username: 'reader-0042', password: 'quiet-please' };
const { errors, master, unlock } = en.vault;
const patiently = { timeout: 30_000 };

let vault: Vault;
let id: string;

beforeEach(async () => {
  const account = await signUp();
  watchForAutoLock(account);
  vault = vaultOf(account);
  await vault.setUp(PASSWORD);
  id = await vault.save(login);
  await vault.sync();
});

afterEach(async () => {
  jest.restoreAllMocks();
  secureStore.broken = false;
  await session.signOut();
});

const Paper = (props) => <PaperProvider settings={{ icon: () => null }} {...props} />;

async function showLogin() {
  render(
    <VaultGate>
      <LoginDetail id={id} />
    </VaultGate>,
    { wrapper: Paper }
  );
  await act(vault.sync);
}

/** Whether the login is in the tree at all, even out of sight. */
const isMounted = () => JSON.stringify(screen.toJSON()).includes(login.username);

async function unlockWithPassword() {
  fireEvent.changeText(screen.getByLabelText(master.label), PASSWORD);
  fireEvent.press(screen.getByRole('button', { name: unlock.submit }));
  await screen.findByText(login.username, {}, patiently);
  await act(vault.sync);
}

async function expectNothingInPlainStorage() {
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const keys = [...secureStore.entries].flatMap(([name, { value }]) =>
    name.endsWith('Key') ? [JSON.parse(value).key] : [value]
  );
  expect(stored).toContain(id);
  for (const secret of [login.name, login.username, login.password, PASSWORD, ...keys])
    expect(stored).not.toContain(secret);
}

describe('biometric unlock', () => {
  beforeEach(async () => {
    await vault.setBiometrics(true);
    vault.lock();
    secureStore.prompts = 0;
  });

  test('a cancelled prompt leaves the vault locked, is not repeated, and can be tried again', async () => {
    secureStore.prompt = 'cancel';
    await showLogin();
    await screen.findByText(errors.biometricsFailed);
    // The prompt itself makes an iOS app inactive.
    for (const status of ['inactive', 'active'] as const)
      await act(async () => setAppState(status));
    expect([secureStore.prompts, isMounted()]).toEqual([1, false]);

    secureStore.prompt = 'accept';
    fireEvent.press(screen.getByRole('button', { name: unlock.biometrics }));
    await screen.findByText(login.username);
    await act(vault.sync);
    await expectNothingInPlainStorage();
  });

  test('changed fingerprints switch it off and lead to the master password', async () => {
    secureStore.changeFingerprints();
    await showLogin();
    await screen.findByText(errors.biometricsChanged);
    expect(screen.queryByRole('button', { name: unlock.biometrics })).toBeNull();
    expect(isMounted()).toBe(false);
    await unlockWithPassword();
    expect(vault.state.getState().biometrics).toBe(false);
  });

  test('a failing SecureStore leads to the master password, and no key goes anywhere weaker', async () => {
    secureStore.broken = true;
    await showLogin();
    await screen.findByText(errors.biometricsFailed);
    await unlockWithPassword();
    await act(() => expect(vault.setFetchAutomatically(false)).rejects.toThrow('keystoreFailed'));
    // The key is still in the keystore, so the switch must not say otherwise.
    expect(vault.state.getState().fetchAutomatically).toBe(true);
    await expectNothingInPlainStorage();
  });
});

test('V5: open after four minutes; after six, or with the clock set back, locked before anything is drawn', async () => {
  await showLogin();
  const realNow = Date.now.bind(Date);
  let shift = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + shift);

  for (const [minutes, status] of [
    [4, 'unlocked'],
    [6, 'locked'],
    [-60, 'locked'],
  ] as const) {
    if (!isMounted()) await unlockWithPassword();
    act(() => setAppState('background'));
    expect(screen.getByText(login.username, { includeHiddenElements: true })).not.toBeVisible();
    // No timer fires: only the time of day has moved.
    shift += minutes * MINUTE;
    const whenUncovered: string[] = [];
    const stop = useVaultView.subscribe(() => whenUncovered.push(vault.state.getState().status));
    await act(async () => setAppState('active'));
    stop();
    expect(whenUncovered).toEqual([status]);
    expect(isMounted()).toBe(status === 'unlocked');
  }
});

test('a lock takes the vault’s dialog, menu and toast with it', async () => {
  const hideToast = jest.spyOn(Toast, 'hide');
  await showLogin();
  fireEvent.press(screen.getByRole('button', { name: en.common.delete }));
  showMenu({ title: login.name, actions: [] });
  expect(useOverlays.getState().question).toBeDefined();
  await act(async () => vault.lock());
  expect(useOverlays.getState()).toEqual({});
  expect(hideToast).toHaveBeenCalled();
  await unlockWithPassword();
});

test('the system hides the vault from the app switcher for as long as it is on the screen', async () => {
  const [hide, show] =
    Platform.OS === 'android'
      ? [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync]
      : [
          ScreenCapture.enableAppSwitcherProtectionAsync,
          ScreenCapture.disableAppSwitcherProtectionAsync,
        ];
  jest.clearAllMocks();
  await showLogin();
  expect(hide).toHaveBeenCalledTimes(1);
  expect(show).not.toHaveBeenCalled();
  screen.unmount();
  expect(show).toHaveBeenCalledTimes(1);
});
