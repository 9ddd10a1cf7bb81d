import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { preview } from '../../src/reading/preview';

export const TAKEN_AT = '2019-07-14T10:30:00.000Z';

/** 800 by 400 as stored, from a camera that was held upright. */
export const photo = () =>
  sharp({ create: { width: 800, height: 400, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD2: { DateTimeOriginal: '2019:07:14 10:30:00' } })
    .jpeg()
    .toBuffer();

export const photographed = async (pdf: Uint8Array) =>
  Buffer.from((await preview({ bytes: pdf, size: 'large' })).bytes);

/** The first page as a picture, in a PDF that has no text. */
export async function scanned(pdf: Uint8Array) {
  const scan = await PDFDocument.create();
  const picture = await scan.embedJpg(new Uint8Array(await photographed(pdf)));
  const { width, height } = picture.scaleToFit(842, 842);
  scan.addPage([width, height]).drawImage(picture, { width, height });
  return Buffer.from(await scan.save());
}
