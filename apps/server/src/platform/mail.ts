import { ApiError } from '@docvault/protocol';
import type { FastifyBaseLogger } from 'fastify';

import type { Settings } from './basics/settings';

/** Plain text only, so that no name can turn into markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Rejects with `mailFailed`. */
export type SendMail = (mail: Mail) => Promise<void>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer(
  { smtp }: Settings,
  print: (text: string) => void,
  log: FastifyBaseLogger
): SendMail {
  if (!smtp) return async ({ to, subject, text }) => print(`Mail to ${to}: ${subject}\n${text}\n`);
  // A sign-in code must not cross a network in the clear.
  const requireTLS = !LOOPBACK.includes(new URL(smtp.url).hostname);
  const url = new URL(smtp.url);
  if (requireTLS) url.searchParams.set('requireTLS', 'true');
  return async ({ to, subject, text }) => {
    const transport = (await import('nodemailer')).createTransport(url.href);
    await transport
      .sendMail({ from: smtp.from, to: { name: '', address: to }, subject, text })
      .catch((error: unknown) => {
        log.error({ err: error }, 'An e-mail could not be sent');
        throw new ApiError('mailFailed', 'The server could not send the e-mail');
      });
  };
}
