import {
  inOrder,
  mostTelling,
  uploadsIn,
  uploadsNamed,
  type DriveEntry,
  type DriveTree,
  type QueuedUpload,
} from '@docvault/core/drive';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useBackupState, useListing, useUploads } from './useDrive';

import { usePreferences } from '~/stores/preferences';
import { takeBackButton } from '~/utils/navigation';

interface FolderView {
  tree: DriveTree;
  /** From the top folder down to the open one; empty at the top. */
  path: DriveEntry[];
  folderId: string | null;
  entries: DriveEntry[];
  /** The first few uploads on their way come first. Undefined while loading. */
  rows: (QueuedUpload | DriveEntry)[] | undefined;
  error: unknown;
  /** Undefined while the search field is closed. */
  search: string | undefined;
  setSearch(text: string | undefined): void;
  open(folderId: string | null): void;
}

/** The folder that the Drive tab shows. It is in the address, so that a reload keeps it. */
export function useFolder(): FolderView {
  const { folder } = useLocalSearchParams<{ folder?: string }>();
  const listing = useListing();
  const { picked, backedUp } = useUploads();
  const backupFolderId = useBackupState()?.folderId;
  const [search, setSearch] = useState<string>();
  const words = useDeferredValue(search?.trim());
  const order = usePreferences(({ driveOrder }) => driveOrder);

  const { tree, known, error } = listing;
  // A folder that has gone gives way to the top.
  const path = tree.path(folder ?? null);
  const { id: folderId = null, parentId = null } = path.at(-1) ?? {};
  const entries = useMemo(
    () => inOrder(words ? listing.tree.search(words) : listing.tree.list(folderId), order),
    [listing, words, folderId, order]
  );
  // The first search folds and sorts every name, which the first keystroke should not wait for.
  useEffect(() => {
    if (search === '') tree.search(search);
  }, [search]);
  // The camera's uploads learn their folder when their turn comes.
  const uploads = backupFolderId
    ? [...picked, ...backedUp.map((upload) => ({ ...upload, folderId: backupFolderId }))]
    : picked;
  const arriving = mostTelling(
    words ? uploadsNamed(uploads, tree, words) : uploadsIn(uploads, tree, folderId)
  );

  const open = useCallback((id: string | null) => {
    setSearch(undefined);
    router.setParams({ folder: id ?? undefined });
  }, []);

  useFocusEffect(
    useCallback(
      () => (folderId ? takeBackButton(() => open(parentId)) : undefined),
      [folderId, parentId, open]
    )
  );

  // A new array has the list lay out a whole folder again, at each step of any upload.
  const listed = known ? entries : undefined;
  const rows = arriving.length > 0 ? [...arriving, ...entries] : listed;
  return { tree, path, folderId, entries, rows, error, search, setSearch, open };
}
