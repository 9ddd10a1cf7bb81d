import { LARGEST_READ } from './basics/limits';
import { UNREAD, type Hints, type Reading } from './basics/reading';
import { Unreadable } from './basics/unreadable';
import type { Context } from '../platform/context';

export interface ReadOptions {
  hints?: Hints;
  /** Whether a scan or a picture is worth a few seconds of OCR. */
  ocr?: boolean;
  /** Whether nobody waits for it. */
  backlog?: boolean;
}

/** The text and fields of a PDF, a picture or an e-invoice, or else the `problem` with it. */
export async function readDocument(
  { readers }: Pick<Context, 'readers'>,
  bytes: Uint8Array,
  { hints, ocr, backlog }: ReadOptions = {}
): Promise<Reading> {
  if (bytes.length > LARGEST_READ) return { ...UNREAD, problem: 'tooLarge' };
  try {
    return await readers.run(ocr ? 'readWithOcr' : 'read', { bytes, hints }, { backlog });
  } catch (error) {
    if (error instanceof Unreadable) return { ...UNREAD, problem: error.problem };
    throw error;
  }
}
