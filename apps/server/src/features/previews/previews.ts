import { ApiError, type ErrorCode, type PreviewQuery } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';

import { findPreview, keepPreview, type Preview, type Source } from './stored';
import { joined } from '../../content/pieces';
import { readContent } from '../../content/read';
import type { Context } from '../../platform/context';
import type { Exchange } from '../../platform/router';
import { LARGEST_READ } from '../../reading/basics/limits';
import { Unreadable, type Problem } from '../../reading/basics/unreadable';
import { formatOfContent } from '../readings/examine';

const REFUSALS: Record<Problem, [ErrorCode, string]> = {
  unsupported: ['noPreview', 'Only pictures, PDFs and e-invoices have a preview'],
  damaged: ['damagedFile', 'The file is damaged, so it has no preview'],
  needsPassword: ['needsPassword', 'The PDF needs a password, so it has no preview'],
  tooLarge: ['tooLarge', 'The file is too large for a preview'],
  noSuchPage: ['notFound', 'The file has no such page'],
};

async function draw(
  context: Context,
  source: Source,
  { size, page }: PreviewQuery
): Promise<Preview> {
  const bytes = await joined(readContent(context, source));
  return context.readers.run('preview', { bytes, size, page }).catch((error: unknown) => {
    throw error instanceof Unreadable ? new ApiError(...REFUSALS[error.problem]) : error;
  });
}

/** The caller has checked access. */
export async function previewOf(
  context: Context,
  { holds }: Exchange,
  source: Source,
  query: PreviewQuery
): Promise<Preview> {
  const stored = await findPreview(context, source, query);
  if (stored) return stored;
  if (!(await formatOfContent(context, source))) throw new ApiError(...REFUSALS.unsupported);
  if (source.sizeBytes > LARGEST_READ) throw new ApiError(...REFUSALS.tooLarge);
  // Counted against the owner, since a ticket or a link says nothing of who asks.
  await holds.take('readings', { who: source.ownerId });
  const preview = await draw(context, source, query);
  await keepPreview(context, source, query, preview);
  return preview;
}

export async function sendPreview(
  context: Context,
  call: Exchange & { query: PreviewQuery },
  source: Source
): Promise<FastifyReply> {
  const { bytes, mime } = await previewOf(context, call, source, call.query);
  return call.reply.type(mime).send(bytes);
}
