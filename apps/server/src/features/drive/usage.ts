import type { DriveEdit } from './edit';
import { prepared } from '../../platform/database/prepared';

const NO_CHANGE = {
  usedBytes: 0,
  versionsBytes: 0,
  reservedBytes: 0,
  previewBytes: 0,
  fileCount: 0,
  folderCount: 0,
};
type Usage = typeof NO_CHANGE;

const updateUsage = prepared((db, change: Usage & { ownerId: string }) =>
  (Object.keys(NO_CHANGE) as (keyof Usage)[]).reduce(
    (update, count) => update.set(count, (user) => user(count, '+', change[count])),
    db.updateTable('users').where('id', '=', change.ownerId)
  )
);

export async function addUsage({ db, owner }: DriveEdit, change: Partial<Usage>): Promise<void> {
  await updateUsage(db, Object.assign({ ownerId: owner.id }, NO_CHANGE, change));
}
