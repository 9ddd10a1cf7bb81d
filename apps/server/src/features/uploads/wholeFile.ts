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
import { readContent, type ContentRef } from '../../content/read';
import { digestOf } from '../../content/threadedHash';
import { writeContent } from '../../content/write';
import type { Caller } from '../../platform/basics/caller';
import type { Context } from '../../platform/context';
import { keepStamp } from '../auth/stamps';
import type { DriveEdit } from '../drive/edit';
import { keepAsFile } from '../drive/storeFile';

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
  if (data.sizeBytes > limits.chunkBytes)
    throw new ApiError('tooLarge', 'Send a file over 8 MiB in chunks');
  return data;
}

/** The file that an earlier try made, if only its reply was lost. */
async function storedBefore(
  context: Context,
  userId: string,
  content: ContentRef,
  hashSent: () => Promise<string>
): Promise<File | undefined> {
  const earlier = await requireUpload(context, userId, content.contentId).catch(() => undefined);
  if (earlier?.sizeBytes !== content.sizeBytes || !('file' in earlier)) return undefined;
  const isSame = (await hashSent()) === (await digestOf(readContent(context, content)));
  return isSame ? earlier.file : undefined;
}

/** A file in one call and one commit, where starting, sending and completing take three. */
export async function receiveWholeFile(
  context: Context,
  caller: Caller,
  id: string,
  request: IncomingMessage
): Promise<File | { skipped: true }> {
  const { userId } = caller;
  const described = describedIn(request);
  const { sizeBytes, sourceRef } = described;
  const placement = placementOf(userId, described);
  const isKnown = async (within: Context): Promise<boolean> =>
    sourceRef !== undefined && (await knownSourceRefs(within, userId, [sourceRef])).length > 0;
  if (await isKnown(context)) return { skipped: true };

  async function settle(edit: DriveEdit): Promise<void> {
    // An editor may have been revoked meanwhile.
    if (edit.owner.id !== userId) await requireDestination(edit, userId, placement);
    else await keepStamp(edit, caller, edit.version);
    if (await isKnown(edit)) throw new Failure('sentMeanwhile');
    if (sourceRef) await settleOriginal(edit, userId, await hashSourceRef(edit, userId, sourceRef));
  }

  const bytes = bodyOf(request, sizeBytes);
  let sha256: string | undefined;
  try {
    const { ownerId, folderId } = await requireDestination(context, userId, placement);
    return await writeContent(context, { id, ownerId, bytes }, (content) => {
      sha256 = content.sha256;
      return keepAsFile(context, content, { ...placement, folderId }, settle);
    });
  } catch (error) {
    if (hasCode(error, 'sentMeanwhile')) return { skipped: true };
    const hashSent = async (): Promise<string> => sha256 ?? digestOf(bytes);
    const file =
      error instanceof ApiError &&
      (await storedBefore(context, userId, { contentId: id, sizeBytes }, hashSent));
    if (!file) throw error;
    return file;
  }
}
