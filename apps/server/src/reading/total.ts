import { textOf, type Line } from './layout';
import { amountsIn, currencyOf } from './money';
import { CARRIED, type Role } from './sumLabels';
import { labelledSums, type Sum } from './sums';

const sizes = (sums: { cents: number }[]): number[] => [
  ...new Set(sums.map(({ cents }) => Math.abs(cents)).filter((cents) => cents > 0)),
];
const addUp = (amounts: number[]): number => amounts.reduce((sum, cents) => sum + cents, 0);
const only = (amounts: number[]): number | undefined =>
  new Set(amounts).size === 1 ? amounts[0] : undefined;

/** The size of the grand total, where labels and arithmetic leave one answer. */
function chooseTotal(sums: Sum[], printed: number[], hasBalance: boolean): number | undefined {
  const of = (...roles: Role[]): number[] => sizes(sums.filter(({ role }) => roles.includes(role)));
  const settled = of('due', 'paid');
  const taxes = [...of('tax'), addUp(of('tax'))].filter((cents) => cents > 0);
  const withTax = (net: number): number[] =>
    taxes.map((tax) => net + tax).filter((cents) => printed.includes(cents));
  const computed = of('net').flatMap(withTax);

  // Sections have totals too. The whole is their sum, or the one that is to be paid.
  function wholeOf(totals: number[]): number | undefined {
    const largest = Math.max(...totals);
    if (totals.length === 1 || largest * 2 === addUp(totals)) return largest;
    const confirmed = totals.filter((cents) => settled.includes(cents));
    return only(confirmed) ?? (computed.includes(largest) ? largest : undefined);
  }

  // What is to be paid may differ from the total only by a sum that the page accounts for.
  const explains = (total: number) => (due: number) => due <= total || of('carried').length > 0;

  if (of('gross').length > 0) {
    const gross = wholeOf(of('gross'));
    if (gross === undefined) return only(settled.filter((cents) => cents === addUp(of('gross'))));
    return of('due').every(explains(gross)) ? gross : undefined;
  }
  if (of('total').length > 0) {
    const totals = of('total')
      .filter((cents) => !of('tax').includes(cents))
      .map((cents) =>
        computed.includes(cents) || settled.includes(cents)
          ? cents
          : (only(withTax(cents)) ?? cents)
      );
    const total = totals.length > 0 ? wholeOf([...new Set(totals)]) : undefined;
    return total !== undefined && of('due').every(explains(total)) ? total : undefined;
  }
  const confirmed = only(computed.filter((cents) => settled.includes(cents)));
  if (confirmed !== undefined) return confirmed;
  // With nothing else to go by, what is to be paid is the total, unless anything hints otherwise.
  const isWhole = (cents: number): boolean =>
    [...of('net'), ...computed].every((other) => other <= cents);
  if (settled.length === 1 && !hasBalance && settled.every(isWhole)) return settled[0];
  return only(computed.filter((cents) => settled.length > 0 || cents === Math.max(...printed)));
}

/** The total with tax, whatever was paid before or is left to pay. */
export function readTotal(
  lines: Line[],
  isCreditNote: boolean
): { amountCents: number; currency: string } | undefined {
  const document = textOf(lines);
  const all = labelledSums(lines);
  // A conversion into a second currency comes after the invoice's own total.
  const written = all.find(
    ({ role, currency }) => currency && ['gross', 'total', 'due', 'paid'].includes(role)
  )?.currency;
  const currency = currencyOf(written, document);
  const sums = all.filter(
    (sum) => !sum.currency || currencyOf(sum.currency, document) === currency
  );
  const printed = amountsIn(document);
  const carried = sums.filter(({ role }) => role === 'carried');
  const hasBalance = carried.length > 0 ? sizes(carried).length > 0 : CARRIED.test(document);
  const size = chooseTotal(sums, sizes(printed), hasBalance);
  if (size === undefined || !currency) return undefined;
  // A payment is printed with a minus sign too, so one positive mention is enough.
  const isNegative = isCreditNote || !printed.some(({ cents }) => cents === size);
  return { amountCents: isNegative ? -size : size, currency };
}
