export type { Backup, BackupScope, BackupState } from './backup/backup';
export { createDrive, type Drive } from './drive';
export { entryOf, type DriveEntry } from './listing/entry';
export type { ListingState } from './listing/listing';
export type * from './basics/platform';
export { openTrash } from './trash';
export type { QueuedUpload } from './uploads/records';
