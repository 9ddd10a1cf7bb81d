import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from './basics/clock';
import type { Settings } from './basics/settings';
import type { GroupCommit } from './database/groupCommit';
import type { Database } from './database/schema';
import type { Hooks } from './hooks';
import type { Keyring } from './keys/keyring';
import type { SignedTokens } from './keys/signedTokens';
import type { Load } from './limits/load';
import type { SendMail } from './mail';
import type { Realtime } from './sockets/realtime';
import type { TrustedTime } from './time/trustedTime';

type Effect = (realtime: Realtime) => void;

/** What services are handed, as their first argument. Higher floors declare the parts they add. */
export interface Context {
  settings: Settings;
  db: Database;
  /** Absent on PostgreSQL, which needs no help to share a commit. */
  groupCommit: GroupCommit | undefined;
  /** Absent outside a transaction. */
  awaitingCommit: Effect[] | undefined;
  keys: Keyring;
  tokens: SignedTokens;
  clock: Clock;
  /** What ages are measured against, before anything is destroyed for being old. */
  trustedTime: TrustedTime;
  load: Load;
  log: FastifyBaseLogger;
  sendMail: SendMail;
  hooks: Hooks;
  /** Features reach it through `afterCommit` only. */
  realtime: Realtime;
}

/** Runs `work` in a transaction, with a context whose `db` is that transaction. Calls may nest. */
export async function inTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  const awaitingCommit: Effect[] = [];
  const within = (db: Database): Promise<Result> => work({ ...context, db, awaitingCommit });
  const result = await (context.groupCommit?.run(within) ??
    context.db.transaction().execute(within));
  for (const effect of awaitingCommit) effect(context.realtime);
  return result;
}

/**
 * The one way out for events, so that no device hears of a change that it cannot read yet. Outside
 * a transaction `effect` runs at once, and after a rollback never.
 */
export function afterCommit({ awaitingCommit, realtime }: Context, effect: Effect): void {
  if (awaitingCommit) awaitingCommit.push(effect);
  else effect(realtime);
}
