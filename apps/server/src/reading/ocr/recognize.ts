import type { Sharp } from 'sharp';

import { engineFor } from './engine';
import type { Sheet } from '../layout/sheet';

const PIXELS = 2200;
const POINTS = 842;

export async function recognize(picture: Sharp): Promise<Sheet> {
  const { data: image, info } = await picture
    .resize(PIXELS, PIXELS, { fit: 'inside' })
    .flatten({ background: 'white' })
    .greyscale()
    .png({ compressionLevel: 1 })
    .toBuffer({ resolveWithObject: true });
  const engine = await engineFor('fra');
  const { data } = await engine.recognize(image, { rotateAuto: true }, { blocks: true });
  const scale = POINTS / PIXELS;
  const runs = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .flatMap(({ words, baseline, bbox: line }) =>
      words.map(({ text, bbox }) => ({
        text,
        x: bbox.x0 * scale,
        y: baseline.y0 * scale,
        width: (bbox.x1 - bbox.x0) * scale,
        size: (line.y1 - line.y0) * scale,
      }))
    );
  return { width: info.width * scale, height: info.height * scale, runs, sideways: [] };
}
