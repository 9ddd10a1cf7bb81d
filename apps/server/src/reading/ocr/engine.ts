import { createRequire } from 'node:module';
import path from 'node:path';
import tesseract from 'tesseract.js';

export type Language = 'eng' | 'fra';

const engines = new Map<Language, Promise<tesseract.Worker>>();

/** One engine for each language: both in one would take twice as long over every page. */
export function engineFor(language: Language): Promise<tesseract.Worker> {
  const data = createRequire(import.meta.url).resolve(`@tesseract.js-data/${language}`);
  const engine =
    engines.get(language) ??
    tesseract.createWorker(language, tesseract.OEM.LSTM_ONLY, {
      // Without these two, it downloads its data and writes it to the working folder.
      langPath: path.join(path.dirname(data), '4.0.0_best_int'),
      cacheMethod: 'none',
      // The job's promise is rejected too. With no handler, the process would end.
      errorHandler: () => undefined,
    });
  engines.set(language, engine);
  return engine;
}
