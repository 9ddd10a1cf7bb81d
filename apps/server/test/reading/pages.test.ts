import fc from 'fast-check';
import { existsSync, readFileSync } from 'node:fs';
import { PDFDocument, StandardFonts } from 'pdf-lib';
import { describe, expect, test } from 'vitest';

import { americanHousehold } from './americanHousehold';
import { americanLayouts } from './americanLayouts';
import { frenchHousehold } from './frenchHousehold';
import { frenchLayouts } from './frenchLayouts';
import { layouts } from './layouts';
import { fold } from '../../src/reading/basics/text';
import { amountsIn } from '../../src/reading/fields/money';
import { read as readBytes } from '../../src/reading/read';
import { drawPdf } from '../support/pages';

async function readPdf(bytes: Uint8Array) {
  const {
    kind,
    fields: { type, expiresOn: _, ...fields },
  } = await readBytes({ bytes });
  return { kind: kind === 'document' ? type : kind, ...fields };
}
const read = async (text: string) => readPdf(await drawPdf(text));

test.each(
  Object.entries({
    ...layouts,
    ...frenchLayouts,
    ...frenchHousehold,
    ...americanLayouts,
    ...americanHousehold,
  })
)('reads %s', async (_, [text, expected]) => {
  const { kind, issuer, amountCents, currency, issuedOn } = await read(text);
  expect([issuer, amountCents, currency, issuedOn, kind]).toEqual(
    [...expected, 'invoice'].slice(0, 5)
  );
});

test.each([
  ['boilerplate', '# Conditions générales de vente\nToute facture impayée entraîne 40 € de frais.'],
  ['boilerplate', 'Terms and Conditions\n1. We send an invoice each month.\nLate fee: $5.00'],
  ['boilerplate', '# Catalogue printemps\nLampe | 40,00 €'],
  ['invoice', '# Facture\nTotal TTC | 9,00 € --- # Conditions générales de vente'],
  ['invoice', '# Invoice\nTotal | £9.00\nTerms and conditions'],
  ['other', '# Devis n° 4\nTotal TTC | 9,00 €\nUne facture suivra.'],
  ['payslip', '# Bulletin de paie\nNet à payer | 1 900,00 €'],
  ['other', 'Dear Sam,\nhere are the minutes of our meeting.'],
  ['other', ''],
])('sorts as %s: %j', async (kind, text) => {
  expect((await read(text)).kind).toBe(kind);
});

test.each([
  ['$49', '95', 4995],
  ['49 €', '95', 4995],
  ['19', '€99', 1999],
  ['1 249', ',95 €', 124995],
  ['49,00 €', '12', 4900],
])('reads %s followed by a small, raised %s', async (large, small, cents) => {
  const pdf = await PDFDocument.load(await drawPdf('Total TTC'));
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  pdf.getPage(0).drawText(large, { x: 200, y: 810, font, size: 20 });
  const x = 200 + font.widthOfTextAtSize(large, 20);
  pdf.getPage(0).drawText(small, { x, y: 817, font, size: 10 });
  expect((await readPdf(await pdf.save())).amountCents).toBe(cents);
});

test('an amount reads the same however a country writes it', () => {
  const locale = fc.constantFrom('fr-FR', 'en-GB', 'en-US', 'de-DE', 'de-CH', 'nl-NL', 'en-IN');
  const currency = fc.constantFrom('EUR', 'GBP', 'CHF');
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      locale,
      currency,
      (cents, locale, currency) => {
        const written = (cents / 100).toLocaleString(locale, { style: 'currency', currency });
        expect(amountsIn(fold(`Total ${written}`))).toMatchObject([{ cents, currency }]);
      }
    ),
    { seed: 1, numRuns: 300 }
  );
});

test('dates, rates, references and telephone numbers are not amounts', () => {
  expect(amountsIn('le 12.03.2026, tva 20,00 %, ref a12.50, tel 01.23.45.67.89, 0,1234 €')).toEqual(
    []
  );
});

const SAMPLES = '../shared/data/invoices';

describe.skipIf(!existsSync(SAMPLES))(`the sample invoices (skipped without ${SAMPLES})`, () => {
  test('every field of each is right', async () => {
    for (const { file, kind: _kind, note: _note, ...expected } of JSON.parse(
      readFileSync(`${SAMPLES}/expected.json`, 'utf8')
    )) {
      const reading = await readPdf(readFileSync(`${SAMPLES}/${file}`));
      expect(reading, file).toEqual({ kind: 'invoice', ...expected });
    }
  });
});

test('a mail backs up a page that is unclear, unless it was passed on', async () => {
  const mail = {
    senderName: 'Quill Billing',
    senderAddress: 'no-reply@quill.example',
    sentOn: '2026-03-05',
  };
  const fieldsOf = async (text: string, subject = '') =>
    (await readBytes({ bytes: await drawPdf(text), hints: { ...mail, subject } })).fields;
  const bare = '# Invoice\nTotal | $10.00';
  expect(await fieldsOf(bare)).toMatchObject({ issuer: 'Quill', issuedOn: '2026-03-05' });
  expect(await fieldsOf(bare, 'Fwd: this')).toMatchObject({ issuer: null, issuedOn: null });
  expect(await fieldsOf(`${bare}\nDate: 03/04/2026\nSold by: Fern Ltd`)).toMatchObject({
    issuer: 'Fern Ltd',
    issuedOn: '2026-03-04',
  });
});

test.each([
  ['boilerplate', 'CGV_2026.pdf', 'Article 1'],
  ['boilerplate', 'TermsAndConditions.pdf', 'Article 1'],
  ['document', 'facture-et-cgv.pdf', 'Article 1'],
  ['document', 'Employment terms - signed.pdf', 'Article 1'],
  ['document', 'CGV_2026.pdf', '# Facture\nTotal TTC | 9,00 €'],
])('a name may mark terms: %s for %s', async (kind, fileName, text) => {
  expect((await readBytes({ bytes: await drawPdf(text), hints: { fileName } })).kind).toBe(kind);
});

test('the text of a long document includes its middle', async () => {
  const bytes = await drawPdf(`${'Page ---'.repeat(6)} Needle ${'--- Page'.repeat(6)}`);
  expect((await readBytes({ bytes })).text).toContain('Needle');
});
