import { accountApi, MINUTE } from '@docvault/protocol';
import { expect, test, vi } from 'vitest';

import { deleteAccount } from '../../../../apps/server/test/support/account';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { createDevice } from '../support/device';
import { jsonAnswer, startProxy } from '../support/proxy';

async function signedInBehindProxy() {
  const server = await startTestServer();
  const proxy = await startProxy(server.url);
  const phone = await createDevice().signIn(proxy.url);
  await phone.account.profile.refresh();
  await phone.account.storage.set('queue', 'unsent');
  return { server, proxy, phone, me: () => phone.account.api.call(accountApi.me, {}) };
}

test('a relaunch asks for no sign-in, and shows the cache while the server is silent', async () => {
  const { proxy, phone } = await signedInBehindProxy();
  proxy.handle = () => new Promise(() => {});
  await phone.relaunch();
  await expect
    .poll(() => phone.account.profile.state.getState().value?.email)
    .toBe('owner@example.org');
});

test("V1: a 502, a cut, a proxy's 403 and a lost reply sign nobody out", async () => {
  const { server, proxy, phone, me } = await signedInBehindProxy();
  await server.advance(16 * MINUTE);
  const faults = [
    () => ({ status: 502 }),
    () => 'drop',
    () => ({ status: 403, body: '<h1>Blocked</h1>' }),
    (exchange) => exchange.forward().then(() => 'drop'),
  ];
  for (const fault of faults) {
    proxy.handle = (exchange) =>
      exchange.path === '/auth/refresh' ? fault(exchange) : exchange.forward();
    await expect(me()).rejects.toMatchObject({ code: 'offline' });
  }

  proxy.behave();
  proxy.seen.length = 0;
  const users = await Promise.all(Array.from({ length: 10 }, me));
  expect(users.map(({ email }) => email)).toEqual(Array(10).fill('owner@example.org'));
  expect(proxy.seen.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
  expect(await phone.account.storage.get('queue')).toBe('unsent');
});

test('a failed read is repeated, unless the device knows that it has no network', async () => {
  const { proxy, phone, me } = await signedInBehindProxy();
  proxy.handle = () => ({ status: 502 });
  proxy.seen.length = 0;
  await expect(me()).rejects.toMatchObject({ code: 'offline' });
  expect(proxy.seen).toEqual(Array(4).fill('GET /me'));

  phone.setNetwork({ online: false });
  const waits = vi.spyOn(phone.platform, 'retryDelayMs');
  await expect(me()).rejects.toMatchObject({ code: 'offline' });
  expect(waits).not.toHaveBeenCalled();
});

test('a sign-out by the server takes only the tokens and the connector key', async () => {
  const { proxy, phone, me } = await signedInBehindProxy();
  phone.secrets.set('connectorKey', 'c').set('vaultKey', 'v');
  proxy.handle = () => jsonAnswer({ error: { code: 'signedOut', message: '' } }, 401);
  await expect(me()).rejects.toMatchObject({ code: 'signedOut' });
  expect(phone.session.state.getState()).toMatchObject({
    phase: 'signedOut',
    endedBy: 'signedOut',
  });
  expect([...phone.secrets.keys()]).toEqual(['vaultKey']);

  proxy.behave();
  await phone.signIn(proxy.url);
  expect(await phone.account.storage.get('queue')).toBe('unsent');
});

test('signing out wipes the device and ends the sign-in on the server', async () => {
  const { server, phone } = await signedInBehindProxy();
  const refreshToken = phone.secrets.get('refreshToken');
  await phone.session.signOut();
  expect(phone.stored.size + phone.secrets.size).toBe(0);
  expect((await server.anonymous.post('/auth/refresh', { refreshToken })).code).toBe('signedOut');
});

test('a connected device learns at once that another signed it out', async () => {
  const { server, phone } = await signedInBehindProxy();
  phone.account.live.connect();
  await expect.poll(() => phone.account.live.state.getState().connected).toBe(true);
  await (await server.signIn()).post('/auth/logout', { others: true });
  await expect.poll(() => phone.session.state.getState().phase).toBe('signedOut');
});

test('a fresh install clears what the keystore kept', async () => {
  const phone = createDevice();
  phone.secrets.set('refreshToken', 'old').set('vaultKey', 'old');
  await phone.session.restore();
  expect(phone.secrets.size).toBe(0);
});

test("a device that missed the account's deletion says so, and erases its data when asked", async () => {
  const { server, proxy, phone, me } = await signedInBehindProxy();
  await deleteAccount(await server.signIn());
  await server.advance(20 * MINUTE);
  await expect(me()).rejects.toMatchObject({ code: 'accountDeleted' });
  await phone.relaunch();
  expect(phone.session.state.getState()).toMatchObject({ endedBy: 'accountDeleted' });

  await phone.signIn(proxy.url, 'next@example.org');
  const [left] = await phone.session.leftBehind();
  const holdsItsData = () => JSON.stringify([...phone.stored]).includes(left.userId);
  expect([left.email, holdsItsData()]).toEqual(['owner@example.org', true]);
  const wipe = vi.fn();
  await phone.session.erase(left, (account) => account.onLeaving({ wipe }));
  expect(holdsItsData()).toBe(false);
  expect(wipe).toHaveBeenCalledOnce();
  await phone.relaunch();
  expect(await me()).toMatchObject({ email: 'next@example.org' });
});
