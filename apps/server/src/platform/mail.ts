import { ApiError, SECOND } from '@docvault/protocol';
import type { FastifyBaseLogger } from 'fastify';
import { setTimeout } from 'node:timers/promises';
import type { NodemailerError } from 'nodemailer';

import type { Clock } from './basics/clock';
import type { Settings } from './basics/settings';

/** Plain text only, so that no name can turn into markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/**
 * Rejects with `mailFailed`. To `pretend` is to send nothing, but to take as long as sending would
 * and to fail when it would.
 */
export type SendMail = (mail: Mail, options?: { pretend: boolean }) => Promise<void>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];
/** Well within the time that the app waits for a reply. */
export const LONGEST_SEND = 15 * SECOND;

/** Such a refusal says nothing of how the next mail will fare. */
const isUnknownRecipient = (error: NodemailerError): boolean =>
  error.command === 'RCPT TO' && (error.responseCode ?? 0) >= 500;

export function createMailer(
  { smtp }: Settings,
  print: (text: string) => void,
  log: FastifyBaseLogger,
  clock: Clock
): SendMail {
  if (!smtp)
    return async ({ to, subject, text }, options) => {
      if (!options?.pretend) print(`Mail to ${to}: ${subject}\n${text}\n`);
    };
  const { from } = smtp;
  const url = new URL(smtp.url);
  // A sign-in code must not cross a network in the clear.
  if (!LOOPBACK.includes(url.hostname)) url.searchParams.set('requireTLS', 'true');
  url.searchParams.set('socketTimeout', String(LONGEST_SEND));
  let lastSend: { ms: number; fault?: Error } = { ms: 0 };

  async function send({ to, ...mail }: Mail, pretend: boolean, signal: AbortSignal): Promise<void> {
    const transport = (await import('nodemailer')).createTransport(url.href);
    if (pretend) {
      await Promise.all([transport.verify(), setTimeout(lastSend.ms, null, { signal })]);
      if (lastSend.fault) throw lastSend.fault;
      return;
    }
    const start = clock.uptime();
    const fault = await transport
      .sendMail({ ...mail, from, to: { name: '', address: to }, signal })
      .then(
        () => undefined,
        (error: NodemailerError) => error
      );
    if (!fault || !isUnknownRecipient(fault)) lastSend = { ms: clock.uptime() - start, fault };
    if (fault) throw fault;
  }

  return (mail, { pretend } = { pretend: false }) =>
    new Promise<void>((resolve, reject) => {
      const overdue = new AbortController();
      const cancel = clock.after(LONGEST_SEND, () => {
        reject(new Error('The relay did not answer in time'));
        overdue.abort();
      });
      send(mail, pretend, overdue.signal).then(resolve, reject).finally(cancel);
    }).catch((error: unknown) => {
      log.error({ err: error }, 'An e-mail could not be sent');
      throw new ApiError('mailFailed', 'The server could not send the e-mail');
    });
}
