import { editDrive } from './edit';
import type { Held } from './held';
import { fileChanged } from './hooks';
import { editFileDetails } from './present';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';

/** Corrects what is said of a file's bytes. The caller has read `file` with its owner locked. */
export function amendFile(
  context: Context,
  file: Row<'files'>,
  { modifiedAt = file.modifiedAt, ...change }: Partial<Pick<Held, 'mime' | 'modifiedAt'>>
): Promise<void> {
  return editDrive(context, file.ownerId, ['drive'], async (edit) => {
    const { db, ownerKey, clock, version } = edit;
    const details = editFileDetails(ownerKey, file, change);
    await db
      .updateTable('files')
      .set({ details, modifiedAt, updatedAt: clock.now(), version })
      .where('id', '=', file.id)
      .execute();
    await fileChanged(edit, { fileId: file.id });
  });
}
