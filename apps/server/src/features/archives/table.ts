import type { Language, Paper, PaperType } from '@docvault/protocol';
import Papa from 'papaparse';

interface Dialect {
  fileName: string;
  delimiter: string;
  decimalMark: string;
  headings: string[];
  types: Record<PaperType, string>;
}

/** A spreadsheet splits cells and reads numbers as its own language does, whatever the file says. */
export const DIALECTS: Record<Language, Dialect> = {
  en: {
    fileName: 'papers.csv',
    delimiter: ',',
    decimalMark: '.',
    headings: ['Date', 'Issuer', 'Type', 'Amount', 'Currency', 'Payment date', 'File name'],
    types: {
      identity: 'Identity',
      invoice: 'Invoice',
      tax: 'Tax',
      payslip: 'Payslip',
      insurance: 'Insurance',
      other: 'Other',
    },
  },
  fr: {
    fileName: 'papiers.csv',
    delimiter: ';',
    decimalMark: ',',
    headings: ['Date', 'Émetteur', 'Type', 'Montant', 'Devise', 'Date de paiement', 'Fichier'],
    types: {
      identity: 'Identité',
      invoice: 'Facture',
      tax: 'Impôts',
      payslip: 'Fiche de paie',
      insurance: 'Assurance',
      other: 'Autre',
    },
  },
};

// The library's own pattern would also turn a credit note's amount into text.
const FORMULA = /^(?!-\d+[.,]\d\d$)\s*[=+\-@]/;

/** A CSV of papers, earliest first. Its byte order mark tells Excel that it is UTF-8. */
export function tableOf(papers: Paper[], language: Language): string {
  const { delimiter, decimalMark, headings, types } = DIALECTS[language];
  const rows = papers
    .toSorted((a, b) => (a.issuedOn ?? '').localeCompare(b.issuedOn ?? ''))
    .map(({ issuedOn, issuer, type, amountCents, currency, paidOn, fileName }) => [
      issuedOn,
      issuer,
      types[type],
      ...(amountCents === null
        ? [null, null]
        : [(amountCents / 100).toFixed(2).replace('.', decimalMark), currency]),
      paidOn,
      fileName,
    ]);
  const csv = Papa.unparse([headings, ...rows], {
    delimiter,
    escapeFormulae: FORMULA,
    // LibreOffice splits at both.
    quotes: (cell: string) => /[,;]/.test(cell),
  });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
