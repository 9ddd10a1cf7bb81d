import { vaultApi } from '@docvault/protocol';

import { requireWithinLimits, withChanges } from './edit';
import { VaultFailure } from '../contract/failure';
import type { Vault } from '../contract/types';
import type { Opened } from '../device/deviceCopy';
import { contentOf, entriesOf } from '../device/entries';
import type { Parts } from '../device/parts';
import { isSameKey } from '../keys/keyring';
import { nextAttempt, writerAfter } from '../rules/clocks';
import { applyEdits, notLanded } from '../rules/edits';
import { merge } from '../rules/merge';
import { emptyReplica } from '../rules/replica';
import { openSnapshot, sealSnapshot, type Snapshot } from '../rules/snapshot';
import { inspect } from '../sync/inspect';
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
  await copy.commit({ ...opened, snapshot: next, writer });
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
      parts.report({ problem: undefined, serverHasVault: true });
    })
  );
}

function withItemsOf(parts: Parts, target: Opened, source: Opened): Opened {
  const present = new Set(entriesOf(target).map(({ login }) => contentOf(login)));
  const changes = entriesOf(source)
    .filter(({ login, damage }) => damage !== 'noCopy' && !present.has(contentOf(login)))
    .map(({ login }) => ({ id: parts.account.platform.randomId(), login }));
  const next = withChanges(parts, target, changes);
  requireWithinLimits(next);
  return next;
}

export function switchVault(parts: Parts, copyItems: boolean): Promise<void> {
  const { copy, findings } = parts;
  return alone(parts, async () => {
    const remote = await fetchRemote(parts);
    const theirs = remote && copy.offered && openSnapshot(copy.offered, remote);
    if (!theirs || findings.problem !== 'foreignKey') throw new VaultFailure('vaultNeedsAttention');
    await copy.transact(() => {
      const target = copy.fresh(theirs);
      return copy.commit(copyItems ? withItemsOf(parts, target, copy.requireOpened()) : target);
    });
    parts.report({ problem: undefined });
  });
}

async function erase(parts: Parts): Promise<void> {
  parts.report({ serverHasVault: false });
  await parts.copy.erase();
  parts.report({ problem: undefined });
  await parts.kept.forget();
}

export function startAgain(parts: Parts): Promise<void> {
  return alone(parts, async () => {
    if (parts.findings.problem !== 'noVault') throw new VaultFailure('vaultExists');
    await erase(parts);
  });
}

export function reset(parts: Parts, proof: Parameters<Vault['reset']>[0]): Promise<void> {
  return alone(parts, async () => {
    await parts.account.api.call(vaultApi.reset, { body: proof });
    await erase(parts);
  });
}
