import { entryOf, type DriveEntry, type QueuedUpload } from '@docvault/core/drive';
import { openReceivedShares, openSharedFolder } from '@docvault/core/sharing';
import { useMemo } from 'react';

import { useFeature } from '../account/useAccount';
import { useOwnResource, useResource } from '../common/useResource';
import { useUploads } from '../drive/useDrive';

interface SharedFolderView {
  name: string | undefined;
  ownerEmail: string | undefined;
  isGone: boolean;
  canEdit: boolean;
  /** Uploads on their way come first. Undefined while loading. */
  rows: (QueuedUpload | DriveEntry)[] | undefined;
  error: unknown;
  refresh(): Promise<void>;
}

const collator = new Intl.Collator(undefined, { numeric: true });
const byName = (a: DriveEntry, b: DriveEntry): number => collator.compare(a.name, b.name);

/** `path` holds the ids of the folders that the user went through, ending with the open one. */
export function useSharedFolder(id: string, path: string[]): SharedFolderView {
  const { value, error, refresh } = useOwnResource(
    (account) => openSharedFolder(account, id),
    [id]
  );
  const received = useResource(useFeature(openReceivedShares)).value;
  const shares = received?.filter(({ itemId }) => path.includes(itemId)) ?? [];
  const entries = useMemo(
    () => [
      ...(value?.folders ?? []).map((item) => entryOf({ ...item, type: 'folder' })).sort(byName),
      ...(value?.files ?? []).map((item) => entryOf({ ...item, type: 'file' })).sort(byName),
    ],
    [value]
  );
  const listed = new Set(entries.map((entry) => entry.id));
  const arriving = useUploads().picked.filter(
    (upload) => upload.folderId === id && !listed.has(upload.id)
  );
  return {
    name: value?.folder.name,
    ownerEmail: shares[0]?.ownerEmail,
    isGone: value === null,
    canEdit: shares.some(({ role }) => role === 'editor'),
    rows: value ? [...arriving, ...entries] : undefined,
    error,
    refresh,
  };
}
