import type { DriveItem, File, Folder } from '@docvault/protocol';

import { toTimestamp } from '../../platform/basics/clock';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

export interface FileDetails extends Pick<File, 'name' | 'mime' | 'sha256'> {
  /** What a fetched document was called at its source. It is only searched. */
  originalName?: string;
  /** For sync programs, as in `SHA1:f572…`. Only what came over WebDAV has one. */
  checksum?: string;
}

/** What differs between the files of one folder. */
export const VARYING_COLUMNS = [
  'files.id',
  'files.details',
  'files.sizeBytes',
  'files.source',
  'files.connectorAccountId',
  'files.createdAt',
  'files.updatedAt',
  'files.modifiedAt',
  'files.takenAt',
] as const;
/** All that `presentFile` needs of a row. */
export const FILE_COLUMNS = [
  ...VARYING_COLUMNS,
  'files.ownerId',
  'files.folderId',
  'files.trashedAt',
] as const;
export type ListedFile = Omit<
  Row<'files'>,
  'nameHash' | 'contentHash' | 'contentId' | 'trashedWith' | 'version' | 'describedVersion'
>;

export function sealFileDetails(
  key: SealingKey,
  id: string,
  { name, mime, sha256, originalName, checksum }: FileDetails
): Buffer {
  return key.seal(
    'files.details',
    id,
    JSON.stringify({ name, mime, sha256, originalName, checksum })
  );
}

export function openFileDetails(
  key: SealingKey,
  { id, details }: Pick<Row<'files'>, 'id' | 'details'>
): FileDetails {
  return JSON.parse(key.openText('files.details', id, details)) as FileDetails;
}

export function editFileDetails(
  key: SealingKey,
  file: Row<'files'>,
  change: Partial<FileDetails>
): Buffer {
  return sealFileDetails(key, file.id, { ...openFileDetails(key, file), ...change });
}

/** `key` is that of the file's owner. */
export function presentFile(key: SealingKey, row: ListedFile): File {
  return describeFile(row, openFileDetails(key, row));
}

export function describeFile(row: ListedFile, { name, mime, sha256 }: FileDetails): File {
  const createdAt = toTimestamp(row.createdAt);
  return {
    id: row.id,
    ownerId: row.ownerId,
    folderId: row.folderId,
    name,
    mime,
    sizeBytes: row.sizeBytes,
    sha256,
    syncState: 'synced',
    source: row.source,
    connectorAccountId: row.connectorAccountId,
    createdAt,
    // Formatting dates is a tenth of a long list's time.
    updatedAt: row.updatedAt === row.createdAt ? createdAt : toTimestamp(row.updatedAt),
    modifiedAt: row.modifiedAt === row.createdAt ? createdAt : toTimestamp(row.modifiedAt),
    takenAt: toTimestamp(row.takenAt),
    trashedAt: toTimestamp(row.trashedAt),
  };
}

export function presentFolder(key: SealingKey, row: Row<'folders'>): Folder {
  return {
    id: row.id,
    ownerId: row.ownerId,
    parentId: row.parentId,
    name: key.openText('folders.name', row.id, row.name),
    createdAt: toTimestamp(row.createdAt),
    trashedAt: toTimestamp(row.trashedAt),
  };
}

export type ItemRow = Row<'files'> | Row<'folders'>;

export function presentItem(key: SealingKey, row: ItemRow): DriveItem {
  return 'details' in row
    ? { type: 'file', ...presentFile(key, row) }
    : { type: 'folder', ...presentFolder(key, row) };
}
