export interface Total {
  currency: string;
  amountCents: number;
}

/** One total for each currency, the largest first: nothing is converted. */
export function totalsOf(amounts: { currency: string; amountCents: number | null }[]): Total[] {
  const totals = new Map<string, number>();
  for (const { currency, amountCents } of amounts)
    if (amountCents !== null) totals.set(currency, (totals.get(currency) ?? 0) + amountCents);
  return [...totals]
    .map(([currency, amountCents]) => ({ currency, amountCents }))
    .sort((a, b) => b.amountCents - a.amountCents);
}
