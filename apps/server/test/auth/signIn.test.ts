import { DAY, MINUTE } from '@docvault/protocol';
import { describe, expect, test } from 'vitest';

import { deleteAccount } from '../support/account';
import { everyByteUnder, httpClient, startTestServer } from '../support/server';

const email = 'owner@example.org';

async function withCodeSent() {
  const server = await startTestServer();
  expect((await server.anonymous.post('/auth/code', { email })).status).toBe(204);
  return {
    server,
    verify: (code: string) => server.anonymous.post('/auth/verify', { email, code }),
  };
}

describe('e-mail codes', () => {
  test('the first valid code creates the account, however the address and code are typed', async () => {
    const server = await startTestServer();
    await server.anonymous.post('/auth/code', { email: ' Owner@Example.ORG ' });
    const { body } = await server.anonymous.post('/auth/verify', {
      email: 'OWNER@example.org',
      code: '123 456',
    });
    expect(body.user).toMatchObject({
      email,
      mfaEnabled: false,
      quotaBytes: 5 * 2 ** 30,
      usedBytes: 0,
      deletionRequestedAt: null,
    });
    expect((await server.signIn(email)).id).toBe(body.user.id);
  });

  test('a code works once, even for requests that race', async () => {
    const { verify } = await withCodeSent();
    const replies = await Promise.all([1, 2, 3, 4].map(() => verify('123456')));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401, 401]);
  });

  test('a code lasts 10 minutes', async () => {
    const { server, verify } = await withCodeSent();
    await server.advance(10 * MINUTE);
    expect((await verify('123456')).code).toBe('invalidCode');
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { server, verify } = await withCodeSent();
    const wrong = await Promise.all(Array.from({ length: tries }, () => verify('000000')));
    expect(wrong.map(({ code }) => code)).toEqual(Array(tries).fill('invalidCode'));
    expect(await server.context.db.selectFrom('users').selectAll().execute()).toEqual([]);
    expect((await verify('123456')).status).toBe(status);
  });

  test('a malformed body gets a 400 that names the field', async () => {
    const { anonymous } = await startTestServer();
    const { status, body } = await anonymous.post('/auth/code', { email: 'not an address' });
    expect([status, body.error.code]).toEqual([400, 'invalidRequest']);
    expect(body.error.message).toMatch(/^email: /);
    const broken = await anonymous.send('POST', '/auth/code', Buffer.from('{"email'), {
      'content-type': 'application/json',
    });
    expect([broken.status, broken.code]).toEqual([400, 'invalidRequest']);
  });
});

describe('tokens', () => {
  async function signedIn() {
    const server = await startTestServer();
    const user = await server.signIn();
    return {
      server,
      user,
      refresh: (refreshToken: string) => server.anonymous.post('/auth/refresh', { refreshToken }),
    };
  }

  test('an access token lasts 15 minutes', async () => {
    const { server, user } = await signedIn();
    server.clock.jump(14 * MINUTE);
    expect((await user.get('/me')).status).toBe(200);
    server.clock.jump(MINUTE);
    expect((await user.get('/me')).code).toBe('unauthorized');
  });

  test('a refresh token stays good until its successor is used, and then ends the sign-in', async () => {
    const { server, user, refresh } = await signedIn();
    const first = user.tokens.refreshToken;
    const second = (await refresh(first)).body.refreshToken;
    expect((await refresh(first)).body.refreshToken).toBe(second);
    const { body: third } = await refresh(second);

    expect((await refresh(first)).code).toBe('signedOut');
    expect((await refresh(third.refreshToken)).code).toBe('signedOut');
    expect((await httpClient(server.url, () => third.accessToken).get('/me')).status).toBe(401);
  });

  test("a caller that expects one user is never given another's token", async () => {
    const { server, user } = await signedIn();
    const { id: userId } = await server.signIn('other@example.org');
    const reply = await server.anonymous.post('/auth/refresh', { ...user.tokens, userId });
    expect(reply.code).toBe('signedOut');
    expect((await user.get('/me')).status).toBe(200);
  });

  test('an invented refresh token ends nothing', async () => {
    const { user, refresh } = await signedIn();
    const [sessionId] = user.tokens.refreshToken.split('.');
    expect((await refresh(`${sessionId}.guess.guess`)).code).toBe('signedOut');
    expect((await refresh(user.tokens.refreshToken)).status).toBe(200);
  });

  test('a sign-in that is used never expires, and no token is stored', async () => {
    const { server, user } = await signedIn();
    for (let year = 0; year < 3; year++) await server.advance(365 * DAY);
    expect((await user.get('/me')).status).toBe(200);
    const stored =
      JSON.stringify(await server.context.db.selectFrom('sessions').selectAll().execute()) +
      (await everyByteUnder(server.dataDir));
    expect(stored).not.toContain(user.tokens.refreshToken.split('.')[1]);
  });

  test('in a browser the refresh token is a cookie that scripts cannot read', async () => {
    const { server } = await withCodeSent();
    const { body, headers } = await server.anonymous.post('/auth/verify', {
      email,
      code: '123456',
      cookie: true,
    });
    expect(body.refreshToken).toBeUndefined();
    expect(headers.get('set-cookie')).toMatch(/HttpOnly; SameSite=Strict/);
    const renewed = await server.anonymous.send('POST', '/auth/refresh', undefined, {
      cookie: headers.get('set-cookie').split(';')[0],
    });
    expect(Object.keys(renewed.body)).toEqual(['accessToken']);
  });

  test('a call with no body may still carry a content type', async () => {
    const { user } = await signedIn();
    const headers = { 'content-type': 'application/json' };
    expect((await user.send('POST', '/auth/logout', undefined, headers)).status).toBe(204);
  });

  test('signing out the other devices keeps this one', async () => {
    const { server, user } = await signedIn();
    const [other, stranger] = [await server.signIn(), await server.signIn('stranger@example.org')];
    await user.post('/auth/logout', { others: true });
    const statuses = await Promise.all(
      [user, other, stranger].map(async (each) => (await each.get('/me')).status)
    );
    expect(statuses).toEqual([200, 401, 200]);
    expect((await user.post('/auth/logout')).status).toBe(204);
    expect((await user.get('/me')).status).toBe(401);
  });
});

test("a claim gives an id to no other address, and not a deleted account's", async () => {
  const server = await startTestServer();
  async function signIn(address: string, claim?: string) {
    await server.anonymous.post('/auth/code', { email: address });
    const proof = { email: address, code: '123456', claim };
    return (await server.anonymous.post('/auth/verify', proof)).body;
  }
  const { user, claim } = await signIn(email);
  await deleteAccount(await server.signIn(email));
  await server.advance(DAY);
  expect((await signIn('other@example.org', claim)).user.id).not.toBe(user.id);
  await server.advance(29 * DAY);
  expect((await signIn(email, claim)).user.id).not.toBe(user.id);
});
