import { uploadsApi } from '@docvault/protocol';

import { Mark, scanSince } from './scanner';
import { createStoredSet } from './storedSet';
import type { Account } from '../../session/account';
import type { Asset, CameraRoll, LocalFile } from '../basics/platform';

const REFS_A_REQUEST = 1000;
const MARK = 'cameraRollMark';

export interface Candidate extends LocalFile {
  sourceRef: string;
}

/** The camera roll, and what backup remembers of it. Assets are tracked, since dates can lie. */
export interface Library {
  /** Assets that are neither backed up nor left out, the latest first. */
  findNew(notBefore: number | null, queuedRefs: Set<string | undefined>): Promise<Candidate[]>;
  isSettled(sourceRef: string): boolean;
  noteBackedUp(sourceRefs: string[]): Promise<void>;
  forgetBackedUp(): Promise<void>;
  dismiss(sourceRef: string): Promise<void>;
  /** Leaves out whatever is on the phone now, or with `false` nothing. */
  leaveOutExisting(leaveOut: boolean): Promise<void>;
}

/** Ids and names repeat from one phone to the next, so a reference holds more than those. */
export const sourceRefOf = ({ id, takenAt, traits, name }: Asset): string =>
  [id, takenAt, traits, [...name].slice(0, 128).join('')].join('|');

/** It goes into the folders of its year and month, such as 2026 and 07. */
function candidateOf(asset: Asset, sourceRef: string, now: number): Candidate {
  const modifiedAt = (asset.modifiedAt ?? asset.takenAt) || now;
  const date = new Date(modifiedAt);
  const path = [String(date.getFullYear()), String(date.getMonth() + 1).padStart(2, '0')];
  return { name: asset.name, mime: asset.mime, uri: asset.uri, sourceRef, modifiedAt, path };
}

export function createLibrary(account: Account, cameraRoll: CameraRoll): Library {
  const { api, cache, platform } = account;
  // The server knows these too, so the device may forget them.
  const backedUp = createStoredSet(account, 'cache/backedUp');
  const existing = createStoredSet(account, 'backup/existing');
  const dismissed = createStoredSet(account, 'backup/dismissed');

  const isSettled = (ref: string): boolean => backedUp.has(ref) || dismissed.has(ref);
  const noteBackedUp = (refs: string[]): Promise<void> => backedUp.add(refs).catch(() => undefined);

  async function askServer(refs: string[]): Promise<void> {
    for (let start = 0; start < refs.length; start += REFS_A_REQUEST) {
      const sourceRefs = refs.slice(start, start + REFS_A_REQUEST);
      await noteBackedUp((await api.call(uploadsApi.knownRefs, { body: { sourceRefs } })).known);
    }
  }

  let unknownToServer = new Set<string>();
  /** With the assets before the mark that are not settled. */
  let lastScan: { mark: Mark; found: Candidate[] } | undefined;

  async function forgetScans(): Promise<void> {
    lastScan = undefined;
    unknownToServer.clear();
    await cache.write(MARK, null);
  }

  return {
    isSettled,
    noteBackedUp,
    dismiss: (ref) => dismissed.add([ref]),
    forgetBackedUp: () => backedUp.clear().then(forgetScans),
    async findNew(notBefore, queuedRefs) {
      await Promise.all([backedUp.loaded, existing.loaded, dismissed.loaded]);
      const now = platform.clock.now();
      const saved = await cache.read(MARK, Mark);
      const added = new Map<string, Candidate>();
      const { mark, isWhole } = await scanSince(
        cameraRoll,
        lastScan?.mark ?? saved,
        now,
        (asset) => {
          const ref = sourceRefOf(asset);
          const isOld = existing.has(asset.id) || (notBefore !== null && asset.takenAt < notBefore);
          if (!isOld && !isSettled(ref)) added.set(ref, candidateOf(asset, ref, now));
        }
      );
      if (!isWhole) for (const each of lastScan?.found ?? []) added.set(each.sourceRef, each);
      // Asking only saves copying: the server also skips a known asset when its upload starts.
      await askServer([...added.keys()].filter((ref) => !unknownToServer.has(ref))).then(
        () => (unknownToServer = new Set(added.keys())),
        () => undefined
      );
      const found = [...added.values()].filter(({ sourceRef }) => !isSettled(sourceRef));
      lastScan = { mark, found };
      // The next launch starts from the saved mark, and would miss what only this one remembers.
      if (found.every(({ sourceRef }) => queuedRefs.has(sourceRef))) await cache.write(MARK, mark);
      return found;
    },
    async leaveOutExisting(leaveOut) {
      await forgetScans();
      if (!leaveOut) return existing.clear();
      const ids: string[] = [];
      await scanSince(cameraRoll, undefined, 0, ({ id }) => ids.push(id));
      await existing.add(ids);
    },
  };
}
