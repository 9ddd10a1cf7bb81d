import { limits } from '@docvault/protocol';

/** The most bytes that a reader is handed at once. */
export const LARGEST_READ = limits.fetchedDocumentBytes;
