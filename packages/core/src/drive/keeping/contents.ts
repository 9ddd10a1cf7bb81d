import { Failure, filesApi, type PreviewQuery } from '@docvault/protocol';

import type { Account } from '../../session/account';
import { hasPreview } from '../basics/kinds';
import type { KeptCopies } from '../basics/platform';
import type { DriveEntry } from '../listing/entry';
import { isUndrawable, type Content, type Previews } from '../viewing/previews';
import type { KeptContents } from '../viewing/viewer';

/** Later pages need the network, or another app. */
const LAST_KEPT_PAGE = 300;

/** A file that is whole on this device. One with no preview has no pages. */
export type KeptFile = DriveEntry & { pages: number; markIds: string[] };

const nameOf = ({ size, page }: PreviewQuery): string => `${size}-${page}.jpg`;

/** Brings a file's bytes and the pictures of its pages, which it counts. It resumes a cut try. */
export async function bring(
  { api, ended }: Account,
  copies: KeptCopies,
  previews: Previews,
  file: DriveEntry
): Promise<number> {
  const key = file.sha256;

  async function bringPicture(query: PreviewQuery): Promise<void> {
    if (await copies.findPicture(key, nameOf(query))) return;
    await copies.savePicture(key, nameOf(query), await previews.draw(file, query));
  }

  let pages = 0;
  try {
    if (!(await copies.find(key, file.name))) {
      const { url, sha256 } = await api.call(filesApi.ticket, { params: { id: file.id } });
      if (sha256 !== key) throw new Failure('conflict');
      await copies.save(key, file, url);
    }
    if (hasPreview(file)) pages = await previews.pages(file);
    if (pages > 0) await bringPicture({ size: 'small', page: 1 });
    for (let page = 1; page <= Math.min(pages, LAST_KEPT_PAGE); page++)
      await bringPicture({ size: 'large', page });
  } catch (error) {
    if (!isUndrawable(error)) throw error;
  } finally {
    // A download may end after a sign-out has wiped the rest.
    if (ended.aborted) await copies.drop(key);
  }
  return pages;
}

export function keptContents(
  copies: KeptCopies,
  recall: (id: string) => Promise<KeptFile | undefined>
): KeptContents {
  async function held({ id, sha256 }: Content): Promise<KeptFile | undefined> {
    const file = await recall(id);
    return !sha256 || file?.sha256 === sha256 ? file : undefined;
  }
  return {
    recall,
    find: (file) => held(file).then((kept) => kept && copies.find(kept.sha256, file.name)),
    picture: (file, query) =>
      held(file).then((kept) => kept && copies.findPicture(kept.sha256, nameOf(query))),
    pages: async (file) => (await held(file))?.pages,
  };
}
