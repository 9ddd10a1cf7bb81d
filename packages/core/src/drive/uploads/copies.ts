import { Failure, KiB, limits, MiB } from '@docvault/protocol';
import { Semaphore } from 'async-mutex';

import type { QueuedUpload } from './records';
import type { Outbox } from '../basics/platform';

/** As many small files are copied at once. A larger one counts as several. */
const AT_ONCE = 32;
const SMALL = 256 * KiB;

/** Gives the size of the copy. */
export type Copy = (upload: QueuedUpload) => Promise<number>;

export const expectedSize = ({ expectedBytes }: QueuedUpload): number => expectedBytes ?? MiB;

/** Copies originals into the outbox, the smallest first, so that the most files are safe the soonest. */
export function createCopier(outbox: Outbox, ended: AbortSignal): Copy {
  const turns = new Semaphore(AT_ONCE);
  return async (upload) => {
    const expected = expectedSize(upload);
    if (expected > limits.fileBytes) throw new Failure('fileTooLarge');
    const weight = Math.min(Math.ceil(expected / SMALL) || 1, AT_ONCE);
    const keep = (): Promise<number> => outbox.keep(upload.id, upload);
    const sizeBytes = await turns.runExclusive(keep, weight, -expected);
    // Signing out may have wiped the outbox while this copy was being made.
    if (sizeBytes <= limits.fileBytes && !ended.aborted) return sizeBytes;
    await outbox.drop(upload.id);
    throw new Failure(ended.aborted ? 'signedOut' : 'fileTooLarge');
  };
}
