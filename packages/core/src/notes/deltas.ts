import { splitsPair, type TextDelta } from '@docvault/protocol';
import Delta from 'quill-delta';

export interface Selection {
  start: number;
  end: number;
}

export const compose = (first: TextDelta, second: TextDelta): TextDelta =>
  new Delta(first).compose(new Delta(second)).ops as TextDelta;

/**
 * Two edits of one text, each rewritten to follow the other. When `later` wins ties, each letter
 * stays next to the one that it was typed after, so words typed at one spot do not interleave.
 */
export function transform(
  earlier: TextDelta,
  later: TextDelta,
  laterWinsTies = true
): { earlier: TextDelta; later: TextDelta } {
  return {
    earlier: new Delta(later).transform(new Delta(earlier), laterWinsTies).ops as TextDelta,
    later: new Delta(earlier).transform(new Delta(later), !laterWinsTies).ops as TextDelta,
  };
}

/** What undoes `delta`, which was made on `text`. */
export const invert = (delta: TextDelta, text: string): TextDelta =>
  new Delta(delta).invert(new Delta().insert(text)).ops as TextDelta;

/** Text typed exactly at a caret goes after it, so two people's words do not interleave. */
export function moveSelection({ start, end }: Selection, delta: TextDelta): Selection {
  const change = new Delta(delta);
  return { start: change.transformPosition(start, true), end: change.transformPosition(end, true) };
}

/**
 * The one replacement that turns `before` into `after`, never through the middle of a character.
 * Among equal letters, `near` says where it happened.
 */
export function difference(before: string, after: string, near = before.length): TextDelta {
  const shared = Math.min(before.length, after.length);
  const matchStart = (from: number, limit: number): number => {
    while (from < limit && before[from] === after[from]) from++;
    return splitsPair(before, from) ? from - 1 : from;
  };
  let start = matchStart(0, Math.min(shared, near));
  let kept = 0;
  while (kept < shared - start && before.at(-1 - kept) === after.at(-1 - kept)) kept++;
  if (splitsPair(before, before.length - kept)) kept--;
  start = matchStart(start, shared - kept);
  return new Delta()
    .retain(start)
    .insert(after.slice(start, after.length - kept))
    .delete(before.length - kept - start)
    .chop().ops as TextDelta;
}

/** How many code units an edit inserts and deletes. */
export const sizeOf = (delta: TextDelta): number =>
  delta.reduce((size, part) => size + ('retain' in part ? 0 : Delta.Op.length(part)), 0);

/** Where an edit's last insertion or deletion leaves the caret. */
export const endOf = (delta: TextDelta): number =>
  delta.reduce((index, part) => index + ('delete' in part ? 0 : Delta.Op.length(part)), 0);
