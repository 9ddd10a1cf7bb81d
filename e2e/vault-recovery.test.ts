import { describe, expect, test } from 'vitest';

import { hasBrowser, openPhone, startApp, type Phone } from './support/app';
import { addLogin, setUpVault, unlockVault } from './support/vault';

async function phoneWithALogin() {
  const server = await startApp();
  const phone = await (await openPhone(server)).signIn();
  await phone.tab('Pass');
  await setUpVault(phone);
  await addLogin(phone, { name: 'Bank', username: 'original' });
  await phone.gone('Not synced yet');
  return { server, phone };
}

function lie(phone: Phone, route: string, change: (reply) => object) {
  return phone.page.route(`**${route}`, async (request) =>
    request.fulfill({ json: change(await (await request.fetch()).json()) })
  );
}

async function reopen(phone: Phone) {
  await phone.press('Lock now');
  await unlockVault(phone);
}

async function review(phone: Phone, problem: string) {
  await phone.see(problem);
  await phone.see('original');
  await phone.press('See what to do');
  await phone.expectAccessible();
}

describe.skipIf(!hasBrowser)('Pass, when the server is wrong', () => {
  test('an altered vault and unsafe settings are refused, and the logins stay', async () => {
    const { server, phone } = await phoneWithALogin();
    await lie(phone, '/vault/items', (reply) => ({
      ...reply,
      index: { ...reply.index, nonce: 'A'.repeat(32) },
    }));
    await reopen(phone);
    await review(phone, 'The server’s vault was altered');
    await phone.page.unrouteAll();
    await phone.press('Restore from this device');
    await phone.press('Done');

    await lie(phone, '/vault/key', (key) => ({
      ...key,
      nonce: 'A'.repeat(32),
      kdfParams: { ...key.kdfParams, memoryKiB: 8 },
    }));
    await lie(phone, '/vault/items', (reply) => ({
      ...reply,
      keyNonce: 'A'.repeat(32),
      index: { ...reply.index, nonce: 'A'.repeat(32) },
    }));
    await reopen(phone);
    await review(phone, 'The server asks for unsafe settings');
    await phone.page.unrouteAll();
    await phone.press('Check again');
    await phone.see('All is in order');
    expect((await (await server.signIn()).get('/vault/items')).body.items).toHaveLength(1);
  });

  test('a new device flags a login that it cannot read, and "Start again" asks before erasing', async () => {
    const { server, phone } = await phoneWithALogin();
    await server.context.db.deleteFrom('vaultItems').execute();
    const fresh = await (await openPhone(server)).signIn();
    await fresh.tab('Pass');
    await unlockVault(fresh);
    await fresh.press(/^Unreadable login/);
    await fresh.see('This device has no copy');

    const owner = await server.signIn();
    await server.anonymous.post('/auth/code', { email: owner.email });
    await owner.delete('/vault/key', { code: '123456' });
    await review(phone, 'The server has no vault');
    await phone.press('Start again');
    await phone.see('This may be their only copy');
    await phone.press('Erase');
    await phone.press('Done');
    await phone.see('Set up your vault');
  });
});
