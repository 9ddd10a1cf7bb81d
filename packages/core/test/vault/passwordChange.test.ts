import { expect, test } from 'vitest';

import { backUp, connect, NEW_PASSWORD, signedInPhone, twoPhones } from './world';
import { MASTER_PASSWORD, unlockVault } from '../support/vault';

const credentialsOf = async (owner) => (await owner.get('/vault/credentials')).body.items;

test('everything is sealed anew, and the old password opens nothing', async () => {
  const { server, owner, a } = await twoPhones('Bank');
  const before = await connect(a, owner);
  const opened = await a.vault.openCredentials(before);
  await server.context.db.updateTable('connectorAccounts').set({ state: 'loginFailed' }).execute();
  const [key, vault] = [
    (await owner.get('/vault/key')).body,
    (await owner.get('/vault/items')).body,
  ];

  await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  expect((await owner.get('/vault/key')).body.salt).not.toBe(key.salt);
  expect((await owner.get('/vault/items')).body.items[0].cipher).not.toBe(vault.items[0].cipher);
  expect((await owner.get('/connectors/accounts')).body.items).toMatchObject([
    { state: 'loginFailed' },
  ]);

  await a.device.relaunch();
  expect(await a.vault.openCredentials((await credentialsOf(owner))[0])).toEqual(opened);
  await expect(a.vault.openCredentials(before)).rejects.toMatchObject({
    code: 'credentialsDamaged',
  });
  for (const phone of [a, await signedInPhone(server)]) {
    await expect(phone.vault.unlock(MASTER_PASSWORD)).rejects.toMatchObject({
      code: 'wrongPassword',
    });
    await phone.vault.unlock(NEW_PASSWORD);
    expect(phone.shown).toEqual(['Bank: Bank-secret']);
  }
});

test('a wrong current password, a short new one or no connection changes nothing', async () => {
  const { owner, a } = await twoPhones('Bank');
  const head = (await owner.get('/vault/head')).body;
  await expect(a.vault.changePassword('not the password', NEW_PASSWORD)).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  await expect(a.vault.changePassword(MASTER_PASSWORD, 'short')).rejects.toMatchObject({
    code: 'passwordTooShort',
  });
  await a.setOnline(false);
  await expect(a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD)).rejects.toMatchObject({
    code: 'offline',
  });
  await a.vault.verifyPassword(MASTER_PASSWORD);
  expect((await owner.get('/vault/head')).body).toEqual(head);
});

test('another device asks for the new password, and its queue survives', async () => {
  const { owner, a, b } = await twoPhones('Bank');
  await connect(a, owner);
  await b.setOnline(false);
  await b.put('Bank', 'queued');
  await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  await b.setOnline(true);
  expect(b.state).toMatchObject({ problem: 'keyChanged', unsent: 1, canFetch: false });

  await expect(b.vault.enterNewPassword(MASTER_PASSWORD)).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  await b.vault.enterNewPassword(NEW_PASSWORD);
  await b.vault.sync();
  await a.vault.sync();
  expect(a.shown).toEqual(['Bank: queued']);
  expect(b.state).toMatchObject({ problem: undefined, canFetch: true });
});

test('a locked device that missed two changes needs only the latest password', async () => {
  const { owner, a, b } = await twoPhones('Bank');
  await connect(a, owner);
  await b.setOnline(false);
  await b.put('Queued');
  await b.device.relaunch();
  await b.setOnline(true);
  await a.vault.changePassword(MASTER_PASSWORD, 'a password in between');
  await a.vault.changePassword('a password in between', NEW_PASSWORD);

  const [stored] = await credentialsOf(owner);
  await expect(b.vault.openCredentials(stored)).rejects.toMatchObject({ code: 'vaultLocked' });
  await unlockVault(b.device, NEW_PASSWORD);
  expect(b.shown).toEqual(['Bank: Bank-secret', 'Queued: Queued-secret']);
  expect(b.state).toMatchObject({ problem: undefined, unsent: 0 });
  b.vault.lock();
  expect((await b.vault.openCredentials(stored)).fields.login).toBe('me');
});

test('an item and credentials that arrive during the change are covered too', async () => {
  const { owner, a, b } = await twoPhones();
  const intrusions = [() => b.put('Late'), () => connect(b, owner)];
  a.proxy.handle = async ({ method, forward }) => {
    if (method === 'PUT') await intrusions.shift()?.();
    return forward();
  };
  await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  expect(a.shown).toEqual(['Late: Late-secret']);
  expect((await a.vault.openCredentials((await credentialsOf(owner))[0])).fields.login).toBe('me');
});

test('a change whose reply is lost is recognised, or else asks for the new password', async () => {
  const { a } = await twoPhones('Bank');
  a.proxy.handle = async ({ method, forward }) =>
    method === 'PUT' ? forward().then(() => 'drop') : forward();
  await a.vault.changePassword(MASTER_PASSWORD, 'a password in between');

  await a.loseNextReply();
  await expect(a.vault.changePassword('a password in between', NEW_PASSWORD)).rejects.toMatchObject(
    { code: 'passwordChangeUnknown' }
  );
  await a.device.relaunch();
  a.proxy.behave();
  await a.vault.sync();
  expect(a.state.problem).toBe('keyChanged');
  await a.vault.unlock(NEW_PASSWORD);
  expect(a.shown).toEqual(['Bank: Bank-secret']);
});

test('a restore over an older key brings the credentials to the newer one', async () => {
  const { server, owner, a } = await twoPhones();
  await connect(a, owner);
  const putBack = await backUp(server);
  await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  await a.vault.sync();
  await putBack();
  await a.vault.restore();
  expect((await a.vault.openCredentials((await credentialsOf(owner))[0])).fields.login).toBe('me');
});
