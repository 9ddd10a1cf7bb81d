import { Failure, hasCode } from '@docvault/protocol';

import { VaultFailure } from '../contract/failure';
import type { Parts } from '../device/parts';
import type { Keyring } from '../keys/keyring';
import type { VaultKeys } from '../keys/vaultKeys';
import { openSnapshot, type Snapshot } from '../rules/snapshot';
import { pull } from '../sync/exchange';
import { alone, fetchRemote } from '../sync/remote';

async function openCopy({ copy }: Parts, keys: VaultKeys): Promise<void> {
  if (!(await copy.transact(() => copy.unlock(keys)))) throw new VaultFailure('vaultTampered');
}

async function openServerVault(
  parts: Parts,
  keyring: Keyring,
  password: string
): Promise<Snapshot> {
  const remote = await fetchRemote(parts);
  parts.report({ serverHasVault: !!remote });
  if (!remote) throw new Failure('noVault');
  const snapshot = openSnapshot(await keyring.unwrap(password, remote.key), remote);
  if (!snapshot) throw new VaultFailure('vaultTampered');
  return snapshot;
}

/** A newer key lists the earlier ones, so the new password alone opens a copy under an old key. */
async function openCopyFrom(
  { copy }: Parts,
  keyring: Keyring,
  { replica }: Snapshot
): Promise<boolean> {
  return copy.transact(async () => {
    for (const retired of replica.retiredKeys)
      if (copy.saved && copy.unlock(await keyring.adopt(retired, copy.saved.device.key)))
        return true;
    return false;
  });
}

/** Takes the password of the server's vault, which this device has no copy of, or an older one. */
export function enterServerPassword(parts: Parts, password: string): Promise<void> {
  const { copy } = parts;
  const { keyring } = copy;
  return alone(parts, async () => {
    const theirs = await openServerVault(parts, keyring, password);
    const settled = await copy.transact(async () => {
      if (copy.saved) return !copy.opened && copy.unlock(theirs.keys);
      await copy.commit(copy.fresh(theirs));
      return true;
    });
    if (settled) return parts.report({ problem: undefined });

    copy.offer(theirs.keys);
    if (copy.opened || (await openCopyFrom(parts, keyring, theirs))) await pull(parts);
    else parts.report({ problem: 'foreignKey' });
  });
}

export async function unlock(parts: Parts, password: string): Promise<void> {
  const { copy, findings } = parts;
  const { keyring } = copy;
  const saved = await copy.transact(() => copy.saved);
  if (!saved) return enterServerPassword(parts, password);
  try {
    await openCopy(parts, await keyring.unwrap(password, saved.device.key));
  } catch (error) {
    // The server is asked only when it is known to have another key, so a typo never waits for it.
    const hasOtherKey = findings.problem === 'keyChanged' || findings.problem === 'foreignKey';
    if (!hasCode(error, 'wrongPassword') || !hasOtherKey) throw error;
    await enterServerPassword(parts, password);
  }
}

export async function unlockWithBiometrics(parts: Parts): Promise<void> {
  const { copy, kept } = parts;
  const { keyring, saved } = copy;
  if (!saved) throw new VaultFailure('biometricsChanged');
  await openCopy(parts, await keyring.adopt(await kept.vaultKey(), saved.device.key));
}

export async function verifyPassword({ copy }: Parts, password: string): Promise<void> {
  (await copy.keyring.unwrap(password, copy.requireOpened().snapshot.keys.info)).wipe();
}
