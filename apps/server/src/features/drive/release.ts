import type { DriveEdit } from './edit';
import { addUsage } from './usage';
import { deleteContents } from '../../content/cleanUp';
import type { ContentRef } from '../../content/read';
import { batches } from '../../platform/database/batches';

const bytesOf = (items: { sizeBytes: number }[]): number =>
  items.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

/** After deleting files or versions: returns their room, and deletes what nothing else holds. */
export async function releaseContents(
  edit: DriveEdit,
  countedIn: 'usedBytes' | 'versionsBytes',
  deleted: ContentRef[]
): Promise<void> {
  for (const batch of batches(deleted)) {
    const ids = batch.map(({ contentId }) => contentId);
    const unheld = new Set(ids);
    for (const table of ['files', 'fileVersions'] as const) {
      const held = edit.db.selectFrom(table).select('contentId').where('contentId', 'in', ids);
      for (const { contentId } of await held.distinct().execute()) unheld.delete(contentId);
    }
    const previews = await edit.db
      .selectFrom('previews')
      .select(['sourceId', 'sizeBytes'])
      .where('sourceId', 'in', ids)
      .execute();
    await deleteContents(edit, [...unheld]);
    await addUsage(edit, {
      [countedIn]: -bytesOf(batch),
      previewBytes: -bytesOf(previews.filter(({ sourceId }) => unheld.has(sourceId))),
      fileCount: -batch.length,
    });
  }
}

/** Deletes versions of the edit's owner, by their own ids or by those of their files. */
export async function dropVersions(
  edit: DriveEdit,
  column: 'id' | 'fileId',
  ids: string[]
): Promise<void> {
  for (const batch of batches(ids)) {
    const versions = await edit.db
      .deleteFrom('fileVersions')
      .where(column, 'in', batch)
      .returning(['contentId', 'sizeBytes'])
      .execute();
    await releaseContents(edit, 'versionsBytes', versions);
  }
}
