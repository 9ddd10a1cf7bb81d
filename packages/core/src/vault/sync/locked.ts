import type { VaultKeyInfo } from '@docvault/protocol';

import { unknownKeyProblem } from './inspect';
import { lackedBy, recordProblem } from './lacking';
import { fetchHead, fetchKey, fetchRemote, type Remote } from './remote';
import type { VaultProblem } from '../contract/types';
import type { Parts } from '../device/parts';
import type { Saved } from '../device/saved';
import { isSameKey, isWellFormed } from '../keys/keyring';
import { isSameSealed } from '../rules/snapshot';

function keyProblem(
  { copy: { saved, offered }, findings: { problem: last } }: Parts,
  key: VaultKeyInfo | undefined
): VaultProblem | undefined {
  if (!saved) return key && !isWellFormed(key) ? 'unsafeKey' : undefined;
  if (!key) return 'noVault';
  const { device } = saved;
  if (isSameKey(device.key, key))
    return last === 'rolledBack' || last === 'tampered' ? last : undefined;
  if (key.nonce === device.key.nonce) return 'tampered';
  if (device.formerKeyNonces.includes(key.nonce)) return 'rolledBack';
  return offered && isSameKey(offered.info, key) ? 'foreignKey' : unknownKeyProblem(key);
}

/** The clocks are sealed, so another index is taken for a newer one unless something says otherwise. */
async function mayHaveGoneBack(parts: Parts): Promise<boolean> {
  const { account, copy } = parts;
  if (!copy.saved) return false;
  const { doubts, formerIndexNonces } = copy.saved.device;
  if (doubts.lacking.length > 0 || (await account.rollback.isPending('vault'))) return true;
  const head = await fetchHead(parts);
  return head !== undefined && formerIndexNonces.includes(head.indexNonce);
}

function contentsProblem(
  { vault, device }: Saved,
  remote: Remote,
  last: VaultProblem | undefined
): VaultProblem | undefined {
  if (isSameSealed(vault.index, remote.index)) return undefined;
  if (vault.index.nonce === remote.index.nonce) return 'tampered';
  const isShort = device.doubts.lacking.length > 0 || lackedBy(remote, vault).length > 0;
  return isShort ? 'rolledBack' : last;
}

/** The little that can be told without a key. */
export async function checkWhileLocked(parts: Parts): Promise<void> {
  const { copy } = parts;
  const key = await fetchKey(parts);
  const ofKey = keyProblem(parts, key);
  const suspect = ofKey ? ofKey === 'rolledBack' : await mayHaveGoneBack(parts);
  const remote = suspect ? await fetchRemote(parts) : undefined;
  await copy.transact(async () => {
    // An unlock during the wait has asked for a sync of its own.
    if (copy.opened) return;
    const problem = remote && copy.saved ? contentsProblem(copy.saved, remote, ofKey) : ofKey;
    parts.report({ serverHasVault: !!key });
    await recordProblem(parts, problem, remote);
  });
}
