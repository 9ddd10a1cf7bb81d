import { limits, MiB } from '@docvault/protocol';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';

// Bare descriptors: a FileHandle takes a trip to the thread pool even to close, and the trips
// cost a small file more than the disk does.
const [open, writeFile, fsync] = [promisify(fs.open), promisify(fs.writeFile), promisify(fs.fsync)];
const { O_WRONLY, O_CREAT, O_EXCL, O_DSYNC } = fs.constants;
const OWNER_ONLY = 0o600;

// A file's chunks are taken in one after another, to be hashed. With room for a whole chunk, one
// is still being written while the next comes in. Only a few get that room, to bound the memory.
const ROOMY_STREAMS = 4;
let openStreams = 0;

/** A new name survives a power cut only once the folder that holds it is synced. */
export async function syncFolder(folder: string): Promise<void> {
  const descriptor = fs.openSync(folder, 'r');
  await fsync(descriptor).finally(() => fs.closeSync(descriptor));
}

/** Makes a new file, whose name and bytes are on disk when this resolves. */
export async function writeDurably(file: string, bytes: Buffer): Promise<void> {
  const descriptor = await open(file, O_WRONLY | O_CREAT | O_EXCL | O_DSYNC, OWNER_ONLY);
  await Promise.all([
    writeFile(descriptor, bytes).finally(() => fs.closeSync(descriptor)),
    syncFolder(path.dirname(file)),
  ]);
}

/** The same, for bytes that are too many to hold. */
export async function streamDurably(file: string, pieces: AsyncIterable<Buffer>): Promise<void> {
  const highWaterMark = ++openStreams <= ROOMY_STREAMS ? limits.chunkBytes : MiB;
  const options = { flags: 'wx', mode: OWNER_ONLY, flush: true, highWaterMark };
  await pipeline(pieces, fs.createWriteStream(file, options)).finally(() => openStreams--);
  await syncFolder(path.dirname(file));
}
