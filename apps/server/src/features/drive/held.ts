import { openFileDetails } from './present';
import type { ContentRef } from '../../content/read';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';

/** A content as a file or a version holds it: all that changes when a file is replaced. */
export interface Held extends ContentRef {
  mime: string;
  sha256: string;
  checksum: string | undefined;
  modifiedAt: number;
  takenAt: number | null;
}

type HeldColumns = Omit<Held, 'mime' | 'sha256' | 'checksum'> & { contentHash: string };

export function heldBy(key: SealingKey, row: Row<'files'> | Row<'fileVersions'>): Held {
  const { id, details, contentId, sizeBytes, modifiedAt, takenAt } = row;
  const { mime, sha256, checksum } =
    'fileId' in row
      ? (JSON.parse(key.openText('fileVersions.details', id, details)) as Held)
      : openFileDetails(key, row);
  return { contentId, sizeBytes, modifiedAt, takenAt, mime, sha256, checksum };
}

/** What is stored in the clear. The rest goes in the row's sealed details. */
export function heldColumns(
  key: SealingKey,
  { contentId, sizeBytes, modifiedAt, takenAt, sha256 }: Held
): HeldColumns {
  return { contentId, sizeBytes, modifiedAt, takenAt, contentHash: hashContent(key, sha256) };
}

export function sealVersionDetails(
  key: SealingKey,
  id: string,
  { mime, sha256, checksum }: Held
): Buffer {
  return key.seal('fileVersions.details', id, JSON.stringify({ mime, sha256, checksum }));
}

export const hashContent = (key: SealingKey, sha256: string): string => key.hash('content', sha256);
