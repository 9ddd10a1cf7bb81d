import { KiB, MiB } from '@docvault/protocol';
import { pipeline, Readable, Transform } from 'node:stream';
import { promisify } from 'node:util';
import ZipStream from 'zip-stream';

import { MISSING_LIST } from './entryPaths';

/** With neither text nor bytes, a folder. */
export interface Entry {
  name: string;
  text?: Iterable<string>;
  /** Stored as they are: photos, videos and PDFs are compressed already. */
  bytes?: Readable;
  /** Called if the bytes cannot be read, before the next entry is asked for. */
  onMissing?: () => void;
  date?: string;
}

type Pieces = Iterable<string> | AsyncIterable<Buffer>;

const WHY_MISSING =
  'These files are not in the archive: they were deleted meanwhile, or the server could not read them.\r\n' +
  'Ces fichiers ne sont pas dans l’archive : ils ont été supprimés entre-temps, ou le serveur n’a pas pu les lire.\r\n\r\n';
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

class Zip extends ZipStream {
  declare private readonly _entries: unknown[];

  /** Its bytes have been sent, but what the index does not list is not extracted. */
  disownLastEntry(): void {
    this._entries.pop();
  }
}

/**
 * A ZIP that asks for each entry only when it gets to it. Bytes that cannot be read are left out and
 * named in a last entry. Any other fault breaks the stream.
 */
export function zipOf(entries: AsyncIterable<Entry>, report: (fault: unknown) => void): Readable {
  const zip = new Zip();
  const output = pipeline(zip, inBlocks(), () => undefined);
  const append = promisify(zip.entry.bind(zip));
  const missing: string[] = [];
  let reading: Readable | undefined;
  output.on('close', () => reading?.destroy());

  function add({ name, date, text }: Entry, pieces: Pieces | undefined = text): Promise<unknown> {
    const source = pieces && Readable.from(pieces, { objectMode: false });
    return append(source, { name, date, store: !text, ...(source ? FILE : FOLDER) });
  }

  async function addBytes(entry: Entry, bytes: Readable): Promise<void> {
    const pieces: AsyncIterator<Buffer> = bytes[Symbol.asyncIterator]();
    let isWhole = true;
    function miss(fault: unknown): undefined {
      isWhole = false;
      missing.push(`${entry.name}\r\n`);
      entry.onMissing?.();
      if (!output.destroyed) report(fault);
    }
    const next = (): Promise<Buffer | undefined> => pieces.next().then(({ value }) => value, miss);
    async function* from(piece: Buffer | undefined): AsyncGenerator<Buffer> {
      for (; piece; piece = await next()) yield piece;
    }
    const first = await next();
    if (!isWhole) return;
    await add(entry, from(first));
    if (!isWhole) zip.disownLastEntry();
  }

  async function fill(): Promise<void> {
    for await (const entry of entries) {
      if (output.destroyed) return;
      reading = entry.bytes;
      await (reading ? addBytes(entry, reading) : add(entry));
    }
    if (missing.length > 0) await add({ name: MISSING_LIST, text: [WHY_MISSING, ...missing] });
    zip.finalize();
  }
  fill().catch((error: Error) => {
    report(error);
    output.destroy(error);
  });
  return output;
}
