import { isBlankName } from '@docvault/protocol';

import { VaultFailure } from '../contract/failure';

export const MIN_PASSWORD_CHARACTERS = 12;

/** Keyboards differ in how they send accents and quotes; the same typing must give the same key. */
export function normalisePassword(password: string): string {
  return password.normalize('NFKC').replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

/** For a password that is being chosen. One that was chosen before always unlocks. */
export function checkNewPassword(password: string): void {
  if ([...normalisePassword(password)].length < MIN_PASSWORD_CHARACTERS)
    throw new VaultFailure('passwordTooShort');
  if (isBlankName(password)) throw new VaultFailure('passwordBlank');
}
