import { SECOND } from '@docvault/protocol';
import { requireOptionalNativeModule } from 'expo';
import * as Clipboard from 'expo-clipboard';

import { clearClipboard, whenClipboardMayBeWritable } from './clipboardAccess';
import { deviceStorage } from './deviceStorage';

export const SECRET_SECONDS = 60;
const COPIED_AT = 'secretCopiedAt';

/** In `modules/expiring-clipboard`. Browsers lack it, and a phone build may leave it out. */
interface ExpiringClipboard {
  copy(text: string, milliseconds: number): Promise<void>;
}

let stopWaiting: (() => void) | undefined;

function forgetSecret(): Promise<void> {
  stopWaiting?.();
  return deviceStorage.remove([COPIED_AT]);
}

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  await forgetSecret();
}

// Timers stop in the background, so the deadline is also checked at each return.
function clearInTime(copiedAt: number): void {
  // A clock that was set back counts as time gone by.
  const timeLeft = (): number => SECRET_SECONDS * SECOND - Math.abs(Date.now() - copiedAt);
  function clear(): void {
    // Reading first would spare a later copy, but makes the system ask the user for permission.
    clearClipboard()
      .then((cleared) => (cleared ? forgetSecret() : undefined))
      .catch(() => undefined);
  }
  stopWaiting?.();
  const stopWatching = whenClipboardMayBeWritable(() => timeLeft() <= 0 && clear());
  const timer = setTimeout(clear, Math.max(timeLeft(), 0));
  stopWaiting = () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** Copies a password, which leaves the clipboard after `SECRET_SECONDS`. */
export async function copySecret(secret: string): Promise<void> {
  const expiring = requireOptionalNativeModule<ExpiringClipboard>('ExpiringClipboard');
  if (expiring) return expiring.copy(secret, SECRET_SECONDS * SECOND);
  await Clipboard.setStringAsync(secret);
  clearInTime(Date.now());
  await deviceStorage.set(COPIED_AT, String(Date.now()));
}

/** At each start, since a reload ends the timer and leaves the password. */
export async function resumeClearing(): Promise<void> {
  const copiedAt = await deviceStorage.get(COPIED_AT);
  if (copiedAt) clearInTime(Number(copiedAt));
}
