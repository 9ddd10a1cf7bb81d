import { MiB } from '@docvault/protocol';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

// Bare descriptors: a FileHandle takes a trip to the thread pool even to close, and the trips
// cost a small file more than the disk does.
const fsync = (descriptor: number): Promise<void> => promisify(fs.fsync)(descriptor);
const { O_WRONLY, O_CREAT, O_EXCL, O_DSYNC } = fs.constants;
const OWNER_ONLY = 0o600;

/** A new name survives a power cut only once the folder that holds it is synced. */
export async function syncFolder(folder: string): Promise<void> {
  // Windows refuses to sync a folder. There, syncing a file saves its name too.
  if (process.platform === 'win32') return;
  const descriptor = fs.openSync(folder, 'r');
  await fsync(descriptor).finally(() => fs.closeSync(descriptor));
}

/** Makes a new file, whose name and bytes are on disk when this resolves. */
export async function writeDurably(file: string, bytes: Buffer): Promise<void> {
  // O_DSYNC saves a trip, but Windows has none, and on macOS it stops at the drive's cache.
  const syncOnWrite = process.platform === 'linux' ? O_DSYNC : 0;
  const flags = O_WRONLY | O_CREAT | O_EXCL | syncOnWrite;
  const descriptor = await promisify(fs.open)(file, flags, OWNER_ONLY);
  await Promise.all([
    promisify(fs.writeFile)(descriptor, bytes)
      .then(() => (syncOnWrite ? undefined : fsync(descriptor)))
      .finally(() => fs.closeSync(descriptor)),
    syncFolder(path.dirname(file)),
  ]);
}

/** The same, for bytes that are too many to hold. */
export async function streamDurably(file: string, pieces: AsyncIterable<Buffer>): Promise<void> {
  const options = { flags: 'wx', mode: OWNER_ONLY, flush: true, highWaterMark: MiB };
  await pipeline(pieces, fs.createWriteStream(file, options));
  await syncFolder(path.dirname(file));
}
