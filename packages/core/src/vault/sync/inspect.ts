import type { VaultKeyInfo } from '@docvault/protocol';

import type { Remote } from './remote';
import type { VaultProblem } from '../contract/types';
import type { DeviceCopy } from '../device/deviceCopy';
import { isSameKey, isWellFormed } from '../keys/keyring';
import type { VaultKeys } from '../keys/vaultKeys';
import { coversAll } from '../rules/clocks';
import { openSnapshot, type Snapshot } from '../rules/snapshot';

export interface Verdict {
  problem?: VaultProblem;
  /** The server's state, where some key that we hold opens it. */
  theirs?: Snapshot;
  /** The newer key of the chain. Absent where the server's is outside it, and nothing may be sent. */
  newest?: VaultKeys;
}

export const unknownKeyProblem = (key: VaultKeyInfo): VaultProblem =>
  isWellFormed(key) ? 'keyChanged' : 'unsafeKey';

function compare(ours: Snapshot, theirs: Snapshot, key: VaultKeyInfo): Verdict {
  const verdict = { theirs, newest: theirs.keys };
  if (!isSameKey(theirs.keys.info, key)) return { ...verdict, problem: 'tampered' };
  return coversAll(theirs.replica.clocks, ours.replica.clocks)
    ? verdict
    : { ...verdict, problem: 'rolledBack' };
}

/** Decides whether the server's vault follows from the one that this device holds, unlocked. */
export async function inspect(copy: DeviceCopy, remote: Remote | undefined): Promise<Verdict> {
  const { keyring, offered } = copy;
  const ours = copy.requireOpened().snapshot;
  if (!remote) return { problem: 'noVault', newest: ours.keys };

  const sameKey = openSnapshot(ours.keys, remote, ours.replica);
  if (sameKey) return compare(ours, sameKey, remote.key);

  for (const retired of ours.replica.retiredKeys) {
    const theirs = openSnapshot(await keyring.adopt(retired, remote.key), remote);
    if (!theirs) continue;
    // Whoever knew the old password could have written this index. With its clocks left out, a
    // restore can take items from it, and never gives one up on its word.
    const replica = { ...theirs.replica, clocks: {}, retiredKeys: [] };
    return { problem: 'rolledBack', theirs: { ...theirs, replica }, newest: ours.keys };
  }

  const theirs = offered && openSnapshot(offered, remote);
  if (theirs) {
    const descends = theirs.replica.retiredKeys.includes(ours.keys.encoded);
    return descends ? compare(ours, theirs, remote.key) : { problem: 'foreignKey', theirs };
  }
  if (remote.key.nonce === ours.keys.info.nonce) return { problem: 'tampered', newest: ours.keys };
  return { problem: unknownKeyProblem(remote.key) };
}
