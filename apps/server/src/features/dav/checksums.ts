import { ApiError, MiB } from '@docvault/protocol';
import { createHash, type Hash } from 'node:crypto';

import { headerOf, type Method } from './call';
import { DavError } from './refusals';
import { requireItem, type FileItem } from './target';
import { readContent } from '../../content/read';
import type { Context } from '../../platform/context';

/** Past this, only an announced checksum is worked out: MD5 alone would halve an upload's speed. */
const FULLY_SUMMED_BYTES = 64 * MiB;

/**
 * ownCloud's kind, as in `SHA1:f572… MD5:b194…`. rclone announces the first, and compares files by
 * the first with its `nextcloud` vendor, but by the second with `owncloud`.
 */
export class Checksum {
  readonly #announced: { algorithm: string; digest: string } | undefined;
  readonly #hashes = new Map<string, Hash>();
  #bytes = 0;

  constructor(
    header = '',
    private readonly announcedBytes: number
  ) {
    const [, algorithm, digest] = /\b(SHA1|MD5|SHA256):(\w+)/.exec(header.toUpperCase()) ?? [];
    if (algorithm && digest) this.#announced = { algorithm, digest: digest.toLowerCase() };
    for (const name of new Set([algorithm ?? 'SHA1', 'SHA1', 'MD5']))
      this.#hashes.set(name, createHash(name));
  }

  update(piece: Buffer): void {
    this.#bytes += piece.length;
    const isLarge = Math.max(this.#bytes, this.announcedBytes) > FULLY_SUMMED_BYTES;
    for (const [algorithm, hash] of this.#hashes)
      if (isLarge && algorithm !== this.#announced?.algorithm) this.#hashes.delete(algorithm);
      else hash.update(piece);
  }

  /** Refuses bytes other than those that were announced. */
  finish(): string {
    const sums = [...this.#hashes].map(([algorithm, hash]) => {
      const digest = hash.digest('hex');
      if (algorithm === this.#announced?.algorithm && digest !== this.#announced.digest)
        throw new ApiError('invalidRequest', 'OC-Checksum: not that of the bytes that arrived');
      return `${algorithm}:${digest}`;
    });
    return sums.join(' ');
  }
}

async function sha1Of(context: Context, file: FileItem): Promise<string> {
  const known = /SHA1:\w+/.exec(file.checksum ?? '');
  if (known) return known[0];
  const hash = createHash('sha1');
  for await (const piece of readContent(context, file.row)) hash.update(piece as Buffer);
  return `SHA1:${hash.digest('hex')}`;
}

/** Nextcloud's way to ask for a checksum, which rclone uses after it has set a time. */
export const patch: Method = async (context, call) => {
  const item = requireItem(call.target);
  if (item.type !== 'file' || headerOf(call, 'x-recalculate-hash') !== 'sha1')
    throw new DavError(405, 'A file cannot be changed in part');
  await call.holds.take('downloads');
  const checksum = await sha1Of(context, item);
  return call.reply.code(204).header('oc-checksum', checksum).send();
};
