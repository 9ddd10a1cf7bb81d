import { Cents } from '@docvault/protocol';

const SIGN_OR_CODE = /^(?:[€$£]|[a-z]{3})|(?:[€$£]|euros?|[a-z]{3})$/gi;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const UNGROUPED = /^(\d*)()(?:[.,](\d{0,2}))?$/;

/**
 * The cents in an amount as people type it: "1 234,56", "1,234.56", "12€50", "-8 €". Undefined for
 * anything else. Three digits after a separator are thousands, since no amount has three decimals.
 */
export function parseAmount(typed: string): number | undefined {
  const compact = typed.replace(/[\s'’]/g, '').replace(/(\d)€(\d)/, '$1,$2');
  const digits = compact.replace(/^[-−–]/, '').replace(SIGN_OR_CODE, '');
  const [, units = '', , decimals = ''] = UNGROUPED.exec(digits) ?? GROUPED.exec(digits) ?? [];
  if (!units && !decimals) return undefined;
  const cents = Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0'));
  return Cents.safeParse(/^[-−–]/.test(compact) ? 0 - cents : cents).data;
}
