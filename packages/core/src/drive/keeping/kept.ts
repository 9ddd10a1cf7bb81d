import { hasCode } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { bring, keptContents, type KeptFile } from './contents';
import { reachOf, type Mark } from './reach';
import { missingFrom, redescribed, type Wanted } from './wanted';
import { coalesce } from '../../api/coalesce';
import type { Account } from '../../session/account';
import { createStoredMap, type Changes } from '../../storage/storedMap';
import type { KeptCopies } from '../basics/platform';
import type { Listing } from '../listing/listing';
import type { Previews } from '../viewing/previews';
import type { KeptContents } from '../viewing/viewer';

export interface KeptState {
  marks: Map<string, Mark>;
  /** Changed in place: each change sets a new state object. */
  files: Map<string, KeptFile>;
  /** How many files are known to be missing, or out of date. */
  waiting: number;
  /** Why the last round left some of its work. */
  error: unknown;
}

/** "Keep on this device": copies that follow their files, and go only when those do. */
export interface Kept extends KeptContents {
  state: StoreApi<KeptState>;
  /** Both resolve once the wish is saved. The copies follow. */
  keep(items: Mark[]): Promise<void>;
  release(ids: string[]): Promise<void>;
  /** Never rejects: a failure goes into the state. */
  sync(): Promise<void>;
}

export function keepingOf({ marks, files }: KeptState, id: string): 'kept' | 'coming' | undefined {
  const mark = marks.get(id);
  return files.has(id) || (mark?.type === 'folder' && mark.isWhole) ? 'kept' : mark && 'coming';
}

interface KeptParts {
  copies: KeptCopies;
  listing: Listing;
  previews: Previews;
  /** A server that was restored from a backup is getting this file back from the device. */
  isResending(id: string): boolean;
}

export function createKept(account: Account, parts: KeptParts): Kept {
  const { copies, listing, previews, isResending } = parts;
  const storedMarks = createStoredMap<Mark>(account, 'keptMarks');
  const storedFiles = createStoredMap<KeptFile>(account, 'keptFiles');
  const state = createStore<KeptState>(() => ({
    marks: new Map(),
    files: new Map(),
    waiting: 0,
    error: undefined,
  }));
  const isMarked = (id: string): boolean => state.getState().marks.has(id);
  const fail = (error: unknown): void => state.setState({ error });
  let isEmpty = false;

  async function load(): Promise<void> {
    state.setState({ files: await storedFiles.read(), marks: await storedMarks.read() });
  }

  async function mark(changes: Changes<Mark>): Promise<void> {
    await storedMarks.write(changes);
    state.setState({ marks: await storedMarks.read() });
  }

  async function record(changes: [string, KeptFile | undefined][]): Promise<void> {
    if (changes.length === 0) return;
    await storedFiles.write(changes);
    const { files } = state.getState();
    for (const [id, file] of changes)
      if (file) files.set(id, file);
      else files.delete(id);
    state.setState({ files });
  }

  async function wantedToday(): Promise<Wanted> {
    const wanted: Wanted = new Map();
    const { marks } = state.getState();
    // A list that is not whole would pass for a deletion.
    if (marks.size > 0) await listing.refresh();
    for (const each of marks.values()) {
      const files = await reachOf(account.api, listing.state.getState().tree, each);
      if (!files && !isResending(each.id)) await mark([[each.id, undefined]]);
      for (const file of files ?? [])
        wanted.set(file.id, {
          ...file,
          markIds: [...(wanted.get(file.id)?.markIds ?? []), each.id],
        });
    }
    return wanted;
  }

  const wantedLast = (): Wanted =>
    new Map([...state.getState().files].filter(([, { markIds }]) => markIds.some(isMarked)));

  async function dropAllBut(wanted: Wanted): Promise<void> {
    const { files } = state.getState();
    await record([...files.keys()].filter((id) => !wanted.has(id)).map((id) => [id, undefined]));
    const needed = new Set([...wanted.values(), ...files.values()].map(({ sha256 }) => sha256));
    for (const key of await copies.keys()) if (!needed.has(key)) await copies.drop(key);
    isEmpty = needed.size === 0;
  }

  /** One file's failure does not hold up the others. */
  async function bringAll(wanted: Wanted): Promise<void> {
    const missing = missingFrom(state.getState().files, wanted);
    state.setState({ waiting: missing.length, error: undefined });
    for (const file of missing) {
      if (!file.markIds.some(isMarked)) continue;
      try {
        await record([[file.id, { ...file, pages: await bring(account, copies, previews, file) }]]);
        state.setState(({ waiting }) => ({ waiting: waiting - 1 }));
      } catch (error) {
        fail(error);
        if (hasCode(error, 'offline', 'signedOut')) return;
      }
    }
  }

  async function noteWhole(wanted: Wanted): Promise<void> {
    const { marks, files } = state.getState();
    const partial = new Set(missingFrom(files, wanted).flatMap(({ markIds }) => markIds));
    const outdated = [...marks.values()].filter(
      ({ id, isWhole = false }) => isWhole === partial.has(id)
    );
    if (outdated.length > 0)
      await mark(outdated.map((each) => [each.id, { ...each, isWhole: !each.isWhole }]));
  }

  async function reconcile(): Promise<void> {
    isEmpty = false;
    await load();
    const wanted = await wantedToday().catch(async (error: unknown) => {
      // What the user has released goes even with no network.
      await dropAllBut(wantedLast());
      throw error;
    });
    await dropAllBut(wanted);
    await record(redescribed(state.getState().files, wanted).map((file) => [file.id, file]));
    await bringAll(wanted);
    // Earlier versions stayed until the new ones were whole.
    await dropAllBut(wanted);
    await noteWhole(wanted);
  }

  const loaded = load().catch(fail);
  const sync = coalesce(async () => {
    await loaded;
    if (account.ended.aborted || (isEmpty && state.getState().marks.size === 0)) return;
    await account.platform.exclusive(`keeping/${account.userId}`, reconcile).catch(fail);
  });
  for (const topic of ['drive', 'shares'] as const) account.live.onChanged(topic, sync);
  account.onLeaving({ wipe: copies.clear });
  sync();

  const change = (changes: Changes<Mark>): Promise<void> =>
    mark(changes).then(() => {
      sync();
    });

  return {
    ...keptContents(copies, (id) => loaded.then(() => state.getState().files.get(id))),
    state,
    sync,
    keep: (items) => change(items.map(({ type, id, name }) => [id, { type, id, name }])),
    release: (ids) => change(ids.map((id) => [id, undefined])),
  };
}
