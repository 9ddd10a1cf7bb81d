import {
  ApiError,
  Failure,
  hasCode,
  limits,
  WHOLE_FILE_HEADER,
  WholeFile,
  type File,
} from '@docvault/protocol';
import type { IncomingMessage } from 'node:http';

import { placementOf, requireDestination } from './destination';
import { bodyOf } from './receiveChunk';
import { requireUpload } from './rows';
import { hashSourceRef, knownSourceRefs, settleOriginal } from './sourceRefs';
import { joined } from '../../content/chunkCipher';
import { readContent } from '../../content/read';
import type { Context } from '../../platform/context';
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
  const earlier = await requireUpload(context, userId, id).catch(() => undefined);
  if (earlier?.sizeBytes !== bytes.length || !('file' in earlier)) return undefined;
  const stored = await joined(readContent(context, { contentId: id, sizeBytes: bytes.length }));
  return stored.equals(bytes) ? earlier.file : undefined;
}

/** A small file in one call and one commit, where starting, sending and completing take three. */
export async function receiveWholeFile(
  context: Context,
  userId: string,
  id: string,
  request: IncomingMessage
): Promise<File | { skipped: true }> {
  const described = describedIn(request);
  const { sizeBytes, sourceRef } = described;
  const bytes = await joined(bodyOf(request, sizeBytes));
  const isKnown = async (within: Context): Promise<boolean> =>
    sourceRef !== undefined && (await knownSourceRefs(within, userId, [sourceRef])).length > 0;
  if (await isKnown(context)) return { skipped: true };

  try {
    const placement = placementOf(userId, described);
    const place = await requireDestination(context, userId, placement);
    return await storeFile(context, { id, bytes, ...placement, ...place }, async (edit) => {
      // An editor may have been revoked meanwhile.
      if (place.ownerId !== userId) await requireDestination(edit, userId, placement);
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
