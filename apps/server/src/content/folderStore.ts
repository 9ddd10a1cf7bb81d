import { MiB } from '@docvault/protocol';
import { LRUCache } from 'lru-cache';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { joined, SEALED_SEGMENT_BYTES } from './chunkCipher';
import type { ChunkAddress, ChunkStore } from './chunkStore';
import { streamDurably, syncFolder, writeDurably } from './durableFiles';
import { batches } from '../platform/database/batches';

// Whole segments, so that none has to be pieced together.
const READ_BYTES = 16 * SEALED_SEGMENT_BYTES;
const HELD_BYTES = MiB / 2;

/** Chunks as files: `<root>/<ownerId>/<chunkId>`. */
export class FolderStore implements ChunkStore {
  readonly #durableFolders = new LRUCache<string, true>({ max: 10_000 });

  constructor(private readonly root: string) {}

  async write(address: ChunkAddress, pieces: AsyncIterable<Buffer>, length: number): Promise<void> {
    await this.#makeFolder(address.ownerId);
    const file = this.#fileOf(address);
    await (length > HELD_BYTES
      ? streamDurably(file, pieces)
      : writeDurably(file, await joined(pieces)));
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

  async #makeFolder(ownerId: string): Promise<void> {
    if (this.#durableFolders.get(ownerId)) return;
    await mkdir(path.join(this.root, ownerId), { recursive: true, mode: 0o700 });
    await Promise.all([this.root, path.dirname(this.root)].map(syncFolder));
    this.#durableFolders.set(ownerId, true);
  }
}
