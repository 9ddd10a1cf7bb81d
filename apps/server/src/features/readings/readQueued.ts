import { examine, type Findings } from './examine';
import { saveReading } from './store';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import { editDrive, type DriveEdit } from '../drive/edit';
import { openFileDetails } from '../drive/present';

export type Queued = Pick<Row<'contents'>, 'id' | 'ownerId' | 'sizeBytes' | 'queuedAs'>;

async function examineQueued(context: Context, content: Queued): Promise<Findings> {
  const { db, keys } = context;
  const { id: contentId, ownerId, sizeBytes, queuedAs } = content;
  // Of a file and its copies, one that is a paper. There is none if it has become a version.
  const file = await db
    .selectFrom('files')
    .leftJoin('papers', 'papers.fileId', 'files.id')
    .select(['files.id', 'details', 'source', 'papers.id as paperId'])
    .where('contentId', '=', contentId)
    .orderBy('papers.id', (order) => order.asc().nullsLast())
    .limit(1)
    .executeTakeFirst();
  const { name = '', mime = '' } = file ? openFileDetails(await keys.of(db, ownerId), file) : {};
  const isDocument = Boolean(file?.paperId) || file?.source === 'connector';
  return examine(
    context,
    { contentId, sizeBytes, name, mime },
    { ocr: isDocument ? ['pdf', 'picture'] : ['pdf'], backlog: queuedAs === 'backlog' }
  );
}

async function saveTakenAt({ db, version }: DriveEdit, id: string, takenAt: number): Promise<void> {
  await db.updateTable('files').set({ takenAt, version }).where('contentId', '=', id).execute();
  await db.updateTable('fileVersions').set({ takenAt }).where('contentId', '=', id).execute();
}

export async function readQueued(context: Context, content: Queued): Promise<void> {
  const { id, ownerId, queuedAs } = content;
  const { takenAt = null, ...reading } = await examineQueued(context, content);
  await editDrive(context, ownerId, takenAt === null ? [] : ['drive'], async (edit) => {
    const current = edit.db.selectFrom('contents').select('queuedAs').where('id', '=', id);
    // Meanwhile it may have been deleted, or made a paper, which calls for a closer reading.
    if ((await current.executeTakeFirst())?.queuedAs !== queuedAs) return;
    if (takenAt !== null) await saveTakenAt(edit, id, takenAt);
    await saveReading(edit, { ownerId, contentId: id }, reading);
  });
}
