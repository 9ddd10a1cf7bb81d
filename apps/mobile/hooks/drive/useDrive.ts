import type { BackupState, Drive, ListingState, QueuedUpload } from '@docvault/core/drive';

import { useAccount } from '../account/useAccount';
import { useThrottledStore } from '../common/useThrottledStore';

import { driveOf } from '~/services/drive';

export function useDrive(): Drive {
  return driveOf(useAccount());
}

export function useListing(): ListingState {
  return useThrottledStore(useDrive().listing.state);
}

/** Undefined where there is no camera roll. */
export function useBackupState(): BackupState | undefined {
  return useThrottledStore(useDrive().backup?.state);
}

export function useUploads(): {
  picked: QueuedUpload[];
  backedUp: QueuedUpload[];
  paused: boolean;
} {
  const drive = useDrive();
  const picks = useThrottledStore(drive.queue.state);
  const backup = useThrottledStore(drive.backup?.queue.state);
  return {
    picked: picks.uploads,
    backedUp: backup?.uploads ?? [],
    paused: picks.paused || Boolean(backup?.paused),
  };
}
