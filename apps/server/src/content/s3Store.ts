import { Failure, KiB } from '@docvault/protocol';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import pRetry from 'p-retry';

import type { ChunkAddress, ChunkStore } from './chunkStore';
import type { S3Settings } from '../platform/basics/settings';

interface BucketPage {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

const RETRIES = 4;
const FIRST_PAUSE_MS = 100;
const PIECE_BYTES = 256 * KiB;

const isPassing = (error: Error): boolean =>
  !(error instanceof Refusal) || error.status >= 500 || error.status === 429;

// A read stream that is abandoned halfway would close the file for the next try.
async function* piecesOf(file: FileHandle, length: number): AsyncGenerator<Buffer> {
  for (let position = 0; position < length; position += PIECE_BYTES) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(PIECE_BYTES), position });
    yield buffer.subarray(0, bytesRead);
  }
}

class Refusal extends Error {
  readonly status: number;

  constructor({ status, headers }: Response, xml: string) {
    const code = /<Code>(\w+)<\/Code>/.exec(xml)?.[1] ?? '';
    const region = headers.get('x-amz-bucket-region') ?? /<Region>([\w-]+)</.exec(xml)?.[1];
    super(`The S3 store answered ${status} ${code}${region ? ` (its region is ${region})` : ''}`);
    this.status = status;
  }
}

/** Sends a request again after a broken connection, a 5xx or a 429. */
function accepted(send: () => Promise<Response>, ...harmless: number[]): Promise<Response> {
  async function attempt(): Promise<Response> {
    const response = await send();
    if (response.ok || harmless.includes(response.status)) return response;
    throw new Refusal(response, await response.text());
  }
  return pRetry(attempt, { retries: RETRIES, minTimeout: FIRST_PAUSE_MS, shouldRetry: isPassing });
}

/** Chunks as objects of an S3-compatible bucket: `<ownerId>/<chunkId>`. */
export class S3Store implements ChunkStore {
  readonly #client: AwsClient;
  readonly #bucketUrl: string;
  readonly #xml = new XMLParser({ parseTagValue: false, isArray: (tag) => tag === 'Contents' });

  constructor(
    { endpoint, bucket, ...credentials }: S3Settings,
    private readonly scratchFolder: string
  ) {
    // Its own retries do not cover a broken connection.
    this.#client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
    this.#bucketUrl = `${endpoint.replace(/\/+$/, '')}/${bucket}`;
  }

  /** Lists and deletes under an owner who does not exist, so it works on a full bucket too. */
  async requireUsable(): Promise<void> {
    const ownerId = randomUUID();
    try {
      await this.removeOwner(ownerId);
      await this.remove({ ownerId, id: ownerId });
    } catch (error) {
      const { message, cause } = error as Error;
      throw new Failure(
        'badSettings',
        `${this.#bucketUrl} cannot be used. Check the DOCVAULT_S3_* settings.\n${cause ?? message}`
      );
    }
  }

  /** By way of a scratch file, since any S3 store may ask for a write to be sent again. */
  async write(address: ChunkAddress, bytes: Buffer | AsyncIterable<Buffer>): Promise<void> {
    const name = path.join(this.scratchFolder, `sending-${randomUUID()}`);
    const scratch = await open(name, 'wx+', 0o600);
    try {
      // Without a name, it is gone even if the server is killed.
      await rm(name);
      await writeFile(scratch, bytes);
      const { size } = await scratch.stat();
      const response = await accepted(() => this.#put(address, scratch, size));
      await response.arrayBuffer();
    } finally {
      await scratch.close();
    }
  }

  /** A store may drop a connection that is read slowly, so a read goes on from where it was cut. */
  async *read(address: ChunkAddress, start: number, end: number): AsyncIterable<Buffer> {
    const headers = { range: `bytes=${start}-${end - 1}` };
    const { body } = await accepted(() => this.#client.fetch(this.#urlOf(address), { headers }));
    let reached = start;
    try {
      for await (const piece of body as AsyncIterable<Uint8Array>) {
        reached += piece.length;
        yield Buffer.from(piece.buffer, piece.byteOffset, piece.length);
      }
    } catch (error) {
      if (reached === start) throw error;
      if (reached < end) yield* this.read(address, reached, end);
    }
  }

  async remove(address: ChunkAddress): Promise<void> {
    const url = this.#urlOf(address);
    const response = await accepted(() => this.#client.fetch(url, { method: 'DELETE' }), 404);
    await response.arrayBuffer();
  }

  async *list(ownerId: string): AsyncIterable<string[]> {
    const prefix = `${ownerId}/`;
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const response = await accepted(() => this.#client.fetch(`${this.#bucketUrl}?${query}`));
      const { Contents = [], NextContinuationToken } = (
        this.#xml.parse(await response.text()) as BucketPage
      ).ListBucketResult;
      yield Contents.map(({ Key }) => Key.slice(prefix.length));
      if (!NextContinuationToken) return;
      query.set('continuation-token', NextContinuationToken);
    }
  }

  async removeOwner(ownerId: string): Promise<void> {
    for await (const ids of this.list(ownerId))
      for (const id of ids) await this.remove({ ownerId, id });
  }

  async #put(address: ChunkAddress, file: FileHandle, length: number): Promise<Response> {
    const { url, headers } = await this.#client.sign(this.#urlOf(address), { method: 'PUT' });
    return fetch(url, {
      method: 'PUT',
      headers: [...headers, ['content-length', String(length)]],
      body: piecesOf(file, length),
      duplex: 'half',
      // Otherwise fetch keeps a copy of the whole body, in case it is redirected.
      redirect: 'error',
      window: null,
    });
  }

  #urlOf({ ownerId, id }: ChunkAddress): string {
    return `${this.#bucketUrl}/${ownerId}/${id}`;
  }
}
