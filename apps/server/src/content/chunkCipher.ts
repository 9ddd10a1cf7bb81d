import { KiB } from '@docvault/protocol';
import { createCipheriv, createDecipheriv, createHmac, type CipherGCM } from 'node:crypto';

const SEGMENT_BYTES = 64 * KiB;
const TAG_BYTES = 16;
export const SEALED_SEGMENT_BYTES = SEGMENT_BYTES + TAG_BYTES;

export type Pieces = AsyncIterable<Buffer> | Iterable<Buffer>;

// `buffer` of node:stream/consumers goes through a Blob, which copies twice.
export async function joined(pieces: Pieces): Promise<Buffer> {
  const all: Buffer[] = [];
  for await (const piece of pieces) all.push(piece);
  return Buffer.concat(all);
}

/** All that a chunk's key is bound to. */
export interface ChunkIdentity {
  id: string;
  contentId: string;
  position: number;
}

/** One chunk as AES-256-GCM segments, each of which can be checked on its own. */
export class ChunkCipher {
  readonly sealedLength: number;
  readonly #key: Buffer;
  readonly #segments: number;

  constructor(
    contentKey: Buffer,
    { id, contentId, position }: ChunkIdentity,
    private readonly length: number
  ) {
    this.#key = createHmac('sha256', contentKey)
      .update(`docvault:1:chunk:${contentId}:${position}:${id}`)
      .digest();
    this.#segments = Math.ceil(length / SEGMENT_BYTES);
    this.sealedLength = length + this.#segments * TAG_BYTES;
  }

  /** `plain` must hold exactly the chunk's length. */
  async *seal(plain: Pieces): AsyncGenerator<Buffer> {
    let cipher: CipherGCM | undefined;
    let offset = 0;
    for await (let piece of plain) {
      while (piece.length > 0) {
        const segment = Math.floor(offset / SEGMENT_BYTES);
        const segmentEnd = Math.min((segment + 1) * SEGMENT_BYTES, this.length);
        const part = piece.subarray(0, segmentEnd - offset);
        cipher ??= createCipheriv('aes-256-gcm', this.#key, this.#nonce(segment));
        yield cipher.update(part);
        piece = piece.subarray(part.length);
        offset += part.length;
        if (offset < segmentEnd) continue;
        cipher.final();
        yield cipher.getAuthTag();
        cipher = undefined;
      }
    }
  }

  /** Yields the bytes from `start` up to `end`, none before its whole segment has been checked. */
  async *open(
    readSealed: (start: number, end: number) => Pieces,
    start: number,
    end: number
  ): AsyncGenerator<Buffer> {
    const sealedOffset = (segment: number): number =>
      Math.min(segment * SEALED_SEGMENT_BYTES, this.sealedLength);
    const endSegment = Math.ceil(end / SEGMENT_BYTES);
    let segment = Math.floor(start / SEGMENT_BYTES);
    let held: Buffer = Buffer.alloc(0);
    for await (const piece of readSealed(sealedOffset(segment), sealedOffset(endSegment))) {
      held = held.length > 0 ? Buffer.concat([held, piece]) : piece;
      for (; segment < endSegment; segment++) {
        const sealedBytes = sealedOffset(segment + 1) - sealedOffset(segment);
        if (held.length < sealedBytes) break;
        const offset = segment * SEGMENT_BYTES;
        const plain = this.#openSegment(segment, held.subarray(0, sealedBytes));
        held = held.subarray(sealedBytes);
        yield plain.subarray(Math.max(start - offset, 0), end - offset);
      }
    }
    if (segment < endSegment) throw new Error('A stored chunk is cut short');
  }

  #openSegment(segment: number, sealed: Buffer): Buffer {
    const decipher = createDecipheriv('aes-256-gcm', this.#key, this.#nonce(segment));
    decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
    const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
    try {
      decipher.final();
    } catch {
      throw new Error('A stored chunk is damaged');
    }
    return plain;
  }

  // A counter is a safe nonce because the key serves one attempt to write one chunk.
  #nonce(segment: number): Buffer {
    const nonce = Buffer.alloc(12);
    nonce.writeUInt32BE(segment, 7);
    nonce[11] = Number(segment === this.#segments - 1);
    return nonce;
  }
}
