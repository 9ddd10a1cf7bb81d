import { createRequire } from 'node:module';
import path from 'node:path';
import tesseract from 'tesseract.js';

import type { Grey } from './grey';
import type { Run } from '../layout/sheet';

/** In pixels. `confidence` goes from 0 to 100. */
export type Word = Run & { confidence: number };

const SEGMENTING = { rows: tesseract.PSM.SINGLE_BLOCK, scattered: tesseract.PSM.SPARSE_TEXT };
const THREADS = 2;

/** The French model reads English papers as well as the English model does, and a third faster. */
async function startEngine(): Promise<tesseract.Scheduler> {
  const data = createRequire(import.meta.url).resolve('@tesseract.js-data/fra');
  const scheduler = tesseract.createScheduler();
  const starting = Array.from({ length: THREADS }, () =>
    tesseract.createWorker('fra', tesseract.OEM.LSTM_ONLY, {
      // Without these two, it downloads its data and writes it to the working folder.
      langPath: path.join(path.dirname(data), '4.0.0_best_int'),
      cacheMethod: 'none',
    })
  );
  for (const worker of await Promise.all(starting)) scheduler.addWorker(worker);
  return scheduler;
}

// It starts on its own threads while the first page is being straightened.
const engine = startEngine();

export async function wordsOf(grey: Grey, layout: keyof typeof SEGMENTING): Promise<Word[]> {
  const pgm = Buffer.concat([Buffer.from(`P5 ${grey.width} ${grey.height} 255\n`), grey.pixels]);
  const options = {
    rotateAuto: false,
    tessedit_pageseg_mode: SEGMENTING[layout],
    user_defined_dpi: '300',
  };
  const { data } = await (await engine).addJob('recognize', pgm, options, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .flatMap(({ words, baseline: { x0, y0, x1, y1 }, rowAttributes }) =>
      words.map(({ text, confidence, bbox }) => ({
        text,
        confidence,
        x: bbox.x0,
        y: y0 + ((y1 - y0) * (bbox.x0 - x0)) / Math.max(x1 - x0, 1),
        width: bbox.x1 - bbox.x0,
        size: rowAttributes.rowHeight,
      }))
    );
}
