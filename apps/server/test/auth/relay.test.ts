import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';

import { LONGEST_SEND } from '../../src/platform/mail';
import { startHostedSurroundings } from '../support/hosted';
import { startTestServer } from '../support/server';

const [OWNER, OUTSIDER] = ['owner@example.org', 'other@example.net'];

async function startHosted(env = {}) {
  const hosted = await startHostedSurroundings();
  const server = await startTestServer({ ...hosted.env, DOCVAULT_ALLOWED_SIGNUPS: OWNER, ...env });
  const { post, send } = server.anonymous;
  return {
    hosted,
    server,
    sendCode: async (email = OWNER, headers = {}) =>
      (await send('POST', '/auth/code', { email }, headers)).status,
    verify: async (code: string) => (await post('/auth/verify', { email: OWNER, code })).status,
  };
}

test('a send that fails does not count, cancel the code that arrived, or make its own valid', async () => {
  const { hosted, sendCode, verify } = await startHosted();
  await sendCode();
  const arrived = hosted.lastCode();
  hosted.relay.refuses = true;
  expect(await Promise.all([1, 2, 3, 4].map(() => sendCode()))).toEqual([503, 503, 503, 503]);
  expect([await sendCode(), await sendCode(OUTSIDER)]).toEqual([503, 503]);
  expect(await verify(hosted.lastCode())).toBe(401);
  expect(await verify(arrived)).toBe(200);

  hosted.relay.refuses = false;
  expect([await sendCode(), await sendCode(OUTSIDER)]).toEqual([204, 204]);
});

test('a send that fails gives no more tries', async () => {
  const { hosted, sendCode, verify } = await startHosted();
  await sendCode();
  const code = hosted.lastCode();
  for (let n = 0; n < 5; n++) await verify(code === '000000' ? '000001' : '000000');
  await hosted.stopSmtp();
  expect([await sendCode(OUTSIDER), await sendCode()]).toEqual([503, 503]);
  expect(await verify(code)).toBe(401);
});

test.each([OWNER, OUTSIDER])('a silent relay is given up on, for %s', async (email) => {
  const relay = createServer((socket) => onTestFinished(() => void socket.destroy()));
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  const { server, sendCode } = await startHosted({
    DOCVAULT_SMTP_URL: `smtp://127.0.0.1:${relay.address().port}`,
  });
  const status = sendCode(email);
  await once(relay, 'connection');
  server.clock.advance(LONGEST_SEND);
  expect(await status).toBe(503);
});

test('behind a proxy on loopback, each visitor has their own limit, and cannot forge another', async () => {
  const { sendCode } = await startHosted();
  const from = (addresses: string) => sendCode('not an address', { 'x-forwarded-for': addresses });
  for (let n = 0; n < 20; n++) await from('203.0.113.1');
  expect(await from('203.0.113.9, 203.0.113.1')).toBe(429);
  expect(await from('203.0.113.2')).toBe(400);
});
