// The entry point of a reader process. See readerProcess.ts.
import { getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';

import { Unreadable } from './basics/unreadable';
import type { Answer, Request } from './readerProcess';
import { tasks } from './tasks';

const [memoryBytes, niceness = 0] = process.argv.slice(2).map(Number);

// On a thread of its own, since parsing never yields. It also ends a reader whose server has died.
const WATCHDOG = `
  const { workerData } = require('node:worker_threads');
  const server = process.ppid;
  setInterval(() => {
    if (process.memoryUsage.rss() > workerData || process.ppid !== server)
      process.kill(process.pid, 'SIGKILL');
  }, 50);
`;
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: memoryBytes }).unref();

// On Linux a priority is a thread's: those that the decoders start inherit it, the watchdog not.
if (niceness > Math.max(getPriority(), 0)) setPriority(niceness);

process.on('message', async ({ name, input }: Request) => {
  const outcome = await tasks[name].run(input as never).then(
    (output) => ({ output }),
    (error: unknown) =>
      ({ problem: error instanceof Unreadable ? error.problem : 'damaged' }) as const
  );
  process.send?.({ ...outcome, memoryBytes: process.memoryUsage.rss() } satisfies Answer);
});
process.send?.('ready');
