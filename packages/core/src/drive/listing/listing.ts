import { changesApi, filesApi, foldersApi, SECOND, type Changes } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { entryOf } from './entry';
import { createSavedTree } from './savedTree';
import { DriveTree } from './tree';
import { coalesce } from '../../api/coalesce';
import type { Account } from '../../session/account';

const RETRY_AFTER = 30 * SECOND;
/** Few enough to arrive at once on a slow link. */
const FIRST_ROWS = 200;

export interface ListingState {
  /** Changed in place: each change sets a new state object. */
  tree: DriveTree;
  /** False until the cache or the server has answered. */
  known: boolean;
  /** Why the last refresh failed. */
  error: unknown;
}

export interface Listing {
  state: StoreApi<ListingState>;
  loaded: Promise<void>;
  /** Reads the change feed to its end. A failure also goes into the state. */
  refresh(): Promise<void>;
}

/** The drive as this device knew it, and as a server that no longer knows that past has it. */
export interface Reset {
  before: DriveTree;
  after: DriveTree;
  /** Every id that the server knows, those of trashed and deleted items included. */
  knownIds: Set<string>;
}

function apply(tree: DriveTree, { changes }: Changes): string[] {
  for (const change of changes) {
    if (change.type === 'deleted' || change.trashedAt) tree.remove(change.id);
    else tree.put(entryOf(change));
    if (change.type !== 'deleted' && change.trashedAt) tree.trashedIds.add(change.id);
    else tree.trashedIds.delete(change.id);
  }
  return changes.map(({ id }) => id);
}

/**
 * The user's own files and folders: shown from the cache at once, and kept current by the feed. What
 * the device knew is kept until `onReset` has succeeded.
 */
export function createListing(account: Account, onReset: (reset: Reset) => Promise<void>): Listing {
  const saved = createSavedTree(account);
  let tree = new DriveTree();
  let cursor: string | undefined;
  let lacksHashes = false;
  let cancelRetry: (() => void) | undefined;
  const state = createStore<ListingState>(() => ({ tree, known: false, error: undefined }));

  const loaded = saved.read().then((copy) => {
    if (!copy) return;
    for (const entry of copy.entries) tree.put(entry);
    cursor = copy.cursor;
    lacksHashes = copy.entries.some(({ type, sha256 }) => type === 'file' && !sha256);
    state.setState({ known: true });
  });

  const read = (from?: string): Promise<Changes> =>
    account.api.call(changesApi.list, { query: from ? { cursor: from } : { limit: FIRST_ROWS } });

  /** The feed goes by age, so a new device might get its first screen last. Later pages correct these. */
  async function readTopFolder(): Promise<void> {
    const query = { limit: FIRST_ROWS };
    const [folders, files] = await Promise.all([
      account.api.call(foldersApi.list, { query }),
      account.api.call(filesApi.list, { query }),
    ]);
    for (const folder of folders.items) tree.put(entryOf({ ...folder, type: 'folder' }));
    for (const file of files.items) tree.put(entryOf({ ...file, type: 'file' }));
  }

  async function rebuild(first: Changes): Promise<void> {
    let reset: Reset = { before: tree, after: new DriveTree(), knownIds: new Set() };
    let page = first.reset ? first : await read();
    for (; ; page = await read(page.cursor)) {
      if (page.reset) reset = { before: tree, after: new DriveTree(), knownIds: new Set() };
      for (const id of apply(reset.after, page)) reset.knownIds.add(id);
      if (!page.hasMore) break;
    }
    if (first.reset && !first.expired) await onReset(reset);
    [tree, cursor, lacksHashes] = [reset.after, page.cursor, false];
    state.setState({ tree, known: true, error: undefined });
    await saved.write(cursor, tree);
  }

  async function catchUp(): Promise<void> {
    const page = await read(cursor);
    if (page.reset || lacksHashes) return rebuild(page);
    const changedIds = apply(tree, page);
    if (!cursor && page.hasMore) await readTopFolder();
    const { known, error } = state.getState();
    // Most reads bring nothing, and a new state has each screen go through the tree again.
    if (changedIds.length > 0 || !known || error) state.setState({ known: true, error: undefined });
    if (page.cursor !== cursor) await saved.write((cursor = page.cursor), tree, changedIds);
    if (page.hasMore) await catchUp();
  }

  const refresh = coalesce(async () => {
    await loaded;
    cancelRetry?.();
    await catchUp().catch((error: unknown) => {
      state.setState({ error });
      if (!account.ended.aborted) cancelRetry = account.platform.clock.after(RETRY_AFTER, follow);
      throw error;
    });
  });

  const follow = (): Promise<void> => refresh().catch(() => undefined);
  account.live.onChanged('drive', follow);
  // A lost connection is the first sign that the list may no longer be current.
  account.live.socket.on('disconnect', follow);
  account.ended.addEventListener('abort', () => cancelRetry?.());
  follow();
  return { state, loaded, refresh };
}
