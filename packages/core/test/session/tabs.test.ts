import { accountApi, MINUTE } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { startTestServer } from '../../../../apps/server/test/support/server';
import { createSession } from '../../src';
import { createDevice } from '../support/device';

/** Two tabs with one storage and one cookie, both signed in as Ana. */
async function twoTabs() {
  const server = await startTestServer();
  const device = createDevice();
  const browser = { cookie: '', tabsHear: true };
  const listeners = new Map<object, () => void>();

  async function openTab() {
    const tabs = {
      tell: () => listeners.forEach((hear, tab) => browser.tabsHear && tab !== tabs && hear()),
      onTold: (listener: () => void) => listeners.set(tabs, listener),
    };
    const session = createSession({
      ...device.platform,
      tabs,
      refreshTokenInCookie: true,
      async httpAdapter(config) {
        config.headers.set('cookie', browser.cookie);
        const reply = await device.platform.httpAdapter(config);
        browser.cookie = reply.headers['set-cookie']?.[0].split(';')[0] ?? browser.cookie;
        return reply;
      },
    });
    await session.restore();
    return {
      session,
      shown: () => session.state.getState().account?.email,
      me: () => session.state.getState().account.api.call(accountApi.me, {}),
      async signIn(email: string) {
        await session.sendCode(server.url, email);
        await session.signIn(server.url, { email, code: '123456' });
      },
    };
  }
  const first = await openTab();
  await first.signIn('ana@example.org');
  const second = await openTab();
  await Promise.all([first.me(), second.me()]);
  const refreshWithCookieAlone = () =>
    server.anonymous.send('POST', '/auth/refresh', {}, { cookie: browser.cookie });
  return { server, device, browser, openTab, first, second, refreshWithCookieAlone };
}

test('a tab follows the other out, and into the next account', async () => {
  const { first, second } = await twoTabs();
  await second.session.signOut();
  await expect.poll(first.shown).toBeUndefined();
  await second.signIn('ben@example.org');
  await expect.poll(first.shown).toBe('ben@example.org');
  expect(await first.me()).toMatchObject({ email: 'ben@example.org' });
});

test('a tab that heard nothing neither acts as the next account nor signs it out', async () => {
  const { browser, first, second } = await twoTabs();
  browser.tabsHear = false;
  await second.session.signOut();
  await second.signIn('ben@example.org');
  await expect(first.me()).rejects.toMatchObject({ code: 'signedOut' });
  expect(first.shown()).toBe('ben@example.org');
  expect(await second.me()).toMatchObject({ email: 'ben@example.org' });
});

test('signing out offline leaves a cookie that signs nobody in', async () => {
  const { server, device, browser, first, refreshWithCookieAlone } = await twoTabs();
  device.setNetwork({ online: false });
  await first.session.signOut();
  expect(device.stored.size).toBe(0);
  expect((await refreshWithCookieAlone()).code).toBe('signedOut');
  const [, refreshToken] = browser.cookie.split('=');
  expect(refreshToken).not.toBe('');
  expect((await server.anonymous.post('/auth/refresh', { refreshToken })).code).toBe('signedOut');
});

test('a browser that signed in with format 1 stays signed in, and its cookie gains a secret', async () => {
  const { server, device, browser, openTab, refreshWithCookieAlone } = await twoTabs();
  const { secret: _, ...formerRecord } = JSON.parse(device.stored.get('lastSignIn'));
  device.stored.set('lastSignIn', JSON.stringify(formerRecord));
  browser.cookie = `docvault_refresh=${(await server.signIn('ana@example.org')).tokens.refreshToken}`;
  const tab = await openTab();
  await tab.me();
  expect((await refreshWithCookieAlone()).code).toBe('signedOut');
  server.clock.jump(16 * MINUTE);
  expect(await tab.me()).toMatchObject({ email: 'ana@example.org' });
});
