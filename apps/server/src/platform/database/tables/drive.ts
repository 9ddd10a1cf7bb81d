import type { FileSource, PreviewQuery } from '@docvault/protocol';
import type { Generated } from 'kysely';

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

/** A file or a version. What it repeats of its content spares lists a join. */
interface HolderRow {
  contentId: string;
  /** The keyed hash of the SHA-256. */
  contentHash: string;
  sizeBytes: number;
  modifiedAt: number;
  takenAt: number | null;
}

export interface DriveTables {
  users: {
    versionsBytes: Generated<number>;
    /** Of stored previews, which are outside the quota. */
    previewBytes: Generated<number>;
    /** The change feed may lack deletions up to this version. */
    forgottenUpTo: Generated<number>;
    /** Versions count as files. */
    fileCount: Generated<number>;
    folderCount: Generated<number>;
  };
  folders: DriveRow & { parentId: string | null; name: Buffer };
  files: DriveRow &
    HolderRow & {
      folderId: string | null;
      /** Name, type and SHA-256, sealed as one value so that a list opens one per file. */
      details: Buffer;
      source: FileSource;
      connectorAccountId: string | null;
      updatedAt: number;
      /** The owner's change counter when its text or its paper last changed. */
      describedVersion: number | null;
    };
  fileVersions: HolderRow & {
    id: string;
    ownerId: string;
    fileId: string;
    /** Type and SHA-256, sealed. */
    details: Buffer;
    replacedAt: number;
    replacedBy: string;
    /** The owner's change counter at that moment, which orders versions whatever the clock does. */
    sequence: number;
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
    /** The sign-in that is sending it. */
    sessionId: string | null;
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
  /** Encrypted bytes, which never change. One has the id of the upload that brought it. */
  contents: {
    id: string;
    ownerId: string;
    wrappedKey: Buffer;
    sizeBytes: number;
    /** The file that the upload made or replaced, for a client that repeats its last call. */
    arrivedIn: string | null;
    /** For a preview, the content that it shows and goes with. */
    madeFrom: string | null;
    /** Null once it has been read. */
    queuedAs: 'awaited' | 'backlog' | null;
    /** Until then a node is reading it, or has failed to. */
    readAfter: Generated<number>;
  };
  /** What a content says, sealed, or why that is not known. */
  readings: {
    contentId: string;
    problem: string | null;
    text: Buffer;
    /** Null unless it reads as a paper. */
    paperFields: Buffer | null;
  };
  previews: PreviewQuery & {
    sourceId: string;
    /** How many its source has. */
    pages: number;
    contentId: string;
    sizeBytes: number;
    mime: string;
  };
  chunks: {
    /** Random for each attempt to write: it names the stored object and salts its key. */
    id: string;
    ownerId: string;
    /** A content or an upload. Null once discarded, until the object has been removed. */
    contentId: string | null;
    /** A discarded chunk's object stays until then. */
    keptUntil: number;
    position: number;
    /** The encrypted bytes of a small chunk, which has no object. */
    content: Buffer | null;
  };
}
