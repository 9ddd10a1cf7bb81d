import * as mupdf from 'mupdf';
import type { Sharp } from 'sharp';

import { freeing } from './open';
import { fromPixels } from '../pictures/open';

/** A page as it shows on screen, with `pixels` along its longer side. */
export function drawPage(pdf: mupdf.PDFDocument, index: number, pixels: number): Sharp {
  return freeing(pdf.loadPage(index), (page) => {
    const [left, top, right, bottom] = page.getBounds();
    const scale = pixels / Math.max(right - left, bottom - top);
    const drawn = page.toPixmap(mupdf.Matrix.scale(scale, scale), mupdf.ColorSpace.DeviceRGB);
    return freeing(drawn, () =>
      fromPixels(drawn.getPixels().slice(), {
        width: drawn.getWidth(),
        height: drawn.getHeight(),
        channels: 3,
      })
    );
  });
}
