import { KDF_PARAMS } from '@docvault/protocol';

import { Cipher, utf8 } from './cipher';
import { VaultFailure } from '../contract/failure';
import type { VaultPlatform } from '../contract/platform';

// Accents and a binary salt, since a native bridge is most likely to get those wrong.
export const ARGON2_CHECK = {
  password: 'Été à Noël, cœur déçu ça gêne',
  salt: 'Hy49TFtqeYgHlqW0w9Lh8A',
  key: 'cX0dys-deJIKtryexLQrkq3590fcIQlEfNNbcdouQJs',
};

const XCHACHA_CHECK = {
  key: 'gIGCg4SFhoeIiYqLjI2Oj5CRkpOUlZaXmJmam5ydnp8',
  associatedData: 'docvault:1:check',
  sealed: {
    cipher: 'kmMVkimV2TyUYANjS4xzM3WJJ9UVgyQkQbb3',
    nonce: 'QEFCQ0RFRkdISUpLTE1OT1BRUlNUVVZX',
  },
  plain: 'coffre-fort',
};

/** A vault made by a faulty library would open on no other device, so known answers come first. */
export async function checkDevice(platform: VaultPlatform): Promise<void> {
  const cipher = new Cipher(await platform.loadSodium());
  const { associatedData, sealed, plain } = XCHACHA_CHECK;
  const key = cipher.decode(XCHACHA_CHECK.key);
  const opensRight = (record: typeof sealed): boolean =>
    cipher.open(key, associatedData, record)?.join() === utf8(plain).join();
  const hash = await platform.argon2id(
    ARGON2_CHECK.password,
    cipher.decode(ARGON2_CHECK.salt),
    KDF_PARAMS
  );
  const sound =
    cipher.encode(hash) === ARGON2_CHECK.key &&
    opensRight(sealed) &&
    opensRight(cipher.seal(key, associatedData, utf8(plain)));
  if (!sound) throw new VaultFailure('deviceCheckFailed');
}
