import {
  Failure,
  filesApi,
  hasCode,
  MiB,
  versionsApi,
  type ContentTicket,
  type PreviewQuery,
} from '@docvault/protocol';

import type { OpenedFiles } from './openedFiles';
import type { Content, Previews } from './previews';
import { readVersions, viewOf, type Viewable } from './versions';
import type { Api } from '../../api/api';
import type { Original } from '../basics/platform';
import { entryOf, type DriveEntry } from '../listing/entry';
import type { Listing } from '../listing/listing';

const LONGEST_KEPT_VIDEO = 50 * MiB;

/** What the user keeps on this device. Each gives nothing for a content that is not kept. */
export interface KeptContents {
  recall(id: string): Promise<DriveEntry | undefined>;
  find(file: Viewable): Promise<Original | undefined>;
  picture(file: Content, query: PreviewQuery): Promise<string | undefined>;
  pages(file: Content): Promise<number | undefined>;
}

export interface Viewer extends Omit<Previews, 'draw'> {
  /** A copy of this very content that is on the device, kept or only opened. */
  localCopy(file: Viewable): Promise<Original | undefined>;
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

interface ViewerParts {
  api: Api;
  listing: Listing;
  previews: Previews;
  kept: KeptContents;
  opened: OpenedFiles | undefined;
}

export function createViewer({ api, listing, previews, kept, opened }: ViewerParts): Viewer {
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
        if (!hasCode(error, 'notFound', 'inTrash'))
          return (await kept.recall(id)) ?? (await opened?.recall(id)) ?? Promise.reject(error);
        await opened?.forget(id);
        throw error;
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

  const localCopy: Viewer['localCopy'] = async (file) =>
    (await kept.find(file)) ?? opened?.find(file).then((uri) => (uri ? { uri } : undefined));

  const open: Viewer['open'] = async (file) => (await localCopy(file))?.uri ?? download(file);

  return {
    open,
    localCopy,
    atHand: previews.atHand,
    picture: async (file, query, unwanted) =>
      (await kept.picture(file, query)) ?? previews.picture(file, query, unwanted),
    async pages(file) {
      const pages = await kept.pages(file);
      if (pages === 0) throw new Failure('noPreview');
      return pages ?? previews.pages(file);
    },
    async play(file) {
      if (file.sizeBytes <= LONGEST_KEPT_VIDEO) return open(file);
      return (await localCopy(file))?.uri ?? (await ticket(file)).url;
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
