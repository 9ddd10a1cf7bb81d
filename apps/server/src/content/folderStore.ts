import { MiB } from '@docvault/protocol';
import { LRUCache } from 'lru-cache';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { SEALED_SEGMENT_BYTES } from './chunkCipher';
import type { ChunkAddress, ChunkStore } from './chunkStore';
import { batches } from '../database/batches';

// Whole segments, so that none has to be pieced together.
const READ_BYTES = 16 * SEALED_SEGMENT_BYTES;

/** A new name survives a power cut only once the folder that holds it is synced. */
export async function syncFolder(folder: string): Promise<void> {
  const handle = await open(folder, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Chunks as files: `<root>/<ownerId>/<chunkId>`. */
export class FolderStore implements ChunkStore {
  readonly #durableFolders = new LRUCache<string, true>({ max: 10_000 });

  constructor(private readonly root: string) {}

  async write(address: ChunkAddress, pieces: AsyncIterable<Buffer>): Promise<void> {
    const folder = await this.#makeFolder(address.ownerId);
    const options = { flags: 'wx', mode: 0o600, flush: true, highWaterMark: MiB };
    await pipeline(pieces, createWriteStream(this.#fileOf(address), options));
    await syncFolder(folder);
  }

  read(address: ChunkAddress, start: number, end: number): AsyncIterable<Buffer> {
    return createReadStream(this.#fileOf(address), {
      start,
      end: end - 1,
      highWaterMark: READ_BYTES,
    });
  }

  remove(address: ChunkAddress): Promise<void> {
    return rm(this.#fileOf(address), { force: true });
  }

  async *list(ownerId: string): AsyncIterable<string[]> {
    const folder = path.join(this.root, ownerId);
    if (existsSync(folder)) yield* batches(await readdir(folder));
  }

  async removeOwner(ownerId: string): Promise<void> {
    this.#durableFolders.delete(ownerId);
    await rm(path.join(this.root, ownerId), { recursive: true, force: true });
  }

  #fileOf({ ownerId, id }: ChunkAddress): string {
    return path.join(this.root, ownerId, id);
  }

  async #makeFolder(ownerId: string): Promise<string> {
    const folder = path.join(this.root, ownerId);
    if (!this.#durableFolders.get(ownerId)) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await Promise.all([this.root, path.dirname(this.root)].map(syncFolder));
      this.#durableFolders.set(ownerId, true);
    }
    return folder;
  }
}
