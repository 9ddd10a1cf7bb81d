/** Where a chunk's object lives. */
export interface ChunkAddress {
  ownerId: string;
  id: string;
}

/** Keeps immutable objects of encrypted bytes. It knows nothing of files or keys. */
export interface ChunkStore {
  /** Set, until a restart, once this node's own disk has failed. */
  readonly fault?: Error;
  /** Resolves only once all the bytes would survive a power cut. */
  write(address: ChunkAddress, bytes: Buffer | AsyncIterable<Buffer>): Promise<void>;
  /** The bytes from `start` up to, and not including, `end`. */
  read(address: ChunkAddress, start: number, end: number): AsyncIterable<Buffer>;
  /** An object that is not there is no error. */
  remove(address: ChunkAddress): Promise<void>;
  /** The ids of an owner's objects, a page at a time. */
  list(ownerId: string): AsyncIterable<string[]>;
  removeOwner(ownerId: string): Promise<void>;
}

declare module '../platform/context' {
  interface Context {
    chunks: ChunkStore;
  }
}
