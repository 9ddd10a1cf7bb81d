import { KiB, MiB } from '@docvault/protocol';
import { pipeline, Readable, Transform } from 'node:stream';
import { promisify } from 'node:util';
import ZipStream from 'zip-stream';

/** With neither text nor bytes, a folder. */
export interface Entry {
  name: string;
  text?: Iterable<string>;
  /** Stored as they are: photos, videos and PDFs are compressed already. */
  bytes?: Readable;
  date?: string;
}

const BLOCK_BYTES = 64 * KiB;
// Without a mode, `unzip` takes the names for MS-DOS ones and garbles their accents.
const FILE = { type: 'file', mode: 0o600 } as const;
const FOLDER = { type: 'directory', mode: 0o700 } as const;

/**
 * The archive's index is written in one go, two or four bytes at a time. Left in such pieces, it
 * would take many times its size in memory, so there must be room here for all of it.
 */
function inBlocks(): Transform {
  let pieces: Buffer[] = [];
  let length = 0;
  function block(): Buffer {
    const whole = Buffer.concat(pieces);
    [pieces, length] = [[], 0];
    return whole;
  }
  return new Transform({
    readableHighWaterMark: 16 * MiB,
    transform(piece: Buffer, _encoding, done) {
      pieces.push(piece);
      length += piece.length;
      done(null, length < BLOCK_BYTES ? undefined : block());
    },
    flush: (done) => done(null, block()),
  });
}

/** A ZIP that asks for each entry only when it gets to it. A fault breaks the stream. */
export function zipOf(entries: AsyncIterable<Entry>): Readable {
  const zip = new ZipStream();
  const output = pipeline(zip, inBlocks(), () => undefined);
  const add = promisify(zip.entry.bind(zip));
  let reading: Readable | undefined;
  output.on('close', () => reading?.destroy());

  async function fill(): Promise<void> {
    for await (const { name, text, bytes, date } of entries) {
      if (output.destroyed) return;
      reading = text ? Readable.from(text, { objectMode: false }) : bytes;
      await add(reading, { name, date, store: !text, ...(reading ? FILE : FOLDER) });
    }
    zip.finalize();
  }
  fill().catch((error: Error) => output.destroy(error));
  return output;
}
