import { hasCode, MINUTE, type RunRequest } from '@docvault/protocol';

import type { Claim } from './activeRuns';
import { releaseClaim, reportProgress, whileClaimed } from './claims';
import { createFiling, type Filing } from './filing/filing';
import { RunFailure, type Connector, type FoundDocument, type Run } from './kit/connector';
import { suggestSender } from './suggestions';
import { announce } from '../../platform/announce';
import type { Context } from '../../platform/context';
import { SealingKey } from '../../platform/keys/sealingKey';
import { matchInvoices } from '../banks/matching';
import { closeUnlisted, saveBankData } from '../banks/saveBankData';

const STALL_LIMIT = 5 * MINUTE;
const STATE = 'connectorAccounts.savedState';
/** After one of these, asking for the next document could only do harm. */
const ENDS_THE_RUN = ['loginFailed', 'needsUser', 'rateLimited'] as const;

interface Job {
  claim: Claim;
  connector: Connector;
  request: RunRequest;
  savedState: Buffer | null;
  ending: AbortController;
  held: Run['held'];
}

/** Stops waiting for a connector once its run has ended, whether or not it heeds the signal. */
function unlessAborted<Result>(signal: AbortSignal, work: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const onAbort = (): void => reject(signal.reason);
    signal.addEventListener('abort', onAbort);
    work()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', onAbort));
  });
}

function openState(key: SealingKey, { claim, savedState }: Job): unknown {
  try {
    return savedState ? JSON.parse(key.openText(STATE, claim.accountId, savedState)) : undefined;
  } catch {
    // Sealed under another stateKey. Starting afresh costs only time.
    return undefined;
  }
}

/** Logs where an error arose and never its message, which may quote the credentials. */
function logFault({ log }: Context, { connector }: Job, error: unknown): void {
  const { stack = '', message = '' } = error instanceof Error ? error : {};
  const frames = stack.replace(message, '').match(/^ {4}at .*/gm);
  log.error({ slug: connector.definition.slug, frames }, 'A connector run failed');
}

/** Gives the failure to report later if this one document could not be had. */
async function fetchDocument(
  run: Run,
  filing: Filing,
  document: FoundDocument
): Promise<RunFailure | undefined> {
  if (await filing.seen(document.reference)) return undefined;
  let bytes: Uint8Array;
  try {
    bytes = await unlessAborted(run.signal, () => document.download());
  } catch (error) {
    if (run.signal.aborted || hasCode(error, ...ENDS_THE_RUN)) throw error;
    if (hasCode(error, 'documentTooLarge')) return filing.refuseAsTooLarge(document);
    return new RunFailure('incomplete');
  }
  return filing.file(document, bytes);
}

async function collect(context: Context, job: Job, run: Run, filing: Filing): Promise<void> {
  const { claim, connector } = job;
  const { ownerId, accountId } = claim;
  const source = { ownerId, connectorAccountId: accountId, slug: connector.definition.slug };
  const finds = connector.fetch(run)[Symbol.asyncIterator]();
  const bankAccountIds = new Set<string>();
  let setback: RunFailure | undefined;
  try {
    for (;;) {
      const { done, value: found } = await unlessAborted(run.signal, () => finds.next());
      if (done) break;
      run.progress();
      if (found.kind === 'document') {
        const failure = await fetchDocument(run, filing, found);
        if (setback?.code !== 'incomplete') setback = failure ?? setback;
      } else if (found.kind === 'billNotice') {
        await suggestSender(context, ownerId, found.sender);
      } else {
        await whileClaimed(context, claim, async (claimed) =>
          bankAccountIds.add(await saveBankData(claimed, source, found))
        );
        announce(context, ownerId, 'banks');
      }
    }
  } catch (error) {
    // The connector got to its end, with some part missing.
    if (!(error instanceof RunFailure && error.code === 'incomplete')) throw error;
    setback = error;
  } finally {
    // Lets the connector's own `finally` run, where it may still leave its state.
    const closing = Promise.resolve(finds.return?.()).catch(() => undefined);
    await unlessAborted(run.signal, () => closing).catch(() => undefined);
  }
  await whileClaimed(context, claim, (claimed) =>
    closeUnlisted(claimed, accountId, [...bankAccountIds])
  );
  if (setback) throw setback;
}

function asRunFailure(context: Context, job: Job, error: unknown): RunFailure {
  const { signal } = job.ending;
  if (error instanceof RunFailure && error.code === 'loginFailed') return error;
  if (signal.aborted) return signal.reason as RunFailure;
  if (error instanceof RunFailure) return error;
  if (hasCode(error, 'storageFull')) return new RunFailure('storageFull');
  logFault(context, job, error);
  return new RunFailure('failed');
}

async function letGo(held: Run['held']): Promise<void> {
  await held.value?.close();
  held.value = undefined;
}

/** One run, from its claim to its last state. It never rejects. */
export async function performRun(context: Context, job: Job): Promise<void> {
  const { claim, connector, request, ending, held } = job;
  const stateKey = new SealingKey(Buffer.from(request.stateKey, 'base64url'));
  const filing = createFiling(context, {
    ...claim,
    service: connector.definition,
    write: (within, work) => whileClaimed(within, claim, work),
    progress: () => run.progress(),
  });
  let cancelStall: (() => void) | undefined;
  const run: Run = {
    credentials: request.credentials,
    answers: request.answers,
    trustDomain: request.trustDomain,
    takeOver: request.takeOver ?? false,
    accountId: claim.accountId,
    userPresent: request.trigger === 'manual',
    signal: ending.signal,
    state: { value: openState(stateKey, job) },
    seen(reference) {
      run.progress();
      return filing.seen(reference);
    },
    progress() {
      cancelStall?.();
      if (ending.signal.aborted) return;
      cancelStall = context.clock.after(STALL_LIMIT, () =>
        ending.abort(new RunFailure('timedOut'))
      );
    },
    report(progress) {
      run.progress();
      return reportProgress(context, claim, progress);
    },
    held,
  };

  if (!request.answers) await letGo(held);
  run.progress();
  const failure = await collect(context, job, run, filing).then(
    () => undefined,
    (error: unknown) => asRunFailure(context, job, error)
  );
  cancelStall?.();
  if (!failure?.challenge) await letGo(held);
  const report = (error: unknown): void => {
    if (!hasCode(error, 'notFound')) logFault(context, job, error);
  };
  await matchInvoices(context, claim.ownerId).catch(report);
  try {
    const state = JSON.stringify(run.state.value) as string | undefined;
    const savedState = state ? stateKey.seal(STATE, claim.accountId, state) : null;
    await releaseClaim(context, claim, failure, { savedState });
  } catch (error) {
    // The claim is no longer renewed, so it lapses into `interrupted`.
    report(error);
  }
}
