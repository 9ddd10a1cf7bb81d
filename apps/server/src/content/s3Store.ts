import { KiB } from '@docvault/protocol';
import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import { randomUUID } from 'node:crypto';
import { open, rm, writeFile, type FileHandle } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import type { ChunkAddress, ChunkStore } from './chunkStore';
import type { S3Settings } from '../platform/basics/settings';

interface BucketPage {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
}

const RETRIES = 3;
const FIRST_PAUSE_MS = 50;
const PIECE_BYTES = 256 * KiB;

const isPassing = ({ status }: Response): boolean => status >= 500 || status === 429;

// A read stream that is abandoned halfway would close the file for the next try.
async function* piecesOf(file: FileHandle, length: number): AsyncGenerator<Buffer> {
  for (let position = 0; position < length; position += PIECE_BYTES) {
    const { buffer, bytesRead } = await file.read({ buffer: Buffer.alloc(PIECE_BYTES), position });
    yield buffer.subarray(0, bytesRead);
  }
}

async function refusal(response: Response): Promise<Error> {
  const code = /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1] ?? '';
  return new Error(`The S3 store answered ${response.status} ${code}`);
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
    this.#client = new AwsClient({ ...credentials, service: 's3', retries: RETRIES });
    this.#bucketUrl = `${endpoint.replace(/\/+$/, '')}/${bucket}`;
  }

  /** By way of a scratch file, since any S3 store may ask for a write to be sent again. */
  async write(address: ChunkAddress, pieces: AsyncIterable<Buffer>, length: number): Promise<void> {
    const name = path.join(this.scratchFolder, `sending-${randomUUID()}`);
    const scratch = await open(name, 'wx+', 0o600);
    try {
      // Without a name, it is gone even if the server is killed.
      await rm(name);
      await writeFile(scratch, pieces);
      let response = await this.#put(address, scratch, length);
      for (let retry = 0; retry < RETRIES && isPassing(response); retry++) {
        await response.arrayBuffer();
        await setTimeout(FIRST_PAUSE_MS * 2 ** retry);
        response = await this.#put(address, scratch, length);
      }
      if (!response.ok) throw await refusal(response);
      await response.arrayBuffer();
    } finally {
      await scratch.close();
    }
  }

  async *read(address: ChunkAddress, start: number, end: number): AsyncIterable<Buffer> {
    const response = await this.#client.fetch(this.#urlOf(address), {
      headers: { range: `bytes=${start}-${end - 1}` },
    });
    if (!response.ok || !response.body) throw await refusal(response);
    for await (const piece of response.body as AsyncIterable<Uint8Array>)
      yield Buffer.from(piece.buffer, piece.byteOffset, piece.length);
  }

  async remove(address: ChunkAddress): Promise<void> {
    const response = await this.#client.fetch(this.#urlOf(address), { method: 'DELETE' });
    if (!response.ok && response.status !== 404) throw await refusal(response);
    await response.arrayBuffer();
  }

  async *list(ownerId: string): AsyncIterable<string[]> {
    const prefix = `${ownerId}/`;
    const query = new URLSearchParams({ 'list-type': '2', prefix });
    for (;;) {
      const response = await this.#client.fetch(`${this.#bucketUrl}?${query}`);
      if (!response.ok) throw await refusal(response);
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
