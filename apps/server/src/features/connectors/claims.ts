import { hasCode, MINUTE, SECOND, type RunProgress } from '@docvault/protocol';

import type { Claim } from './activeRuns';
import { RunFailure } from './kit/connector';
import { sealProgress } from './progress';
import { changeAccount, findAccount, sealChallenge } from './rows';
import { afterRun, type AccountChange } from './states';
import { announce } from '../../platform/announce';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';

export const HEARTBEAT = 10 * SECOND;
/** A node that has been silent for this long is taken for dead. */
export const LEASE = MINUTE;
const TIME_TO_ANSWER = 10 * MINUTE;

/** Every write of a run goes through here, so that a late result revives nothing. */
export function whileClaimed(
  context: Context,
  claim: Claim,
  write: (transaction: Context) => Promise<unknown>
): Promise<void> {
  return inTransaction(context, async (transaction) => {
    await lockOwner(transaction.db, claim.ownerId);
    if ((await findAccount(transaction, claim)).runId !== claim.runId)
      throw new RunFailure('interrupted');
    await write(transaction);
  });
}

export function reportProgress(
  context: Context,
  claim: Claim,
  progress: RunProgress
): Promise<void> {
  return whileClaimed(context, claim, async (transaction) => {
    const { db, keys } = transaction;
    await db
      .updateTable('connectorAccounts')
      .set({ progress: sealProgress(await keys.of(db, claim.ownerId), claim.accountId, progress) })
      .where('id', '=', claim.accountId)
      .execute();
    announce(transaction, claim.ownerId, 'connectors');
  });
}

/** Records how a run ended, unless it has lost its claim or its owner. */
export async function releaseClaim(
  context: Context,
  claim: Claim,
  failure: RunFailure | undefined,
  alongside: AccountChange = {}
): Promise<void> {
  await changeAccount(context, claim, async (account, { db, keys, clock }) => {
    if (account.runId !== claim.runId) return undefined;
    const key = await keys.of(db, claim.ownerId);
    return {
      ...afterRun(account, failure?.code ?? null, clock.now()),
      challenge: failure?.challenge ? sealChallenge(key, account.id, failure.challenge) : null,
      ...alongside,
    };
  }).catch((error: unknown) => {
    if (!hasCode(error, 'notFound')) throw error;
  });
}

/** Keeps this node's claims alive, and stops the runs whose claim another node has taken away. */
export async function renewClaims({ db, runs, clock }: Context): Promise<void> {
  for (const claim of runs.claims()) {
    const renewed = await db
      .updateTable('connectorAccounts')
      .set({ aliveAt: clock.now() })
      .where('id', '=', claim.accountId)
      .where('runId', '=', claim.runId)
      .where('ownerId', 'in', (query) =>
        query
          .selectFrom('users')
          .select('id')
          .where('id', '=', claim.ownerId)
          .where('deletionRequestedAt', 'is', null)
      )
      .returning('id')
      .executeTakeFirst();
    if (!renewed) runs.abort((each) => each === claim);
  }
}

/** Closes what is held for a challenge that has lapsed, or that another node has dealt with. */
export async function dropUnanswered({ db, runs, clock }: Context): Promise<void> {
  for (const claim of runs.holders()) {
    const waiting = await db
      .selectFrom('connectorAccounts')
      .select('id')
      .where('id', '=', claim.accountId)
      .where('challenge', 'is not', null)
      .where('lastRunAt', '>', clock.now() - TIME_TO_ANSWER)
      .executeTakeFirst();
    if (!waiting) runs.abort((each) => each === claim);
  }
}

export async function endAbandonedRuns(context: Context, silentSince: number): Promise<void> {
  const abandoned = await context.db
    .selectFrom('connectorAccounts')
    .select(['id as accountId', 'ownerId', 'runId'])
    .where('state', '=', 'running')
    .where('aliveAt', '<=', silentSince)
    .$castTo<Claim>()
    .execute();
  for (const claim of abandoned) await releaseClaim(context, claim, new RunFailure('interrupted'));
}
