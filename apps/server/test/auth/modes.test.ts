import { HOUR } from '@docvault/protocol';
import { once } from 'node:events';
import { get } from 'node:http';
import { io } from 'socket.io-client';
import { describe, expect, test } from 'vitest';

import { readSettings } from '../../src/platform/basics/settings';
import { startServer } from '../../src/server';
import { startHostedSurroundings } from '../support/hosted';
import { httpClient, scratchFolder, startTestServer } from '../support/server';

const email = 'owner@example.org';

async function statusWith(url: string, headers: Record<string, string>) {
  const [response] = await once(get(`${url}/health`, { headers, agent: false }), 'response');
  return response.resume().statusCode;
}

describe('local mode', () => {
  test.each([
    { host: 'rebound.example' },
    { origin: 'https://other.example' },
    { origin: 'null' },
    { 'x-forwarded-for': '203.0.113.9' },
    { forwarded: 'for=203.0.113.9' },
  ])('refuses a request and a socket with %o', async (headers) => {
    const server = await startTestServer();
    const { tokens } = await server.signIn();
    expect(await statusWith(server.url, { origin: server.url })).toBe(200);
    expect(await statusWith(server.url, headers)).toBe(403);
    const socket = io(server.url, {
      transports: ['websocket'],
      reconnection: false,
      auth: { token: tokens.accessToken },
      extraHeaders: headers,
    });
    const outcome = await new Promise((resolve) =>
      socket.on('connect', () => resolve('connected')).on('connect_error', () => resolve('refused'))
    );
    socket.close();
    expect(outcome).toBe('refused');
  });

  test('listens on loopback whatever DOCVAULT_HOST says', () => {
    expect(readSettings({ DOCVAULT_HOST: '0.0.0.0' }).host).toBe('127.0.0.1');
  });

  test('with --lan, codes are random and printed, and sends are limited', async () => {
    const printed: string[] = [];
    const settings = readSettings(
      { DOCVAULT_DATA_DIR: await scratchFolder(), DOCVAULT_PORT: '0' },
      { lan: true }
    );
    expect(settings.host).toBe('0.0.0.0');
    const server = await startServer(
      { ...settings, host: '127.0.0.1' },
      { print: (text) => printed.push(text) }
    );
    const url = `http://127.0.0.1:${server.port}`;
    const client = httpClient(url);
    try {
      expect((await client.get('/server')).body.fixedCode).toBeNull();
      expect(await statusWith(url, { host: '192.168.1.20:4000' })).toBe(200);
      expect(await statusWith(url, { host: 'rebound.example' })).toBe(403);
      for (let send = 0; send < 5; send++) await client.post('/auth/code', { email });
      expect((await client.post('/auth/code', { email })).status).toBe(429);
      const codes = printed.map((mail) => /\d{6}/.exec(mail)[0]);
      expect(new Set(codes).size).toBeGreaterThan(1);
      expect((await client.post('/auth/verify', { email, code: codes.at(-1) })).status).toBe(200);
    } finally {
      await server.stop();
    }
  });
});

describe('hosted mode', () => {
  async function startHosted(env = {}) {
    const hosted = await startHostedSurroundings();
    const server = await startTestServer({ ...hosted.env, ...env });
    return {
      hosted,
      server,
      sendCode: (address = email) => server.anonymous.post('/auth/code', { email: address }),
    };
  }

  test('mails a code over SMTP, and prints nothing', async () => {
    const { hosted, server } = await startHosted();
    const user = await hosted.signIn(server.url);
    expect((await user.get('/me')).body.email).toBe(email);
    expect(hosted.mails).toMatchObject([
      { from: { address: 'vault@example.org' }, to: [{ address: email }] },
    ]);
    expect(server.printed).toEqual([]);
  });

  test('limits sends per address', async () => {
    const { server, sendCode } = await startHosted();
    const replies = await Promise.all(Array.from({ length: 7 }, () => sendCode()));
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
    await server.advance(HOUR);
    expect((await sendCode()).status).toBe(204);
  });

  test('limits sends per IP address', async () => {
    const { sendCode } = await startHosted();
    const replies = await Promise.all(
      Array.from({ length: 21 }, (_, index) => sendCode(`user${index}@example.org`))
    );
    expect(replies.filter(({ code }) => code === 'tooManyRequests')).toHaveLength(1);
  });

  test('mails only addresses that may sign up, and answers the others alike', async () => {
    const { hosted, sendCode } = await startHosted({
      DOCVAULT_ALLOWED_SIGNUPS: '@Example.org, guest@example.net',
    });
    for (const address of [email, 'guest@example.net', 'other@example.net', 'owner@notexample.org'])
      expect((await sendCode(address)).status).toBe(204);
    expect(hosted.mails.map(({ to }) => to[0].address)).toEqual([email, 'guest@example.net']);
  });

  test('says so when the mail cannot be sent', async () => {
    const { hosted, sendCode } = await startHosted();
    await hosted.stopSmtp();
    expect((await sendCode()).code).toBe('mailFailed');
  });

  test('names each setting that is missing or wrong', () => {
    expect(() => readSettings({ DOCVAULT_MODE: 'hosted' })).toThrow(
      /PUBLIC_URL.*\n.*MASTER_KEY.*\n.*SMTP_URL.*\n.*MAIL_FROM/
    );
    expect(() => readSettings({ DOCVAULT_PUBLIC_URL: 'http://vault.example.org' })).toThrow(
      'must be an https address'
    );
    expect(() => readSettings({ DOCVAULT_PORT: 'eighty' })).toThrow(
      'DOCVAULT_PORT: must be a port number'
    );
  });
});
