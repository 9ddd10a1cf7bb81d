import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';

import type { Entry } from './zip';
import type { Exchange } from '../router';

/** Streams a ZIP, so it takes no room on the server. It counts against `userId`, even by ticket. */
export async function sendArchive(
  { reply, holds }: Exchange,
  userId: string,
  name: string,
  entries: AsyncIterable<Entry>
): Promise<FastifyReply> {
  await holds.take('archives', { who: userId });
  const { zipOf } = await import('./zip');
  const fallback = name.replace(/[^ -~]/gu, '_');
  return reply
    .type('application/zip')
    .header('content-disposition', contentDisposition(name, { fallback }))
    .send(zipOf(entries, (err) => reply.log.error({ err }, 'An archive is not whole')));
}
