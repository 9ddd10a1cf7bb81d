import { Failure, hasCode, type FailureCode } from '@docvault/protocol';

import { createCopier } from './copies';
import type { Arrival, Deliver } from './delivery';
import { createGathering } from './gathering';
import { isTiny, TINY_A_PLACE } from './link';
import type { QueuedUpload, QueueKind, Records } from './records';
import { reasonOf, restAfter } from './setbacks';
import { withdraw } from './transfer';
import { Turns } from './turns';
import type { Account } from '../../session/account';
import type { Outbox } from '../basics/platform';

/** What differs between picked files and camera backup, which each have a queue. */
export interface QueueRules extends QueueKind {
  transfersAtOnce: number;
  isHeld?(): boolean;
  deliver: Deliver;
  /** The last step of an attempt: the upload stays queued until this succeeds. */
  onSynced(upload: QueuedUpload, arrival: Arrival | undefined): Promise<void>;
  /** It was cancelled when the server already had it. */
  onTooLate?(upload: QueuedUpload): void;
  explain?(reason: FailureCode): FailureCode;
}

export interface Runner {
  /** Takes an upload to its next step. It resolves once one that is preparing has been tried. */
  advance(id: string): Promise<void>;
  /** Interrupts its transfer, and says whether work on it is still under way. */
  interrupt(id: string): boolean;
  /** Looks again at the network and the rules, and tries at once these, or all that were resting. */
  wake(ids?: string[]): void;
  isBusy(): boolean;
  idle(): Promise<void>;
}

/** Moves each upload from preparing to synced, through any number of attempts. */
export function createRunner(
  { api, platform, ended }: Account,
  outbox: Outbox,
  records: Records,
  rules: QueueRules
): Runner {
  const copier = createCopier(outbox, ended);
  const turns = new Turns(platform.clock, (id) => (id ? advance(id) : pump()));
  const arrived = createGathering(platform.clock);
  const working = new Map<string, Promise<void>>();
  const sending = new Map<string, AbortController>();
  const attempts = new Map<string, number>();

  const stateOf = (id: string): QueuedUpload['state'] | undefined => records.get(id)?.state;
  const isOnline = (): boolean => !ended.aborted && platform.network.current().online;
  const isHeld = (): boolean => records.state.getState().paused || Boolean(rules.isHeld?.());

  function hasPlace(): boolean {
    const tiny = [...sending.keys()].filter((id) => isTiny(records.get(id)?.sizeBytes ?? null));
    return sending.size - tiny.length + tiny.length / TINY_A_PLACE < rules.transfersAtOnce;
  }

  async function copy(upload: QueuedUpload): Promise<QueuedUpload> {
    const change = { sizeBytes: await copier(upload), blob: undefined };
    await records.save(upload.id, change);
    return { ...upload, ...change };
  }

  async function prepare(upload: QueuedUpload): Promise<void> {
    await copy(upload);
    if (stateOf(upload.id) === 'cancelled') await outbox.drop(upload.id);
    else records.show(upload.id, { state: 'pending', reason: undefined });
  }

  async function finish(upload: QueuedUpload, hasArrived: boolean): Promise<void> {
    const { id } = upload;
    // In this order, a crash cannot leave a copy that nothing refers to.
    await outbox.drop(id);
    if (hasArrived && stateOf(id) === 'cancelled') rules.onTooLate?.(upload);
    attempts.delete(id);
    const removed = records.remove(id);
    turns.finish(id);
    await removed;
  }

  async function giveUp(upload: QueuedUpload): Promise<void> {
    const mayHaveStarted = upload.sizeBytes !== null && !upload.isFolder;
    await finish(upload, mayHaveStarted && (await withdraw(api, upload.id)) !== undefined);
  }

  /** Its copy goes once it has arrived: a kill just then, or another tab, can leave only the record. */
  async function withoutCopy(id: string): Promise<undefined> {
    const isWanted = await records.isWanted(id);
    if (!(await withdraw(api, id)) && isWanted) throw new Failure('sourceMissing');
  }

  async function send(upload: QueuedUpload, signal: AbortSignal): Promise<void> {
    const { id } = upload;
    const onProgress = (sentBytes: number): void => records.show(id, { sentBytes });
    const arrival = await rules
      .deliver(upload.sizeBytes === null ? await copy(upload) : upload, { signal, onProgress })
      .catch((error: unknown) =>
        hasCode(error, 'sourceMissing') ? withoutCopy(id) : Promise.reject(error)
      );
    const gathered = arrived.join();
    sending.delete(id);
    pump();
    await gathered;
    await rules.onSynced(upload, arrival);
    await finish(upload, arrival !== undefined);
  }

  async function setBack(id: string, error: unknown): Promise<void> {
    const reason = rules.explain?.(reasonOf(error)) ?? reasonOf(error);
    const wasStopped = sending.get(id)?.signal.aborted;
    const count = (attempts.get(id) ?? 0) + (wasStopped ? 0 : 1);
    attempts.set(id, count);
    const rest = wasStopped ? 0 : restAfter(reason, count);
    const state = stateOf(id) === 'uploading' ? 'pending' : stateOf(id);
    if (rest) turns.rest(id, rest);
    if (state === 'cancelled') await outbox.drop(id);
    if (rest !== null) records.show(id, { state, reason: wasStopped ? undefined : reason });
    else if (state === 'cancelled') await records.remove(id).finally(() => turns.finish(id));
    else await records.save(id, { state: 'failed', reason });
    if (rest === null) attempts.delete(id);
  }

  function work(id: string, task: Promise<void>): Promise<void> {
    const done = task
      .catch((error: unknown) => setBack(id, error))
      // A setback that could not be saved is met again after a restart.
      .catch(() => undefined)
      .then(() => {
        working.delete(id);
        sending.delete(id);
        advance(id);
        pump();
      });
    working.set(id, done);
    return done;
  }

  function start(upload: QueuedUpload): void {
    const { id, state } = upload;
    const stop = new AbortController();
    const attempt = (): Promise<void> =>
      state === 'cancelled' ? giveUp(upload) : send(upload, stop.signal);
    sending.set(id, stop);
    // The lock only saves two tabs from sending the same bytes, and costs more than a few do.
    const inTurn = isTiny(upload.sizeBytes)
      ? Promise.resolve().then(attempt)
      : platform.exclusive(`upload/${id}`, attempt);
    work(id, inTurn);
    if (state === 'pending') records.show(id, { state: 'uploading', reason: undefined });
  }

  function pump(): void {
    while (isOnline() && hasPlace()) {
      const id = turns.next(isHeld());
      if (!id) break;
      const upload = records.get(id);
      const isDue = upload?.state === 'pending' || upload?.state === 'cancelled';
      if (isDue && !working.has(id) && !turns.isResting(id)) start(upload);
    }
    // With none in line, there is nothing to wait for.
    if (hasPlace()) arrived.release();
  }

  async function advance(id: string): Promise<void> {
    const upload = records.get(id);
    if (!upload || ended.aborted || working.has(id) || turns.isResting(id)) return;
    const { state, after } = upload;
    if (state === 'preparing') return work(id, prepare(upload));
    if (state === 'pending' && after && records.get(after)) turns.follow(id, after);
    else if (state !== 'failed') turns.line(id, state === 'cancelled');
    pump();
  }

  return {
    advance,
    interrupt(id) {
      sending.get(id)?.abort();
      return working.has(id);
    },
    wake(ids) {
      if (!isOnline() || isHeld()) for (const stop of sending.values()) stop.abort();
      turns.wake(ids);
    },
    isBusy: () => working.size > 0,
    async idle() {
      while (working.size > 0) await Promise.all(working.values());
    },
  };
}
