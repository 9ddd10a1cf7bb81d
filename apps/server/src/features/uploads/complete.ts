import { ApiError, type File } from '@docvault/protocol';

import type { RunningHashes } from './runningHash';
import { noSuchUpload, requireUpload, settleOriginal, type UploadDetails } from './uploads';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { editDrive, requirePlace } from '../drive/edit';
import { presentFile } from '../drive/present';
import { addUsage } from '../drive/quota';
import { insertFile } from '../drive/storeFile';

const deleteUpload = prepared((db, { id, wrappedKey }: { id: string; wrappedKey: Buffer }) =>
  db.deleteFrom('uploads').where('id', '=', id).where('wrappedKey', '=', wrappedKey)
);

/** A file is its list of chunks, so this copies nothing. */
export async function completeUpload(
  context: Context,
  hashes: RunningHashes,
  userId: string,
  id: string
): Promise<File> {
  const upload = await requireUpload(context, userId, id);
  const { ownerId, sizeBytes } = upload;
  if (!('uploaderId' in upload))
    return presentFile(await context.keys.of(context.db, ownerId), upload);

  const running = hashes.of(upload);
  if (!(await running.catchUp(context, upload)))
    throw new ApiError('chunksMissing', 'Some chunks have not arrived');
  hashes.forget(upload);

  return editDrive(context, ownerId, ['drive', 'account'], async (edit) => {
    const { db, ownerKey } = edit;
    const { numAffectedRows } = await deleteUpload(db, { id, wrappedKey: upload.wrappedKey });
    if (!numAffectedRows) {
      const meanwhile = await requireUpload(edit, userId, id);
      if ('uploaderId' in meanwhile) throw noSuchUpload();
      return presentFile(ownerKey, meanwhile);
    }
    if (ownerId !== userId) await requirePlace(edit, userId, upload.folderId, 'write');
    if (upload.sourceRefHash) await settleOriginal(edit, userId, upload.sourceRefHash);
    await addUsage(edit, ownerId, { used: sizeBytes, reserved: -sizeBytes });
    const { name, mime } = JSON.parse(
      ownerKey.openText('uploads.details', id, upload.details)
    ) as UploadDetails;
    return insertFile(edit, upload, upload, { name, mime, sha256: running.digest() });
  });
}
