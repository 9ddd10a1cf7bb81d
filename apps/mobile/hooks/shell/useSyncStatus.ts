import { createNotes } from '@docvault/core/notes';
import { useStore } from 'zustand';

import { useAccount } from '../account/useAccount';
import { useOnline } from '../common/useOnline';
import { useBackupState, useListing, useUploads } from '../drive/useDrive';
import { useVaultState } from '../vault/useVault';

import { paperDraftsOf } from '~/services/papers';

export interface Status {
  /** With a network, `serverFailing` says that the server does not answer, or answers with faults. */
  link: 'up' | 'starting' | 'noNetwork' | 'serverFailing';
  failed: number;
  /** What is on this device only. A paper counts as its upload for as long as that lasts. */
  unsent: Record<'uploads' | 'notes' | 'logins' | 'papers', number>;
  paused: boolean;
  vaultPaused: boolean;
}

function useLink(): Status['link'] {
  const online = useOnline();
  const { known, error } = useListing();
  if (!online) return 'noNetwork';
  if (error) return 'serverFailing';
  return known ? 'up' : 'starting';
}

export function useSyncStatus(): Status {
  const account = useAccount();
  const { picked, backedUp, paused } = useUploads();
  const backup = useBackupState();
  const notes = useStore(account.feature(createNotes).state).value ?? [];
  const { drafts } = useStore(paperDraftsOf(account).state);
  const vaultPaused = useVaultState(({ problem }) => problem !== undefined);
  return {
    link: useLink(),
    failed: [...picked, ...backedUp].filter(({ state }) => state === 'failed').length,
    unsent: {
      uploads: picked.filter(({ state }) => state !== 'failed').length + (backup?.waiting ?? 0),
      notes: notes.filter(({ hasUnsentWork }) => hasUnsentWork).length,
      logins: useVaultState(({ unsent }) => unsent),
      papers: drafts.filter(({ fileId }) => !picked.some(({ id }) => id === fileId)).length,
    },
    paused: paused || backup?.pause !== undefined || vaultPaused,
    vaultPaused,
  };
}
