import { Failure, limits, MiB } from '@docvault/protocol';

// Both leave room for the export of a full vault.
const FILE_BYTES = 100 * MiB;
const ENTRIES = 2 * limits.vaultItems;

/** Call it before reading the file. */
export function requireImportableSize(bytes: number): void {
  if (bytes > FILE_BYTES) throw new Failure('importTooLarge');
}

export function requireImportableCount(entries: number): void {
  if (entries > ENTRIES) throw new Failure('importTooLarge');
}
