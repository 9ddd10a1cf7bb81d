import { SECOND } from '@docvault/protocol';
import { requireOptionalNativeModule } from 'expo';
import * as Clipboard from 'expo-clipboard';

import { isClipboardWritable, whenClipboardIsWritable } from './clipboardAccess';

export const SECRET_SECONDS = 60;

/** In `modules/expiring-clipboard`. Browsers lack it, and a phone build may leave it out. */
interface ExpiringClipboard {
  copy(text: string, milliseconds: number): Promise<void>;
}

let cancelClearing: (() => void) | undefined;

export async function copyText(text: string): Promise<void> {
  await Clipboard.setStringAsync(text);
  cancelClearing?.();
}

// Timers stop in the background, so the deadline is also checked at each return.
function clearAfter(ms: number): () => void {
  const deadline = Date.now() + ms;
  const clear = (): void => {
    // Reading first would spare a later copy, but makes the system ask the user for permission.
    copyText('').catch(() => undefined);
  };
  const stopWatching = whenClipboardIsWritable(() => Date.now() >= deadline && clear());
  const timer = setTimeout(() => isClipboardWritable() && clear(), ms);
  return () => {
    clearTimeout(timer);
    stopWatching();
    cancelClearing = undefined;
  };
}

/** Copies a password, which leaves the clipboard after `SECRET_SECONDS`. */
export async function copySecret(secret: string): Promise<void> {
  const expiring = requireOptionalNativeModule<ExpiringClipboard>('ExpiringClipboard');
  if (expiring) return expiring.copy(secret, SECRET_SECONDS * SECOND);
  await copyText(secret);
  cancelClearing = clearAfter(SECRET_SECONDS * SECOND);
}
