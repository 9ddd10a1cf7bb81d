export type Pieces = AsyncIterable<Buffer> | Iterable<Buffer>;

export interface Run {
  parts: Buffer[];
  isLast: boolean;
}

// `buffer` of node:stream/consumers goes through a Blob, which copies twice.
export async function joined(pieces: Pieces): Promise<Buffer> {
  const all: Buffer[] = [];
  for await (const piece of pieces) all.push(piece);
  return Buffer.concat(all);
}

/** One buffer if there are no more than `most` bytes, and otherwise all the pieces, as they come. */
export async function joinedIfShort(
  pieces: AsyncGenerator<Buffer>,
  most: number
): Promise<Buffer | AsyncIterable<Buffer>> {
  const first: Buffer[] = [];
  for (let length = 0; length <= most;) {
    const next = await pieces.next();
    if (next.done) return Buffer.concat(first);
    first.push(next.value);
    length += next.value.length;
  }
  return (async function* () {
    yield* first.splice(0);
    yield* pieces;
  })();
}

/** Regroups bytes, uncopied, in runs of `length`. The last may be shorter, and is empty if all is. */
export async function* inRuns(pieces: Pieces, length: number): AsyncGenerator<Run> {
  let parts: Buffer[] = [];
  let room = length;
  for await (let piece of pieces) {
    while (piece.length > room) {
      if (room > 0) parts.push(piece.subarray(0, room));
      yield { parts, isLast: false };
      [piece, parts, room] = [piece.subarray(room), [], length];
    }
    parts.push(piece);
    room -= piece.length;
  }
  yield { parts, isLast: true };
}
