import type { BackupState, Drive, ListingState, QueuedUpload } from '@docvault/core/drive';
import { useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useAccount } from '../account/useAccount';

import { driveOf } from '~/services/drive';

export function useDrive(): Drive {
  return driveOf(useAccount());
}

export function useListing(): ListingState {
  return useStore(useDrive().listing.state);
}

const subscribeToNothing = () => (): void => {};

function useOptionalStore<State>(store: StoreApi<State> | undefined): State | undefined {
  return useSyncExternalStore(store?.subscribe ?? subscribeToNothing, () => store?.getState());
}

/** Undefined where there is no camera roll. */
export function useBackupState(): BackupState | undefined {
  return useOptionalStore(useDrive().backup?.state);
}

export function useUploads(): { picked: QueuedUpload[]; backedUp: QueuedUpload[] } {
  const { queue, backup } = useDrive();
  return {
    picked: useStore(queue.state).uploads,
    backedUp: useOptionalStore(backup?.queue.state)?.uploads ?? [],
  };
}
