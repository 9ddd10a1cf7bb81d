import { PageSizes, PDFDocument } from 'pdf-lib';

import { openPicture } from './open';
import { formatOf } from '../basics/format';
import { Unreadable } from '../basics/unreadable';

// About 250 dots an inch on A4: enough for small print, and light enough to be mailed.
const PAGE_PIXELS = 3000;
const [, PAGE_POINTS] = PageSizes.A4;

/** An upright JPEG with none of the picture's metadata, such as where it was taken. */
export async function pictureAsPage({ bytes }: { bytes: Uint8Array }): Promise<Uint8Array> {
  const format = await formatOf(bytes);
  if (format?.kind !== 'picture') throw new Unreadable('unsupported');
  return (await openPicture(bytes, format))
    .resize(PAGE_PIXELS, PAGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

export async function pagesAsPdf({ pages }: { pages: Uint8Array[] }): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const page of pages) {
    // The library reads from the start of the underlying buffer, which a view may share.
    const picture = await pdf.embedJpg(new Uint8Array(page));
    const { width, height } = picture.scaleToFit(PAGE_POINTS, PAGE_POINTS);
    pdf.addPage([width, height]).drawImage(picture, { width, height });
  }
  return pdf.save();
}
