import {
  Failure,
  filesApi,
  hasCode,
  MiB,
  versionsApi,
  type ContentTicket,
} from '@docvault/protocol';

import type { OpenedFiles } from './openedFiles';
import { readVersions, viewOf, type Viewable } from './versions';
import type { Api } from '../../api/api';
import { entryOf, type DriveEntry } from '../listing/entry';
import type { Listing } from '../listing/listing';

const LONGEST_KEPT_VIDEO = 50 * MiB;

export interface Viewer {
  /**
   * Any file that the user may see, shared ones included, or one of its versions. It rejects with
   * `inTrash` or `notFound` for one that has gone.
   */
  describe(id: string, versionId?: string): Promise<Viewable>;
  /** An address for the whole file: on a phone a local copy, which is kept for use offline. */
  open(file: Viewable): Promise<string>;
  /** The same for a player, which streams a long video instead of waiting for all of it. */
  play(file: Viewable): Promise<string>;
}

export function createViewer(api: Api, listing: Listing, opened: OpenedFiles | undefined): Viewer {
  const ticket = ({ id, versionOf }: Viewable): Promise<ContentTicket> =>
    versionOf
      ? api.call(versionsApi.ticket, { params: { id: versionOf, versionId: id } })
      : api.call(filesApi.ticket, { params: { id } });

  async function describeFromServer(id: string): Promise<DriveEntry> {
    if (listing.state.getState().tree.trashedIds.has(id)) throw new Failure('inTrash');
    const file = await api.call(filesApi.get, { params: { id } });
    return entryOf({ ...file, type: 'file' });
  }

  async function describeFile(id: string): Promise<DriveEntry> {
    await listing.loaded;
    return (
      listing.state.getState().tree.get(id) ??
      describeFromServer(id).catch(async (error: unknown) => {
        if (hasCode(error, 'notFound', 'inTrash')) await opened?.forget(id);
        return (await opened?.recall(id)) ?? Promise.reject(error);
      })
    );
  }

  async function download(file: Viewable): Promise<string> {
    const { url, sha256 } = await ticket(file);
    if (!opened) return url;
    // It may have been replaced since it was described.
    return sha256 === file.sha256
      ? opened.save(file, url)
      : open(await describeFromServer(file.id));
  }

  const open: Viewer['open'] = async (file) => (await opened?.find(file)) ?? download(file);

  return {
    open,
    async play(file) {
      if (file.sizeBytes <= LONGEST_KEPT_VIDEO) return open(file);
      return (await opened?.find(file)) ?? (await ticket(file)).url;
    },
    async describe(id, versionId) {
      const file = await describeFile(id);
      if (!versionId) return file;
      const version = (await readVersions(api, id)).find((each) => each.id === versionId);
      if (!version) throw new Failure('notFound');
      return viewOf(file, version);
    },
  };
}
