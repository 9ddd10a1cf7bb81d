import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { expect, test } from 'vitest';

import { preview } from '../../src/reading/preview';
import { read, readWithOcr } from '../../src/reading/read';
import { drawPdf, plainInvoice } from '../support/pages';

const pictureOf = async (pdf: Uint8Array) => (await preview({ bytes: pdf, size: 'large' })).bytes;
const invoice = await pictureOf(await plainInvoice('Plomberie Durand', '05/03/2026', '231,00'));
const FIELDS = {
  type: 'invoice',
  issuer: 'Plomberie Durand',
  amountCents: 23100,
  issuedOn: '2026-03-05',
};

async function withPicture(text: string, jpeg: Uint8Array) {
  const pdf = await PDFDocument.load(await drawPdf(text));
  pdf.getPage(0).drawImage(await pdf.embedJpg(new Uint8Array(jpeg)), { width: 842, height: 842 });
  return pdf.save();
}

test.each([7, 90, 176])('a photo turned by %i° is read', async (degrees) => {
  const bytes = await sharp(invoice)
    .linear(0.6, 10)
    .rotate(degrees, { background: '#333' })
    .toBuffer();
  expect(await readWithOcr({ bytes })).toMatchObject({ kind: 'document', fields: FIELDS });
});

test('a scanned PDF asks for OCR, and a short text does not', async () => {
  const bytes = await withPicture('\n'.repeat(48) + 'Scanned by a phone', invoice);
  expect(await read({ bytes })).toMatchObject({ needsOcr: true, fields: { amountCents: null } });
  expect(await readWithOcr({ bytes })).toMatchObject({ needsOcr: false, fields: FIELDS });
  expect(await read({ bytes: await drawPdf('Hello') })).toMatchObject({
    needsOcr: false,
    text: 'Hello',
  });
});

test('an issuer that is only in the letterhead’s picture is read from it', async () => {
  const letterhead = await pictureOf(await drawPdf('# Garage Lemoine\n3 rue Neuve, 35000 Rennes'));
  const bytes = await withPicture(
    '\n\n\n\n# Facture du 05/03/2026\nTotal TTC | 80,00 €',
    letterhead
  );
  expect(await read({ bytes })).toMatchObject({
    needsOcr: true,
    fields: { amountCents: 8000, issuer: null },
  });
  expect((await readWithOcr({ bytes })).fields).toMatchObject({
    amountCents: 8000,
    issuer: 'Garage Lemoine',
  });
});

test('a logo or a photo is no document', async () => {
  const logo = await pictureOf(await drawPdf('# Cycles du Port\nDepuis toujours à vos côtés'));
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const photo = await sharp({
    create: { width: 60, height: 40, channels: 3, background: 'teal', noise },
  })
    .jpeg()
    .toBuffer();
  for (const bytes of [logo, photo]) expect((await readWithOcr({ bytes })).kind).toBe('picture');
});

// The specimens of ICAO 9303, parts 4 and 5.
const PASSPORT =
  'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898902C36UTO7408122F1204159ZE184226B<<<<<10';
const CARD =
  'I<UTOD231458907<<<<<<<<<<<<<<<\n7408122F1204159UTO<<<<<<<<<<<6\nERIKSSON<<ANNA<MARIA<<<<<<<<<<';

test.each([
  ['a passport', PASSPORT, '2012-04-15'],
  ['an identity card', CARD, '2012-04-15'],
  [
    'a passport whose check digit fails',
    `PASSPORT\n${PASSPORT.replace('1204159', '1204158')}`,
    null,
  ],
])('the machine-readable lines of %s', async (_, lines, expiresOn) => {
  const bytes = await pictureOf(await drawPdf(lines.replace(/^/gm, '# ')));
  expect((await readWithOcr({ bytes })).fields).toMatchObject({ type: 'identity', expiresOn });
});
