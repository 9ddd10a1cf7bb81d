import { ApiError } from '@docvault/protocol';

import { choiceOf, editTarget, headerOf, type DavCall, type Method } from './call';
import { requireConditions, requireUnlocked, type LockState } from './conditions';
import { copyProperties } from './deadProperties';
import { dropLocks } from './locks';
import { isHugeTree, membersOf, TREE_ITEMS, type Listed } from './members';
import { pathInHeader } from './paths';
import { DavError } from './refusals';
import { moveFile, moveOver, overwrite } from './saving';
import { requireMember, requireParent, resolve, type Item, type Target } from './target';
import type { Context } from '../../platform/context';
import { copyFile } from '../drive/copy';
import { editDrive, type DriveEdit } from '../drive/edit';
import { createFolder, updateFolder } from '../drive/folders';
import { freeBytes } from '../drive/quota';
import { trashItem } from '../drive/trash';
import { subtree } from '../drive/tree';

const COPIED_AT_ONCE = 50;

/** The ids of a folder and of its copy. */
type FolderCopy = Record<'from' | 'to', string>;

interface Transfer {
  item: Item;
  destination: Target;
  folderId: string | null;
  state: LockState;
}

function destinationOf(edit: DriveEdit, call: DavCall): Promise<Target> {
  const address = headerOf(call, 'destination');
  if (!address) throw new ApiError('invalidRequest', 'Destination: expected an address');
  const path = pathInHeader(edit.settings, call.request, address);
  if (!path) throw new DavError(502, 'The destination is outside this drive');
  return resolve(edit, call.holder, path);
}

/** Checks a copy or a move, and trashes what is in its way, unless a file replaces a file. */
async function clearWay(edit: DriveEdit, call: DavCall, source: Target): Promise<Transfer> {
  const item = requireMember(source);
  const destination = await destinationOf(edit, call);
  const replaced = destination.item;
  if (replaced && source.trail.startsWith(destination.trail))
    throw new ApiError('forbidden', 'An item cannot replace itself, or a folder that holds it');
  const folderId = requireParent(destination, call.request.method === 'MOVE' ? item : undefined);
  if (destination.trail !== source.trail && destination.trail.startsWith(source.trail))
    throw new ApiError('folderCycle', 'A folder cannot go inside itself');
  if (choiceOf(call, 'overwrite', ['T', 'F']) === 'F' && replaced)
    throw new DavError(412, 'The destination exists');
  const state = await requireConditions(edit, call, source, destination);
  requireUnlocked(state, destination, 'name');
  if (replaced && (replaced.type === 'folder' || item.type === 'folder')) {
    await dropLocks(edit, destination);
    await trashItem(edit, edit.owner.id, replaced.type, replaced.id);
  }
  return { item, destination, folderId, state };
}

export const move: Method = async (context, call) => {
  const replaced = await editTarget(context, call, [], async (edit, source) => {
    const { item, destination, folderId, state } = await clearWay(edit, call, source);
    const { name, item: original } = destination;
    requireUnlocked(state, source, 'name');
    await dropLocks(edit, source);
    if (item.type === 'folder')
      await updateFolder(edit, edit.owner.id, item.id, { name, parentId: folderId });
    else if (original?.type === 'file') await moveOver(edit, original, item);
    else await moveFile(edit, item, destination, folderId);
    return original;
  });
  return call.reply.code(replaced ? 204 : 201).send();
};

/** Gives the id of the copy. That of a folder is empty. */
async function copyItem(
  edit: DriveEdit,
  item: Listed,
  folderId: string | null,
  name = item.name
): Promise<string> {
  const { id } = await (item.type === 'file'
    ? copyFile(edit, edit.owner.id, item.id, { folderId, name })
    : createFolder(edit, edit.owner.id, { parentId: folderId, name }));
  await copyProperties(edit, item, { type: item.type, id });
  return id;
}

/** In short transactions, so that a large folder does not hold up everyone else. */
async function fillCopies(
  context: Context,
  ownerId: string,
  unfilled: FolderCopy[]
): Promise<void> {
  for (const { from, to } of unfilled)
    for await (const members of membersOf(context, { ownerId, folderId: from }, COPIED_AT_ONCE))
      await editDrive(context, ownerId, [], async (edit) => {
        for (const member of members) {
          const id = await copyItem(edit, member, to);
          if (member.type === 'folder') unfilled.push({ from: member.id, to: id });
        }
      });
}

async function requireCopiable(edit: DriveEdit, folderId: string): Promise<void> {
  if (await isHugeTree(edit, { ownerId: edit.owner.id, folderId }))
    throw new ApiError('tooManySelected', `Copy at most ${TREE_ITEMS} items at once`);
  const files = await edit.db
    .selectFrom('files')
    .select('sizeBytes')
    .where('folderId', 'in', subtree(folderId))
    .where('trashedAt', 'is', null)
    .execute();
  if (files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0) > freeBytes(edit.owner))
    throw new ApiError('storageFull', 'Storage full');
}

export const copy: Method = async (context, call) => {
  const deep =
    call.target.item?.type === 'folder' && choiceOf(call, 'depth', ['infinity', '0']) !== '0';
  if (deep) await call.holds.take('bulks');
  const unfilled: FolderCopy[] = [];
  const replaced = await editTarget(context, call, [], async (edit, source) => {
    const { item, destination, folderId } = await clearWay(edit, call, source);
    const { name, item: original } = destination;
    if (deep) await requireCopiable(edit, item.id);
    if (item.type === 'file' && original?.type === 'file')
      await overwrite(edit, original, item, 'kept');
    else unfilled.push({ from: item.id, to: await copyItem(edit, item, folderId, name) });
    return original;
  });
  if (deep) await fillCopies(context, call.holder.userId, unfilled);
  return call.reply.code(replaced ? 204 : 201).send();
};
