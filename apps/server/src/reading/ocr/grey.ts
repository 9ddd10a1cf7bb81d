import type { Sharp } from 'sharp';

import { fromPixels } from '../pictures/open';

/** One byte a pixel, from black (0) to white. */
export interface Grey {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const WHITE = 255;
// Along the longer side. A tile must be wider than a bold stroke, and narrower than a shadow.
const TILES = 110;
// What is darker than this share of the paper is the table under it, whose grain must not become ink.
const DARKEST_PAPER = 0.6;

export const pictureOf = ({ pixels, width, height }: Grey): Sharp =>
  fromPixels(pixels, { width, height, channels: 1 });

export async function greyOf(picture: Sharp): Promise<Grey> {
  const { data, info } = await picture
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** The brightest pixel of each tile: what the paper would look like with nothing on it. */
function blankPaper({ pixels, width, height }: Grey): Grey {
  const side = Math.ceil(Math.max(width, height) / TILES);
  const [across, down] = [Math.ceil(width / side), Math.ceil(height / side)];
  const tiles = new Uint8Array(across * down);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++) {
      const tile = Math.floor(y / side) * across + Math.floor(x / side);
      tiles[tile] = Math.max(tiles[tile]!, pixels[y * width + x]!);
    }
  return { pixels: tiles, width: across, height: down };
}

/** Takes out shadows and tinted grounds, since Tesseract has one threshold for the whole page. */
export async function evenlyLit(grey: Grey): Promise<Grey> {
  const tiles = blankPaper(grey);
  const floor = DARKEST_PAPER * Math.max(...tiles.pixels, 1);
  const { pixels: paper } = await greyOf(
    pictureOf(tiles).resize(grey.width, grey.height, { fit: 'fill', kernel: 'linear' })
  );
  const pixels = new Uint8Array(grey.pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    const ink = Math.max(paper[at]! - grey.pixels[at]!, 0);
    pixels[at] = WHITE - (WHITE * ink) / Math.max(paper[at]!, floor);
  }
  return { ...grey, pixels };
}
