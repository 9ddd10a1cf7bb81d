import { nameKey, numberedName, tidyName } from '@docvault/protocol';

import type { LocalFile } from '../basics/platform';
import { placeForFolder, type Folders, type Lookup } from '../editing/folders';
import type { DriveEntry } from '../listing/entry';
import type { NewUpload } from '../uploads/queue';
import type { QueuedUpload } from '../uploads/records';

/** What has a name already: a file, or an upload that will become one. */
export type Holder = DriveEntry | QueuedUpload;

export interface Placed {
  file: NewUpload;
  holder?: Holder;
}

/** The deepest folder that exists, and the rest of the way. */
interface Place {
  folderId: string | null;
  path: string[];
  find: Lookup;
}

const nothing: Lookup = () => undefined;

const keyOf = (folderId: string | null, path: string[]): string =>
  [folderId, ...path.map(nameKey)].join('/');

function createLocator(folders: Folders): (from: string | null, path?: string[]) => Promise<Place> {
  const places = new Map<string, Promise<Place>>();

  async function reach(from: string | null, path: string[]): Promise<Place> {
    const name = path.at(-1);
    // Offline, a shared folder's names are not known. The server then keeps both.
    if (name === undefined)
      return { folderId: from, path, find: await folders.lookIn(from).catch(() => nothing) };
    const parent = await locate(from, path.slice(0, -1));
    const { id } = placeForFolder(parent.find, name);
    return id ? locate(id) : { ...parent, path: [...parent.path, name], find: nothing };
  }

  function locate(from: string | null, path: string[] = []): Promise<Place> {
    const key = keyOf(from, path);
    const place = places.get(key) ?? reach(from, path);
    places.set(key, place);
    return place;
  }
  return locate;
}

/**
 * Picked files that would share a name, such as "a.txt" and "A.txt", each get their own. They get
 * the same ones when they are picked again, so each meets what it became the last time.
 */
function nameApart(twins: NewUpload[], holderOf: HolderOf, isPicked: IsPicked): Placed[] {
  const owner = holderOf(twins[0]?.name ?? '')?.name;
  const rank = ({ name }: NewUpload): string => (name === owner ? '' : name);
  let number = 0;
  return twins
    .sort((a, b) => (rank(a) < rank(b) ? -1 : Number(rank(a) > rank(b))))
    .map((file) => {
      for (;;) {
        const name = numberedName(file.name, ++number);
        const holder = holderOf(name);
        if (number === 1) return { file, holder };
        if (!isPicked(name) && (holder?.name ?? name) === name)
          return { file: { ...file, name, pickedAs: file.name }, holder };
      }
    });
}
type HolderOf = (name: string) => Holder | undefined;
type IsPicked = (name: string) => boolean;

/** Finds each item's folder, and what has its name there. Empty folders that exist are left out. */
export async function placeAll(
  picked: LocalFile[],
  folderId: string | null,
  folders: Folders,
  queued: QueuedUpload[]
): Promise<Placed[]> {
  const locate = createLocator(folders);
  const keyIn = (place: Place, name: string): string =>
    keyOf(place.folderId, [...place.path, name]);

  const coming = new Map<string, QueuedUpload>();
  for (const upload of queued)
    if (upload.state !== 'failed' && !upload.isFolder)
      coming.set(keyIn(await locate(upload.folderId, upload.path), upload.name), upload);

  const emptyFolders: Placed[] = [];
  const byName = new Map<string, { place: Place; twins: NewUpload[] }>();
  for (const item of picked) {
    const place = await locate(folderId, item.path);
    const name = tidyName(item.name);
    const file = { ...item, name, folderId: place.folderId, path: place.path };
    const key = keyIn(place, name);
    if (item.isFolder) {
      if (!placeForFolder(place.find, name).id) emptyFolders.push({ file });
    } else if (byName.has(key)) byName.get(key)?.twins.push(file);
    else byName.set(key, { place, twins: [file] });
  }

  const files = [...byName.values()].flatMap(({ place, twins }) => {
    const holderOf: HolderOf = (name) => {
      const entry = place.find(name);
      return coming.get(keyIn(place, name)) ?? (entry?.type === 'file' ? entry : undefined);
    };
    return nameApart(twins, holderOf, (name) => byName.has(keyIn(place, name)));
  });
  return [...emptyFolders, ...files];
}
