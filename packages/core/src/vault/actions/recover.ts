import { vaultApi } from '@docvault/protocol';

import { withLogins } from './edit';
import { createOnServer, emptyVault } from './setUp';
import { VaultFailure } from '../contract/failure';
import type { Login, Vault } from '../contract/types';
import type { Opened } from '../device/deviceCopy';
import { entriesOf } from '../device/entries';
import type { Parts } from '../device/parts';
import { sealedVaultOf } from '../device/saved';
import { isSameKey } from '../keys/keyring';
import { nextAttempt, writerAfter } from '../rules/clocks';
import { applyEdits, notLanded } from '../rules/edits';
import { merge } from '../rules/merge';
import { emptyReplica } from '../rules/replica';
import { openSnapshot, sealSnapshot, type Snapshot } from '../rules/snapshot';
import { inspect } from '../sync/inspect';
import { lackedBy, recordProblem } from '../sync/lacking';
import { alone, fetchRemote, untilNotStale, type Remote } from '../sync/remote';
import { sendItems, sendKey } from '../sync/writes';

/**
 * The result is stored before it is sent. Were its reply lost, a second restore from the old copy
 * would bear a higher clock, and so claim to have seen conflict copies that it lacks.
 */
async function commitMerged(
  parts: Parts,
  remote: Remote | undefined
): Promise<{ next: Snapshot; theirs?: Snapshot }> {
  const { account, copy } = parts;
  const { problem, theirs, newest } = await inspect(copy, remote);
  parts.report({ problem });
  if (!newest) throw new VaultFailure('vaultNeedsAttention');

  const opened = copy.requireOpened();
  const { randomId } = account.platform;
  const stored = theirs?.replica ?? emptyReplica();
  const { writer, stamp } = nextAttempt(writerAfter(stored.clocks, opened.writer, randomId));
  const merged = merge(opened.snapshot.replica, stored, stamp, randomId);
  const edits = notLanded(opened.edits, writer.id, merged.clocks);
  const next = sealSnapshot(newest, applyEdits(merged, edits, stamp));
  // The queue goes into `next`, but is no more on the server for that.
  const queued = opened.edits.map(({ id }) => id);
  const lacking = new Set([
    ...opened.doubts.lacking,
    ...queued,
    ...lackedBy(remote, sealedVaultOf(next)),
  ]);
  const doubts = { ...opened.doubts, lacking: [...lacking] };
  await copy.commit({ ...opened, snapshot: next, writer, doubts });
  return { next, theirs };
}

export function restore(parts: Parts): Promise<void> {
  const { copy } = parts;
  return alone(parts, () =>
    untilNotStale(async () => {
      const remote = await fetchRemote(parts);
      const { next, theirs } = await copy.transact(() => commitMerged(parts, remote));
      const keyStands =
        remote && theirs?.keys === next.keys && isSameKey(next.keys.info, remote.key);
      await (keyStands ? sendItems(parts, next, theirs) : sendKey(parts, next, remote, theirs));
      parts.report({ serverHasVault: true });
      await copy.transact(() => recordProblem(parts, undefined));
    })
  );
}

const loginsOf = (opened: Opened): Login[] =>
  entriesOf(opened).flatMap(({ login, damage }) => (damage === 'noCopy' ? [] : [login]));

export function switchVault(parts: Parts, copyItems: boolean): Promise<void> {
  const { copy, findings } = parts;
  return alone(parts, async () => {
    const remote = await fetchRemote(parts);
    const theirs = remote && copy.offered && openSnapshot(copy.offered, remote);
    if (!theirs || findings.problem !== 'foreignKey') throw new VaultFailure('vaultNeedsAttention');
    await copy.transact(() => {
      const logins = copyItems ? loginsOf(copy.requireOpened()) : [];
      return copy.commit(withLogins(parts, copy.fresh(theirs), logins));
    });
    parts.report({ problem: undefined });
  });
}

/** The old copy stays until the new one, with its logins in the queue, takes its place. */
export async function carryOver(parts: Parts, password: string): Promise<void> {
  const { copy } = parts;
  const snapshot = await emptyVault(parts, password);
  await alone(parts, async () => {
    copy.requireOpened();
    await createOnServer(parts, snapshot);
    await copy.transact(() =>
      copy.commit(withLogins(parts, copy.fresh(snapshot), loginsOf(copy.requireOpened())))
    );
    parts.report({ serverHasVault: true, problem: undefined });
  });
}

async function erase(parts: Parts): Promise<void> {
  parts.report({ serverHasVault: false });
  await parts.copy.erase();
  parts.report({ problem: undefined });
  await parts.kept.forget();
  await parts.drafts.clear();
}

export function startAgain(parts: Parts): Promise<void> {
  return alone(parts, async () => {
    if (parts.findings.problem !== 'noVault') throw new VaultFailure('vaultExists');
    await erase(parts);
  });
}

export function reset(parts: Parts, proof: Parameters<Vault['reset']>[0]): Promise<void> {
  const { account, copy } = parts;
  return alone(parts, async () => {
    const hasLogins = !!copy.opened && loginsOf(copy.opened).length > 0;
    await account.api.call(vaultApi.reset, { body: proof });
    if (!hasLogins) return erase(parts);
    parts.report({ serverHasVault: false });
    await copy.transact(() => recordProblem(parts, 'noVault'));
  });
}
