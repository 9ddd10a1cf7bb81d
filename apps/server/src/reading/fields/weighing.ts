import { addUp } from '../basics/numbers';

export interface Weighed<Value> {
  value: Value;
  weight: number;
}

/** How far each sign holds: wholly, not at all, or by a share or a count. */
export type Signs<Weights> = Partial<Record<keyof Weights, boolean | number>>;

export function weigh<Weights extends Record<string, number>>(
  weights: Weights,
  signs: Signs<Weights>
): number {
  return addUp(Object.entries(weights).map(([sign, weight]) => weight * Number(signs[sign] ?? 0)));
}

/** The first of the heaviest, if it weighs `enough`, and `lead` more than any other. */
export function heaviest<Value>(
  candidates: Weighed<Value>[],
  { enough, lead = 0 }: { enough: number; lead?: number }
): Value | undefined {
  const [best, second] = candidates.toSorted((a, b) => b.weight - a.weight);
  if (!best || best.weight < enough) return undefined;
  return second && best.weight - second.weight < lead ? undefined : best.value;
}
