import { HOUR, KiB, MiB } from '@docvault/protocol';
import { Mutex } from 'async-mutex';
import { LRUCache } from 'lru-cache';
import { setImmediate as otherWork } from 'node:timers/promises';

import { openSearchable, searchables, type SearchableRow } from './searchable';
import { WordIndex } from './wordIndex';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { inPage, writeCursor } from '../../platform/database/paging';

const ALL_INDEXES_BYTES = 128 * MiB;
/** Few, since each may carry a long text. */
const ROWS_AT_ONCE = 100;
const TEXT_AT_ONCE = 200 * KiB;

interface Kept {
  index: WordIndex;
  /** The owner's change counter, up to which it is complete. */
  version: number;
  turn: Mutex;
}

async function* changedFiles(
  { db }: Context,
  ownerId: string,
  column: 'version' | 'describedVersion',
  since: number
): AsyncGenerator<SearchableRow> {
  const own = searchables(db)
    .where('files.ownerId', '=', ownerId)
    // Without this, SQLite does not see that its partial index serves the later pages.
    .where(`files.${column}`, 'is not', null);
  let cursor: string | undefined;
  do {
    const rows = await (cursor ? own : own.where(`files.${column}`, '>', since))
      .$call(inPage(`files.${column}`, { cursor, limit: ROWS_AT_ONCE }))
      .execute();
    yield* rows;
    const last = rows[ROWS_AT_ONCE];
    cursor = last && writeCursor([last[column], last.id]);
  } while (cursor);
}

/** Follows the database, not this node's own writes, so that it is right on several nodes. */
async function catchUp(context: Context, ownerId: string, { index, version }: Kept): Promise<void> {
  const { db, keys } = context;
  const key = await keys.of(db, ownerId);
  const isNew = version === 0;
  let unpaused = 0;
  for (const column of isNew ? (['version'] as const) : (['version', 'describedVersion'] as const))
    for await (const row of changedFiles(context, ownerId, column, version)) {
      if (row.trashedAt === null) index.set(openSearchable(key, row));
      else index.delete(row.id);
      unpaused += KiB + (row.text?.length ?? 0);
      if (unpaused > TEXT_AT_ONCE) unpaused = await otherWork(0);
    }
  if (isNew) return;
  const deleted = db.selectFrom('deletedItems').select('id').where('ownerId', '=', ownerId);
  for (const { id } of await deleted.where('version', '>', version).execute()) index.delete(id);
}

/** The indexes of those who searched lately. They hold readable words, so they stay in memory. */
export class Indexes {
  readonly #kept = new LRUCache<string, Kept>({
    max: 10_000,
    maxSize: ALL_INDEXES_BYTES,
    sizeCalculation: ({ index }) => Math.min(index.sizeBytes, ALL_INDEXES_BYTES),
    ttl: HOUR,
    ttlAutopurge: true,
    memoMethod: () => ({ index: new WordIndex(), version: 0, turn: new Mutex() }),
  });

  constructor(private readonly context: Context) {}

  /** An owner's index, brought up to date. */
  of(ownerId: string): Promise<WordIndex> {
    const { db, load } = this.context;
    const kept = this.#kept.memo(ownerId);
    return kept.turn.runExclusive(async () => {
      const owner = db.selectFrom('users').select('changeCounter').where('id', '=', ownerId);
      const { changeCounter } = await owner.executeTakeFirstOrThrow(notFound);
      if (changeCounter !== kept.version) {
        const release = kept.version === 0 ? await load.take('indexes', ownerId) : undefined;
        await catchUp(this.context, ownerId, kept).finally(release);
        kept.version = changeCounter;
      }
      // The cache measures a value only as it comes in.
      this.#kept.delete(ownerId);
      this.#kept.set(ownerId, kept);
      return kept.index;
    });
  }
}
