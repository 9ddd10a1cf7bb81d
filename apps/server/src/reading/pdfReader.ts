// The entry point of a reader process. See readers.ts.
import { Worker } from 'node:worker_threads';
import { getResolvedPDFJS } from 'unpdf';

import { readPdf } from './readPdf';
import { UNREAD } from './reading';

// On a thread of its own, since parsing never yields. It also ends a reader whose server has died.
const WATCHDOG = `
  const { workerData } = require('node:worker_threads');
  const server = process.ppid;
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData || process.ppid !== server)
      process.kill(process.pid, 'SIGKILL');
  }, 50);
`;
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: Number(process.argv[2]) }).unref();

await getResolvedPDFJS();
process.on('message', async (pdf: Uint8Array) => {
  process.send?.(await readPdf(pdf).catch(() => UNREAD));
});
process.send?.('ready');
