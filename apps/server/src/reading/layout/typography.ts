import type { Run } from './sheet';
import { ACCENTS } from './spelling';
import { median } from '../basics/numbers';

const WHOLE_UNITS = /^(.*\d)(?<![.,]\d\d?)( ?€)?$/;
const SMALL_CENTS = /^[.,]?(€)? ?(\d\d)( ?€)?$/;
// How many characters may be drawn between an accent and its letter.
const ACCENT_REACH = 200;
// In font sizes.
const WIDEST_SPACE = 0.75;

/** Wide letter spacing comes out of a PDF as "T O TA L". */
function closedUp(text: string): string {
  const pieces = text.split(' ');
  const letters = pieces.join('');
  return pieces.length > 2 && letters.length <= 1.4 * pieces.length ? letters : text;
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

/** Joins a price to its cents in small print. */
function withWholePrices(runs: Run[]): Run[] {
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

/** TeX and some billing programs draw an accent apart from its letter, before or after it. */
function withAccentsOnLetters(lines: Run[][]): Run[][] {
  const all = lines.flat();
  const placed = new Set<Run>();
  for (const [index, accent] of all.entries()) {
    const mark = ACCENTS[accent.text];
    if (!mark) continue;
    const middle = accent.x + accent.width / 2;
    const letter = all
      .slice(Math.max(index - ACCENT_REACH, 0), index + ACCENT_REACH)
      .find(
        ({ text, x, y, width, size }) =>
          /^[a-zı]$/i.test(text) &&
          x < middle &&
          middle < x + width &&
          Math.abs(y - accent.y) < size / 2
      );
    if (!letter) continue;
    letter.text = (letter.text.replace('ı', 'i') + mark).normalize('NFC');
    placed.add(accent);
  }
  return lines.map((glyphs) => glyphs.filter((glyph) => !placed.has(glyph)));
}

/** Some fonts are drawn at a scale of their own, and their stated size means nothing. */
function withTrueSizes(glyphs: Run[]): Run[] {
  const width = median(glyphs.map((glyph) => glyph.width));
  return glyphs.map((glyph) => (width > 2 * glyph.size ? { ...glyph, size: 1.8 * width } : glyph));
}

/** Cuts a line where its size or height changes, or a gap is wider than a space. */
function runsOfLine(glyphs: Run[]): Run[] {
  const runs: Run[] = [];
  let afterSpace = false;
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    const gap = run ? (glyph.x - run.x - run.width) / glyph.size : Infinity;
    const isSpace = !/[^\s\p{Cc}]/u.test(glyph.text);
    const goesOn =
      run &&
      Math.abs(gap) < WIDEST_SPACE &&
      Math.abs(glyph.size - run.size) + Math.abs(glyph.y - run.y) < 0.1 * run.size;
    if (!isSpace && goesOn) {
      run.text += (afterSpace ? ' ' : '') + glyph.text;
      run.width = glyph.x + glyph.width - run.x;
    } else if (!isSpace) runs.push({ ...glyph });
    afterSpace = isSpace;
  }
  return runs.map((run) => ({ ...run, text: closedUp(run.text) }));
}

/** Makes runs of lines of single characters, and undoes the typography that splits a word or a price. */
export function runsFrom(lines: Run[][]): Run[] {
  return withWholePrices(withAccentsOnLetters(lines.map(withTrueSizes)).flatMap(runsOfLine));
}
