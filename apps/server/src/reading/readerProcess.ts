import { SECOND } from '@docvault/protocol';
import { fork, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Problem } from './basics/unreadable';
import type { TaskName } from './tasks';
import type { Clock } from '../platform/basics/clock';

export interface Request {
  name: TaskName;
  input: unknown;
}

export type Answer = ({ output: unknown } | { problem: Problem }) & { memoryBytes: number };

export const START_WITHIN = 60 * SECOND;

/** Threads would not do: their memory limit leaves out buffers, which is where a picture swells. */
export function launch(memoryBytes: number, niceness: number): ChildProcess {
  // The build puts `reader.js` beside the bundled command. From source, tsx must compile it.
  const extension = path.extname(import.meta.url);
  const execArgv =
    extension === '.ts'
      ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
      : [];
  return fork(new URL(`reader${extension}`, import.meta.url), [memoryBytes, niceness].map(String), {
    // It takes about a third off a reader's memory.
    execArgv: [...execArgv, '--optimize-for-size'],
    // A reader parses strangers' files: it gets none of the server's settings, and cannot log.
    // Past this threshold, libvips would unpack a picture into a temporary file. With
    // an arena for each thread, glibc would keep much of what they free.
    env: { VIPS_DISC_THRESHOLD: '100g', MALLOC_ARENA_MAX: '2' },
    stdio: 'ignore',
    serialization: 'advanced',
  });
}

/** The reader's next message, or undefined if it dies or is late. */
export function nextMessage<Message>(
  reader: ChildProcess,
  clock: Clock,
  ms: number
): Promise<Message | undefined> {
  return new Promise((resolve) => {
    const settle = (message?: Message): void => {
      cancelTimer();
      reader.off('message', settle).off('exit', fail).off('error', fail);
      resolve(message);
    };
    const fail = (): void => settle();
    const cancelTimer = clock.after(ms, fail);
    reader.on('message', settle).on('exit', fail).on('error', fail);
  });
}
