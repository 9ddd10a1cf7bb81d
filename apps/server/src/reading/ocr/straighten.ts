import type { Sharp } from 'sharp';

import { evenlyLit, greyOf, pictureOf, type Grey } from './grey';
import { lettersOf, type Letter } from './marks';
import { median } from '../basics/numbers';

export interface LevelPage {
  page: Grey;
  /** A square of it that is full of text. */
  sample: Grey;
  /** About how many it has, and the row with half of them above it. */
  letters: number;
  middle: number;
}

const WORKING_PIXELS = 2400;
const MOST_PIXELS = 6e6;
/** The height of a letter that Tesseract reads best. */
export const LETTER_PIXELS = 22;
const FEWEST_LETTERS = 20;
const MOST_SKEW = 20;
const SKEW_STEP = 0.2;
const SAMPLE_PIXELS = 16 * LETTER_PIXELS;

function directionOf(degrees: number): [cos: number, sin: number] {
  return [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
}

/** The slope of the lines, in degrees: the one along which most letters fall into the same rows. */
function slopeOf(letters: Letter[], around: number, rowPixels: number): number {
  let best = { degrees: around, pairs: 0 };
  for (let skew = -MOST_SKEW; skew <= MOST_SKEW; skew += SKEW_STEP) {
    const [cos, sin] = directionOf(around + skew);
    const rows = new Map<number, number>();
    let pairs = 0;
    for (const { x, y } of letters) {
      const row = Math.round((y * cos - x * sin) / rowPixels);
      const count = rows.get(row) ?? 0;
      pairs += 2 * count + (rows.get(row - 1) ?? 0) + (rows.get(row + 1) ?? 0);
      rows.set(row, count + 1);
    }
    if (pairs > best.pairs) best = { degrees: around + skew, pairs };
  }
  // Turning blurs, which a slight slope is not worth.
  return Math.abs(best.degrees - around) < 1.5 * SKEW_STEP ? around : best.degrees;
}

function fullestSquare(page: Grey, letters: { x: number; y: number }[]): Promise<Grey> {
  const side = Math.min(SAMPLE_PIXELS, page.width, page.height);
  let best = { left: 0, top: 0, count: 0 };
  for (let top = 0; top + side <= page.height; top += Math.ceil(side / 3))
    for (let left = 0; left + side <= page.width; left += Math.ceil(side / 3)) {
      const { length: count } = letters.filter(
        ({ x, y }) => left < x && x < left + side && top < y && y < top + side
      );
      if (count > best.count) best = { left, top, count };
    }
  const { left, top } = best;
  return greyOf(pictureOf(page).extract({ left, top, width: side, height: side }));
}

/**
 * The page evenly lit, with level lines and letters of the best size, though perhaps upside down.
 * Undefined for a picture with nothing like text on it.
 */
export async function straighten(picture: Sharp): Promise<LevelPage | undefined> {
  const grey = await evenlyLit(
    await greyOf(picture.resize(WORKING_PIXELS, WORKING_PIXELS, { fit: 'inside' }))
  );
  const all = lettersOf(grey);
  const isLevel = all.filter((letter) => letter.isLevel).length >= all.length / 2;
  const letters = all.filter((letter) => letter.isLevel === isLevel);
  if (letters.length < FEWEST_LETTERS) return undefined;
  const size = median(letters.map(({ width, height }) => (isLevel ? height : width)));
  const scale = Math.min(LETTER_PIXELS / size, Math.sqrt(MOST_PIXELS / grey.pixels.length));
  const slope = slopeOf(letters, isLevel ? 0 : 90, size / 4);
  const page = await greyOf(
    pictureOf(grey)
      .resize(Math.ceil(grey.width * scale))
      .rotate(-slope, { background: 'white' })
  );
  const [cos, sin] = directionOf(slope);
  const places = letters.map((letter) => {
    const [x, y] = [(letter.x - grey.width / 2) * scale, (letter.y - grey.height / 2) * scale];
    return { x: page.width / 2 + x * cos + y * sin, y: page.height / 2 + y * cos - x * sin };
  });
  return {
    page,
    sample: await fullestSquare(page, places),
    letters: letters.length,
    middle: Math.round(median(places.map(({ y }) => y))),
  };
}
