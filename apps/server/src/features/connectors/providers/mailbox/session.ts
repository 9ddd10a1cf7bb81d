import { limits } from '@docvault/protocol';
import type { ImapFlow } from 'imapflow';
import type { ConnectionOptions } from 'node:tls';

import { connectionFailure, RunFailure } from '../../kit/connector';
import type { AddressGuard } from '../../kit/publicAddress';

export interface MailboxLogin {
  host: string;
  port: number;
  login: string;
  password: string;
}

export interface MailboxNetwork {
  guard: AddressGuard;
  /** Replaces the system's certificate authorities, and the port. Verification stays on. */
  tls?: Pick<ConnectionOptions, 'ca' | 'port'>;
}

/** The response codes (RFC 5530) with which a server refuses a login through its own fault. */
const OUTAGES = ['UNAVAILABLE', 'SERVERBUG', 'INUSE', 'LIMIT'];

interface ImapError {
  code?: string;
  authenticationFailed?: boolean;
  serverResponseCode?: string;
  /** Set when the server answered NO or BAD. */
  responseStatus?: string;
}

export const wasRefused = (error: unknown): boolean => (error as ImapError).responseStatus === 'NO';

export function toRunFailure(error: unknown): RunFailure {
  if (error instanceof RunFailure) return error;
  const { code = '', authenticationFailed, serverResponseCode = '' } = error as ImapError;
  if (OUTAGES.includes(serverResponseCode)) return new RunFailure('unreachable');
  if (authenticationFailed) return new RunFailure('loginFailed');
  return code ? connectionFailure(code) : new RunFailure('unexpectedReply');
}

/** Not yet connected. The caller closes it, and so does `signal`. */
export async function createSession(
  { host, port, login, password }: MailboxLogin,
  { guard, tls }: MailboxNetwork,
  signal: AbortSignal
): Promise<ImapFlow> {
  const { ImapFlow } = await import('imapflow');
  const lookup = await guard(host);
  signal.throwIfAborted();
  const client = new ImapFlow({
    host: host.replace(/^\[|\]$/g, ''),
    port,
    secure: true,
    auth: { user: login, pass: password },
    tls: { ...tls, lookup, rejectUnauthorized: true },
    logger: false,
    disableAutoIdle: true,
    // Room for the largest document in base64, from a server that sends a part in one piece.
    maxLiteralSize: 2 * limits.fetchedDocumentBytes,
  });
  // The command under way rejects too; unheard, the event would end the process.
  client.on('error', () => undefined);
  signal.addEventListener('abort', () => client.close(), { once: true });
  return client;
}
