import { suffixedName, type File, type FileSource } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';

import { survivingPlace, type DriveEdit } from './edit';
import { findFile } from './files';
import { heldBy, heldColumns, sealVersionDetails, type Held } from './held';
import { fileChanged } from './hooks';
import { findFreeName } from './names';
import {
  describeFile,
  editFileDetails,
  openFileDetails,
  presentFile,
  sealFileDetails,
} from './present';
import { dropVersions } from './release';
import { addUsage } from './usage';
import { recordContent, type WrittenContent } from '../../content/write';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';

/** A file to be. Its name gets a number if it is taken, and the root stands in for a lost folder. */
export interface WantedFile {
  folderId: string | null;
  name: string;
  originalName?: string;
  source: FileSource;
  connectorAccountId?: string | null;
}

export interface Placement extends WantedFile {
  mime: string;
  checksum?: string;
  /** By default, now. */
  modifiedAt?: number;
  /** Who replaces which file. Without `sha256`, whatever it holds is replaced. */
  replaces?: { userId: string; fileId: string; sha256?: string };
}

const insertRow = prepared((db, row: Row<'files'>) => db.insertInto('files').values(row));

/** The caller has made room. */
export async function insertFile(
  edit: DriveEdit,
  id: string,
  wanted: WantedFile,
  held: Held
): Promise<File> {
  const { db, ownerKey, clock } = edit;
  const place = await survivingPlace(edit, wanted.folderId);
  const { name, nameHash } = await findFreeName(edit, place, wanted.name);
  const { mime, sha256, checksum } = held;
  const details = { name, mime, sha256, checksum, originalName: wanted.originalName };
  const now = clock.now();
  const row: Row<'files'> = Object.assign(heldColumns(ownerKey, held), place, {
    id,
    nameHash,
    details: sealFileDetails(ownerKey, id, details),
    source: wanted.source,
    connectorAccountId: wanted.connectorAccountId ?? null,
    createdAt: now,
    updatedAt: now,
    trashedAt: null,
    trashedWith: null,
    version: edit.version,
    describedVersion: null,
  });
  await insertRow(db, row);
  await addUsage(edit, { usedBytes: held.sizeBytes, fileCount: 1 });
  return describeFile(row, details);
}

async function keepAsVersion(
  edit: DriveEdit,
  userId: string,
  fileId: string,
  held: Held
): Promise<string> {
  const { db, owner, ownerKey, clock } = edit;
  const id = randomUUID();
  await db
    .insertInto('fileVersions')
    .values({
      ...heldColumns(ownerKey, held),
      id,
      ownerId: owner.id,
      fileId,
      details: sealVersionDetails(ownerKey, id, held),
      replacedAt: clock.now(),
      replacedBy: userId,
      sequence: edit.version,
    })
    .execute();
  await addUsage(edit, { usedBytes: -held.sizeBytes, versionsBytes: held.sizeBytes, fileCount: 1 });
  return id;
}

/** What the file held becomes a version, unless it was the same bytes. The caller has made room. */
export async function replaceContent(
  edit: DriveEdit,
  userId: string,
  file: Row<'files'>,
  held: Held
): Promise<File> {
  const { db, ownerKey, clock, version } = edit;
  const former = heldBy(ownerKey, file);
  const details = editFileDetails(ownerKey, file, held);
  const change = { ...heldColumns(ownerKey, held), details, updatedAt: clock.now(), version };
  await db.updateTable('files').set(change).where('id', '=', file.id).execute();
  await addUsage(edit, { usedBytes: held.sizeBytes });
  const versionId = await keepAsVersion(edit, userId, file.id, former);
  if (former.sha256 === held.sha256) await dropVersions(edit, 'id', [versionId]);
  await fileChanged(edit, { fileId: file.id, newContentId: held.contentId });
  return presentFile(ownerKey, { ...file, ...change });
}

/** The file to replace, or the new one to make: no content is ever refused for coming late. */
async function chooseHolder(
  edit: DriveEdit,
  placement: Placement,
  newSha256: string
): Promise<{ userId: string; file: Row<'files'> } | WantedFile> {
  const { replaces } = placement;
  const file = replaces && (await findFile(edit, replaces.fileId));
  if (!replaces || file?.trashedAt !== null) return placement;
  const { name, sha256 } = openFileDetails(edit.ownerKey, file);
  return [undefined, sha256].includes(replaces.sha256) || newSha256 === sha256
    ? { userId: replaces.userId, file }
    : { ...placement, folderId: file.folderId, name: suffixedName(name, ' (conflict)') };
}

/** Records a new content and gives it to a file. The caller has checked access and made room. */
export async function placeContent(
  edit: DriveEdit,
  content: WrittenContent,
  placement: Placement
): Promise<File> {
  const { id, sizeBytes, sha256 } = content;
  const { mime, checksum, modifiedAt = edit.clock.now() } = placement;
  const held = { contentId: id, sizeBytes, sha256, checksum, mime, modifiedAt, takenAt: null };
  const holder = await chooseHolder(edit, placement, sha256);
  await recordContent(edit, content, { arrivedIn: 'file' in holder ? holder.file.id : id });
  return 'file' in holder
    ? replaceContent(edit, holder.userId, holder.file, held)
    : insertFile(edit, id, holder, held);
}
