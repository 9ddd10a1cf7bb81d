import { datesIn } from './dates';
import type { Sum } from './sums';
import type { Role } from './wording/sums';
import { addUp } from '../basics/numbers';

const APART_FROM_THE_BILL: (Role | undefined)[] = [
  'previous',
  'received',
  'forward',
  'paid',
  'aside',
];
const LONGEST_COLUMN = 30;

/** How the amounts of a document bear on each other. All are sizes: cents with no sign. */
export class Ledger {
  readonly #bySize = new Map<number, Sum[]>();
  readonly #byRole = new Map<Role | undefined, Set<number>>();

  constructor(readonly sums: Sum[]) {
    for (const sum of sums) {
      if (!this.#bySize.get(sum.size)?.push(sum)) this.#bySize.set(sum.size, [sum]);
      if (sum.size > 0)
        this.#byRole.set(sum.role, (this.#byRole.get(sum.role) ?? new Set<number>()).add(sum.size));
    }
  }

  /** The distinct sizes, other than zero, that have one of these roles. */
  of(...roles: Role[]): number[] {
    return [...new Set(roles.flatMap((role) => [...(this.#byRole.get(role) ?? [])]))];
  }

  mentions(size: number): Sum[] {
    return this.#bySize.get(size) ?? [];
  }

  /** What is still owed, or in credit, from earlier bills. */
  get carried(): number {
    const first = (role: Role): Sum | undefined => this.sums.find((sum) => sum.role === role);
    const [forward, previous] = [first('forward'), first('previous')];
    if (forward || !previous?.size) return forward?.size ?? 0;
    const received = this.of('received', 'paid');
    const isPaidOff =
      received.includes(previous.size) ||
      this.mentions(previous.size).some(
        ({ isNegative, cell }) => isNegative !== previous.isNegative || cell === previous.cell.below
      );
    return isPaidOff ? 0 : Math.abs(previous.size - addUp(received));
  }

  /** The printed amounts that are an amount due, without what is carried. */
  get dueLessCarried(): number[] {
    const isInCredit = this.sums.find(({ role }) => role === 'forward')?.isNegative;
    const carried = isInCredit ? -this.carried : this.carried;
    return this.sums
      .filter(({ role, size }) => role === 'due' && size > 0 && carried !== 0)
      .map(({ size, isNegative }) => (isNegative ? -size : size) - carried)
      .filter((size) => size > 0 && this.#bySize.has(size));
  }

  /** The printed amounts that are an amount before tax, plus the tax. */
  get withTax(): number[] {
    const taxes = [...this.of('tax'), addUp(this.of('tax'))].filter(Boolean);
    const sizes = this.of('net', 'total').flatMap((net) =>
      taxes.filter((tax) => tax < net).map((tax) => net + tax)
    );
    return sizes.filter((size) => this.#bySize.has(size));
  }

  /** The amounts just above a sum, in its column, that add up to it. */
  addendsOf({ cell, size }: Sum): Sum[] {
    const column = this.sums
      .filter(({ cell: other }) => other.page === cell.page && other.y < cell.y - 1)
      .filter(({ cell: other }) => Math.abs(other.right - cell.right) < 2 * cell.size)
      .slice(-LONGEST_COLUMN)
      .reverse();
    let running = 0;
    const last = column.findIndex((sum) => {
      const isTakenOff =
        sum.isNegative || sum.role === 'discount' || sum.role === 'received' || sum.role === 'paid';
      running += isTakenOff ? -sum.size : sum.size;
      return running === size;
    });
    const addends = column.slice(0, last + 1).filter((sum) => sum.size > 0);
    return addends.length > 1 ? addends : [];
  }

  /** Whether `whole` is `part` with more of this bill: taxes, delivery, a discount, another section. */
  isPartOf(part: number, whole: number): boolean {
    const isOfThisBill = ({ role }: Sum): boolean => !APART_FROM_THE_BILL.includes(role);
    const gap = this.mentions(Math.abs(whole - part));
    if (whole === part || this.isBalanceAfter(whole, part)) return false;
    if (whole < part) return gap.some(({ role }) => role === 'discount');
    return (
      (whole !== 2 * part &&
        gap.some(isOfThisBill) &&
        !gap.some(({ role }) => role === 'discount')) ||
      whole - part === addUp(this.of('tax')) ||
      this.mentions(whole)
        .map((sum) => this.addendsOf(sum))
        .some((addends) => addends.every(isOfThisBill) && addends.some(({ size }) => size === part))
    );
  }

  /** Whether an amount is due in a row of a schedule of dated payments. */
  isInstalment(size: number): boolean {
    const dated = this.mentions(size)
      .filter(({ role, cell }) => role === 'due' && datesIn(cell.before?.folded ?? '').length > 0)
      .map(({ cell }) => cell);
    return dated.some(({ below }) => below && dated.includes(below));
  }

  /** Whether `due` is the bill's `total` with an earlier balance, or less what was paid. */
  isBalanceAfter(due: number, total: number): boolean {
    if (due === total) return false;
    // A yearly settlement calls what is left after the monthly payments its total with tax.
    if (
      this.of('gross').includes(due) &&
      total !== 2 * due &&
      this.of('received').includes(total - due)
    )
      return true;
    if (!this.of('due', 'total').includes(due)) return false;
    if (Math.abs(due - total) === this.carried) return true;
    const paid = this.of('received', 'paid');
    return due < total
      ? [...paid, addUp(paid)].includes(total - due)
      : this.mentions(due - total).some(
          (gap) =>
            gap.role === 'forward' || this.addendsOf(gap).some(({ role }) => role === 'previous')
        );
  }
}
