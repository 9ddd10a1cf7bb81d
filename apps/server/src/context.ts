import type { FastifyBaseLogger } from 'fastify';

import type { SignedTokens } from './auth/signedTokens';
import type { Clock } from './clock';
import type { ActiveRuns } from './connectors/activeRuns';
import type { Catalogue } from './connectors/catalogue';
import type { ChunkStore } from './content/chunkStore';
import type { GroupCommit } from './database/groupCommit';
import type { Database } from './database/schema';
import type { Keyring } from './encryption/keyring';
import type { SendMail } from './mail';
import type { PdfReaders } from './reading/readers';
import type { Realtime } from './realtime';
import type { Settings } from './settings';

/** What services are handed, as their first argument. */
export interface Context {
  settings: Settings;
  db: Database;
  /** Absent on PostgreSQL, which needs no help to share a commit. */
  groupCommit: GroupCommit | undefined;
  chunks: ChunkStore;
  keys: Keyring;
  tokens: SignedTokens;
  clock: Clock;
  log: FastifyBaseLogger;
  sendMail: SendMail;
  realtime: Realtime;
  readers: PdfReaders;
  catalogue: Catalogue;
  runs: ActiveRuns;
}

/** Runs `work` in a transaction, with a context whose `db` is that transaction. Calls may nest. */
export function inTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>
): Promise<Result> {
  if (context.db.isTransaction) return work(context);
  const within = (db: Database): Promise<Result> => work({ ...context, db });
  return context.groupCommit?.run(within) ?? context.db.transaction().execute(within);
}
