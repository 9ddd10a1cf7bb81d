import type { Sharp } from 'sharp';

import { formatOf } from './basics/format';
import { Unreadable } from './basics/unreadable';
import { openPicture } from './pictures/open';
import { takenAt } from './pictures/takenAt';

const PIXELS = { small: 256, large: 1600 };

export interface PreviewRequest {
  bytes: Uint8Array;
  size: keyof typeof PIXELS;
  /** From 1. */
  page?: number;
}

export interface Preview {
  bytes: Uint8Array;
  mime: string;
  pages: number;
  takenAt: number | null;
}

/** JPEG, because a large WebP takes ten times as long to make. It keeps none of the metadata. */
async function encode(picture: Sharp, pixels: number): Promise<Pick<Preview, 'bytes' | 'mime'>> {
  const bytes = await picture
    .resize(pixels, pixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
  return { bytes, mime: 'image/jpeg' };
}

async function previewPdf(bytes: Uint8Array, page: number, pixels: number): Promise<Preview> {
  const { withPdf } = await import('./pdf/open');
  const { drawPage } = await import('./pdf/draw');
  return withPdf(bytes, async (pdf) => {
    const pages = pdf.countPages();
    if (page > pages) throw new Unreadable('noSuchPage');
    return { ...(await encode(drawPage(pdf, page - 1, pixels), pixels)), pages, takenAt: null };
  });
}

/** An upright picture of a photo, or of a page of a PDF or an e-invoice. */
export async function preview({ bytes, size, page = 1 }: PreviewRequest): Promise<Preview> {
  const format = await formatOf(bytes);
  if (!format) throw new Unreadable('unsupported');
  if (format.kind === 'pdf') return previewPdf(bytes, page, PIXELS[size]);
  if (format.kind === 'xml') {
    const { invoiceAsPdf } = await import('./eInvoice/asPdf');
    return previewPdf(invoiceAsPdf(bytes), page, PIXELS[size]);
  }
  if (page > 1) throw new Unreadable('noSuchPage');
  const encoded = await encode(await openPicture(bytes, format), PIXELS[size]);
  return { ...encoded, pages: 1, takenAt: await takenAt({ bytes }) };
}
