import { amountsIn, currenciesIn } from './money';
import { labelsOf } from './sumLabels';
import { roleOf, wordingOf } from './sumRole';
import { REFUND, type Role, type Rules } from './wording/sums';
import type { Cell, Layout } from '../layout/layout';

/** An amount on a page, with what its label says of it. */
export interface Sum {
  role: Role | undefined;
  /** In cents, with no sign. */
  size: number;
  isNegative: boolean;
  currency: string | undefined;
  cell: Cell;
}

/** Every amount, in reading order. `takesFirst` is for rows that go on with the year's running total. */
export function sumsOf({ cells }: Layout, rules: Rules, takesFirst = false): Sum[] {
  return cells.flatMap((cell, index) =>
    amountsIn(cell.folded).flatMap((money, nth, all) => {
      if (money.hasOtherUnit) return [];
      const lead = cell.folded.slice(all[nth - 1]?.end ?? 0, money.start);
      const labels =
        nth > 0 && !wordingOf(lead)
          ? []
          : labelsOf([cells[index - 1], cell], money, lead, takesFirst);
      const roles = labels.map((label) => roleOf(label, rules));
      const found = roles.findIndex(Boolean);
      const label = labels[found] ?? '';
      return {
        role: roles[found],
        size: Math.abs(money.cents),
        isNegative: money.cents < 0 || REFUND.test(label),
        currency: money.currency ?? currenciesIn(label)[0],
        cell,
      };
    })
  );
}
