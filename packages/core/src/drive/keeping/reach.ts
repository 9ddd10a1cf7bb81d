import { filesApi, hasCode } from '@docvault/protocol';

import type { Api } from '../../api/api';
import { entryOf, type DriveEntry } from '../listing/entry';
import { entriesOf, readFolder } from '../listing/remoteFolder';
import type { DriveTree } from '../listing/tree';

/** What the user asked to keep. */
export interface Mark extends Pick<DriveEntry, 'type' | 'id' | 'name'> {
  /** All that it was last known to cover has arrived. */
  isWhole?: boolean;
}

async function readFiles(api: Api, { type, id }: Mark): Promise<DriveEntry[]> {
  if (type === 'file')
    return [entryOf({ ...(await api.call(filesApi.get, { params: { id } })), type })];
  const found: DriveEntry[][] = [];
  for (const entry of entriesOf(await readFolder(api, id)))
    found.push(entry.type === 'file' ? [entry] : ((await unlessGone(api, entry)) ?? []));
  return found.flat();
}

const unlessGone = (api: Api, mark: Mark): Promise<DriveEntry[] | undefined> =>
  readFiles(api, mark).catch((error: unknown) =>
    hasCode(error, 'notFound') ? undefined : Promise.reject(error)
  );

/** The files that a mark covers today. Undefined once it is deleted, or no longer shared. */
export async function reachOf(
  api: Api,
  tree: DriveTree,
  mark: Mark
): Promise<DriveEntry[] | undefined> {
  const own = tree.get(mark.id);
  if (!own) return unlessGone(api, mark);
  return own.type === 'file' ? [own] : tree.filesUnder(own.id);
}
