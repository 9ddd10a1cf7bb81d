import { Failure, MINUTE } from '@docvault/protocol';
import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { t } from './i18n';

import { savePreferences } from '~/stores/preferences';

// On Android a file picker or the camera also sends the app to the background.
const GRACE = MINUTE;

/** `away` is covered like `locked`, but opens by itself on a quick return. */
export const useAppLock = create<{ state: 'open' | 'away' | 'locked' }>(() => ({
  state: 'locked',
}));

export const openApp = (): void => useAppLock.setState({ state: 'open' });

async function hasScreenLock(): Promise<boolean> {
  const level = await LocalAuthentication.getEnrolledLevelAsync();
  return level !== LocalAuthentication.SecurityLevel.NONE;
}

/** By biometrics, or by the phone's passcode when they fail. */
async function provesOwner(): Promise<boolean> {
  const { success } = await LocalAuthentication.authenticateAsync({
    promptMessage: t('settings.lock.prompt'),
    cancelLabel: t('common.cancel'),
  });
  return success;
}

export async function unlockApp(): Promise<void> {
  // Removing the phone's passcode took that passcode, and leaves nothing to ask for.
  if (!(await hasScreenLock()) || (await provesOwner())) openApp();
}

export async function setAppLock(appLock: boolean): Promise<void> {
  if (await hasScreenLock()) {
    if (!(await provesOwner())) return;
  } else if (appLock) throw new Failure('noScreenLock');
  openApp();
  await savePreferences({ appLock });
}

/** Timers stop in the background, so the time away is measured on return. */
export function watchAbsences(): () => void {
  let leftAt = 0;
  const watching = AppState.addEventListener('change', (status) => {
    const { state } = useAppLock.getState();
    if (status === 'background' && state === 'open') {
      leftAt = Date.now();
      useAppLock.setState({ state: 'away' });
    }
    if (status === 'active' && state === 'away') {
      const away = Date.now() - leftAt;
      useAppLock.setState({ state: away >= 0 && away < GRACE ? 'open' : 'locked' });
    }
  });
  return () => {
    watching.remove();
    // Android can destroy the screens and keep this state. Nobody would then see the return.
    if (useAppLock.getState().state === 'away') useAppLock.setState({ state: 'locked' });
  };
}
