import type { SealedCredentials } from '@docvault/protocol';

export function credentialColumns(
  sealed: Pick<SealedCredentials, 'encryptedCredentials' | 'nonce'>
): { encryptedCredentials: Buffer; nonce: Buffer } {
  return {
    encryptedCredentials: Buffer.from(sealed.encryptedCredentials, 'base64url'),
    nonce: Buffer.from(sealed.nonce, 'base64url'),
  };
}
