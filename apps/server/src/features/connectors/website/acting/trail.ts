import { marksIn } from '../deciding/marks';
import type { Step } from '../deciding/steps';

export interface Leg {
  step: Step;
  /** A `lead` goes to another part of the site. The others stay with one list. */
  kind: 'lead' | 'contract' | 'tab' | 'period' | 'page' | 'detail';
  /** Where it ended. */
  url: string;
}

/** The way to a view. An address alone will not do: many views have none of their own. */
export interface Trail {
  start: string;
  legs: Leg[];
}

export const urlOf = ({ start, legs }: Trail): string => legs.at(-1)?.url ?? start;

/** The legs after the last one of these kinds. */
export const legsSince = ({ legs }: Trail, ...kinds: Leg['kind'][]): Leg[] =>
  legs.slice(legs.findLastIndex(({ kind }) => kinds.includes(kind)) + 1);

/** The legs after the address last changed. */
export const tailOf = ({ start, legs }: Trail): Leg[] =>
  legs.slice(legs.findLastIndex(({ url }, index) => url !== (legs[index - 1]?.url ?? start)) + 1);

export const lastStep = ({ legs }: Trail, kind: Leg['kind']): string =>
  JSON.stringify(legs.findLast((leg) => leg.kind === kind)?.step ?? '');

/** The pages and years of one list are one place. */
export const placeOf = (trail: Trail): string =>
  [
    trail.start,
    ...(['lead', 'contract', 'tab', 'detail'] as const).map((kind) => lastStep(trail, kind)),
  ].join();

/** As far as the first choice. A site may keep that in its session, so each run makes them all again. */
export function leadsOnly({ start, legs }: Trail): Trail {
  const end = legs.findIndex(({ kind }) => kind !== 'lead');
  return { start, legs: end < 0 ? legs : legs.slice(0, end) };
}

/** What tells the last contract that was chosen from the others. */
export function contractOf({ legs }: Trail): string | undefined {
  const step = legs.findLast(({ kind }) => kind === 'contract')?.step;
  if (!step || 'list' in step) return step?.option;
  return marksIn([step.says]).number ?? (step.row.split(',')[0] || `${step.says} ${step.nth}`);
}
