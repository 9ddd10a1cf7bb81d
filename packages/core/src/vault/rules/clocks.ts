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

/** A device's own counter. Edits and attempts each take a value, and only an attempt's is sent. */
export interface Writer {
  id: string;
  clock: number;
  lastAttempt: number;
}

export const newWriter = (id: string): Writer => ({ id, clock: 0, lastAttempt: 0 });

/** The writer must be stored before anything that bears the stamp is sent. */
export function nextAttempt({ id, clock }: Writer): { writer: Writer; stamp: Stamp } {
  const value = clock + 1;
  return { writer: { id, clock: value, lastAttempt: value }, stamp: [id, value] };
}

/**
 * An attempt of ours that we never made means that our storage came out of a backup. Our new edits
 * would pass for ones that have landed, so they go on under another id.
 */
export function writerAfter(clocks: Clocks, writer: Writer, newId: () => string): Writer {
  const isStale = covers(clocks, [writer.id, writer.lastAttempt + 1]);
  return isStale ? { ...newWriter(newId()), clock: writer.clock } : writer;
}
