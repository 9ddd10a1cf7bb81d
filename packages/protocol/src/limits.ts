export const KiB = 2 ** 10;
export const MiB = 2 ** 20;
export const GiB = 2 ** 30;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const limits = {
  pageItems: 5000,
  chunkBytes: 8 * MiB,
  fileBytes: 2 * GiB - 1,
  nameCharacters: 255,
  folderDepth: 64,
  /** For one account, with its trash and its versions. */
  files: 500_000,
  folders: 50_000,
  uploads: 1000,
  /** In one archive or link, not counting what is inside its folders. */
  selectionItems: 20_000,
  searchCharacters: 300,
  /** Notes, or transactions, in the answer to one search. */
  foundBesideFiles: 200,
  bulkItems: 200,
  picturesInPaper: 20,
  fetchedDocumentBytes: 50 * MiB,
  noteBytes: MiB,
  notes: 5000,
  vaultItems: 10_000,
  vaultItemBytes: 64 * KiB,
  vaultBytes: 64 * MiB,
} as const;
