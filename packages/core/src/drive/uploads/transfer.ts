import {
  Failure,
  hasCode,
  limits,
  MiB,
  MINUTE,
  uploadsApi,
  WHOLE_FILE_HEADER,
  type File,
  type Input,
  type Upload,
} from '@docvault/protocol';

import type { Link } from './link';
import type { Api } from '../../api/api';

// The server may have to read the whole file back to finish its hash.
const COMPLETION_TIMEOUT = 5 * MINUTE;
const CHUNKS_AT_ONCE = 4;

export interface Transfer {
  api: Api;
  link: Link;
  upload: Input<typeof uploadsApi.start>['body'] & { id: string };
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

export function refuseAsFolderGone(error: unknown): never {
  throw hasCode(error, 'notFound', 'forbidden') ? new Failure('folderGone') : error;
}

async function sendWhole({ api, link, upload, ...rest }: Transfer): Promise<File | undefined> {
  const { id, ...file } = upload;
  const described = { [WHOLE_FILE_HEADER]: encodeURIComponent(JSON.stringify(file)) };
  const reply = await link
    .send({ id, start: 0, length: file.sizeBytes, ...rest }, (options) =>
      api.call(
        uploadsApi.putWhole,
        { params: { id } },
        { ...options, headers: { ...options.headers, ...described } }
      )
    )
    .catch(refuseAsFolderGone);
  return 'skipped' in reply ? undefined : reply;
}

async function sendChunks(parts: Transfer, { chunkBytes, received }: Upload): Promise<void> {
  const { api, link, signal } = parts;
  const { id, sizeBytes } = parts.upload;
  const lengthOf = (n: number): number => Math.min(chunkBytes, sizeBytes - n * chunkBytes);
  const positions = Array.from({ length: Math.ceil(sizeBytes / chunkBytes) }, (_, n) => n);
  const missing = positions.filter((n) => !received.includes(n));
  const sent = positions.map((n) => (received.includes(n) ? lengthOf(n) : 0));
  const flying = new Set<Promise<unknown>>();
  const errors: unknown[] = [];

  async function sendChunk(n: number): Promise<void> {
    function onProgress(bytes: number): void {
      sent[n] = bytes;
      parts.onProgress(sent.reduce((sum, each) => sum + each));
    }
    const length = lengthOf(n);
    onProgress(0);
    await link.send({ id, start: n * chunkBytes, length, signal, onProgress }, (options) =>
      api.call(uploadsApi.putChunk, { params: { id, n } }, options)
    );
    onProgress(length);
  }

  for (const n of missing) {
    while (flying.size >= (link.isFast() ? CHUNKS_AT_ONCE : 1)) await Promise.race(flying);
    if (errors.length > 0) break;
    const chunk: Promise<unknown> = sendChunk(n)
      .catch((error: unknown) => errors.push(error))
      .then(() => flying.delete(chunk));
    flying.add(chunk);
  }
  // After a failure too: the next attempt must not overlap this one.
  await Promise.all(flying);
  if (errors.length > 0) throw errors[0];
}

const complete = (api: Api, id: string): Promise<File> =>
  api.call(uploadsApi.complete, { params: { id } }, { timeout: COMPLETION_TIMEOUT });

async function sendInSteps(parts: Transfer): Promise<File | undefined> {
  const { api, upload, signal } = parts;
  // Starting and completing are never aborted, since they could overtake their own cancellation.
  const started = await api.call(uploadsApi.start, { body: upload }).catch(refuseAsFolderGone);
  if ('skipped' in started) return undefined;
  await sendChunks(parts, started);
  if (signal.aborted) throw new Failure('cancelled');
  return complete(api, upload.id);
}

/**
 * One attempt, which sends what the server lacks. Repeating it is harmless. It gives nothing for an
 * original that the server was sent before.
 */
export function transfer(parts: Transfer): Promise<File | undefined> {
  const { sizeBytes } = parts.upload;
  // One call saves round trips, but a refusal wastes its bytes. After one, no link counts as fast.
  const mostInOneCall = parts.link.isFast() ? limits.chunkBytes : MiB;
  if (sizeBytes === 0 || sizeBytes > mostInOneCall) return sendInSteps(parts);
  return sendWhole(parts).catch((error: unknown) =>
    // An earlier attempt began in steps.
    hasCode(error, 'conflict') ? sendInSteps(parts) : Promise.reject(error)
  );
}

function unlessGone(error: unknown): undefined {
  if (!hasCode(error, 'notFound', 'forbidden')) throw error;
}

/** Frees the room that an upload holds. If it comes too late for that, it gives the file. */
export async function withdraw(api: Api, id: string): Promise<File | undefined> {
  await api.call(uploadsApi.cancel, { params: { id } }).catch(unlessGone);
  return complete(api, id).catch(unlessGone);
}
