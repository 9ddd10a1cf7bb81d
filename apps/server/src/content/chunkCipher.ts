import { KiB } from '@docvault/protocol';
import { createCipheriv, createDecipheriv, createHmac } from 'node:crypto';

import { inRuns, type Pieces } from './pieces';

export { joined } from './pieces';

const SEGMENT_BYTES = 64 * KiB;
export const TAG_BYTES = 16;
export const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;

// A counter is a safe nonce because the key serves one attempt to write one chunk.
function nonceOf(segment: number, isLast: boolean): Buffer {
  const nonce = Buffer.alloc(12);
  nonce.writeUInt32BE(segment, 7);
  nonce[11] = Number(isLast);
  return nonce;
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
    this.#key = createHmac('sha256', contentKey)
      .update(`docvault:1:chunk:${contentId}:${position}:${id}`)
      .digest();
  }

  async *seal(plain: Pieces): AsyncGenerator<Buffer> {
    let segment = 0;
    for await (const { parts, isLast } of inRuns(plain, SEGMENT_BYTES)) {
      const cipher = createCipheriv('aes-256-gcm', this.#key, nonceOf(segment++, isLast));
      for (const part of parts) yield cipher.update(part);
      cipher.final();
      yield cipher.getAuthTag();
    }
  }

  /** Of `length` bytes, yields those from `start` up to `end`, none before its segment is checked. */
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
    for await (const piece of readSealed(sealedOffset(segment), sealedOffset(endSegment))) {
      held = held.length > 0 ? Buffer.concat([held, piece]) : piece;
      for (; segment < endSegment; segment++) {
        const sealedBytes = sealedOffset(segment + 1) - sealedOffset(segment);
        if (held.length < sealedBytes) break;
        const offset = segment * SEGMENT_BYTES;
        const nonce = nonceOf(segment, segment === segments - 1);
        const plain = this.#openSegment(nonce, held.subarray(0, sealedBytes));
        held = held.subarray(sealedBytes);
        yield plain.subarray(Math.max(start - offset, 0), end - offset);
      }
    }
    if (segment < endSegment) throw new Error('A stored chunk is cut short');
  }

  #openSegment(nonce: Buffer, sealed: Buffer): Buffer {
    const decipher = createDecipheriv('aes-256-gcm', this.#key, nonce);
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
    try {
      decipher.final();
    } catch {
      throw new Error('A stored chunk is damaged');
    }
    return plain;
  }
}
