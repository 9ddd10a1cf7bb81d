import { ApiError, type File } from '@docvault/protocol';

import { requireDestination } from './destination';
import { noSuchUpload, openPlacement, requireUpload } from './rows';
import type { RunningHashes } from './runningHash';
import { settleOriginal } from './sourceRefs';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { editDrive } from '../drive/edit';
import { placeContent } from '../drive/placeContent';
import { addUsage } from '../drive/usage';

const deleteUpload = prepared((db, { id, wrappedKey }: { id: string; wrappedKey: Buffer }) =>
  db.deleteFrom('uploads').where('id', '=', id).where('wrappedKey', '=', wrappedKey)
);

/** A content is its list of chunks, so this copies nothing. */
export async function completeUpload(
  context: Context,
  hashes: RunningHashes,
  userId: string,
  id: string
): Promise<File> {
  const upload = await requireUpload(context, userId, id);
  if ('file' in upload) return upload.file;
  const { ownerId, sizeBytes, wrappedKey } = upload;

  const running = hashes.of(upload);
  if (!(await running.catchUp(context, upload)))
    throw new ApiError('chunksMissing', 'Some chunks have not arrived');
  const sha256 = await running.digest();
  hashes.forget(upload);

  return editDrive(context, ownerId, ['drive', 'account'], async (edit) => {
    const { numAffectedRows } = await deleteUpload(edit.db, { id, wrappedKey });
    if (!numAffectedRows) {
      const meanwhile = await requireUpload(edit, userId, id);
      if ('file' in meanwhile) return meanwhile.file;
      throw noSuchUpload();
    }
    const placement = openPlacement(edit.ownerKey, upload);
    if (ownerId !== userId) await requireDestination(edit, userId, placement);
    if (upload.sourceRefHash) await settleOriginal(edit, userId, upload.sourceRefHash);
    await addUsage(edit, { reservedBytes: -sizeBytes });
    const content = { id, ownerId, sizeBytes, wrappedKey, sha256, chunks: [] };
    return placeContent(edit, content, placement);
  });
}
