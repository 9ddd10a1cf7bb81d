import { verifyPassword } from './unlock';
import { VaultFailure } from '../contract/failure';
import type { PasswordChange } from '../contract/types';
import type { Parts } from '../device/parts';
import { acknowledge, prepareAttempt, pull } from '../sync/exchange';
import { alone, untilNotStale } from '../sync/remote';
import { sendKey } from '../sync/writes';

/** It follows the server's key for as long as it is shown, since a request can arrive late. */
export function passwordChangeOf({ copy: { saved }, findings }: Parts): PasswordChange | undefined {
  const tried = saved?.device.doubts.triedKeyNonce;
  if (!tried) return undefined;
  const { serverKeyNonce } = findings;
  const ours = saved.device.key.nonce;
  if (tried === ours || tried === serverKeyNonce) return 'newHolds';
  if (serverKeyNonce === undefined) return 'unknown';
  return serverKeyNonce === ours ? 'oldHolds' : undefined;
}

export function forgetPasswordChange({ copy }: Parts): Promise<void> {
  return copy.transact(() => copy.amend({ triedKeyNonce: undefined }));
}

/** The vault key changes too, or the old password and an old wrapped key would open later items. */
export async function changePassword(
  parts: Parts,
  current: string,
  password: string
): Promise<void> {
  const { copy, findings } = parts;
  const { keyring } = copy;
  await verifyPassword(parts, current);
  const keys = await keyring.generate(password);
  const { nonce } = keys.info;

  async function attempt(): Promise<void> {
    const remote = await pull(parts);
    if (findings.problem) throw new VaultFailure('vaultNeedsAttention');
    const { base, next } = await prepareAttempt(parts, keys);
    copy.offer(keys);
    parts.report({ serverKeyNonce: undefined });
    await copy.transact(() => copy.amend({ triedKeyNonce: nonce }));
    await sendKey(parts, next, remote, base);
    await acknowledge(parts, next);
  }

  async function findOut(error: unknown): Promise<void> {
    if (copy.saved?.device.doubts.triedKeyNonce !== nonce) throw error;
    // If only the reply was lost, this finds the offered key on the server and takes it.
    await pull(parts).catch(() => undefined);
    const outcome = passwordChangeOf(parts);
    if (outcome === 'unknown') throw new VaultFailure('passwordChangeUnknown');
    if (outcome !== 'newHolds') throw error;
  }

  await alone(parts, async () => {
    await untilNotStale(attempt).catch(findOut);
    await forgetPasswordChange(parts);
  });
}
