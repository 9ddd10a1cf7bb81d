import type { FileSource } from '@docvault/protocol';

interface DriveRow {
  id: string;
  ownerId: string;
  /** The keyed hash of the name within its folder. */
  nameHash: string;
  createdAt: number;
  /** Set on a trashed item and on everything that was inside it. */
  trashedAt: number | null;
  /** The item that the user trashed: this one, or a folder above it. */
  trashedWith: string | null;
  /** The owner's change counter when the row last changed. */
  version: number;
}

export interface DriveTables {
  folders: DriveRow & { parentId: string | null; name: Buffer };
  files: DriveRow & {
    folderId: string | null;
    /** Name, type and SHA-256, sealed as one value so that a list opens one per file. */
    details: Buffer;
    /** The keyed hash of the SHA-256. */
    contentHash: string;
    wrappedKey: Buffer;
    sizeBytes: number;
    source: FileSource;
    connectorAccountId: string | null;
    updatedAt: number;
  };
  /** What the change feed reports of items deleted for good. */
  deletedItems: { id: string; ownerId: string; version: number };
  /** A random mark for each version, which tells it from one of the same number after a restore. */
  driveVersions: { ownerId: string; version: number; mark: number };
  uploads: {
    id: string;
    /** Who pays, and will own the file. */
    ownerId: string;
    uploaderId: string;
    folderId: string | null;
    details: Buffer;
    wrappedKey: Buffer;
    sizeBytes: number;
    source: FileSource;
    sourceRefHash: string | null;
    touchedAt: number;
  };
  /** `id` is the keyed hash of a sourceRef that was uploaded. It outlives the file. */
  sourceRefs: { id: string; ownerId: string };
  chunks: {
    /** Random for each attempt to write: it names the stored object and salts its key. */
    id: string;
    ownerId: string;
    /** An upload or a file. Null once discarded, until the object has been removed. */
    fileId: string | null;
    position: number;
    /** The encrypted bytes of a small chunk, which has no object. */
    content: Buffer | null;
  };
}
