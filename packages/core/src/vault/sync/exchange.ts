import { inspect } from './inspect';
import { recordProblem } from './lacking';
import { checkWhileLocked } from './locked';
import { fetchHead, fetchRemote, untilNotStale, type Remote } from './remote';
import { sendItems } from './writes';
import type { Parts } from '../device/parts';
import type { VaultKeys } from '../keys/vaultKeys';
import { accept } from '../rules/accept';
import { nextAttempt, writerAfter } from '../rules/clocks';
import { applyEdits } from '../rules/edits';
import { sealSnapshot, withRow, type Snapshot } from '../rules/snapshot';

// Everything here runs within `alone`.

function accepted(ours: Snapshot, theirs: Snapshot): Snapshot {
  const replica = accept(ours.replica, theirs.replica);
  const items = [...replica.items];
  const unchanged =
    theirs.index.nonce === ours.index.nonce &&
    items.every(([id, { damage }]) => damage === ours.replica.items.get(id)?.damage);
  if (unchanged) return ours;
  // Our stand-ins for damaged rows may be under the previous key.
  const sealed = new Map(items.map(([id, item]) => [id, withRow(theirs.keys, id, item)]));
  return { ...theirs, replica: { ...replica, items: sealed } };
}

/** Reads the server's vault, and takes it if it follows from ours. If not, it reports the problem. */
export async function pull(parts: Parts): Promise<Remote | undefined> {
  const { account, copy } = parts;
  const remote = await fetchRemote(parts);
  await copy.transact(async () => {
    const { problem, theirs } = await inspect(copy, remote);
    const opened = copy.requireOpened();
    const snapshot = !problem && theirs ? accepted(opened.snapshot, theirs) : opened.snapshot;
    const writer = writerAfter(snapshot.replica.clocks, opened.writer, account.platform.randomId);
    if (snapshot !== opened.snapshot) await copy.commit({ ...opened, snapshot, writer });
    parts.report({ serverHasVault: !!remote });
    await recordProblem(parts, problem, remote);
  });
  return remote;
}

/** Spends a clock value on the accepted state plus the whole queue, under `newKeys` if given. */
export function prepareAttempt(
  { copy }: Parts,
  newKeys?: VaultKeys
): Promise<{ base: Snapshot; next: Snapshot }> {
  return copy.transact(async () => {
    const opened = copy.requireOpened();
    const base = opened.snapshot;
    const { writer, stamp } = nextAttempt(opened.writer);
    const replica = applyEdits(base.replica, opened.edits, stamp);
    const next = newKeys
      ? sealSnapshot(newKeys, {
          ...replica,
          retiredKeys: [...replica.retiredKeys, base.keys.encoded],
        })
      : sealSnapshot(base.keys, replica);
    await copy.commit({ ...opened, writer });
    return { base, next };
  });
}

/** From here on, a server that lacks the attempt is caught. */
export function acknowledge({ copy }: Parts, snapshot: Snapshot): Promise<void> {
  return copy.transact(() => copy.commit({ ...copy.requireOpened(), snapshot }));
}

async function isUpToDate(parts: Parts): Promise<boolean> {
  const { copy, findings } = parts;
  if (findings.problem || copy.requireOpened().doubts.lacking.length > 0) return false;
  const head = await fetchHead(parts);
  return head?.indexNonce === copy.requireOpened().snapshot.index.nonce;
}

/** One sync. Unless it is `thorough`, it reads the rows only when the index has changed. */
export async function exchange(parts: Parts, thorough: boolean): Promise<void> {
  const { copy, findings } = parts;
  if (!(await copy.transact(() => copy.opened))) return checkWhileLocked(parts);
  await untilNotStale(async (isFirst) => {
    if (thorough || !isFirst || !(await isUpToDate(parts))) await pull(parts);
    if (findings.problem || copy.requireOpened().edits.length === 0) return;
    const { base, next } = await prepareAttempt(parts);
    await sendItems(parts, next, base);
    await acknowledge(parts, next);
  });
}
