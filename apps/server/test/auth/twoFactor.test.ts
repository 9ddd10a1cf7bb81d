import { MINUTE } from '@docvault/protocol';
import { TOTP } from 'otpauth';
import { expect, test } from 'vitest';

import { TestClock } from '../support/clock';
import { everyByteUnder, startTestServer } from '../support/server';

async function withTwoFactor() {
  const server = await startTestServer();
  const user = await server.signIn();
  const { secret } = (await user.post('/me/totp')).body;
  const current = () => new TOTP({ secret }).generate({ timestamp: server.clock.now() });
  const { recoveryCodes } = (await user.post('/me/totp/confirm', { code: current() })).body;
  await server.advance(MINUTE);
  const sendCode = () => server.anonymous.post('/auth/code', { email: user.email });
  await sendCode();
  const verify = (totp?: string, code = '123456') =>
    server.anonymous.post('/auth/verify', { email: user.email, code, totp });
  return { server, user, secret, current, recoveryCodes, sendCode, verify };
}

// RFC 6238, appendix B; the trial server's fixed secret is that of the RFC.
test.each([
  [59, '287082'],
  [1111111109, '081804'],
  [1111111111, '050471'],
  [1234567890, '005924'],
  [2000000000, '279037'],
  [20000000000, '353130'],
])('at %i seconds the confirming code is %s', async (seconds, code) => {
  const user = await (await startTestServer({}, { clock: new TestClock(seconds * 1000) })).signIn();
  expect((await user.post('/me/totp')).body.otpauthUrl).toMatch(/^otpauth:\/\/totp\//);
  expect((await user.post('/me/totp/confirm', { code: '000000' })).code).toBe('invalidTotp');
  expect((await user.get('/me')).body.mfaEnabled).toBe(false);
  expect((await user.post('/me/totp/confirm', { code })).body.recoveryCodes).toHaveLength(10);
  expect((await user.get('/me')).body.mfaEnabled).toBe(true);
});

test('asking for the second factor does not use up the e-mail code, and a used one cannot be replayed', async () => {
  const { current, sendCode, verify } = await withTwoFactor();
  expect((await verify()).code).toBe('totpRequired');
  expect((await verify(current())).status).toBe(200);
  await sendCode();
  expect((await verify(current())).code).toBe('invalidTotp');
});

test('five wrong codes, even at once, lock sign-in for 15 minutes', async () => {
  const { server, current, sendCode, verify } = await withTwoFactor();
  const replies = await Promise.all(Array.from({ length: 8 }, () => verify('000000')));
  expect(replies.map(({ status }) => status).sort()).toEqual([
    401, 401, 401, 401, 423, 423, 423, 423,
  ]);

  const retryAt = new Date(server.clock.now() + 15 * MINUTE).toISOString();
  await server.advance(14 * MINUTE);
  await sendCode();
  expect((await verify(current())).body.error).toMatchObject({ code: 'locked', retryAt });
  await server.advance(MINUTE);
  expect((await verify(current())).status).toBe(200);
});

test('someone without the e-mail code cannot lock the account', async () => {
  const { current, sendCode, verify } = await withTwoFactor();
  for (let attempt = 0; attempt < 6; attempt++)
    expect((await verify('000000', '999999')).code).toBe('invalidCode');
  await sendCode();
  expect((await verify(current())).status).toBe(200);
});

test('a recovery code works once, in any case, and none is stored', async () => {
  const { server, secret, recoveryCodes, sendCode, verify } = await withTwoFactor();
  expect((await verify(recoveryCodes[0].toUpperCase())).status).toBe(200);
  await sendCode();
  expect((await verify(recoveryCodes[0])).code).toBe('invalidTotp');
  const stored = await everyByteUnder(server.dataDir);
  expect(
    [secret, recoveryCodes[1].replaceAll('-', '')].filter((text) => stored.includes(text))
  ).toEqual([]);
});

test('turning two-factor off, or drawing a new secret, takes a code', async () => {
  const { user, current, verify } = await withTwoFactor();
  expect((await user.post('/me/totp')).code).toBe('conflict');
  expect((await user.delete('/me/totp', { code: '000000' })).code).toBe('invalidTotp');
  expect((await user.delete('/me/totp', { code: current() })).status).toBe(204);
  expect((await verify()).status).toBe(200);
});

test('new recovery codes take a second factor, and end the old ones', async () => {
  const { user, current, recoveryCodes, verify } = await withTwoFactor();
  const renew = (code: string) => user.post('/me/totp/recovery-codes', { code });
  expect((await renew('000000')).code).toBe('invalidTotp');
  const renewed = (await renew(current())).body.recoveryCodes;
  expect((await verify(recoveryCodes[0])).code).toBe('invalidTotp');
  expect((await verify(renewed[9])).status).toBe(200);
});
