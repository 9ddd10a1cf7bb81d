import { ApiError, hasCode, type PreviewQuery } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { joined } from '../../content/pieces';
import { readContent, type ContentRef } from '../../content/read';
import { recordContent, writeContent } from '../../content/write';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { editDrive } from '../drive/edit';
import { addUsage } from '../drive/usage';

// Previews are outside the quota, so those past either bound are drawn each time.
const LAST_KEPT_PAGE = 20;
const KEPT_SHARE_OF_QUOTA = 0.5;

export type Source = ContentRef & { ownerId: string };

export interface Preview {
  bytes: Uint8Array;
  mime: string;
  /** How many its source has. */
  pages: number;
}

const selectPreview = prepared(
  (db, { sourceId, size, page }: PreviewQuery & { sourceId: string }) =>
    db
      .selectFrom('previews')
      .selectAll()
      .where('sourceId', '=', sourceId)
      .where('size', '=', size)
      .where('page', '=', page)
);

export async function findPreview(
  context: Context,
  source: Source,
  { size, page }: PreviewQuery
): Promise<Preview | undefined> {
  const [stored] = (await selectPreview(context.db, { sourceId: source.contentId, size, page }))
    .rows;
  try {
    return stored && { ...stored, bytes: await joined(readContent(context, stored)) };
  } catch (error) {
    context.log.warn({ err: error }, 'A stored preview cannot be read, and is drawn again');
    return undefined;
  }
}

/** It never fails: a preview that cannot be kept is still good to show. */
export async function keepPreview(
  context: Context,
  { contentId: sourceId, ownerId }: Source,
  { size, page }: PreviewQuery,
  { bytes, mime, pages }: Preview
): Promise<void> {
  if (page > LAST_KEPT_PAGE) return;
  const row = {
    sourceId,
    size,
    page,
    mime,
    pages,
    contentId: randomUUID(),
    sizeBytes: bytes.length,
  };
  await writeContent(context, { id: row.contentId, ownerId, bytes }, (content) =>
    editDrive(context, ownerId, [], async (edit) => {
      const { db, owner } = edit;
      if (owner.previewBytes + bytes.length > owner.quotaBytes * KEPT_SHARE_OF_QUOTA)
        throw new ApiError('storageFull', 'There is no room for more previews');
      await db
        .selectFrom('contents')
        .select('id')
        .where('id', '=', sourceId)
        .executeTakeFirstOrThrow(notFound);
      await db
        .insertInto('previews')
        .values(row)
        .onConflict((conflict) => conflict.doNothing())
        .returning('page')
        .executeTakeFirstOrThrow(() => new ApiError('conflict', 'Another request has kept it'));
      await recordContent(edit, content, { madeFrom: sourceId });
      await addUsage(edit, { previewBytes: bytes.length });
    })
  ).catch((error: unknown) => {
    if (!hasCode(error, 'notFound', 'conflict', 'storageFull'))
      context.log.warn({ err: error }, 'A preview could not be stored');
  });
}
