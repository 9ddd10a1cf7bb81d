import { choiceOf, editTarget, type Method } from './call';
import { requireConditions, requireUnlocked } from './conditions';
import { dropLocks } from './locks';
import { DavError } from './refusals';
import { removeFile } from './saving';
import { requireItem, requireMember, requireParent, type Target } from './target';
import { httpDate } from './times';
import { bodyBytes } from '../../platform/router';
import { requireDownload } from '../drive/downloads';
import { createFolder } from '../drive/folders';
import { sendContent } from '../drive/sendFile';
import { trashItem } from '../drive/trash';

export const get: Method = async (context, { request, reply, holder, target }) => {
  const item = requireItem(target);
  if (item.type === 'folder') return reply.send('Open this address with a WebDAV client.\n');
  const download = await requireDownload(context, holder.userId, item);
  reply.header('last-modified', httpDate(item.row.modifiedAt));
  if (download.checksum) reply.header('oc-checksum', download.checksum.split(' ')[0]);
  return sendContent(context, request, reply, download);
};

function requireVacant({ item }: Target): void {
  if (item) throw new DavError(405, 'It already exists');
}

export const mkcol: Method = async (context, call) => {
  // rclone asks before each file that it sends, so this answer takes no transaction.
  requireVacant(call.target);
  if (bodyBytes(call.request) > 0) throw new DavError(415, 'MKCOL takes no body');
  await editTarget(context, call, [], async (edit, target) => {
    requireVacant(target);
    const parentId = requireParent(target);
    requireUnlocked(await requireConditions(edit, call, target), target, 'name');
    await createFolder(edit, edit.owner.id, { name: target.name, parentId });
  });
  return call.reply.code(201).send();
};

export const remove: Method = async (context, call) => {
  await editTarget(context, call, [], async (edit, target) => {
    const item = requireMember(target);
    if (item.type === 'folder') choiceOf(call, 'depth', ['infinity']);
    requireUnlocked(await requireConditions(edit, call, target), target, 'name');
    await dropLocks(edit, target);
    if (item.type === 'file') await removeFile(edit, item);
    else await trashItem(edit, edit.owner.id, 'folder', item.id);
  });
  return call.reply.code(204).send();
};
