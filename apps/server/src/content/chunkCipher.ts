import { KiB } from '@docvault/protocol';
import * as crypto from 'node:crypto';

import { cryptoTasks } from './cryptoTasks';
import { leastBusyThread } from './cryptoThread';
import { inRuns, type Pieces } from './pieces';

const SEGMENT_BYTES = 64 * KiB;
export const TAG_BYTES = 16;
export const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;
/** From here, opening is worth a trip to another thread. */
const THREADED_BYTES = 256 * KiB;

// A counter is a safe nonce because the key serves one attempt to write one chunk.
function nonceOf(segment: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(segment, 7);
  nonce[11] = Number(isLast);
  return nonce;
}

function undamaged(plain: Buffer | undefined): Buffer {
  if (!plain) throw new Error('A stored chunk is damaged');
  return plain;
}

/** All that a chunk's key is bound to. */
export interface ChunkIdentity {
  id: string;
  contentId: string;
  position: number;
}

/** One chunk as AES-256-GCM segments, each of which can be checked on its own. */
export class ChunkCipher {
  readonly #key: Buffer;

  constructor(contentKey: Buffer, { id, contentId, position }: ChunkIdentity) {
    this.#key = crypto
      .createHmac('sha256', contentKey)
      .update(`docvault:1:chunk:${contentId}:${position}:${id}`)
      .digest();
  }

  async *seal(plain: Pieces): AsyncGenerator<Buffer> {
    let segment = 0;
    for await (const { parts, isLast } of inRuns(plain, SEGMENT_BYTES)) {
      const cipher = crypto.createCipheriv('aes-256-gcm', this.#key, nonceOf(segment++, isLast));
      for (const part of parts) yield cipher.update(part);
      cipher.final();
      yield cipher.getAuthTag();
    }
  }

  /**
   * Of `length` bytes, yields those from `start` up to `end`, none before its segment is checked.
   * It takes over the memory of the long pieces that it reads.
   */
  async *open(
    readSealed: (start: number, end: number) => Pieces,
    length: number,
    start: number,
    end: number
  ): AsyncGenerator<Buffer> {
    const segments = Math.ceil(length / SEGMENT_BYTES);
    const sealedOffset = (segment: number): number =>
      Math.min(segment * SEALED_SEGMENT_BYTES, length + segments * TAG_BYTES);
    const endSegment = Math.ceil(end / SEGMENT_BYTES);
    let segment = Math.floor(start / SEGMENT_BYTES);
    let held: Buffer = Buffer.alloc(0);
    const opening: Promise<Buffer | undefined>[] = [];
    for await (const piece of readSealed(sealedOffset(segment), sealedOffset(endSegment))) {
      held = held.length > 0 ? Buffer.concat([held, piece]) : piece;
      const [offset, sealedStart] = [segment * SEGMENT_BYTES, sealedOffset(segment)];
      const nonces: Buffer[] = [];
      for (
        ;
        segment < endSegment && sealedOffset(segment + 1) - sealedStart <= held.length;
        segment++
      )
        nonces.push(nonceOf(segment, segment === segments - 1));
      if (nonces.length === 0) continue;
      const sealed = held.subarray(0, sealedOffset(segment) - sealedStart);
      held = held.subarray(sealed.length);
      const plain = this.#openSegments(sealed, nonces);
      opening.push(plain.then((all) => all?.subarray(Math.max(start - offset, 0), end - offset)));
      // One piece is sent while the next is opened.
      if (opening.length > 1) yield undamaged(await opening.shift());
    }
    for (const plain of opening) yield undamaged(await plain);
    if (segment < endSegment) throw new Error('A stored chunk is cut short');
  }

  async #openSegments(sealed: Buffer, nonces: Buffer[]): Promise<Buffer | undefined> {
    const segments = {
      key: this.#key,
      nonces,
      sealedBytes: SEALED_SEGMENT_BYTES,
      tagBytes: TAG_BYTES,
    };
    if (sealed.length < THREADED_BYTES) {
      const bytes = Buffer.from(sealed);
      const length = cryptoTasks.open({ crypto }, bytes, segments);
      return length === undefined ? undefined : bytes.subarray(0, length);
    }
    const movable = sealed.length === sealed.buffer.byteLength ? sealed : Buffer.from(sealed);
    const { result: length, memory } = await leastBusyThread().run('open', segments, movable);
    return length === undefined ? undefined : Buffer.from(memory, 0, length);
  }
}
