import type * as mupdf from 'mupdf';

import { marksOn } from './glyphs';
import { freeing } from './open';
import { rowsOf } from '../layout/lines';
import type { Run, Sheet } from '../layout/sheet';
import { runsFrom } from '../layout/typography';

export function sheetOf(pdf: mupdf.PDFDocument, index: number): Sheet {
  return freeing(pdf.loadPage(index), (page) => {
    const { strokes, pictured } = marksOn(page);
    const ways = [0, 1, 2, 3].map((way): Run[][] =>
      strokes.filter(({ turns }) => turns === way).map(({ glyphs }) => glyphs)
    );
    const areas = ways.map((lines) => lines.flat().reduce((sum, { size }) => sum + size ** 2, 0));
    const upright = areas.indexOf(Math.max(...areas));
    const [left, top, right, bottom] = page.getBounds();
    const [across, down] = [right - left, bottom - top];
    const runs = ways.map(runsFrom);
    return {
      width: upright % 2 ? down : across,
      height: upright % 2 ? across : down,
      runs: runs[upright] ?? [],
      sideways: runs.filter((_, way) => way !== upright).flatMap(rowsOf),
      pictured,
    };
  });
}

/** Much faster than a sheet, and enough for search. */
export function plainTextOf(pdf: mupdf.PDFDocument, index: number): string {
  return freeing(pdf.loadPage(index), (page) =>
    freeing(page.toStructuredText(''), (text) => text.asText())
  );
}
