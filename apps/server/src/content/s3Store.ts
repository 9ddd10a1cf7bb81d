import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';

import type { ChunkAddress, ChunkStore } from './chunkStore';
import type { S3Settings } from '../settings';

interface Listing {
  ListBucketResult: { Contents?: { Key: string }[]; NextContinuationToken?: string };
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

  constructor({ endpoint, bucket, ...credentials }: S3Settings) {
    this.#client = new AwsClient({ ...credentials, service: 's3', retries: 3 });
    this.#bucketUrl = `${endpoint.replace(/\/+$/, '')}/${bucket}`;
  }

  async write(address: ChunkAddress, pieces: AsyncIterable<Buffer>, length: number): Promise<void> {
    const { url, headers } = await this.#client.sign(this.#urlOf(address), { method: 'PUT' });
    const response = await fetch(url, {
      method: 'PUT',
      headers: [...headers, ['content-length', String(length)]],
      body: pieces,
      duplex: 'half',
      // Otherwise fetch keeps a copy of the whole body, in case it is redirected.
      redirect: 'error',
      window: null,
    }).catch((error: Error) => {
      // What `pieces` threw, such as a wrong length, comes wrapped.
      throw error.cause ?? error;
    });
    if (!response.ok) throw await refusal(response);
    await response.arrayBuffer();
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
        this.#xml.parse(await response.text()) as Listing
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

  #urlOf({ ownerId, id }: ChunkAddress): string {
    return `${this.#bucketUrl}/${ownerId}/${id}`;
  }
}
