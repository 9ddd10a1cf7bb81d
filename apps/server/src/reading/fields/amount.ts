import { sumsOf } from './sums';
import { readTotal, type Total } from './total';
import {
  BILL_VARIANTS,
  INSURANCE_RULES,
  INVOICE_NUMBER,
  PAYSLIP_RULES,
  RUNNING_TOTALS,
  TAX_RULES,
  WITHHELD,
} from './wording/genreSums';
import { BILL_RULES } from './wording/sums';
import { CLAIM, type Genre } from './wording/types';
import type { Layout } from '../layout/layout';

const HEAD_OF_PAGE = 0.5;

/** The first page that is headed by another invoice's number than the one that opens the file. */
function startOfSecondInvoice({ cells }: Layout): number | undefined {
  const numbered = cells
    .filter(({ depth }) => depth < HEAD_OF_PAGE)
    .flatMap(({ folded, after, page }) => {
      const number = INVOICE_NUMBER.exec(`${folded} ${after?.folded ?? ''}`)?.[1];
      return number ? { number, page } : [];
    });
  const [first] = numbered;
  const ownPages = new Set(
    numbered.filter(({ number }) => number === first?.number).map(({ page }) => page)
  );
  return ownPages.has(1) ? numbered.find(({ page }) => !ownPages.has(page))?.page : undefined;
}

/** Of several invoices in one file, the first gives the amount, as it does the issuer and date. */
export function readBillTotal(layout: Layout): Total | undefined {
  const { text } = layout;
  const variants = BILL_VARIANTS.filter(({ clues }) => clues.every((clue) => clue.test(text)));
  const rules = [...variants.flatMap((variant) => variant.rules), ...BILL_RULES];
  const sums = sumsOf(layout, rules, RUNNING_TOTALS.test(text));
  const end = startOfSecondInvoice(layout) ?? Infinity;
  return readTotal(
    layout,
    sums.filter(({ cell }) => cell.page < end)
  );
}

/** The net before income tax, less the tax withheld, is the net pay whatever its label. */
function readNetPay(layout: Layout): Total | undefined {
  const sums = sumsOf(layout, PAYSLIP_RULES, true);
  const beforeTax = sums.find(({ role }) => role === 'paid')?.size ?? 0;
  const afterTax = new Set(
    sums
      .filter(({ size, cell }) => size < beforeTax / 2 && WITHHELD.test(cell.line[0]!.folded))
      .map(({ size }) => beforeTax - size)
  );
  return readTotal(
    layout,
    sums.map((sum) => (afterTax.has(sum.size) ? { ...sum, role: 'gross' } : sum))
  );
}

/** The amount that a paper of this genre is filed with. */
export function amountOf(
  layout: Layout,
  genre: Genre | undefined,
  asBill: Total | undefined
): Total | undefined {
  switch (genre) {
    case 'payslip':
      return readNetPay(layout);
    case 'insurance':
      return CLAIM.test(layout.text)
        ? undefined
        : readTotal(layout, sumsOf(layout, INSURANCE_RULES));
    case 'tax':
      return readTotal(layout, sumsOf(layout, TAX_RULES));
    case 'statement':
    case 'record':
    case undefined:
      return undefined;
    default:
      return asBill;
  }
}
