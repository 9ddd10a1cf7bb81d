import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';

import { sealedStorage } from '../../src/sealing';
import { createDevice } from '../support/device';
import { realVaultPlatform } from '../support/vaultPlatform';

const fixture = new URL('../fixtures/device-format-1/device.json', import.meta.url);
const rows: Record<string, string> = JSON.parse(readFileSync(fixture, 'utf8')).storage;
const names = Object.keys(rows);

function phoneOfFormat1() {
  const { stored, platform } = createDevice();
  for (const name of names) stored.set(name, rows[name]);
  const keeper = { key: null, get: async () => keeper.key, set: async (key) => (keeper.key = key) };
  const launch = () => sealedStorage(platform.storage, keeper, realVaultPlatform.loadSodium);
  return { stored, platform, keeper, launch, onDisk: () => [...stored.values()].join() };
}

test('what format 1 stored in the clear is sealed, even after a launch on a full device', async () => {
  const { platform, launch, onDisk } = phoneOfFormat1();
  vi.spyOn(platform.storage, 'set').mockRejectedValueOnce(new Error('full'));
  expect(await launch().getMany(names)).toEqual(Object.values(rows));
  const secrets = ['avis.txt', 'Code 4821', 'A garden', 'balanceCents', 'owner@example.org'];
  for (const secret of secrets) expect(onDisk()).toContain(secret);

  await launch().set('new', 'Code 4821 🥐');
  for (const secret of secrets) expect(onDisk()).not.toContain(secret);
  expect(await launch().getMany(names)).toEqual(Object.values(rows));
  expect(await launch().get('new')).toBe('Code 4821 🥐');
});

test('a keystore that fails for a while costs nothing', async () => {
  const { keeper, launch } = phoneOfFormat1();
  await launch().keys();
  vi.spyOn(keeper, 'get').mockRejectedValueOnce(new Error('locked'));
  const storage = launch();
  await expect(storage.get('lastSignIn')).rejects.toThrow('locked');
  expect(await storage.get('lastSignIn')).toBe(rows.lastSignIn);
});

test('on another phone, only the vault can be read, which has keys of its own', async () => {
  const { keeper, launch } = phoneOfFormat1();
  await launch().keys();
  keeper.key = null;
  const found = await launch().getMany(names);
  expect(names.filter((_, position) => found[position])).toEqual(
    names.filter((name) => /vault\/(head|shard)/.test(name))
  );
});
