import { KiB, SECOND } from '@docvault/protocol';

import type { QueueState } from './records';

/** What a file's own calls cost, as so many more bytes. */
const BYTES_A_FILE = 64 * KiB;
const PACE_OVER = { least: 2 * SECOND, most: 20 * SECOND } as const;

/** Since the queue last had nothing to send, without the uploads that have failed. */
export interface UploadProgress {
  filesDone: number;
  files: number;
  bytesDone: number;
  bytes: number;
}

export function progressOf({ uploads, done }: QueueState): UploadProgress {
  const progress = { ...done, filesDone: done.files, bytesDone: done.bytes };
  for (const { state, isFolder, sizeBytes, expectedBytes, sentBytes } of uploads) {
    if (state === 'failed' || isFolder) continue;
    progress.files++;
    progress.bytes += sizeBytes ?? expectedBytes ?? 0;
    progress.bytesDone += sentBytes;
  }
  return progress;
}

/** Gives the milliseconds left at the recent pace, once there is one. Call it as progress is made. */
export type TimeLeft = (progress: UploadProgress, now: number) => number | undefined;

export function createTimeLeft(): TimeLeft {
  let samples: { at: number; done: number }[] = [];
  return ({ files, filesDone, bytes, bytesDone }, now) => {
    const done = bytesDone + filesDone * BYTES_A_FILE;
    samples = samples.filter((sample) => now - sample.at <= PACE_OVER.most && sample.done <= done);
    const [first] = samples;
    samples.push({ at: now, done });
    if (!first || now - first.at < PACE_OVER.least || done === first.done) return undefined;
    return ((bytes + files * BYTES_A_FILE - done) * (now - first.at)) / (done - first.done);
  };
}
