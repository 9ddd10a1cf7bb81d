import { MiB, SECOND } from '@docvault/protocol';
import { deflateSync } from 'node:zlib';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { UNREAD } from '../../src/reading/basics/reading';
import { readDocument } from '../../src/reading/readDocument';
import { Readers } from '../../src/reading/readers';
import { TestClock } from '../support/clock';
import { plainInvoice } from '../support/pages';
import { lockedPdf } from '../support/pdfs';

const invoice = await plainInvoice('Nuance', '05/03/2026', '19,99');

function startReaders(memoryBytes?: number) {
  const clock = new TestClock();
  const readers = new Readers({ clock, memoryBytes, backlogNiceness: 0 });
  onTestFinished(() => readers.stop());
  return { readers, clock };
}

async function altered(change: (pdf: PDFDocument) => void) {
  const pdf = await PDFDocument.load(invoice);
  change(pdf);
  return pdf.save({ useObjectStreams: false });
}

/** The invoice, with a small compressed stream that unpacks to `bytes` of `filler`. */
const swelling = (filler: string, bytes: number) =>
  altered(({ context, catalog }) => {
    const packed = deflateSync(Buffer.alloc(bytes, filler), { level: 1 });
    const stream = context.register(context.stream(packed, { Filter: 'FlateDecode' }));
    catalog
      .Pages()
      .traverse((page) => page.set(PDFName.of('Contents'), context.obj(Array(40).fill(stream))));
  });

test('content that cannot be read has empty fields, and says why', async () => {
  const context = startReaders();
  for (const [problem, bytes] of Object.entries({
    damaged: invoice.slice(0, 200),
    unsupported: new Uint8Array(),
    needsPassword: await lockedPdf(),
    tooLarge: new Uint8Array(51 * MiB),
  }))
    expect(await readDocument(context, bytes)).toEqual({ ...UNREAD, problem });
});

test('a slow backlog is given up in the end and holds up no user; idle readers exit', async () => {
  const { readers, clock } = startReaders(2000 * MiB);
  await readDocument({ readers }, invoice, { backlog: true });
  const slow = readDocument({ readers }, await swelling('q Q ', 16 * MiB), { backlog: true });
  const first = await Promise.race([slow, readDocument({ readers }, invoice)]);
  expect(first.fields.amountCents).toBe(1999);
  clock.advance(30 * SECOND);
  expect(readers.size).toBe(1);
  clock.advance(270 * SECOND);
  expect((await slow).problem).toBe('tooLarge');
  expect(readers.size).toBe(0);
});

test('a file that takes too much memory ends its reader only', async () => {
  const { readers } = startReaders(280 * MiB);
  // An interlaced picture is decoded whole.
  async function previewOf(side: number) {
    const bytes = await sharp({
      create: { width: side, height: side, channels: 4, background: 'teal' },
    })
      .png({ progressive: true, compressionLevel: 1 })
      .toBuffer();
    return readers.run('preview', { bytes, size: 'small' });
  }
  await expect(previewOf(8500)).rejects.toMatchObject({ problem: 'tooLarge' });
  expect(readers.size).toBe(0);
  expect(await previewOf(10)).toMatchObject({ pages: 1 });
});
