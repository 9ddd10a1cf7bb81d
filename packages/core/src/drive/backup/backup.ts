import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createLibrary, type Candidate } from './library';
import { createQuotaGuard } from './quotaGuard';
import { coalesce } from '../../api/coalesce';
import type { Account } from '../../session/account';
import type { CameraRoll, LibraryAccess, Outbox } from '../basics/platform';
import type { Folders } from '../editing/folders';
import type { DriveEntry } from '../listing/entry';
import type { Listing } from '../listing/listing';
import type { DriveTree } from '../listing/tree';
import type { Deliver } from '../uploads/delivery';
import { createUploadQueue, type UploadQueue } from '../uploads/queue';
import type { QueuedUpload } from '../uploads/records';
import { freeBytes } from '../uploads/room';

const SETTINGS = 'backup/settings';
const FOLDER_NAME = 'Photos';
/** Only the next few assets are queued; a scan finds the others again. */
const QUEUED_AT_ONCE = 12;

const Settings = z.object({
  /** Null while backup is off. */
  scope: z.enum(['new', 'all']).nullable().default(null),
  wifiOnly: z.boolean().default(true),
  folderId: z.string().nullable().default(null),
  /** Stands in for "new only" where limited access hid some of the existing assets. */
  notBefore: z.number().nullable().default(null),
});
type Settings = z.infer<typeof Settings>;

export type BackupScope = NonNullable<Settings['scope']>;
export type BackupPause =
  'noAccess' | 'byUser' | 'offline' | 'wifi' | 'quotaReserve' | 'deviceFull';

export interface BackupState extends Settings {
  /** Undefined until the system has been asked. */
  access: LibraryAccess | undefined;
  /** Photos and videos still to send, without the failed ones. */
  waiting: number;
  pause: BackupPause | undefined;
  /** Why the camera roll could not be read. */
  error: unknown;
}

export interface Backup {
  state: StoreApi<BackupState>;
  queue: UploadQueue;
  /** Asks for access, and stays off if it is denied. */
  turnOn(scope: BackupScope): Promise<void>;
  turnOff(): Promise<void>;
  setWifiOnly(wifiOnly: boolean): Promise<void>;
  /** Gives up on a queued asset for good. */
  dismiss(id: string): Promise<void>;
  /** Looks for new assets and sends what it can. It waits for no timer and never rejects. */
  run(): Promise<void>;
  /** Asks a server that may have lost some which assets it has, and starts sending the others. */
  checkAgain(): Promise<void>;
  /** Tests whether a file of `tree` is an asset that is waiting to be sent. */
  willSendAgain(tree: DriveTree): (file: DriveEntry) => boolean;
}

interface BackupParts {
  account: Account;
  outbox: Outbox;
  cameraRoll: CameraRoll;
  listing: Listing;
  folders: Folders;
  deliver: Deliver;
}

export function createBackup(parts: BackupParts): Backup {
  const { account, outbox, cameraRoll, listing, folders, deliver } = parts;
  const { platform, storage, ended } = account;
  const library = createLibrary(account, cameraRoll);
  const requireRoom = createQuotaGuard(account);
  const admissions = new Mutex();
  // Scans, queueing and changes of scope take turns.
  const turns = new Mutex();
  /** Oldest first, taken from the end. */
  let backlog: Candidate[] = [];
  /** By the last scan. */
  let found: Candidate[] = [];
  const state = createStore<BackupState>(() => ({
    ...Settings.parse({}),
    access: undefined,
    waiting: 0,
    pause: undefined,
    error: undefined,
  }));
  turns.runExclusive(async () =>
    state.setState(Settings.parse(JSON.parse((await storage.get(SETTINGS)) ?? '{}')))
  );

  async function saveSettings(change: Partial<Settings>): Promise<void> {
    await storage.set(SETTINGS, JSON.stringify(Settings.parse({ ...state.getState(), ...change })));
    state.setState(change);
  }

  const canRead = (): boolean => ['all', 'limited'].includes(state.getState().access ?? '');

  function hold(): BackupPause | undefined {
    const { online, unmetered } = platform.network.current();
    if (!canRead()) return 'noAccess';
    if (queue.state.getState().paused) return 'byUser';
    if (!online) return 'offline';
    return state.getState().wifiOnly && !unmetered ? 'wifi' : undefined;
  }

  /** The same folder wherever the user moves it, or a new one once it is trashed. */
  async function folder(): Promise<string | null> {
    await listing.loaded;
    const known = state.getState().folderId;
    if (known && listing.state.getState().tree.get(known)) return known;
    const folderId = await folders.ensure(null, [FOLDER_NAME]);
    await saveSettings({ folderId });
    return folderId;
  }

  const queue: UploadQueue = createUploadQueue(account, outbox, {
    source: 'cameraBackup',
    transfersAtOnce: 2,
    copiesAtOnce: false,
    isHeld: () => !state.getState().scope || hold() !== undefined,
    async deliver(upload, watch) {
      await admissions.runExclusive(() =>
        requireRoom(upload.id, upload.sizeBytes ?? 0, queue.state.getState().uploads)
      );
      return deliver(upload, watch, folder);
    },
    async onSynced({ sourceRef = '' }) {
      await library.noteBackedUp([sourceRef]);
      await listing.refresh();
    },
    explain: (reason) => (reason === 'storageFull' ? 'quotaReserve' : reason),
  });

  const unsent = (): QueuedUpload[] =>
    queue.state.getState().uploads.filter((upload) => upload.state !== 'failed');

  function publish(): void {
    const queued = unsent();
    const waiting = backlog.length + queued.length;
    const lack = (['deviceFull', 'quotaReserve'] as const).find((code) =>
      queued.some(({ reason }) => reason === code)
    );
    const { scope, access } = state.getState();
    const matters = scope && access && (waiting > 0 || !canRead());
    state.setState({ waiting, pause: matters ? (hold() ?? lack) : undefined });
  }

  function inTurn(work: () => Promise<void>): () => Promise<void> {
    return coalesce(() =>
      turns
        .runExclusive(async () => {
          await queue.loaded;
          if (!ended.aborted) await work();
        })
        .catch((error: unknown) => state.setState({ error }))
        .finally(publish)
    );
  }

  const topUp = inTurn(async () => {
    const room = QUEUED_AT_ONCE - unsent().length;
    if (room > 0 && backlog.length > 0) await queue.add(backlog.splice(-room).reverse(), null);
  });

  // Merely watching the camera roll makes iOS ask for access, and throws on Android 9 without it.
  let unwatchCameraRoll: (() => void) | undefined;

  const scan = inTurn(async () => {
    state.setState({ access: await cameraRoll.access(), error: undefined });
    const { scope, notBefore } = state.getState();
    const reads = scope && canRead() && !ended.aborted;
    if (reads) unwatchCameraRoll ??= cameraRoll.onChange(run);
    const queued = new Set(queue.state.getState().uploads.map(({ sourceRef }) => sourceRef));
    found = reads ? await library.findNew(notBefore, queued) : [];
    backlog = found
      .filter(({ sourceRef }) => !queued.has(sourceRef) && !library.isSettled(sourceRef))
      .reverse();
  });

  async function run(): Promise<void> {
    await scan();
    queue.wake();
    do {
      await queue.idle();
      await topUp();
    } while (queue.isBusy());
  }

  async function stop(): Promise<void> {
    await saveSettings({ scope: null });
    backlog = [];
    for (const { id } of queue.state.getState().uploads) await queue.cancel(id);
    publish();
  }

  queue.state.subscribe(() => {
    publish();
    if (backlog.length > 0) topUp();
  });
  account.profile.state.subscribe((now, before) => {
    if (freeBytes(now.value) > freeBytes(before.value)) queue.wake();
  });
  const stops = [platform.network.subscribe(publish), () => unwatchCameraRoll?.()];
  ended.addEventListener('abort', () => stops.forEach((unwatch) => unwatch()));
  run();

  return {
    state,
    queue,
    run,
    async checkAgain() {
      await turns.runExclusive(library.forgetBackedUp);
      await scan();
      run();
    },
    willSendAgain(tree) {
      const names = new Set(found.map(({ name }) => name));
      const { folderId } = state.getState();
      return ({ name, parentId }) =>
        names.has(name) && tree.path(parentId).some(({ id }) => id === folderId);
    },
    turnOff: () => turns.runExclusive(stop),
    async turnOn(scope) {
      const access = await cameraRoll.askAccess();
      state.setState({ access });
      if (!canRead()) return;
      await turns.runExclusive(async () => {
        if (scope === state.getState().scope) return;
        await stop();
        await library.leaveOutExisting(scope === 'new');
        const isPartial = scope === 'new' && access === 'limited';
        await saveSettings({ scope, notBefore: isPartial ? platform.clock.now() : null });
      });
      run();
    },
    async setWifiOnly(wifiOnly) {
      await turns.runExclusive(() => saveSettings({ wifiOnly }));
      queue.wake();
      publish();
    },
    async dismiss(id) {
      const sourceRef = queue.state.getState().uploads.find((each) => each.id === id)?.sourceRef;
      if (sourceRef) await library.dismiss(sourceRef);
      await queue.cancel(id);
    },
  };
}
