import { MINUTE } from '@docvault/protocol';
import type { FastifyReply } from 'fastify';

import { exportEntries } from './exportEntries';
import { sendArchive } from '../../platform/archive/sendArchive';
import { toTimestamp } from '../../platform/basics/clock';
import type { Context } from '../../platform/context';
import type { Exchange } from '../../platform/router';
import { callerOf } from '../auth/sessions';

const TICKET_LIFETIME = 5 * MINUTE;

export function sendExport(
  context: Context,
  userId: string,
  exchange: Exchange
): Promise<FastifyReply> {
  const name = `document-vault-${toTimestamp(context.clock.now()).slice(0, 10)}.zip`;
  return sendArchive(exchange, userId, name, exportEntries(context, userId));
}

export async function exportPath({ tokens }: Context, sessionId: string): Promise<string> {
  return `/exports/${await tokens.sign('export', { sessionId }, TICKET_LIFETIME)}`;
}

export async function sendExportByTicket(
  context: Context,
  ticket: string,
  exchange: Exchange
): Promise<FastifyReply> {
  const { userId } = await callerOf(context, await context.tokens.read('export', ticket));
  return sendExport(context, userId, exchange);
}
