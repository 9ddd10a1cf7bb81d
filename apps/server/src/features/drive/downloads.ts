import { ApiError, HOUR, type ContentTicket } from '@docvault/protocol';

import { requireFile } from './files';
import { heldBy } from './held';
import { openFileDetails } from './present';
import type { Download } from './sendFile';
import { versionsOf } from './versions';
import type { Caller } from '../../platform/basics/caller';
import { notFound } from '../../platform/basics/refusals';
import type { Context } from '../../platform/context';
import type { Row } from '../../platform/database/schema';
import { isGranted } from '../access/access';
import { callerOf } from '../auth/sessions';

// A player asks again at each seek, so a ticket has to outlast a long video.
const TICKET_LIFETIME = HOUR;

/** A file's present content, or one of its versions. */
interface Wanted {
  id: string;
  versionId?: string;
}

export type FileDownload = Download & Pick<Row<'files'>, 'ownerId' | 'contentHash'>;

/** The caller has checked access. */
export async function downloadOf(
  { db, keys }: Context,
  file: Row<'files'>,
  version?: Row<'fileVersions'>
): Promise<FileDownload> {
  const key = await keys.of(db, file.ownerId);
  const { ownerId, contentId, contentHash, sizeBytes } = version ?? file;
  const content = { ownerId, contentId, contentHash, sizeBytes };
  return Object.assign(openFileDetails(key, file), content, version && heldBy(key, version));
}

export async function requireDownload(
  context: Context,
  userId: string,
  { id, versionId }: Wanted
): Promise<FileDownload> {
  const file = await requireFile(context, userId, id, versionId ? 'write' : 'read');
  if (!versionId) return downloadOf(context, file);
  const version = versionsOf(context, id).where('id', '=', versionId);
  return downloadOf(context, file, await version.executeTakeFirstOrThrow(notFound));
}

export async function issueTicket(
  context: Context,
  { userId, sessionId }: Caller,
  origin: string,
  wanted: Wanted
): Promise<ContentTicket> {
  const { contentHash, sha256 } = await requireDownload(context, userId, wanted);
  const grant = { sessionId, itemId: wanted.id, contentHash };
  const ticket = await context.tokens.sign('file', grant, TICKET_LIFETIME);
  return { url: `${origin}/content/${ticket}`, sha256 };
}

/**
 * A ticket gives no more than its holder's sign-in and access still do. It stays on one content, so
 * that a player's ranges never mix two.
 */
export async function downloadOfTicket(context: Context, ticket: string): Promise<FileDownload> {
  const grant = await context.tokens.read('file', ticket);
  const { userId } = await callerOf(context, grant);
  const file = await requireFile(context, userId, grant?.itemId ?? '', 'read');
  const contentHash = grant?.contentHash ?? file.contentHash;
  if (contentHash === file.contentHash) return downloadOf(context, file);
  const version =
    (await isGranted(requireFile(context, userId, file.id, 'write'))) &&
    (await versionsOf(context, file.id).where('contentHash', '=', contentHash).executeTakeFirst());
  if (!version)
    throw new ApiError('gone', 'The file has been replaced since this ticket was given');
  return downloadOf(context, file, version);
}
