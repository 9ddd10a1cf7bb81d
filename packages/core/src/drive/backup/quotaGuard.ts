import { Failure, MiB } from '@docvault/protocol';

import type { Account } from '../../session/account';
import type { QueuedUpload } from '../uploads/records';
import { freeBytes } from '../uploads/room';

/** Backup leaves this much of the quota, so that invoices still arrive. */
const QUOTA_RESERVE = 100 * MiB;

/** Rejects with `quotaReserve`. Call it for one upload at a time. */
type QuotaGuard = (id: string, sizeBytes: number, queued: QueuedUpload[]) => Promise<void>;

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
    // Room that is reserved is mostly that of these same uploads.
    const free = freeBytes(value) + (value?.reservedBytes ?? 0);
    if (needed + QUOTA_RESERVE > free) throw new Failure('quotaReserve');
    admitted.set(id, sizeBytes);
  };
}
