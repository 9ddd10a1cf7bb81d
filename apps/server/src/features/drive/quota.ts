import { ApiError, limits } from '@docvault/protocol';

import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';

type Usage = Pick<Row<'users'>, 'quotaBytes' | 'usedBytes' | 'reservedBytes'>;

export function requireRoom(owner: Usage, sizeBytes: number): void {
  if (sizeBytes > limits.fileBytes)
    throw new ApiError('fileTooLarge', 'A file must be smaller than 2 GiB');
  if (owner.usedBytes + owner.reservedBytes + sizeBytes > owner.quotaBytes)
    throw new ApiError('storageFull', 'Storage full');
}

const updateUsage = prepared(
  (db, { ownerId, used, reserved }: { ownerId: string; used: number; reserved: number }) =>
    db
      .updateTable('users')
      .set((row) => ({
        usedBytes: row('usedBytes', '+', used),
        reservedBytes: row('reservedBytes', '+', reserved),
      }))
      .where('id', '=', ownerId)
);

export async function addUsage(
  { db }: Context,
  ownerId: string,
  { used = 0, reserved = 0 }
): Promise<void> {
  await updateUsage(db, { ownerId, used, reserved });
}
