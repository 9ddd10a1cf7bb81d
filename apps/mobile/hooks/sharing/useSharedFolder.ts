import { entriesOf, mostTelling, type DriveEntry, type QueuedUpload } from '@docvault/core/drive';
import { openReceivedShares, openSharedFolder } from '@docvault/core/sharing';
import type { ReceivedShare } from '@docvault/protocol';
import { useMemo } from 'react';

import { useFeature } from '../account/useAccount';
import { useOwnResource, useResource } from '../common/useResource';
import { useUploads } from '../drive/useDrive';

interface SharedFolderView {
  name: string | undefined;
  ownerEmail: string | undefined;
  /** Where it is this very folder that was shared. */
  share: ReceivedShare | undefined;
  isGone: boolean;
  canEdit: boolean;
  entries: DriveEntry[];
  /** Uploads on their way come first. Undefined while loading. */
  rows: (QueuedUpload | DriveEntry)[] | undefined;
  error: unknown;
  refresh(): Promise<void>;
}

/** `path` holds the ids of the folders that the user went through, ending with the open one. */
export function useSharedFolder(id: string, path: string[]): SharedFolderView {
  const { value, error, refresh } = useOwnResource(
    (account) => openSharedFolder(account, id),
    [id]
  );
  const received = useResource(useFeature(openReceivedShares)).value;
  const shares = received?.filter(({ itemId }) => path.includes(itemId)) ?? [];
  const entries = useMemo(() => (value ? entriesOf(value) : []), [value]);
  const listed = new Set(entries.map((entry) => entry.id));
  const arriving = useUploads().picked.filter(
    (upload) => upload.folderId === id && !listed.has(upload.id)
  );
  return {
    name: value?.folder.name,
    ownerEmail: shares[0]?.ownerEmail,
    share: shares.find(({ itemId }) => itemId === id),
    isGone: value === null,
    canEdit: shares.some(({ role }) => role === 'editor'),
    entries,
    rows: value ? [...mostTelling(arriving), ...entries] : undefined,
    error,
    refresh,
  };
}
