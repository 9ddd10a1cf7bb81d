import { changesApi, DAY, filesApi, foldersApi, HOUR, MINUTE, trashApi } from '@docvault/protocol';

import { listChanges } from './changes';
import {
  fileOfTicket,
  getFile,
  issueTicket,
  listFiles,
  listRecentFiles,
  requireFile,
  updateFile,
} from './files';
import { createFolder, getFolder, listFolders, updateFolder } from './folders';
import { emptyTrash, purgeOldTrash, removeFromTrash } from './purge';
import { sendContent } from './sendFile';
import { listTrash, restoreItem, trashItem } from './trash';
import { removeDiscardedChunks, removeOrphanedChunks } from '../../content/cleanUp';
import type { Feature } from '../../platform/feature';
import { publicOrigin } from '../../platform/http/origin';

export const drive: Feature = ({ context, route, jobs }) => {
  route(filesApi.list, ({ userId, query }) => listFiles(context, userId, query));
  route(filesApi.recent, ({ userId, query }) => listRecentFiles(context, userId, query));
  route(filesApi.get, ({ userId, params }) => getFile(context, userId, params.id));
  route(filesApi.update, ({ userId, params, body }) =>
    updateFile(context, userId, params.id, body)
  );
  route(filesApi.trash, ({ userId, params }) => trashItem(context, userId, 'file', params.id));
  route(filesApi.content, async ({ userId, params, request, reply }) =>
    sendContent(context, request, reply, await requireFile(context, userId, params.id, 'read'))
  );
  route(filesApi.ticket, async ({ params, request, ...caller }) => ({
    url: `${publicOrigin(context.settings, request)}/content/${await issueTicket(context, caller, params.id)}`,
  }));
  route(filesApi.contentByTicket, async ({ params, query, request, reply }) =>
    sendContent(context, request, reply, await fileOfTicket(context, params.ticket), {
      download: query.download !== undefined,
    })
  );

  route(foldersApi.list, ({ userId, query }) => listFolders(context, userId, query));
  route(foldersApi.get, ({ userId, params }) => getFolder(context, userId, params.id));
  route(foldersApi.create, ({ userId, body }) => createFolder(context, userId, body));
  route(foldersApi.update, ({ userId, params, body }) =>
    updateFolder(context, userId, params.id, body)
  );
  route(foldersApi.trash, ({ userId, params }) => trashItem(context, userId, 'folder', params.id));

  route(trashApi.list, ({ userId, query }) => listTrash(context, userId, query));
  route(trashApi.restore, ({ userId, params }) => restoreItem(context, userId, params.id));
  route(trashApi.remove, ({ userId, params }) => removeFromTrash(context, userId, params.id));
  route(trashApi.empty, ({ userId }) => emptyTrash(context, userId));

  route(changesApi.list, ({ userId, query }) => listChanges(context, userId, query));

  jobs.add(HOUR, () => purgeOldTrash(context));
  jobs.add(MINUTE, () => removeDiscardedChunks(context));
  jobs.add(DAY, () => removeOrphanedChunks(context));
};
