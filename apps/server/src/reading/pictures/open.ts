import sharp, { type Raw, type Sharp } from 'sharp';

import type { Format } from '../basics/format';
import { Unreadable } from '../basics/unreadable';

// JPEG is scaled down as it is decoded, so a phone's 200-megapixel photo is cheap. HEIC is decoded whole.
const MOST_MEGAPIXELS: Record<string, number> = { jpg: 250, heic: 65 };
const MOST_MEGAPIXELS_OF_OTHERS = 100;

// No picture is opened twice.
sharp.cache(false);

export const fromPixels = (pixels: Uint8Array | Uint8ClampedArray, raw: Raw): Sharp =>
  sharp(pixels, { raw });

function refuseHuge({ width, height }: { width: number; height: number }, format: Format): void {
  if (width * height > 1e6 * (MOST_MEGAPIXELS[format.extension] ?? MOST_MEGAPIXELS_OF_OTHERS))
    throw new Unreadable('tooLarge');
}

/** sharp's own build has no decoder for it. libheif turns the picture upright. */
async function openHeic(buffer: Uint8Array, format: Format): Promise<Sharp> {
  const { default: heic } = await import('heic-decode');
  const images = await heic.all({ buffer });
  try {
    const [first] = images;
    if (!first) throw new Unreadable('damaged');
    refuseHuge(first, format);
    const { data, width, height } = await first.decode();
    return fromPixels(data, { width, height, channels: 4 });
  } finally {
    images.dispose();
  }
}

/** A picture, upright. A huge one is refused on its header, before any of it is decoded. */
export async function openPicture(bytes: Uint8Array, format: Format): Promise<Sharp> {
  if (format.extension === 'heic') return openHeic(bytes, format);
  // Many phones write JPEGs that draw a harmless warning.
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  refuseHuge(await picture.metadata(), format);
  return picture;
}
