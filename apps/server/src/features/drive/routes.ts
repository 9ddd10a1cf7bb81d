import {
  changesApi,
  DAY,
  filesApi,
  foldersApi,
  HOUR,
  MINUTE,
  trashApi,
  versionsApi,
} from '@docvault/protocol';

import { listChanges } from './changes';
import { copyFile } from './copy';
import { downloadOfTicket, issueTicket, requireDownload } from './downloads';
import { getFile, listFiles, listRecentFiles, updateFile } from './files';
import { createFolder, getFolder, listFolders, updateFolder } from './folders';
import { trimHistories } from './history';
import { emptyTrash, purgeOldTrash, removeFromTrash } from './purge';
import { sendContent } from './sendFile';
import { listTrash, restoreItem, trashItem } from './trash';
import {
  deleteVersions,
  purgeOldVersions,
  purgeVersions,
  listVersions,
  restoreVersion,
} from './versions';
import { removeDiscardedChunks, setOrphansAside } from '../../content/cleanUp';
import type { Feature } from '../../platform/feature';
import { SMALL_BYTES } from '../../platform/http/holds';
import { publicOrigin } from '../../platform/http/origin';

export const drive: Feature = ({ context, route, jobs }) => {
  route(filesApi.list, ({ userId, query }) => listFiles(context, userId, query));
  route(filesApi.recent, ({ userId, query }) => listRecentFiles(context, userId, query));
  route(filesApi.get, ({ userId, params }) => getFile(context, userId, params.id));
  route(filesApi.update, ({ userId, params, body }) =>
    updateFile(context, userId, params.id, body)
  );
  route(filesApi.trash, ({ userId, params }) => trashItem(context, userId, 'file', params.id));
  route(filesApi.copy, ({ userId, params, body }) =>
    copyFile(context, userId, params.id, body ?? {})
  );
  for (const api of [filesApi, versionsApi]) {
    route(api.content, async ({ userId, params, request, reply }) =>
      sendContent(context, request, reply, await requireDownload(context, userId, params))
    );
    route(api.ticket, ({ params, request, ...caller }) =>
      issueTicket(context, caller, publicOrigin(context.settings, request), params)
    );
  }
  route(filesApi.contentByTicket, async ({ params, query, request, reply }) =>
    sendContent(context, request, reply, await downloadOfTicket(context, params.ticket), {
      download: query.download !== undefined,
    })
  );

  route(versionsApi.list, ({ userId, params, query }) =>
    listVersions(context, userId, params.id, query)
  );
  route(versionsApi.restore, ({ userId, params }) =>
    restoreVersion(context, userId, params.id, params.versionId)
  );
  route(versionsApi.remove, ({ userId, params }) =>
    deleteVersions(context, userId, params.id, params.versionId)
  );
  route(versionsApi.clear, ({ userId, params }) => deleteVersions(context, userId, params.id));
  route(versionsApi.clearAll, ({ userId }) => purgeVersions(context, userId));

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

  // Of all lists, only this one is safe to compress. It holds no token, and sends each row once,
  // so whoever can name a file cannot try guess after guess beside the other names.
  route(changesApi.list, ({ userId, query }) => listChanges(context, userId, query), {
    compress: { threshold: SMALL_BYTES, syncThreshold: 0 },
  });

  jobs.add(HOUR, () => purgeOldTrash(context));
  jobs.add(HOUR, () => purgeOldVersions(context));
  jobs.add(MINUTE, () => removeDiscardedChunks(context));
  jobs.add(DAY, () => trimHistories(context));
  jobs.add(DAY, () => setOrphansAside(context));
};
