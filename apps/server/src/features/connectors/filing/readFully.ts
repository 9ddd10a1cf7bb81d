import type { Context } from '../../../platform/context';
import type { Hints, Reading } from '../../../reading/basics/reading';
import { readDocument } from '../../../reading/readDocument';

/** OCR is slow, so it waits with the backlog and holds up nobody's preview. */
export async function readFully(
  context: Context,
  bytes: Uint8Array,
  hints: Hints
): Promise<Reading> {
  const reading = await readDocument(context, bytes, { hints });
  return reading.needsOcr
    ? readDocument(context, bytes, { hints, ocr: true, backlog: true })
    : reading;
}
