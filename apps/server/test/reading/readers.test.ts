import { MiB, SECOND } from '@docvault/protocol';
import { deflateSync } from 'node:zlib';
import { PDFDocument, PDFHexString, PDFName } from 'pdf-lib';
import { expect, onTestFinished, test } from 'vitest';

import { readDocument } from '../../src/reading/readDocument';
import { PdfReaders } from '../../src/reading/readers';
import { UNREAD } from '../../src/reading/reading';
import { TestClock } from '../support/clock';
import { drawPdf, plainInvoice } from '../support/pages';
import { startTestServer } from '../support/server';

const invoice = await plainInvoice('Nuance', '05/03/2026', '19,99');

function startReaders(memoryBytes: number) {
  const clock = new TestClock();
  const readers = new PdfReaders(clock, memoryBytes);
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

test('a damaged, encrypted or 2,000-page PDF gives empty fields; a name can mark terms', async () => {
  const { context } = await startTestServer();
  const secret = PDFHexString.of('ab'.repeat(32));
  const unreadable = [
    invoice.slice(0, 200),
    new Uint8Array(),
    await altered(({ context }) => {
      const lock = context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: secret, U: secret });
      Object.assign(context.trailerInfo, {
        Encrypt: context.register(lock),
        ID: context.obj([secret, secret]),
      });
    }),
    await altered((pdf) => Array.from({ length: 1999 }, () => pdf.addPage())),
  ];
  for (const pdf of unreadable) expect(await readDocument(context, pdf)).toEqual(UNREAD);

  const kindOf = async (pdf: Uint8Array, name: string) =>
    (await readDocument(context, pdf, name)).kind;
  const blank = await drawPdf('');
  expect(await kindOf(blank, 'CGV_2026.pdf')).toBe('boilerplate');
  expect(await kindOf(blank, 'TermsAndConditions.pdf')).toBe('boilerplate');
  expect(await kindOf(blank, 'facture-et-cgv.pdf')).toBe('other');
  expect(await kindOf(invoice, 'CGV_2026.pdf')).toBe('invoice');
});

test('a PDF that takes too long is given up and holds up no other; idle readers exit', async () => {
  const { readers, clock } = startReaders(2000 * MiB);
  await Promise.all([readers.read(invoice), readers.read(invoice)]);
  const slow = readers.read(await swelling('q Q ', 8 * MiB));
  expect(await Promise.race([slow, readers.read(invoice)])).toMatchObject({ amountCents: 1999 });
  clock.advance(10 * SECOND);
  expect(await slow).toEqual(UNREAD);
  expect(readers.size).toBe(1);
  clock.advance(10 * SECOND);
  expect(readers.size).toBe(0);
});

test('a PDF that takes too much memory ends its reader only', async () => {
  const { readers } = startReaders(250 * MiB);
  expect(await readers.read(await swelling(' ', 64 * MiB))).toEqual(UNREAD);
  expect(readers.size).toBe(0);
  expect(await readers.read(invoice)).toMatchObject({ amountCents: 1999 });
});
