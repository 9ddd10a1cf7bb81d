import type { Mutex } from 'async-mutex';
import type { ImapFlow, MailboxObject } from 'imapflow';
import type { ConnectionOptions } from 'node:tls';

import { LARGEST_MAIL } from '../../../../reading/mail/parts';
import { connectionFailure, RunFailure } from '../../kit/connector';
import type { AddressGuard } from '../../kit/publicAddress';

export interface MailboxLogin {
  host: string;
  port: number;
  login: string;
  proof: { pass: string } | { accessToken: string };
}

export interface MailboxNetwork {
  guard: AddressGuard;
  /** A mail takes several times its size in memory, so runs take turns with large ones. */
  largeMails?: Mutex;
  /** Replaces the system's certificate authorities, and the port. Verification stays on. */
  tls?: Pick<ConnectionOptions, 'ca' | 'port'>;
}

/** The response codes (RFC 5530) with which a server refuses a login through its own fault. */
const OUTAGES = ['UNAVAILABLE', 'SERVERBUG', 'INUSE', 'LIMIT'];
/** Gmail's limits come under the same code, ALERT, as some of its true refusals. */
const BUSY = /too many (?:\w+ )?connections|bandwidth limit|try again later|temporar/i;

interface ImapError {
  code?: string;
  authenticationFailed?: boolean;
  serverResponseCode?: string;
  /** Set when the server answered NO or BAD. */
  responseStatus?: string;
  responseText?: string;
}

export const wasRefused = (error: unknown): boolean => (error as ImapError).responseStatus === 'NO';

export function toRunFailure(error: unknown): RunFailure {
  if (error instanceof RunFailure) return error;
  const {
    code = '',
    authenticationFailed,
    serverResponseCode = '',
    responseText = '',
  } = error as ImapError;
  if (OUTAGES.includes(serverResponseCode)) return new RunFailure('unreachable');
  if (BUSY.test(responseText) && serverResponseCode !== 'AUTHENTICATIONFAILED')
    return new RunFailure('rateLimited');
  if (authenticationFailed) return new RunFailure('loginFailed');
  return code ? connectionFailure(code) : new RunFailure('unexpectedReply');
}

async function createClient(
  { host, port, login, proof }: MailboxLogin,
  { guard, tls }: MailboxNetwork
): Promise<ImapFlow> {
  const { ImapFlow } = await import('imapflow');
  const lookup = await guard(host);
  const client = new ImapFlow({
    host: host.replace(/^\[|\]$/g, ''),
    port,
    secure: true,
    auth: { user: login, ...proof },
    tls: { ...tls, lookup, rejectUnauthorized: true },
    logger: false,
    disableAutoIdle: true,
    // Without it, Yahoo shows only a folder's latest 10,000 mails.
    uidOnly: 'auto',
    // Some servers send a mail in one piece, whatever is asked.
    maxLiteralSize: LARGEST_MAIL,
  });
  // The command under way rejects too; unheard, the event would end the process.
  client.on('error', () => undefined);
  return client;
}

const MOST_RECONNECTIONS = 30;

/** One run's connection to a mailbox. Its owner closes it, and so does `signal`. */
export class Session {
  #client: ImapFlow | undefined;
  #folder: MailboxObject | undefined;
  #connections = 0;

  constructor(
    private readonly account: MailboxLogin,
    readonly network: MailboxNetwork,
    private readonly signal: AbortSignal
  ) {
    signal.addEventListener('abort', () => this.close(), { once: true });
  }

  /** Connects if need be, and goes back to the folder that was open. */
  async client(): Promise<ImapFlow> {
    if (this.#client?.usable) return this.#client;
    if (this.#connections++ > MOST_RECONNECTIONS) throw new RunFailure('unreachable');
    this.#client = await createClient(this.account, this.network);
    this.signal.throwIfAborted();
    await this.#client.connect();
    const former = this.#folder;
    if (former && (await this.open(former.path)).uidValidity !== former.uidValidity)
      throw new RunFailure('unexpectedReply');
    return this.#client;
  }

  async open(path: string): Promise<MailboxObject> {
    this.#folder = undefined;
    this.#folder = await (await this.client()).mailboxOpen(path, { readOnly: true });
    return this.#folder;
  }

  /** Undefined if the server will not do it. For a damaged mail, some say NO and others hang up. */
  async attempt<Result>(
    command: (client: ImapFlow) => Promise<Result>
  ): Promise<Result | undefined> {
    const client = await this.client();
    const result = await command(client).catch((error: unknown) => {
      if (client.usable && !wasRefused(error)) throw error;
      return undefined;
    });
    return client.usable ? result : undefined;
  }

  async logOut(): Promise<void> {
    if (this.#client?.usable) await this.#client.logout();
  }

  close(): void {
    this.#client?.close();
  }
}
