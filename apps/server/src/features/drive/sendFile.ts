import { ApiError } from '@docvault/protocol';
import contentDisposition from 'content-disposition';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';
import parseRange from 'range-parser';

import type { FileDetails } from './present';
import { readContent, type ByteRange, type ContentRef } from '../../content/read';
import type { Context } from '../../platform/context';

// Content shares an origin with the web app, so only types that cannot hold a page are shown.
const SHOWN_INLINE =
  /^(image\/(png|jpeg|gif|webp|avif|bmp|heic|heif)|(video|audio)\/[\w.-]+|application\/pdf|text\/plain)$/;
const SANDBOX =
  "sandbox; default-src 'none'; img-src 'self'; media-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'";

export type Download = ContentRef & FileDetails;

export function namesTag(header: string, etag: string): boolean {
  return header.split(',').some((tag) => ['*', etag, `W/${etag}`].includes(tag.trim()));
}

/** Undefined means the whole file, which HTTP allows in answer to a malformed or multiple range. */
function askedRange(
  { headers: { range, 'if-range': ifRange } }: FastifyRequest,
  sizeBytes: number,
  etag: string
): ByteRange | 'unsatisfiable' | undefined {
  if (!range || !/^bytes=(\d+-\d*|-\d+)$/.test(range) || (ifRange ?? etag) !== etag)
    return undefined;
  // The parser refuses a suffix longer than the file, where HTTP asks for all of it.
  if (Number(range.split('=-')[1]) > sizeBytes) return undefined;
  const ranges = parseRange(sizeBytes, range);
  return typeof ranges === 'number' ? 'unsatisfiable' : ranges[0];
}

/** Answers a request for a file's bytes, once the caller's access has been checked. */
export async function sendContent(
  context: Context,
  request: FastifyRequest,
  reply: FastifyReply,
  file: Download,
  { download = false } = {}
): Promise<FastifyReply> {
  const { name, mime, sha256, sizeBytes } = file;
  const { 'if-match': wanted = '*', 'if-none-match': cached = '' } = request.headers;
  const etag = `"${sha256}"`;
  reply.headers({ etag, 'accept-ranges': 'bytes', 'content-security-policy': SANDBOX });
  if (!namesTag(wanted, etag)) throw new ApiError('contentChanged', 'The file has other bytes now');
  if (namesTag(cached, etag)) return reply.code(304).send();

  const range = askedRange(request, sizeBytes, etag);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new ApiError('invalidRange', 'The range is outside the file');
  }
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${sizeBytes}`);
  reply.headers({
    'content-type': mime === 'text/plain' ? 'text/plain; charset=utf-8' : mime,
    'content-length': range ? range.end - range.start + 1 : sizeBytes,
    'content-disposition': contentDisposition(name, {
      type: !download && SHOWN_INLINE.test(mime) ? 'inline' : 'attachment',
      // Clients disagree on what a header's bytes beyond ASCII mean.
      fallback: name.replace(/[^ -~]/gu, '_'),
    }),
  });
  return reply.send(
    request.method === 'HEAD' ? Readable.from([]) : readContent(context, file, range)
  );
}
