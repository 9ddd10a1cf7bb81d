import { ApiError } from '@docvault/protocol';
import type { IncomingMessage } from 'node:http';

import { noSuchUpload, requireUpload } from './rows';
import type { Arrival, RunningHashes } from './runningHash';
import { chunkCount, chunkLength, unlockContent, type Content } from '../../content/content';
import type { Pieces } from '../../content/pieces';
import { findChunk, readChunk } from '../../content/read';
import { digestOf } from '../../content/threadedHash';
import { abandonChunk, recordChunk, writeChunk } from '../../content/writeChunk';
import { inTransaction, type Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';

export async function* bodyOf(
  request: IncomingMessage,
  length: number,
  arrival?: Arrival
): AsyncGenerator<Buffer> {
  const wrongLength = (): ApiError =>
    new ApiError('invalidRequest', `This chunk must have ${length} bytes`);
  if (Number(request.headers['content-length'] ?? length) !== length) throw wrongLength();
  let received = 0;
  try {
    // Destroying the request would close the connection before a refusal could be sent.
    for await (const piece of request.iterator({ destroyOnReturn: false })) {
      received += (piece as Buffer).length;
      if (received > length) break;
      await arrival?.update(piece as Buffer);
      yield piece as Buffer;
    }
  } catch {
    throw new ApiError('invalidRequest', 'The chunk was interrupted');
  }
  if (received !== length) throw wrongLength();
  arrival?.received();
}

async function requireSameBytes(
  context: Context,
  content: Content,
  position: number,
  sent: Pieces
): Promise<void> {
  const stored = await findChunk(context, content.id, position);
  if (!stored) throw noSuchUpload();
  if ((await digestOf(sent)) !== (await digestOf(readChunk(context, content, stored))))
    throw new ApiError('chunkMismatch', 'Other bytes are already stored for this chunk');
}

// This also locks the upload's row against a cancellation.
const touchUpload = prepared(
  (db, { id, wrappedKey, now }: { id: string; wrappedKey: Buffer; now: number }) =>
    db
      .updateTable('uploads')
      .set({ touchedAt: now })
      .where('id', '=', id)
      .where('wrappedKey', '=', wrappedKey)
);

/** False when the chunk came too late: another has its place, or the upload has ended. */
function commitChunk(
  context: Context,
  { id, wrappedKey }: Content,
  chunk: Row<'chunks'>
): Promise<boolean> {
  return inTransaction(context, async (transaction) => {
    const touched = await touchUpload(transaction.db, { id, wrappedKey, now: context.clock.now() });
    return touched.numAffectedRows === 1n && recordChunk(transaction, chunk);
  });
}

/** False for a chunk that repeats the one already stored. */
async function storeChunk(
  context: Context,
  userId: string,
  content: Content,
  position: number,
  body: Pieces
): Promise<boolean> {
  const chunk = await writeChunk(context, content, position, body);
  // An empty file has no chunks, but a client's loop may well send one empty chunk.
  if (content.sizeBytes === 0) return false;
  let committed = false;
  try {
    committed = await commitChunk(context, content, chunk);
    if (!committed) {
      const current = await requireUpload(context, userId, content.id);
      if (!current.wrappedKey.equals(content.wrappedKey)) throw noSuchUpload();
      await requireSameBytes(context, content, position, readChunk(context, content, chunk));
    }
    return committed;
  } finally {
    if (!committed) await abandonChunk(context, chunk);
  }
}

export async function receiveChunk(
  context: Context,
  hashes: RunningHashes,
  userId: string,
  { id, n: position }: { id: string; n: number },
  request: IncomingMessage
): Promise<void> {
  const content = await unlockContent(context, await requireUpload(context, userId, id));
  if (position >= Math.max(chunkCount(content), 1))
    throw new ApiError('invalidRequest', `This upload has ${chunkCount(content)} chunks`);
  const running = hashes.of(content);
  const arrival = await running.follow(position);
  let committed = false;
  try {
    const body = bodyOf(request, chunkLength(content, position), arrival);
    committed = await storeChunk(context, userId, content, position, body);
  } finally {
    arrival.settle(committed);
  }
  // Completing tries again, and is where a failure is reported.
  running.catchUp(context, content).catch(() => undefined);
}
