import { MINUTE } from '@docvault/protocol';
import mime from 'mime';

import { copyProperties } from './deadProperties';
import { fileItem, itemNamed, type FileItem, type Target } from './target';
import { amendFile } from '../drive/amend';
import { editDrive, type DriveEdit } from '../drive/edit';
import { updateFile } from '../drive/files';
import { heldBy } from '../drive/held';
import { replaceContent } from '../drive/placeContent';
import { deleteRows } from '../drive/purge';
import { makeRoom } from '../drive/quota';
import { restoreItem, trashItem } from '../drive/trash';

// Editors save by writing a temporary file and giving it the original's name. Some move it over the
// original, some delete the original first, and some rename the original and delete it afterwards.
// Each way, the original must live on with the new bytes.

/** The steps of one save are no further apart than this. */
const SAVE_DURATION = MINUTE;

/** Whether a file is more than its bytes: it was fetched, or has a share, a paper or a history. */
async function hasPast({ db }: DriveEdit, { id, row }: FileItem): Promise<boolean> {
  // Finder and Explorer make each file empty first.
  const versions = db.selectFrom('fileVersions').select('fileId').where('sizeBytes', '>', 0);
  const traces = versions
    .where('fileId', '=', id)
    .union(db.selectFrom('papers').select('fileId').where('fileId', '=', id))
    .$castTo<{ fileId: string | null }>()
    .union(db.selectFrom('shares').select('fileId').where('fileId', '=', id))
    .union(db.selectFrom('selectedItems').select('itemId as fileId').where('itemId', '=', id));
  return row.source === 'connector' || (await traces.executeTakeFirst()) !== undefined;
}

/** Gives `original` the bytes of `source`, as a new version. */
export function overwrite(
  outer: DriveEdit,
  original: FileItem,
  source: FileItem,
  sourceIs: 'kept' | 'spent'
): Promise<void> {
  return editDrive(outer, outer.owner.id, ['drive', 'account'], async (edit) => {
    if (sourceIs === 'kept') await makeRoom(edit, source.row.sizeBytes);
    const held = heldBy(edit.ownerKey, source.row);
    held.mime = mime.getType(original.name) ?? held.mime;
    await replaceContent(edit, edit.owner.id, original.row, held);
    await copyProperties(edit, source, original);
    if (sourceIs === 'spent') await deleteRows(edit, 'files', [source.id]);
  });
}

/** A mere temporary file leaves nothing in the trash, where it would take room a second time. */
export async function moveOver(
  edit: DriveEdit,
  original: FileItem,
  moved: FileItem
): Promise<void> {
  if (!(await hasPast(edit, moved))) return overwrite(edit, original, moved, 'spent');
  await overwrite(edit, original, moved, 'kept');
  await trashItem(edit, edit.owner.id, 'file', moved.id);
}

const isSaveOf = async (edit: DriveEdit, original: FileItem, fresh: FileItem): Promise<boolean> =>
  (await hasPast(edit, original)) && !(await hasPast(edit, fresh));

async function justDeletedAt(edit: DriveEdit, { nameHash }: Target): Promise<FileItem | undefined> {
  const row = await edit.db
    .selectFrom('files')
    .selectAll()
    .where('nameHash', '=', nameHash)
    .where('trashedAt', '>', edit.clock.now() - SAVE_DURATION)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && fileItem(edit.ownerKey, row);
}

/** To a name that nothing has. */
export async function moveFile(
  edit: DriveEdit,
  file: FileItem,
  destination: Target,
  folderId: string | null
): Promise<void> {
  const { db, owner, clock } = edit;
  const { name } = destination;
  const deleted = await justDeletedAt(edit, destination);
  if (deleted?.name === name && (await isSaveOf(edit, deleted, file))) {
    await restoreItem(edit, owner.id, deleted.id);
    return overwrite(edit, deleted, file, 'spent');
  }
  // "scan.part" says what it is only once it is "scan.pdf".
  const type = mime.getType(name);
  if (type && !mime.getType(file.name)) await amendFile(edit, file.row, { mime: type });
  await updateFile(edit, owner.id, file.id, { name, folderId });
  const left = { nameHash: file.row.nameHash, renamedAt: clock.now() };
  await db
    .insertInto('davRenames')
    .values({ id: file.id, ...left })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(left))
    .execute();
}

export async function removeFile(edit: DriveEdit, file: FileItem): Promise<void> {
  const { db, owner, ownerKey, clock } = edit;
  const left = await db
    .selectFrom('davRenames')
    .select('nameHash')
    .where('id', '=', file.id)
    .where('renamedAt', '>', clock.now() - SAVE_DURATION)
    .executeTakeFirst();
  const heir = left && (await itemNamed(edit, ownerKey, left.nameHash));
  // Even with no past: it would never get one, and devices keep a file by its id.
  if (heir?.type !== 'file' || (await hasPast(edit, heir)))
    return trashItem(edit, owner.id, 'file', file.id);
  await overwrite(edit, file, heir, 'spent');
  await updateFile(edit, owner.id, file.id, { name: heir.name, folderId: heir.row.folderId });
}
