import { LRUCache } from 'lru-cache';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { SEALED_SEGMENT_BYTES } from './chunkCipher';
import type { ChunkAddress, ChunkStore } from './chunkStore';
import { streamDurably, syncFolder, writeDurably } from './durableFiles';
import { batches } from '../platform/database/batches';

// Whole segments, so that none has to be pieced together.
const LONG_READ = 8 * SEALED_SEGMENT_BYTES;
const SHORT_READ = SEALED_SEGMENT_BYTES;
/** Long reads are faster, but a download that stalls keeps four in memory. */
const LONG_READERS = 16;
const DISK_FAULTS: unknown[] = ['EIO', 'EROFS'];

/** Chunks as files: `<root>/<ownerId>/<chunkId>`. */
export class FolderStore implements ChunkStore {
  readonly #durableFolders = new LRUCache<string, true>({ max: 10_000 });
  #readers = 0;
  fault: Error | undefined;

  constructor(private readonly root: string) {}

  async write(address: ChunkAddress, bytes: Buffer | AsyncIterable<Buffer>): Promise<void> {
    const file = this.#fileOf(address);
    try {
      await this.#makeFolder(address.ownerId);
      await (Buffer.isBuffer(bytes) ? writeDurably(file, bytes) : streamDurably(file, bytes));
    } catch (error) {
      if (error instanceof Error && 'code' in error && DISK_FAULTS.includes(error.code))
        this.fault = error;
      throw error;
    }
  }

  read(address: ChunkAddress, start: number, end: number): AsyncIterable<Buffer> {
    return createReadStream(this.#fileOf(address), {
      start,
      end: end - 1,
      highWaterMark: ++this.#readers <= LONG_READERS ? LONG_READ : SHORT_READ,
    }).on('close', () => this.#readers--);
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

  async #makeFolder(ownerId: string): Promise<void> {
    if (this.#durableFolders.get(ownerId)) return;
    await mkdir(path.join(this.root, ownerId), { recursive: true, mode: 0o700 });
    await Promise.all([this.root, path.dirname(this.root)].map(syncFolder));
    this.#durableFolders.set(ownerId, true);
  }
}
