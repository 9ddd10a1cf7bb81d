import { MINUTE } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';

import { exportEntries } from './exportEntries';
import type { Context } from '../../platform/context';
import { callerOf } from '../auth/sessions';

const TICKET_LIFETIME = 5 * MINUTE;

/** Streams the archive, so it takes no room on the server and works at full quota. */
export async function sendExport(
  context: Context,
  userId: string,
  reply: FastifyReply
): Promise<FastifyReply> {
  const { zipOf } = await import('./zip');
  const archive = zipOf(exportEntries(context, userId));
  archive.on('error', (error) => context.log.error({ err: error }, 'An export failed'));
  const day = new Date(context.clock.now()).toISOString().slice(0, 10);
  return reply
    .type('application/zip')
    .header('content-disposition', `attachment; filename="document-vault-${day}.zip"`)
    .send(archive);
}

export async function exportPath({ tokens }: Context, sessionId: string): Promise<string> {
  return `/exports/${await tokens.sign('export', { sessionId }, TICKET_LIFETIME)}`;
}

export async function sendExportByTicket(
  context: Context,
  ticket: string,
  reply: FastifyReply
): Promise<FastifyReply> {
  const { userId } = await callerOf(context, await context.tokens.read('export', ticket));
  return sendExport(context, userId, reply);
}
