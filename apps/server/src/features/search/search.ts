import type { Page, SearchQuery, SearchResult } from '@docvault/protocol';
import { setImmediate as otherWork } from 'node:timers/promises';
import { z } from 'zod';

import type { Indexes } from './indexes';
import { openSearchable, searchables } from './searchable';
import type { Hit } from './wordIndex';
import { snippetOf, startsAWord, wordsOf } from './words';
import type { Context } from '../../platform/context';
import { readCursor, writeCursor } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import { isGranted, requireAccess } from '../access/access';
import { presentFile } from '../drive/present';
import { subtree } from '../drive/tree';

const MOST_RESULTS = 500;

/** By owner, the ids of the files shared with a user, and of all the folders that they can open. */
async function sharedWith(
  { db }: Context,
  userId: string
): Promise<Map<string, Set<string | null>>> {
  const shares = await db
    .selectFrom('shares')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['ownerId', 'fileId', 'folderId'])
    .where('inviteeUserId', '=', userId)
    .where('itemType', '!=', 'note')
    .where('revokedAt', 'is', null)
    .where('deletionRequestedAt', 'is', null)
    .execute();
  const byOwner = new Map(shares.map(({ ownerId }) => [ownerId, new Set<string | null>()]));
  for (const { ownerId, fileId, folderId } of shares) {
    const items = folderId
      ? await db.selectFrom('folders').select('id').where('id', 'in', subtree(folderId)).execute()
      : [{ id: fileId }];
    for (const { id } of items) byOwner.get(ownerId)?.add(id);
  }
  return byOwner;
}

async function findHits(
  context: Context,
  indexes: Indexes,
  userId: string,
  sought: string[]
): Promise<Hit[]> {
  let hits = (await indexes.of(userId)).find(sought, { withPapers: true });
  for (const [ownerId, shared] of await sharedWith(context, userId)) {
    const theirs = (await indexes.of(ownerId)).find(sought, { withPapers: false });
    hits = hits.concat(
      theirs.filter(({ entry }) => shared.has(entry.id) || shared.has(entry.folderId))
    );
  }
  return hits;
}

/** Sorting bare numbers is so much quicker that it pays to find the cut first. */
function best(hits: Hit[], count: number): Hit[] {
  const cut = new Float64Array(hits.map(({ rank }) => rank)).sort()[count] ?? Infinity;
  return hits
    .filter(({ rank }) => rank <= cut)
    .sort((a, b) => a.rank - b.rank || (a.entry.id < b.entry.id ? -1 : 1))
    .slice(0, count);
}

const selectSearchable = prepared((db, { id }: { id: string }) =>
  searchables(db).where('files.id', '=', id)
);

/** The index only proposes: access and the file itself are read afresh. */
async function presentHit(
  context: Context,
  userId: string,
  id: string,
  sought: string[]
): Promise<SearchResult | undefined> {
  const { db, keys } = context;
  const [row] = (await selectSearchable(db, { id })).rows;
  if (!row || !(await isGranted(requireAccess(context, userId, { type: 'file', id }, 'read'))))
    return undefined;
  const key = await keys.of(db, row.ownerId);
  const { name, text, paper } = openSearchable(key, row);
  const notInName = sought.filter((word) => !startsAWord(name, [word]));
  const shown = row.ownerId === userId ? `${text}\n${paper}` : text;
  return {
    file: presentFile(key, row),
    snippet: snippetOf(shown, notInName.length > 0 ? notInName : sought),
  };
}

export async function searchFiles(
  context: Context,
  indexes: Indexes,
  userId: string,
  { q, cursor, limit }: SearchQuery
): Promise<Page<SearchResult>> {
  const start = readCursor(cursor, z.int().min(0)) ?? 0;
  const end = start + Math.min(limit, MOST_RESULTS);
  const sought = [...new Set(wordsOf(q))];
  const hits = sought.length > 0 ? await findHits(context, indexes, userId, sought) : [];
  const items: SearchResult[] = [];
  for (const { entry } of best(hits, end).slice(start)) {
    const result = await presentHit(context, userId, entry.id, sought);
    if (result) items.push(result);
    await otherWork();
  }
  return { items, nextCursor: end < hits.length ? writeCursor(end) : null };
}
