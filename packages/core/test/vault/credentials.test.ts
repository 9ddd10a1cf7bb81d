import sodium from 'libsodium-wrappers-sumo';
import { expect, test } from 'vitest';

import { connect, NEW_PASSWORD, twoPhones } from './world';
import { Cipher } from '../../src/vault/keys/cipher';
import { MASTER_PASSWORD } from '../support/vault';

test('credentials open on a locked device after a restart, and on another device', async () => {
  const { owner, a, b } = await twoPhones();
  const stored = await connect(a, owner, 'é" ');
  await a.device.relaunch();
  const credentials = await a.vault.openCredentials(stored);
  expect(a.state).toMatchObject({ status: 'locked', canFetch: true });
  expect(credentials).toEqual({
    fields: { login: 'me', password: 'é" ' },
    stateKey: expect.stringMatching(/^[\w-]{43}$/),
  });
  expect(await b.vault.openCredentials(stored)).toEqual(credentials);

  const edited = await a.vault.sealCredentials(stored, credentials.fields);
  expect((await a.vault.openCredentials({ ...stored, ...edited })).stateKey).not.toBe(
    credentials.stateKey
  );
});

test('a device that holds only the connector key opens no item, index or key', async () => {
  const { owner, a } = await twoPhones('Bank');
  const stored = await connect(a, owner);
  a.vault.lock();
  expect([...a.device.secrets.keys()].sort()).toEqual(['connectorKey', 'refreshToken']);

  const cipher = new Cipher(sodium);
  const key = cipher.decode(JSON.parse(a.device.secrets.get('connectorKey')!).key);
  const { index, items } = (await owner.get('/vault/items')).body;
  const { wrappedKey, nonce } = (await owner.get('/vault/key')).body;
  const records = {
    [`connector:${owner.id}:${stored.id}:${stored.slug}`]: {
      ...stored,
      cipher: stored.encryptedCredentials,
    },
    [`item:${owner.id}:${items[0].id}`]: items[0],
    [`index:${owner.id}`]: index,
    [`key:${owner.id}`]: { cipher: wrappedKey, nonce },
  };
  const candidates = [key, cipher.derive(key, 1), cipher.derive(key, 2)];
  const opens = Object.entries(records).map(([place, sealed]) =>
    candidates.some((candidate) => cipher.open(candidate, `docvault:1:${place}`, sealed))
  );
  expect(opens).toEqual([true, false, false, false]);
});

test('turning "Fetch automatically" off deletes the key, and unlocking does not bring it back', async () => {
  const { owner, a } = await twoPhones();
  const stored = await connect(a, owner);
  await a.vault.setFetchAutomatically(false);
  await a.relaunch();
  expect((await a.vault.openCredentials(stored)).fields.login).toBe('me');
  expect(a.device.secrets.has('connectorKey')).toBe(false);

  a.vault.lock();
  expect(a.state).toMatchObject({ fetchAutomatically: false, canFetch: false });
  await expect(a.vault.openCredentials(stored)).rejects.toMatchObject({ code: 'vaultLocked' });
  await expect(a.vault.sealCredentials(stored, {})).rejects.toMatchObject({ code: 'vaultLocked' });

  await a.vault.setFetchAutomatically(true);
  await a.vault.unlock(MASTER_PASSWORD);
  a.vault.lock();
  expect(a.state.canFetch).toBe(true);
});

test('credentials seen disconnected are never opened again, not even to be sealed anew', async () => {
  const { owner, a } = await twoPhones();
  const stored = await connect(a, owner);
  await a.vault.revokeCredentials({ [stored.id]: 1 });
  await a.relaunch();
  await expect(a.vault.openCredentials(stored)).rejects.toMatchObject({
    code: 'credentialsRevoked',
  });
  await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  expect((await owner.get('/vault/credentials')).body.items).toMatchObject([
    { nonce: stored.nonce },
  ]);
});
