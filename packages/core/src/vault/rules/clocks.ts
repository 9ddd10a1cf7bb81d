import type { Clocks, Stamp } from '../keys/records';

/** Whether a state with these clocks has seen the attempt. */
export const covers = (clocks: Clocks, [device, value]: Stamp): boolean =>
  (clocks[device] ?? 0) >= value;

/** Whether a state has seen everything that another has. */
export const coversAll = (clocks: Clocks, seen: Clocks): boolean =>
  Object.entries(seen).every((stamp) => covers(clocks, stamp));

export function highestOf(first: Clocks, second: Clocks): Clocks {
  const ahead = Object.entries(second).filter((stamp) => !covers(first, stamp));
  return { ...first, ...Object.fromEntries(ahead) };
}

export const isSameStamp = (first: Stamp, second: Stamp | null): boolean =>
  first[0] === second?.[0] && first[1] === second[1];
