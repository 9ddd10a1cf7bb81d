import { changesApi, SECOND } from '@docvault/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { entryOf } from './entry';
import { createSavedTree } from './savedTree';
import { DriveTree } from './tree';
import { coalesce } from '../../api/coalesce';
import type { Account } from '../../session/account';

const RETRY_AFTER = 30 * SECOND;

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

/** The user's own files and folders: shown from the cache at once, and kept current by the feed. */
export function createListing(account: Account): Listing {
  const saved = createSavedTree(account);
  let tree = new DriveTree();
  let cursor: string | undefined;
  let cancelRetry: (() => void) | undefined;
  const state = createStore<ListingState>(() => ({ tree, known: false, error: undefined }));

  const loaded = saved.read().then((copy) => {
    if (!copy) return;
    for (const entry of copy.entries) tree.put(entry);
    cursor = copy.cursor;
    state.setState({ known: true });
  });

  const refresh = coalesce(async () => {
    await loaded;
    cancelRetry?.();
    const before = { cursor, tree };
    const changedIds: string[] = [];
    try {
      for (let hasMore = true; hasMore;) {
        const page = await account.api.call(changesApi.list, { query: { cursor } });
        if (page.reset) tree = new DriveTree();
        for (const change of page.changes) {
          changedIds.push(change.id);
          if (change.type === 'deleted' || change.trashedAt) tree.remove(change.id);
          else tree.put(entryOf(change));
        }
        ({ cursor, hasMore } = page);
        const { known, error } = state.getState();
        // Most reads bring nothing, and a new state has each screen go through the tree again.
        if (page.changes.length > 0 || page.reset || !known || error)
          state.setState({ tree, known: true, error: undefined });
      }
    } catch (error) {
      state.setState({ error });
      if (!account.ended.aborted) cancelRetry = account.platform.clock.after(RETRY_AFTER, follow);
      throw error;
    } finally {
      const isSameTree = tree === before.tree;
      if (cursor && (cursor !== before.cursor || !isSameTree))
        await saved.write(cursor, tree, isSameTree ? changedIds : undefined);
    }
  });

  const follow = (): Promise<void> => refresh().catch(() => undefined);
  account.live.onChanged('drive', follow);
  // A lost connection is the first sign that the list may no longer be current.
  account.live.socket.on('disconnect', follow);
  account.ended.addEventListener('abort', () => cancelRetry?.());
  follow();
  return { state, loaded, refresh };
}
