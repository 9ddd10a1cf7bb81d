import { KiB } from '@docvault/protocol';

import { joined } from '../../content/pieces';
import { readContent, type ContentRef } from '../../content/read';
import type { Context } from '../../platform/context';
import { formatOf, TELLING_BYTES, type Format } from '../../reading/basics/format';
import { LARGEST_READ } from '../../reading/basics/limits';
import { UNREAD, type Reading } from '../../reading/basics/reading';
import { Unreadable } from '../../reading/basics/unreadable';
import { readDocument } from '../../reading/readDocument';
import type { FileDetails } from '../drive/present';

const PLAIN_TEXT_BYTES = 200 * KiB;

export type Examined = ContentRef & Pick<FileDetails, 'name' | 'mime'>;

export interface Effort {
  /** What is worth a few seconds of OCR, if it has no text of its own. */
  ocr: Format['kind'][];
  backlog?: boolean;
}

export type Findings = Reading & { takenAt?: number | null };

function firstBytes(context: Context, content: ContentRef, most: number): Promise<Buffer> {
  const end = Math.min(most, content.sizeBytes) - 1;
  return joined(readContent(context, content, { start: 0, end }));
}

export async function formatOfContent(
  context: Context,
  content: ContentRef
): Promise<Format | undefined> {
  return formatOf(await firstBytes(context, content, TELLING_BYTES));
}

/** Notepad and Excel save the other two. The last letter may be cut, so it tells nothing. */
function encodingOf(bytes: Buffer): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'utf-16le';
  return String(bytes).slice(0, -1).includes('\ufffd') ? 'windows-1252' : 'utf-8';
}

export const isPlainText = ({ name, mime }: Pick<FileDetails, 'name' | 'mime'>): boolean =>
  mime.startsWith('text/') || /\.(txt|md|csv)$/i.test(name);

async function readPlainText(context: Context, file: Examined): Promise<Reading> {
  if (!isPlainText(file)) return UNREAD;
  const bytes = await firstBytes(context, file, PLAIN_TEXT_BYTES);
  return { ...UNREAD, text: new TextDecoder(encodingOf(bytes)).decode(bytes) };
}

/** All that a stored content says. With no `effort`, only what can be had at once. */
export async function examine(
  context: Context,
  file: Examined,
  effort?: Effort
): Promise<Findings> {
  const format = await formatOfContent(context, file);
  if (!format) return readPlainText(context, file);
  if (file.sizeBytes > LARGEST_READ) return { ...UNREAD, problem: 'tooLarge' };
  const isPicture = format.kind === 'picture';
  const unreadPicture = { ...UNREAD, needsOcr: true };
  if (isPicture && !effort) return unreadPicture;

  const bytes = await joined(readContent(context, file));
  const options = { hints: { fileName: file.name }, backlog: effort?.backlog };
  let reading = isPicture ? unreadPicture : await readDocument(context, bytes, options);
  if (reading.needsOcr && effort?.ocr.includes(format.kind)) {
    const closer = await readDocument(context, bytes, { ...options, ocr: true });
    if (!closer.problem || !reading.text) reading = closer;
  }
  if (!isPicture) return reading;
  const takenAt = await context.readers
    .run('takenAt', { bytes }, options)
    .catch((error: unknown) => {
      if (error instanceof Unreadable) return null;
      throw error;
    });
  return { ...reading, takenAt };
}
