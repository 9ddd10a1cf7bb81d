import * as mupdf from 'mupdf';

import { Unreadable } from '../basics/unreadable';

/** MuPDF's objects live outside the JavaScript heap, so nothing presses the collector to free them. */
export function freeing<Held extends { destroy(): void }, Result>(
  held: Held,
  work: (held: Held) => Result
): Result {
  try {
    return work(held);
  } finally {
    held.destroy();
  }
}

export async function withPdf<Result>(
  bytes: Uint8Array,
  work: (pdf: mupdf.PDFDocument) => Result | Promise<Result>
): Promise<Result> {
  // A PDF's offsets count from its header, whatever comes before it.
  const header = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).indexOf('%PDF-');
  const pdf = freeing(
    new mupdf.Buffer(bytes.subarray(Math.max(header, 0))),
    (buffer) => new mupdf.PDFDocument(buffer)
  );
  try {
    if (pdf.needsPassword()) throw new Unreadable('needsPassword');
    if (pdf.countPages() === 0) throw new Unreadable('damaged');
    return await work(pdf);
  } finally {
    pdf.destroy();
    mupdf.emptyStore();
  }
}

/** The first attachment whose name matches. */
export function attachmentOf(pdf: mupdf.PDFDocument, name: RegExp): Uint8Array | undefined {
  const [, file] =
    Object.entries(pdf.getEmbeddedFiles()).find(
      ([key, file]) => name.test(key) || name.test(pdf.getFilespecParams(file).filename)
    ) ?? [];
  const content = file && pdf.getEmbeddedFileContents(file);
  return content ? freeing(content, (buffer) => buffer.asUint8Array().slice()) : undefined;
}
