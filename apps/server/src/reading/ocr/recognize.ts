import type { Sharp } from 'sharp';

import { wordsOf, type Word } from './engine';
import { greyOf, pictureOf, type Grey } from './grey';
import { LETTER_PIXELS, straighten } from './straighten';
import { addUp } from '../basics/numbers';
import { scaled, type Sheet } from '../layout/sheet';

// A dense page would take too long to read twice.
const MOST_LETTERS_READ_TWICE = 900;
const SURE = 70;
const NOISE = 15;
// Tesseract doubts whatever is not in its dictionary, such as figures and a passport's lines.
const NO_WORD = /\d\d|<</;
const POINTS_PER_PIXEL = 7 / LETTER_PIXELS;
// Most pages come upright: another way must read clearly better.
const UPRIGHT_BIAS = 1.5;
const LEGIBLE_CHARACTERS = 12;
// Not one letter three times, which is how a pattern or a column reads.
const THREE_LETTERS = /(\w)(?!\1)\w\w/;

const turned = async (grey: Grey, degrees: number): Promise<Grey> =>
  degrees === 0 ? grey : greyOf(pictureOf(grey).rotate(degrees));

async function legibility(sample: Grey, degrees: number): Promise<number> {
  const words = await wordsOf(await turned(sample, degrees), 'rows');
  const sure = words.filter(
    ({ text, confidence }) => confidence > SURE && THREE_LETTERS.test(text)
  );
  return addUp(sure.map(({ text }) => text.length));
}

/** The turn after which a sample of the page reads best. */
async function turnOf(sample: Grey): Promise<number> {
  for (const degrees of [0, 90]) {
    const [asIs, flipped] = await Promise.all([
      legibility(sample, degrees),
      legibility(sample, degrees + 180),
    ]);
    if (Math.max(asIs, flipped) >= LEGIBLE_CHARACTERS)
      return flipped > UPRIGHT_BIAS * asIs ? degrees + 180 : degrees;
  }
  return 0;
}

function overlap(a: Word, b: Word): boolean {
  const shared = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  return (
    shared > 0.4 * Math.min(a.width, b.width) &&
    Math.abs(a.y - b.y) < 0.6 * Math.max(a.size, b.size)
  );
}

/** Rows suit a till receipt, and scattered text a form. Where the two differ, the surer word stays. */
async function readTwice(page: Grey): Promise<Word[]> {
  const [rows, scattered] = await Promise.all([wordsOf(page, 'rows'), wordsOf(page, 'scattered')]);
  // A piece of a word is easier to be sure of than the whole.
  const merit = ({ confidence, text }: Word): number => confidence + 2 * Math.min(text.length, 10);
  const kept: Word[] = [];
  for (const word of [...rows, ...scattered].sort((a, b) => merit(b) - merit(a)))
    if (!kept.some((other) => overlap(word, other) && rows.includes(word) !== rows.includes(other)))
      kept.push(word);
  return kept;
}

/** Each thread takes half of the page, with a margin so that no line is cut. */
async function readInHalves({ pixels, width, height }: Grey, middle: number): Promise<Word[]> {
  async function readBand(from: number, to: number): Promise<Word[]> {
    const top = Math.max(from - 4 * LETTER_PIXELS, 0);
    const bottom = Math.min(to + LETTER_PIXELS, height);
    const band = {
      pixels: pixels.subarray(top * width, bottom * width),
      width,
      height: bottom - top,
    };
    return (await wordsOf(band, 'scattered'))
      .map((word) => ({ ...word, y: word.y + top }))
      .filter(({ y }) => from <= y && y < to);
  }
  return (await Promise.all([readBand(0, middle), readBand(middle, height)])).flat();
}

/** Reads a scan or a photo, whichever way up it is. */
export async function recognize(picture: Sharp): Promise<Sheet> {
  const level = await straighten(picture);
  if (!level) return { width: 1, height: 1, runs: [], sideways: [] };
  const degrees = await turnOf(level.sample);
  const page = await turned(level.page, degrees);
  const words =
    level.letters > MOST_LETTERS_READ_TWICE
      ? await readInHalves(page, degrees ? Math.round(page.height / 2) : level.middle)
      : await readTwice(page);
  const runs = words
    .filter(({ confidence, text }) => confidence > NOISE || NO_WORD.test(text))
    .map((word) => ({ ...scaled(word, POINTS_PER_PIXEL), confidence: word.confidence / 100 }));
  const [width, height] = [page.width * POINTS_PER_PIXEL, page.height * POINTS_PER_PIXEL];
  return { width, height, runs, sideways: [] };
}
