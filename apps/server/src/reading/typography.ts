import type { Run } from './layout';

const WHOLE_UNITS = /^(.*\d)(?<![.,]\d\d?)( ?€)?$/;
const SMALL_CENTS = /^[.,]?(€)? ?(\d\d)( ?€)?$/;

/** Wide letter spacing comes out of a PDF as "T O TA L". */
function closedUp(text: string): string {
  const pieces = text.split(' ');
  const letters = pieces.join('');
  return letters.length <= 1.4 * pieces.length ? letters : text;
}

/** Whether `small` stands against the end of `large`, raised or not. */
function leansOn(small: Run, large: Run): boolean {
  const rise = large.y - small.y;
  return (
    small.size < 0.9 * large.size &&
    Math.abs(small.x - large.x - large.width) < small.size / 2 &&
    rise > -1 &&
    rise < large.size
  );
}

/** Undoes the typography that splits a word or a price: letter spacing, and cents in small print. */
export function plainRuns(drawn: Run[]): Run[] {
  const runs = drawn.map((run) => ({ ...run, text: closedUp(run.text) }));
  const wholes = runs.filter(({ text }) => WHOLE_UNITS.test(text));
  return runs.filter((run) => {
    const [, signBefore, cents, signAfter] = SMALL_CENTS.exec(run.text) ?? [];
    const price = cents && wholes.find((whole) => leansOn(run, whole));
    if (!price) return true;
    price.text = price.text.replace(WHOLE_UNITS, `$1.${cents}$2`) + (signBefore ?? signAfter ?? '');
    price.width = run.x + run.width - price.x;
    return false;
  });
}
