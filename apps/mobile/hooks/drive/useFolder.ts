import type { DriveEntry, QueuedUpload } from '@docvault/core/drive';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useBackupState, useListing, useUploads } from './useDrive';

interface FolderView {
  /** From the top folder down to the open one; empty at the top. */
  path: DriveEntry[];
  folderId: string | null;
  /** Uploads on their way come first. Undefined while loading. */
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

  const { tree, known, error } = listing;
  // A folder that has gone gives way to the top.
  const path = tree.path(folder ?? null);
  const { id: folderId = null, parentId = null } = path.at(-1) ?? {};
  const entries = useMemo(
    () => (words ? listing.tree.search(words) : listing.tree.list(folderId)),
    [listing, words, folderId]
  );
  const arriving = [
    ...picked.filter((upload) => upload.folderId === folderId),
    ...(folderId && folderId === backupFolderId ? backedUp : []),
  ].filter(({ id }) => !words && !tree.get(id));

  const open = useCallback((id: string | null) => {
    setSearch(undefined);
    router.setParams({ folder: id ?? undefined });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!folderId || Platform.OS !== 'android') return undefined;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        open(parentId);
        return true;
      });
      return () => listener.remove();
    }, [folderId, parentId, open])
  );

  // A new array has the list lay out a whole folder again, at each step of any upload.
  const listed = known ? entries : undefined;
  const rows = arriving.length > 0 ? [...arriving, ...entries] : listed;
  return { path, folderId, rows, error, search, setSearch, open };
}
