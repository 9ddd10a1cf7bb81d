import { Failure, hasCode, previewsApi, type PreviewQuery } from '@docvault/protocol';
import { toBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import { Semaphore } from 'async-mutex';
import QuickLRU from 'quick-lru';
import { z } from 'zod';

import type { CallOptions } from '../../api/transport';
import type { Account } from '../../session/account';

const AT_ONCE = 4;
/** Each cache holds up to twice as many. */
const REMEMBERED = { small: 300, large: 8, counts: 100 };

/** A content of the file `versionOf`, or else of the file `id`. */
export interface Content {
  id: string;
  sha256: string;
  versionOf?: string;
}

/** The server's pictures of files. They stay in memory only, so none outlives the sign-in. */
export interface Previews {
  draw(file: Content, query: PreviewQuery): Promise<Uint8Array>;
  /** An address to show. If it is `unwanted` before its turn comes, nothing is fetched. */
  picture(file: Content, query: PreviewQuery, unwanted?: AbortSignal): Promise<string>;
  /** The same, if it needs no waiting. */
  atHand(file: Content, query: PreviewQuery): string | undefined;
  pages(file: Content): Promise<number>;
}

/** These bytes will never have a preview. */
export const isUndrawable = (error: unknown): error is Failure =>
  hasCode(error, 'noPreview', 'damagedFile', 'needsPassword', 'tooLarge');

const asBytes = { ...previewsApi.get, reply: z.instanceof(Uint8Array) };
const binary: CallOptions = {
  responseType: 'arraybuffer',
  transformResponse(body: ArrayBuffer, headers): unknown {
    const [bytes, type] = [new Uint8Array(body), String(headers['content-type'])];
    if (type.startsWith('image/')) return bytes;
    return type.includes('json') ? JSON.parse(utf8toString(bytes)) : undefined;
  },
};

const keyOf = ({ id, sha256 }: Content, page = 1): string => `${sha256 || id}/${page}`;

export function createPreviews({ api }: Account): Previews {
  const turns = new Semaphore(AT_ONCE);
  const counts = new QuickLRU<string, number>({ maxSize: REMEMBERED.counts });
  const pictures = {
    small: new QuickLRU<string, string | Failure>({ maxSize: REMEMBERED.small }),
    large: new QuickLRU<string, string | Failure>({ maxSize: REMEMBERED.large }),
  };

  const draw: Previews['draw'] = ({ id, versionOf = id, sha256 }, query) =>
    api.call(asBytes, { params: { id: versionOf }, query: { ...query, sha256 } }, binary);

  async function load(file: Content, query: PreviewQuery): Promise<string | Failure> {
    const outcome = await draw(file, query).then(
      (bytes) => `data:image/jpeg;base64,${toBase64(bytes)}`,
      (error: unknown) => (isUndrawable(error) ? error : Promise.reject(error))
    );
    pictures[query.size].set(keyOf(file, query.page), outcome);
    return outcome;
  }

  const known = (file: Content, { size, page }: PreviewQuery): string | Failure | undefined =>
    pictures[size].get(keyOf(file, page));

  return {
    draw,
    atHand(file, query) {
      const outcome = known(file, query);
      return typeof outcome === 'string' ? outcome : undefined;
    },
    async picture(file, query, unwanted) {
      const inTurn = async (): Promise<string | Failure> =>
        known(file, query) ?? (unwanted?.aborted ? new Failure('cancelled') : load(file, query));
      // The page that the user is looking at goes before the thumbnails behind it.
      const priority = Number(query.size === 'large');
      const outcome = known(file, query) ?? (await turns.runExclusive(inTurn, 1, priority));
      return typeof outcome === 'string' ? outcome : Promise.reject(outcome);
    },
    async pages(file) {
      const { id, versionOf = id, sha256 } = file;
      const pages =
        counts.get(keyOf(file)) ??
        (await api.call(previewsApi.pages, { params: { id: versionOf }, query: { sha256 } })).pages;
      counts.set(keyOf(file), pages);
      return pages;
    },
  };
}
