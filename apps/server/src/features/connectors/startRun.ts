import {
  ApiError,
  readFields,
  type ConnectorAccount,
  type FieldValues,
  type RunRequest,
} from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import type { Field } from './kit/connector';
import { openProgress } from './progress';
import { changeAccount, findAccount, openChallenge, presentAccount, type AccountRef } from './rows';
import { performRun } from './runner';
import { dueAt, type AccountRow } from './states';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';

function checked(part: string, fields: Field[], typed: FieldValues): FieldValues {
  const { values, problems } = readFields(fields, typed);
  const named = Object.entries(problems).map(([name, problem]) => `${part}/${name}: ${problem}`);
  if (named.length > 0) throw new ApiError('invalidRequest', named.join('; '));
  return values;
}

function requireRunnable(account: AccountRow, { trigger, nonce }: RunRequest, now: number): void {
  if (account.state === 'running') throw new ApiError('alreadyRunning', 'A run is under way');
  if (account.state === 'loginFailed')
    throw new ApiError('loginFailed', 'The service refused these credentials: edit them first');
  if (account.nonce?.toString('base64url') !== nonce)
    throw new ApiError('staleCredentials', 'These credentials have been replaced or erased');
  const due = dueAt(account);
  if (trigger === 'auto' && (due === null || due > now))
    throw new ApiError('notDue', 'No automatic run is due', toTimestamp(due) ?? undefined);
}

/** A code soon expires, so an answer does not wait. Nor does a run that was ended meanwhile. */
const performInTurn: typeof performRun = async (context, job) => {
  const { claim, ending, request } = job;
  const release = request.answers
    ? undefined
    : await context.load.waitFor('fetches', claim.ownerId, ending.signal).catch(() => undefined);
  await performRun(context, job).finally(release);
};

/** Claims the account and answers at once. The credentials live on only in the run's closure. */
export async function startRun(
  context: Context,
  ref: AccountRef,
  request: RunRequest
): Promise<ConnectorAccount> {
  const connector = await context.catalogue.find((await findAccount(context, ref)).slug);
  if (!connector) throw new ApiError('gone', 'This service is no longer in the catalogue');
  const { trigger, takeOver, trustDomain } = request;
  if (takeOver && (trigger === 'auto' || connector.definition.method !== 'website'))
    throw new ApiError('invalidRequest', 'takeOver: only for a manual run on a website');
  const claim = { ...ref, runId: randomUUID() };
  let { credentials, answers } = request;

  const release = await context.load.take('runs', ref.ownerId);
  const account = await changeAccount(context, ref, async (before, { db, keys, clock }) => {
    const now = clock.now();
    requireRunnable(before, request, now);
    credentials = checked('credentials', connector.definition.fields, credentials);
    const key = await keys.of(db, ref.ownerId);
    if (trustDomain !== undefined && trustDomain !== openProgress(key, before)?.domain)
      throw new ApiError('conflict', 'This domain has not asked for the password');
    if (answers) {
      const challenge = openChallenge(key, before);
      if (!challenge) throw new ApiError('conflict', 'The service is not waiting for an answer');
      answers = checked('answers', challenge.fields, answers);
    }
    return {
      state: 'running',
      runId: claim.runId,
      aliveAt: now,
      lastRunAt: now,
      lastError: null,
      nextRetryAt: null,
      challenge: null,
      progress: null,
    };
  }).catch((error: unknown) => {
    release();
    throw error;
  });
  context.runs.start(claim, (ending, held) =>
    performInTurn(context, {
      claim,
      connector,
      ending,
      held,
      request: { ...request, credentials, answers },
      savedState: account.savedState,
    }).finally(release)
  );
  return presentAccount(context, account);
}
