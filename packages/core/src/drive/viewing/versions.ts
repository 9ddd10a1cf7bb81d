import { allPages, FileVersion, versionsApi } from '@docvault/protocol';
import { z } from 'zod';

import type { Api } from '../../api/api';
import { createResource, type Resource } from '../../api/resource';
import type { Account } from '../../session/account';
import { DriveEntry } from '../listing/entry';

/** A file, or an earlier content of the file `versionOf`. */
export const Viewable = DriveEntry.extend({ versionOf: z.string().optional() });
export type Viewable = z.infer<typeof Viewable>;

export function viewOf(file: DriveEntry, version: FileVersion): Viewable {
  const { id, mime, sizeBytes, sha256 } = version;
  const modifiedAt = Date.parse(version.modifiedAt);
  return { ...file, id, mime, sizeBytes, sha256, modifiedAt, versionOf: file.id };
}

export const readVersions = (api: Api, id: string): Promise<FileVersion[]> =>
  allPages((cursor) => api.call(versionsApi.list, { params: { id }, query: { cursor } }));

/** A file's earlier contents, latest first. Close it when its screen closes. */
export function openVersions(account: Account, id: string): Resource<FileVersion[]> {
  return createResource(account, {
    cacheKey: `versions/${id}`,
    schema: z.array(FileVersion),
    topics: ['drive', 'shares', 'account'],
    load: () => readVersions(account.api, id),
  });
}
