export interface DavTables {
  appPasswords: {
    id: string;
    ownerId: string;
    passwordHash: string;
    label: Buffer;
    createdAt: number;
    lastUsedAt: number | null;
  };
  davLocks: {
    /** The lock's token. */
    id: string;
    ownerId: string;
    appPasswordId: string;
    /** The keyed hashes of the names that lead to what is locked. */
    trail: string;
    scope: 'exclusive' | 'shared';
    depth: '0' | 'infinity';
    /** Its address and its holder, as sealed XML. */
    details: Buffer;
    expiresAt: number;
  };
  /** What clients have noted on an item, as one sealed value. */
  davProperties: {
    /** That of the file, of the folder or, for the root, of the owner. */
    id: string;
    ownerId: string;
    fileId: string | null;
    folderId: string | null;
    properties: Buffer;
    sizeBytes: number;
  };
  /** The name that the file `id` last left, in case an editor was only setting it aside. */
  davRenames: { id: string; nameHash: string; renamedAt: number };
}
