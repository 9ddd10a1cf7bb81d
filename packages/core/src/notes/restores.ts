import { accountApi, hasCode, notesApi } from '@docvault/protocol';

import type { LocalNote, Shelf } from './shelf';
import type { Account } from '../session/account';

export const ROLLBACK_AREA = 'notes';

/**
 * Gives a check of whether notes have yet to recover from a restore. The socket says nothing of
 * restores, so the check makes one call for each connection.
 */
export function watchForRestore({ api, live, rollback }: Account): () => Promise<boolean> {
  let heard: Promise<unknown> | undefined;
  live.socket.on('connect', () => (heard = undefined));
  return async () => {
    heard ??= api.call(accountApi.me, {}).catch((error: unknown) => {
      heard = undefined;
      throw error;
    });
    await heard;
    return rollback.isPending(ROLLBACK_AREA);
  };
}

/** The cached notes that the server lacks, or has otherwise. */
export async function differingCopies({ api }: Account, shelf: Shelf): Promise<LocalNote[]> {
  const differing: LocalNote[] = [];
  for (const id of await shelf.cachedIds()) {
    const copy = await shelf.cached(id);
    if (!copy || copy.role === 'viewer') continue;
    const stored = await api.call(notesApi.get, { params: { id } }).catch((error: unknown) => {
      if (!hasCode(error, 'notFound')) throw error;
    });
    if (stored?.content !== copy.replica.base || stored.title !== copy.title) differing.push(copy);
  }
  return differing;
}
