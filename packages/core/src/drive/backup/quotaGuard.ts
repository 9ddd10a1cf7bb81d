import { Failure, MiB, type User } from '@docvault/protocol';

import type { Account } from '../../session/account';
import type { QueuedUpload } from '../uploads/records';

/** Backup leaves this much of the quota, so that invoices still arrive. */
const QUOTA_RESERVE = 100 * MiB;

/** Rejects with `quotaReserve`. Call it for one upload at a time. */
type QuotaGuard = (id: string, sizeBytes: number, queued: QueuedUpload[]) => Promise<void>;

export const freeBytes = (user: User | undefined): number =>
  user ? user.quotaBytes - user.usedBytes : 0;

export function createQuotaGuard({ profile }: Account): QuotaGuard {
  let admitted = new Map<string, number>();
  return async (id, sizeBytes, queued) => {
    // `usedBytes` does not count what is still on its way.
    admitted = new Map(
      [...admitted].filter(([other]) => other !== id && queued.some((each) => each.id === other))
    );
    const needed = [...admitted.values()].reduce((sum, bytes) => sum + bytes, sizeBytes);
    await profile.refresh();
    const { value, error } = profile.state.getState();
    if (error) throw error;
    if (needed + QUOTA_RESERVE > freeBytes(value)) throw new Failure('quotaReserve');
    admitted.set(id, sizeBytes);
  };
}
