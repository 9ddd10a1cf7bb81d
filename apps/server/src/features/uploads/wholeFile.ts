import {
  ApiError,
  Failure,
  hasCode,
  limits,
  WHOLE_FILE_HEADER,
  WholeFile,
  type File,
} from '@docvault/protocol';
import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';

import { bodyOf } from './receiveChunk';
import { hashSourceRef, knownSourceRefs } from './sourceRefs';
import { requireUpload, settleOriginal } from './uploads';
import { joined } from '../../content/chunkCipher';
import type { Context } from '../../platform/context';
import { requirePlace } from '../drive/edit';
import { presentFile } from '../drive/present';
import { storeFile } from '../drive/storeFile';

function describedIn({ headers }: IncomingMessage): WholeFile {
  let json: unknown;
  try {
    json = JSON.parse(decodeURIComponent(String(headers[WHOLE_FILE_HEADER])));
  } catch {
    throw new ApiError('invalidRequest', `${WHOLE_FILE_HEADER}: expected percent-encoded JSON`);
  }
  const { data, error } = WholeFile.safeParse(json);
  if (!data) {
    const problems = error.issues.map(({ path, message }) => `${path.join('/')}: ${message}`);
    throw new ApiError('invalidRequest', problems.join('; '));
  }
  if (data.sizeBytes > limits.wholeFileBytes)
    throw new ApiError('tooLarge', 'Send a file over 1 MiB in chunks');
  return data;
}

/** The file that an earlier try made, if only its reply was lost. */
async function storedBefore(
  context: Context,
  userId: string,
  id: string,
  bytes: Buffer
): Promise<File | undefined> {
  const row = await requireUpload(context, userId, id).catch(() => undefined);
  if (!row || 'uploaderId' in row) return undefined;
  const file = presentFile(await context.keys.of(context.db, row.ownerId), row);
  return file.sha256 === createHash('sha256').update(bytes).digest('hex') ? file : undefined;
}

/** A small file in one call and one commit, where starting, sending and completing take three. */
export async function receiveWholeFile(
  context: Context,
  userId: string,
  id: string,
  request: IncomingMessage
): Promise<File | { skipped: true }> {
  const { name, mime, sizeBytes, folderId, source, sourceRef } = describedIn(request);
  const bytes = await joined(bodyOf(request, sizeBytes));
  const isKnown = async (within: Context): Promise<boolean> =>
    sourceRef !== undefined && (await knownSourceRefs(within, userId, [sourceRef])).length > 0;
  if (await isKnown(context)) return { skipped: true };

  try {
    const place = await requirePlace(context, userId, folderId, 'write');
    return await storeFile(context, { id, name, mime, source, bytes, ...place }, async (edit) => {
      // An editor may have been revoked meanwhile.
      if (place.ownerId !== userId) await requirePlace(edit, userId, place.folderId, 'write');
      if (await isKnown(edit)) throw new Failure('sentMeanwhile');
      if (sourceRef)
        await settleOriginal(edit, userId, await hashSourceRef(edit, userId, sourceRef));
    });
  } catch (error) {
    if (hasCode(error, 'sentMeanwhile')) return { skipped: true };
    const file = error instanceof ApiError && (await storedBefore(context, userId, id, bytes));
    if (!file) throw error;
    return file;
  }
}
