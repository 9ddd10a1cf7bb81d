import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { httpClient } from './server';

/** A real SMTP server on loopback, with the settings of a hosted server that mails through it. */
export async function startHostedSurroundings() {
  const mails: Email[] = [];
  const relay = { refuses: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, _session, done) {
      mails.push(await PostalMime.parse(await buffer(stream)));
      done(relay.refuses ? new Error('Try again later') : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const stopSmtp = () => new Promise<void>((resolve) => smtp.close(resolve));
  onTestFinished(stopSmtp);
  const lastCode = () => /\d{6}/.exec(mails.at(-1).text)[0];

  return {
    mails,
    relay,
    lastCode,
    stopSmtp,
    env: {
      DOCVAULT_MODE: 'hosted',
      DOCVAULT_PUBLIC_URL: 'https://vault.example.org',
      DOCVAULT_MASTER_KEY: randomBytes(32).toString('base64'),
      DOCVAULT_SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      DOCVAULT_MAIL_FROM: 'Document Vault <vault@example.org>',
    },
    async signIn(url: string, email = 'owner@example.org') {
      await httpClient(url).post('/auth/code', { email });
      const { body } = await httpClient(url).post('/auth/verify', { email, code: lastCode() });
      return { id: body.user.id, email, tokens: body, ...httpClient(url, () => body.accessToken) };
    },
  };
}
