import { ApiError, type File, type papersApi, type Parsed } from '@docvault/protocol';

import { ownFile } from './papers';
import { joined } from '../../content/pieces';
import { readContent } from '../../content/read';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import { PDF } from '../../reading/basics/format';
import { LARGEST_READ } from '../../reading/basics/limits';
import { Unreadable } from '../../reading/basics/unreadable';
import { findFile, getFile } from '../drive/files';
import { storeFile } from '../drive/storeFile';
import { trashFiles } from '../drive/trash';

async function pageOf(context: Context, picture: Row<'files'>): Promise<Uint8Array> {
  try {
    if (picture.sizeBytes > LARGEST_READ) throw new Unreadable('tooLarge');
    const bytes = await joined(readContent(context, picture));
    return await context.readers.run('pictureAsPage', { bytes });
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    throw error.problem === 'tooLarge'
      ? new ApiError('tooLarge', `File ${picture.id} is too large for a page`)
      : new ApiError('damagedFile', `File ${picture.id} is not a picture that can be read`);
  }
}

/** The PDF goes beside the first picture, and the pictures go to the trash. */
export async function combinePictures(
  context: Context,
  ownerId: string,
  { id, name, fileIds }: Parsed<typeof papersApi.combine>['body']
): Promise<File> {
  // An earlier try may have made it, and lost its reply.
  if (id && (await findFile(context, id))) return getFile(context, ownerId, id);
  const pictures = await Promise.all(fileIds.map((id) => ownFile(context.db, ownerId, id)));
  const pages: Uint8Array[] = [];
  for (const picture of pictures) pages.push(await pageOf(context, picture));
  const bytes = Buffer.from(await context.readers.run('pagesAsPdf', { pages }));
  const { folderId } = pictures[0]!;
  return storeFile(
    context,
    { id, ownerId, folderId, name, mime: PDF.mime, source: 'manual', bytes },
    (edit) => trashFiles(edit, ownerId, fileIds)
  );
}
