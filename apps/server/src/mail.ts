import type { Settings } from './settings';

/** Plain text only, so that no name can turn into markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type SendMail = (mail: Mail) => Promise<void>;

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

export function createMailer({ smtp }: Settings, print: (text: string) => void): SendMail {
  if (!smtp) return async ({ to, subject, text }) => print(`Mail to ${to}: ${subject}\n${text}\n`);
  // A sign-in code must not cross a network in the clear.
  const requireTLS = !LOOPBACK.includes(new URL(smtp.url).hostname);
  const url = new URL(smtp.url);
  if (requireTLS) url.searchParams.set('requireTLS', 'true');
  return async ({ to, subject, text }) => {
    const transport = (await import('nodemailer')).createTransport(url.href);
    await transport.sendMail({ from: smtp.from, to: { name: '', address: to }, subject, text });
  };
}
