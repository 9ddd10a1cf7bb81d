import { ApiError, Mime, type File } from '@docvault/protocol';
import mime from 'mime';
import { randomUUID } from 'node:crypto';

import { bodyOf, editTarget, headerOf, type DavCall, type Method } from './call';
import { Checksum } from './checksums';
import { requireConditions, requireUnlocked } from './conditions';
import { DavError } from './refusals';
import { etagOf, requireParent, type Target } from './target';
import { parseTime } from './times';
import { writeContent, type WrittenContent } from '../../content/write';
import type { Context } from '../../platform/context';
import { SMALL_BYTES } from '../../platform/http/holds';
import { bodyBytes } from '../../platform/router';
import { editDrive, type DriveEdit } from '../drive/edit';
import { placeContent, type Placement } from '../drive/placeContent';
import { makeRoom } from '../drive/quota';
import { requireLikelyRoom } from '../drive/storeFile';

type Described = Partial<Pick<Placement, 'mime' | 'modifiedAt' | 'checksum'>>;

async function requireWritable(context: Context, call: DavCall, target: Target): Promise<void> {
  if (target.item?.type === 'folder') throw new DavError(405, 'A folder has this name');
  requireParent(target);
  const state = await requireConditions(context, call, target);
  requireUnlocked(state, target, target.item ? 'content' : 'name');
}

async function keepAt(
  edit: DriveEdit,
  target: Target,
  content: WrittenContent,
  described: Described
): Promise<File> {
  const { name, item } = target;
  await makeRoom(edit, content.sizeBytes);
  return placeContent(edit, content, {
    folderId: requireParent(target),
    name,
    source: 'manual',
    // File managers give no type, or the same for every file.
    mime: Mime.parse(mime.getType(name) ?? described.mime?.slice(0, 255) ?? ''),
    modifiedAt: described.modifiedAt,
    checksum: described.checksum,
    replaces: item && { userId: edit.owner.id, fileId: item.id },
  });
}

export function putEmptyFile(edit: DriveEdit, target: Target): Promise<File> {
  const empty = { id: randomUUID(), ownerId: edit.owner.id, bytes: new Uint8Array() };
  return writeContent(edit, empty, (content) =>
    editDrive(edit, empty.ownerId, ['drive'], (adding) => keepAt(adding, target, content, {}))
  );
}

function modifiedAtOf(call: DavCall): number | undefined {
  const header = headerOf(call, 'x-oc-mtime');
  if (header === undefined) return undefined;
  const time = parseTime(header);
  if (time === undefined)
    throw new ApiError('invalidRequest', 'X-OC-Mtime: expected seconds since 1970');
  return time;
}

export const put: Method = async (context, call) => {
  const { request, reply, holder, holds } = call;
  if (headerOf(call, 'content-range'))
    throw new ApiError('invalidRequest', 'Content-Range: a file is sent whole');
  const modifiedAt = modifiedAtOf(call);
  // Finder streams, and gives the length in a header of its own.
  const announcedBytes =
    Number(headerOf(call, 'x-expected-entity-length') ?? headerOf(call, 'content-length')) || 0;
  const admit = (sizeBytes: number): Promise<void> =>
    requireLikelyRoom(context, holder.userId, sizeBytes);
  if (bodyBytes(request) > SMALL_BYTES) {
    await requireWritable(context, call, call.target);
    await admit(announcedBytes);
    await holds.take('uploads');
  }

  const checksum = new Checksum(headerOf(call, 'oc-checksum'), announcedBytes);
  const bytes = bodyOf(call, (piece) => checksum.update(piece));
  const arriving = { id: randomUUID(), ownerId: holder.userId, bytes, admit };
  const { status, etag } = await writeContent(context, arriving, async (content) => {
    if (content.sizeBytes < announcedBytes)
      throw new ApiError('invalidRequest', 'The body was cut');
    const [sentType] = request.raw.headersDistinct['content-type'] ?? [];
    const described = { mime: sentType, modifiedAt, checksum: checksum.finish() };
    return editTarget(context, call, ['drive', 'account'], async (edit, target) => {
      await requireWritable(edit, call, target);
      const file = await keepAt(edit, target, content, described);
      return { status: target.item ? 204 : 201, etag: etagOf(file) };
    });
  });
  if (modifiedAt !== undefined) reply.header('x-oc-mtime', 'accepted');
  return reply.code(status).header('etag', etag).send();
};
