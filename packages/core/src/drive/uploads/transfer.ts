import {
  Failure,
  hasCode,
  limits,
  MINUTE,
  uploadsApi,
  WHOLE_FILE_HEADER,
  type Input,
} from '@docvault/protocol';

import type { CallOptions } from '../../api/transport';
import type { Account } from '../../session/account';
import type { Outbox } from '../basics/platform';

export const STALLED_AFTER = 2 * MINUTE;
// The server may have to read the whole file back to finish its hash.
const COMPLETION_TIMEOUT = 5 * MINUTE;

export interface Transfer {
  account: Account;
  outbox: Outbox;
  upload: Input<typeof uploadsApi.start>['body'] & { id: string };
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

interface Span {
  start: number;
  length: number;
}

/** Bytes may take any time, as long as they keep moving. */
async function sendBytes(
  { account, outbox, upload: { id }, signal }: Transfer,
  { start, length }: Span,
  onProgress: (sentBytes: number) => void,
  send: (options: CallOptions) => Promise<unknown>
): Promise<void> {
  const body = await outbox.slice(id, start, length);
  const request = new AbortController();
  const abort = (): void => request.abort();
  const watch = (): (() => void) => account.platform.clock.after(STALLED_AFTER, abort);
  let stopWatching = watch();
  let settled = false;
  signal.addEventListener('abort', abort);
  if (signal.aborted) abort();
  try {
    await send({
      ...body,
      headers: { 'Content-Type': 'application/octet-stream' },
      timeout: 0,
      signal: request.signal,
      onUploadProgress({ loaded }) {
        if (settled) return;
        stopWatching();
        stopWatching = watch();
        onProgress(loaded);
      },
    });
  } catch (error) {
    throw request.signal.aborted && !signal.aborted ? new Failure('offline') : error;
  } finally {
    settled = true;
    stopWatching();
    signal.removeEventListener('abort', abort);
  }
}

function refuseAsFolderGone(error: unknown): never {
  throw hasCode(error, 'notFound', 'forbidden') ? new Failure('folderGone') : error;
}

async function sendWhole(parts: Transfer): Promise<void> {
  const { id, ...file } = parts.upload;
  const described = { [WHOLE_FILE_HEADER]: encodeURIComponent(JSON.stringify(file)) };
  await sendBytes(parts, { start: 0, length: file.sizeBytes }, parts.onProgress, (options) =>
    parts.account.api.call(
      uploadsApi.putWhole,
      { params: { id } },
      { ...options, headers: { ...options.headers, ...described } }
    )
  ).catch(refuseAsFolderGone);
}

/** One attempt, which sends what the server lacks, a chunk at a time. Repeating it is harmless. */
export async function transfer(parts: Transfer): Promise<void> {
  const { account, upload, signal, onProgress } = parts;
  if (upload.sizeBytes > 0 && upload.sizeBytes <= limits.wholeFileBytes) return sendWhole(parts);
  // Never aborted: a start that overtook its own cancellation would hold quota for days.
  const started = await account.api
    .call(uploadsApi.start, { body: upload })
    .catch(refuseAsFolderGone);
  if ('skipped' in started) return;

  const { chunkBytes } = started;
  const received = new Set(started.received);
  const missing = Array.from({ length: Math.ceil(upload.sizeBytes / chunkBytes) }, (_, n) => ({
    n,
    start: n * chunkBytes,
    length: Math.min(chunkBytes, upload.sizeBytes - n * chunkBytes),
  })).filter(({ n }) => !received.has(n));

  let sent = missing.reduce((bytes, { length }) => bytes - length, upload.sizeBytes);
  onProgress(sent);
  for (const chunk of missing) {
    await sendBytes(
      parts,
      chunk,
      (bytes) => onProgress(sent + bytes),
      (options) =>
        account.api.call(uploadsApi.putChunk, { params: { id: upload.id, n: chunk.n } }, options)
    );
    onProgress((sent += chunk.length));
  }
  await account.api.call(
    uploadsApi.complete,
    { params: { id: upload.id } },
    { signal, timeout: COMPLETION_TIMEOUT }
  );
}
