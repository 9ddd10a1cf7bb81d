import { Failure, SECOND } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MOST_PICKED, withoutClutter } from './items';
import { placeAll, type Holder, type Placed } from './placing';
import type { Clock } from '../../basics/platform';
import type { DrivePlatform, LocalFile } from '../basics/platform';
import type { Folders } from '../editing/folders';
import type { DriveEntry } from '../listing/entry';
import type { NewUpload, UploadQueue } from '../uploads/queue';
import type { Viewer } from '../viewing/viewer';

/** Nothing of a pick is safe yet, so a slow server is not waited for. */
const WAIT_FOR_LISTING = 2 * SECOND;

export type ClashChoice = 'replace' | 'keepBoth' | 'skip';
/** Asked once for all the names that are taken. With no answer, nothing is uploaded. */
export type AskAboutClashes = (names: string[]) => Promise<ClashChoice | undefined>;

export interface PickOutcome {
  queued: number;
  /** The same bytes are there already, under the same name. */
  unchanged: number;
}

export interface Picks {
  /** How many picks are being compared with the drive or copied, and so are not safe yet. */
  preparing: StoreApi<number>;
  upload(picked: LocalFile[], folderId: string | null, ask: AskAboutClashes): Promise<PickOutcome>;
  uploadVersion(file: DriveEntry, picked: LocalFile): Promise<PickOutcome>;
}

interface PickParts extends Pick<DrivePlatform, 'outbox' | 'pickerCopies'> {
  clock: Clock;
  folders: Folders;
  queue: UploadQueue;
  viewer: Viewer;
}

export function createPicks(parts: PickParts): Picks {
  const { clock, outbox, pickerCopies, folders, queue, viewer } = parts;
  const preparing = createStore(() => 0);
  const hashes = new WeakMap<object, Promise<string | undefined>>();

  /** Nothing for a file that cannot be read: the queue then says so. */
  function hashOf(file: Holder | NewUpload): Promise<string | undefined> {
    if ('sha256' in file) return Promise.resolve(file.sha256 || undefined);
    const hash = hashes.get(file) ?? outbox.sha256(file).catch(() => undefined);
    hashes.set(file, hash);
    return hash;
  }

  async function isUnchanged(file: NewUpload, holder: Holder): Promise<boolean> {
    // Now, since an upload's copy may be gone by the time that the user has answered.
    const held = await hashOf(holder);
    const sizes = [file.sizeBytes, holder.sizeBytes];
    const mayMatch = sizes[0] === sizes[1] || sizes.some((size) => typeof size !== 'number');
    return held !== undefined && mayMatch && held === (await hashOf(file));
  }

  async function asReplacement({ file, holder }: Required<Placed>): Promise<NewUpload> {
    const sha256 = await hashOf(holder);
    if (!sha256) return file;
    if ('sha256' in holder) return { ...file, replaces: { fileId: holder.id, sha256 } };
    const fileId = holder.replaces?.fileId ?? holder.id;
    return { ...file, replaces: { fileId, sha256 }, after: holder.id };
  }

  async function queueAll(placed: Placed[], ask: AskAboutClashes): Promise<PickOutcome> {
    const wanted: NewUpload[] = [];
    const unchanged: NewUpload[] = [];
    const clashes: Required<Placed>[] = [];
    for (const { file, holder } of placed) {
      if (!holder) wanted.push(file);
      else if (await isUnchanged(file, holder)) unchanged.push(file);
      else clashes.push({ file, holder });
    }
    const choice =
      clashes.length > 0 ? await ask(clashes.map(({ holder }) => holder.name)) : 'skip';
    if (!choice) {
      await pickerCopies?.drop(placed.map(({ file }) => file));
      throw new Failure('cancelled');
    }
    const unwanted = [...unchanged];
    for (const clash of clashes) {
      if (choice === 'skip') unwanted.push(clash.file);
      else wanted.push(choice === 'replace' ? await asReplacement(clash) : clash.file);
    }
    await queue.add(wanted, null);
    await pickerCopies?.drop(unwanted);
    return { queued: wanted.length, unchanged: unchanged.length };
  }

  function counted(work: () => Promise<PickOutcome>): Promise<PickOutcome> {
    preparing.setState((count) => count + 1);
    return queue.loaded.then(work).finally(() => preparing.setState((count) => count - 1));
  }

  function freshNames(): Promise<void> {
    return new Promise((resolve) => {
      clock.after(WAIT_FOR_LISTING, resolve);
      folders.refresh().then(resolve, () => resolve());
    });
  }

  return {
    preparing,
    upload: (picked, folderId, ask) =>
      counted(async () => {
        if (picked.length > MOST_PICKED) throw new Failure('pickTooLarge');
        await freshNames();
        const { uploads } = queue.state.getState();
        return queueAll(await placeAll(withoutClutter(picked), folderId, folders, uploads), ask);
      }),
    uploadVersion: (listed, picked) =>
      counted(async () => {
        // The list of what is shared with the user does not tell which bytes a file has.
        const entry = listed.sha256 ? listed : await viewer.describe(listed.id);
        const { uploads } = queue.state.getState();
        const earlier = uploads.filter(
          ({ state, replaces }) => state !== 'failed' && replaces?.fileId === entry.id
        );
        const file = { ...picked, name: entry.name, folderId: entry.parentId };
        return queueAll([{ file, holder: earlier.at(-1) ?? entry }], async () => 'replace');
      }),
  };
}
