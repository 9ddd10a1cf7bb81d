import { Failure, MiB, type User } from '@docvault/protocol';

import type { Account } from '../../session/account';
import type { QueuedUpload } from '../uploads/records';

/** Backup leaves this much of the quota, so that invoices still arrive. */
const QUOTA_RESERVE = 100 * MiB;

export interface QuotaGuard {
  /** Rejects with `quotaReserve`. Call it for one upload at a time. */
  admit(id: string, sizeBytes: number, queued: QueuedUpload[]): Promise<void>;
  /** True from a refusal until there is room for what was refused. */
  isShort(): boolean;
}

export function createQuotaGuard({ profile }: Account): QuotaGuard {
  let admitted = new Map<string, number>();
  let refusedBytes: number | undefined;

  const hasRoom = (user: User | undefined, bytes: number): boolean =>
    !!user && user.usedBytes + bytes + QUOTA_RESERVE <= user.quotaBytes;

  return {
    isShort: () =>
      refusedBytes !== undefined && !hasRoom(profile.state.getState().value, refusedBytes),
    async admit(id, sizeBytes, queued) {
      // `usedBytes` does not count what is still on its way.
      admitted = new Map(
        [...admitted].filter(([other]) => other !== id && queued.some((each) => each.id === other))
      );
      const onTheWay = [...admitted.values()].reduce((sum, bytes) => sum + bytes, 0);
      await profile.refresh();
      const { value, error } = profile.state.getState();
      if (error) throw error;
      if (!hasRoom(value, sizeBytes + onTheWay)) {
        refusedBytes = sizeBytes;
        throw new Failure('quotaReserve');
      }
      refusedBytes = undefined;
      admitted.set(id, sizeBytes);
    },
  };
}
