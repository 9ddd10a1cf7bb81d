import type * as mupdf from 'mupdf';

import { freeing } from './open';
import type { Run } from '../layout/sheet';

/** Characters that MuPDF takes for one line, placed as if the page were turned to read them. */
export interface Stroke {
  /** Quarter turns, clockwise, from level text. */
  turns: number;
  glyphs: Run[];
}

// The sine of the steepest slope that is still level. Watermarks are steeper.
const LEVEL = 0.1;

export function marksOn(page: mupdf.Page): { strokes: Stroke[]; pictured: number } {
  const [left, top, right, bottom] = page.getBounds();
  const turned = ([x, y]: mupdf.Point, turns: number): mupdf.Point => {
    if (turns === 0) return [x - left, y - top];
    if (turns === 1) return [y - top, right - x];
    return turns === 2 ? [right - x, bottom - y] : [bottom - y, x - left];
  };
  const strokes: Stroke[] = [];
  let stroke: Stroke | undefined;
  let pictured = 0;
  // Unlike the page itself, its display list holds what was typed into its form fields.
  const text = freeing(page.toDisplayList(), (list) => list.toStructuredText('preserve-images'));
  freeing(text, () =>
    text.walk({
      onImageBlock([x0, y0, x1, y1], _transform, image) {
        image.destroy();
        pictured = Math.max(pictured, ((x1 - x0) * (y1 - y0)) / ((right - left) * (bottom - top)));
      },
      beginLine(_box, _mode, [dx, dy]) {
        const turns = (Math.round(Math.atan2(dy, dx) / (Math.PI / 2)) + 4) % 4;
        stroke = Math.min(Math.abs(dx), Math.abs(dy)) < LEVEL ? { turns, glyphs: [] } : undefined;
        if (stroke) strokes.push(stroke);
      },
      onChar(character, origin, font, size, quad) {
        font.destroy();
        if (!stroke) return;
        const [x, y] = turned(origin, stroke.turns);
        const width = Math.hypot(quad[2] - quad[0], quad[3] - quad[1]);
        stroke.glyphs.push({ text: character, x, y, width, size });
      },
    })
  );
  return { strokes, pictured };
}
