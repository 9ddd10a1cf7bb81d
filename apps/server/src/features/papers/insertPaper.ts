import { DEFAULT_CURRENCY } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { knownFields, sealFields, settle } from './fields';
import type { Context } from '../../platform/context';
import type { Fields } from '../../reading/basics/reading';
import { markDescribed } from '../readings/store';

export interface PaperToInsert extends Partial<Fields> {
  id?: string;
  ownerId: string;
  fileId: string;
  /** The service that it was fetched from. */
  slug?: string;
}

/**
 * No later reading changes a field that is given a value here. It only writes the row: after the
 * commit, call `matchInvoices` and tell the owner's devices.
 */
export async function insertPaper(
  context: Context,
  { id = randomUUID(), ownerId, fileId, slug, ...offered }: PaperToInsert
): Promise<string> {
  const { db, keys, clock } = context;
  const given = knownFields(offered);
  await db
    .insertInto('papers')
    .values({
      id,
      ownerId,
      fileId,
      slug,
      type: 'other',
      currency: DEFAULT_CURRENCY,
      ...sealFields(await keys.of(db, ownerId), id, given),
      settled: settle('', given),
      createdAt: clock.now(),
    })
    .execute();
  await markDescribed(context, ownerId, 'id', fileId);
  return id;
}
