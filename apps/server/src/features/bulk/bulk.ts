import { ApiError, type BulkAction, type BulkItem, type Refusal } from '@docvault/protocol';
import { Semaphore } from 'async-mutex';

import type { Context } from '../../platform/context';
import { copyFile } from '../drive/copy';
import { updateFile } from '../drive/files';
import { updateFolder } from '../drive/folders';
import { removeFromTrash } from '../drive/purge';
import { restoreItem, trashItem } from '../drive/trash';
import { dismissOffer } from '../papers/offers';
import { filePaper } from '../papers/papers';

// SQLite shares one commit among them. On PostgreSQL each holds a connection, and waits for the last.
const AT_ONCE = { sharingCommits: 32, alone: 2 };

function apply(
  context: Context,
  userId: string,
  action: BulkAction,
  { type, id, copyId }: BulkItem
): Promise<unknown> {
  switch (action.kind) {
    case 'trash':
      return trashItem(context, userId, type, id);
    case 'restore':
      return restoreItem(context, userId, id);
    case 'deleteForGood':
      return removeFromTrash(context, userId, id);
    case 'move':
      return type === 'file'
        ? updateFile(context, userId, id, { folderId: action.folderId })
        : updateFolder(context, userId, id, { parentId: action.folderId });
    case 'copy':
      if (type === 'folder')
        throw new ApiError('invalidRequest', 'Make the folder, and copy its files into it');
      return copyFile(context, userId, id, { id: copyId, folderId: action.folderId });
    case 'filePaper':
      return filePaper(context, userId, { fileId: id, type: action.type });
    case 'dismissPaper':
      return dismissOffer(context, userId, id);
  }
}

/** Each item succeeds or is refused by itself, as it would be by its own route. */
export async function runInBulk(
  context: Context,
  userId: string,
  { action, items }: { action: BulkAction; items: BulkItem[] }
): Promise<{ refusals: Refusal[] }> {
  const turns = new Semaphore(context.groupCommit ? AT_ONCE.sharingCommits : AT_ONCE.alone);
  const outcomes = await Promise.allSettled(
    items.map((item) => turns.runExclusive(() => apply(context, userId, action, item)))
  );
  const refusals = outcomes.flatMap((outcome, index): Refusal[] => {
    if (outcome.status === 'fulfilled') return [];
    if (!(outcome.reason instanceof ApiError)) throw outcome.reason;
    const { code, message } = outcome.reason;
    return [{ id: items[index]!.id, code, message }];
  });
  return { refusals };
}
