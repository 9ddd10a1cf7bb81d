import type { File, filesApi, Page, PageQuery, Parsed } from '@docvault/protocol';

import { editDrive, requireMove, requirePlace } from './edit';
import { fileChanged } from './hooks';
import { requireFreeName } from './names';
import { editFileDetails, presentFile, VARYING_COLUMNS } from './present';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import { requireAccess, type Right } from '../access/access';

type Call<Name extends keyof typeof filesApi> = Parsed<(typeof filesApi)[Name]>;

const selectFile = prepared((db, { id }: { id: string }) =>
  db.selectFrom('files').selectAll().where('id', '=', id)
);

/** Trashed or not. The caller checks access. */
export async function findFile({ db }: Context, id: string): Promise<Row<'files'> | undefined> {
  return (await selectFile(db, { id })).rows[0];
}

export async function requireFile(
  context: Context,
  userId: string,
  id: string,
  right: Right
): Promise<Row<'files'>> {
  await requireAccess(context, userId, { type: 'file', id }, right);
  const file = await findFile(context, id);
  if (!file) throw notFound();
  return file;
}

export async function getFile(context: Context, userId: string, id: string): Promise<File> {
  const file = await requireFile(context, userId, id, 'read');
  return presentFile(await context.keys.of(context.db, file.ownerId), file);
}

/** The caller has checked access. */
export async function pageOfFiles(
  { db, keys }: Context,
  { ownerId, folderId }: { ownerId: string; folderId?: string | null },
  order: 'asc' | 'desc',
  { cursor, limit }: PageQuery
): Promise<Page<File>> {
  const key = await keys.of(db, ownerId);
  const rows = await db
    .selectFrom('files')
    .select(VARYING_COLUMNS)
    .$if(folderId === undefined, (files) => files.select('folderId'))
    .where('ownerId', '=', ownerId)
    .$if(folderId !== undefined, (files) =>
      files.where('folderId', folderId ? '=' : 'is', folderId ?? null)
    )
    .where('trashedAt', 'is', null)
    .$call(inPage('createdAt', { cursor, limit }, order))
    .execute();
  // Reading what the query has fixed would add a tenth to a long list's time.
  return toPage(rows, limit, byCreation, (row) => {
    const place = { ownerId, folderId: row.folderId ?? folderId ?? null, trashedAt: null };
    return presentFile(key, Object.assign(row, place));
  });
}

export async function listFiles(
  context: Context,
  userId: string,
  query: Call<'list'>['query']
): Promise<Page<File>> {
  const place = await requirePlace(context, userId, query.folderId, 'read');
  return pageOfFiles(context, place, 'asc', query);
}

export function listRecentFiles(
  context: Context,
  ownerId: string,
  query: PageQuery
): Promise<Page<File>> {
  return pageOfFiles(context, { ownerId }, 'desc', query);
}

export async function updateFile(
  context: Context,
  userId: string,
  id: string,
  change: Call<'update'>['body']
): Promise<File> {
  const { ownerId } = await requireFile(context, userId, id, 'write');
  const edited = await editDrive(context, ownerId, ['drive'], async (edit) => {
    const row = await requireFile(edit, userId, id, 'write');
    const file = presentFile(edit.ownerKey, row);
    const { name = file.name, folderId = file.folderId } = change;
    if (folderId !== file.folderId) await requireMove(edit, userId, folderId);
    const nameHash = await requireFreeName(edit, { ownerId, folderId }, name, id);
    const updated = await edit.db
      .updateTable('files')
      .set({
        folderId,
        nameHash,
        details: editFileDetails(edit.ownerKey, row, { name }),
        updatedAt: edit.clock.now(),
        version: edit.version,
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    return presentFile(edit.ownerKey, updated);
  });
  await fileChanged(context, { fileId: id });
  return edited;
}
