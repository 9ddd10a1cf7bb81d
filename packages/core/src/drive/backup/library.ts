import { uploadsApi } from '@docvault/protocol';

import { createStoredSet } from './storedSet';
import type { Account } from '../../session/account';
import type { Asset, CameraRoll } from '../basics/platform';

const REFS_A_REQUEST = 1000;

export interface Candidate extends Asset {
  sourceRef: string;
}

/** The camera roll, and what backup remembers of it. Assets are tracked, since dates can lie. */
export interface Library {
  /** Assets that are neither backed up nor left out. */
  findNew(notBefore: number | null): Promise<Candidate[]>;
  isSettled(sourceRef: string): boolean;
  noteBackedUp(sourceRefs: string[]): Promise<void>;
  dismiss(sourceRef: string): Promise<void>;
  /** Leaves out whatever is on the phone now, or with `false` nothing. */
  leaveOutExisting(leaveOut: boolean): Promise<void>;
}

/** Ids and names repeat from one phone to the next, so a reference holds more than those. */
export const sourceRefOf = ({ id, takenAt, traits, name }: Asset): string =>
  [id, takenAt, traits, [...name].slice(0, 128).join('')].join('|');

export function createLibrary(account: Account, cameraRoll: CameraRoll): Library {
  const { api } = account;
  // The server knows these too, so the device may forget them.
  const backedUp = createStoredSet(account, 'cache/backedUp');
  const existing = createStoredSet(account, 'backup/existing');
  const dismissed = createStoredSet(account, 'backup/dismissed');

  const isSettled = (ref: string): boolean => backedUp.has(ref) || dismissed.has(ref);
  const noteBackedUp = (refs: string[]): Promise<void> => backedUp.add(refs).catch(() => undefined);

  async function eachAsset(visit: (asset: Asset) => void): Promise<void> {
    let after: string | undefined;
    do {
      const page = await cameraRoll.page(after);
      page.assets.forEach(visit);
      after = page.next;
    } while (after);
  }

  async function askServer(refs: string[]): Promise<void> {
    for (let start = 0; start < refs.length; start += REFS_A_REQUEST) {
      const sourceRefs = refs.slice(start, start + REFS_A_REQUEST);
      await noteBackedUp((await api.call(uploadsApi.knownRefs, { body: { sourceRefs } })).known);
    }
  }

  let unknownToServer = new Set<string>();

  return {
    isSettled,
    noteBackedUp,
    dismiss: (ref) => dismissed.add([ref]),
    async findNew(notBefore) {
      await Promise.all([backedUp.loaded, existing.loaded, dismissed.loaded]);
      const found = new Map<string, Candidate>();
      await eachAsset((asset) => {
        const sourceRef = sourceRefOf(asset);
        const isOld = existing.has(asset.id) || (notBefore !== null && asset.takenAt < notBefore);
        if (!isOld && !isSettled(sourceRef)) found.set(sourceRef, { ...asset, sourceRef });
      });
      // Asking only saves copying: the server also skips a known asset when its upload starts.
      await askServer([...found.keys()].filter((ref) => !unknownToServer.has(ref))).then(
        () => (unknownToServer = new Set(found.keys())),
        () => undefined
      );
      return [...found.values()].filter(({ sourceRef }) => !isSettled(sourceRef));
    },
    async leaveOutExisting(leaveOut) {
      if (!leaveOut) return existing.clear();
      const ids: string[] = [];
      await eachAsset(({ id }) => ids.push(id));
      await existing.add(ids);
    },
  };
}
