import { PDFDocument, PDFHexString, StandardFonts } from 'pdf-lib';

/** Lines of text from the top of the page; a pair is a label with its value on the right. */
export async function textPdf(lines: (string | [string, string])[], { pages = 1 } = {}) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const page = pdf.addPage();
  lines.forEach((line, index) =>
    [line].flat().forEach((text, column) =>
      page.drawText(text, {
        x: 50 + 350 * column,
        y: 780 - 28 * index,
        size: index === 0 ? 20 : 11,
        font,
      })
    )
  );
  for (let number = 2; number <= pages; number++)
    pdf.addPage().drawText(`Page ${number}`, { x: 50, y: 780, size: 11, font });
  return Buffer.from(await pdf.save());
}

/** A different invoice for each number, with the fields that it should be read as. */
export async function numberedInvoice(number: number) {
  const expected = {
    issuer: 'Papeterie Vauclair SARL',
    amountCents: 1000 + 137 * number,
    currency: 'EUR',
    issuedOn: `2026-11-${13 + (number % 17)}`,
  };
  const pdf = await textPdf([
    expected.issuer,
    `Facture n° F-${number}`,
    `Date de facture : ${expected.issuedOn.split('-').reverse().join('/')}`,
    ['Total TTC', `${(expected.amountCents / 100).toFixed(2).replace('.', ',')} €`],
  ]);
  return { pdf, expected };
}

export async function lockedPdf() {
  const pdf = await PDFDocument.load(await textPdf(['Facture']));
  const { context } = pdf;
  const secret = PDFHexString.of('ab'.repeat(32));
  const lock = context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: secret, U: secret });
  Object.assign(context.trailerInfo, {
    Encrypt: context.register(lock),
    ID: context.obj([secret, secret]),
  });
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
