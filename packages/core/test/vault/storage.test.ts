import { limits } from '@docvault/protocol';
import { describe, expect, test, vi } from 'vitest';

import { NEW_PASSWORD, twoPhones, type Phone } from './world';
import { createSession } from '../../src';
import { createVault, type Vault } from '../../src/vault';
import { login, MASTER_PASSWORD, unlockVault } from '../support/vault';
import { quickVaultPlatform } from '../support/vaultPlatform';

/** Kills the app at its nth write to storage. Says whether `work` got that far. */
async function crashDuring({ device }: Phone, writes: number, work: () => Promise<unknown>) {
  const { storage } = device.platform;
  const { set } = storage;
  const crashed = await new Promise<boolean>((resolve, reject) => {
    storage.set = (key, value) =>
      writes-- > 0 ? set(key, value) : new Promise(() => resolve(true));
    work().then(() => resolve(false), reject);
  });
  await device.relaunch();
  return crashed;
}

function expectNoOrphans({ device: { stored } }: Phone) {
  const [, head] = [...stored].find(([key]) => key.endsWith('vault/head'))!;
  const shards = [...stored.keys()].filter((key) => key.includes('vault/shard/'));
  expect(shards).toHaveLength(Object.values(JSON.parse(head)).flat().length);
}

test('a crash at any write of a save and its sync keeps the old or the new item, and no copy', async () => {
  const { a } = await twoPhones('Bank');
  for (let writes = 0, crashed = true; crashed; writes++) {
    const next = `Bank: version ${writes}`;
    let possible = [a.shown, [next]];
    crashed = await crashDuring(a, writes, async () => {
      await a.vault.save(login('Bank', `version ${writes}`), a.entry('Bank'));
      possible = [[next]];
      await a.vault.sync();
    });
    await unlockVault(a.device);
    expect(possible).toContainEqual(a.shown);
    expect(a.state).toMatchObject({ problem: undefined, unsent: 0 });
  }
  expectNoOrphans(a);
});

test('a crash at any write of a password change leaves a vault that opens', async () => {
  const { a } = await twoPhones('Bank');
  let password = MASTER_PASSWORD;
  for (let writes = 0, crashed = true; crashed; writes++) {
    const next = `${NEW_PASSWORD} ${writes}`;
    crashed = await crashDuring(a, writes, () => a.vault.changePassword(password, next));
    await a.vault.sync();
    if (!crashed || a.state.passwordChange === 'newHolds') password = next;
    await unlockVault(a.device, password);
    expect(a.state).toMatchObject({
      problem: undefined,
      entries: [{ login: login('Bank'), damage: undefined }],
    });
  }
});

test('a full device refuses a save in the open, and a full cache gives way to one', async () => {
  const { a } = await twoPhones('Bank');
  const { platform, stored, account } = a.device;
  const { set } = platform.storage;
  const full = vi.spyOn(platform.storage, 'set').mockRejectedValue(new Error('full'));
  await expect(a.put('Mail')).rejects.toMatchObject({ code: 'deviceFull' });
  expect(a.shown).toEqual(['Bank: Bank-secret']);

  const hasCache = () => [...stored.keys()].some((key) => key.includes('/cache/'));
  full.mockImplementation(set);
  await account.cache.write('listing', ['many files']);
  full.mockImplementation((key, value) =>
    hasCache() ? Promise.reject(new Error('full')) : set(key, value)
  );
  await a.put('Mail');
  await a.relaunch();
  expect(a.shown).toHaveLength(2);
});

test('storage that comes out of a backup loses neither its new edits nor the ones it missed', async () => {
  const { a, b } = await twoPhones('Bank');
  const { stored } = a.device;
  const backup = [...stored];
  await a.put('Bank', 'missed');
  await a.setOnline(false);
  stored.clear();
  for (const [key, value] of backup) stored.set(key, value);

  await a.relaunch();
  await a.put('Mail');
  await a.put('Bank', 'new');
  await a.setOnline(true);
  await b.vault.sync();
  expect(b.shown).toEqual(['Bank: missed', 'Bank (conflict): new', 'Mail: Mail-secret']);
});

test('a long queue is cut into rows that Android can read', async () => {
  const { a } = await twoPhones();
  await a.setOnline(false);
  for (let count = 0; count < 25; count++)
    await a.vault.save(login(`${count}`, 'x'.repeat(limits.vaultItemBytes - 200)));
  await a.relaunch();
  expect(a.state.entries).toHaveLength(25);
  expect(Math.max(...[...a.device.stored.values()].map((value) => value.length))).toBeLessThan(
    2_000_000
  );
});

describe('two tabs on one storage', () => {
  async function secondTab({ device }: Phone) {
    const session = createSession(device.platform);
    await session.restore();
    const vault = createVault(session.state.getState().account, quickVaultPlatform);
    await vault.unlock(MASTER_PASSWORD);
    return vault;
  }
  const entriesIn = (vault: Vault) => vault.state.getState().entries;

  test('keep each other’s offline edits, and both versions of one item', async () => {
    const { a, b } = await twoPhones('Bank');
    const tab = await secondTab(a);
    await a.setOnline(false);
    const [bank] = entriesIn(tab);
    await Promise.all([
      a.vault.save(login('Bank', 'first tab'), a.entry('Bank')),
      tab.save(login('Bank', 'second tab'), bank),
      a.vault.save(login('One')),
      tab.save(login('Two')),
    ]);
    await Promise.all([a.setOnline(true), tab.sync()]);
    await b.vault.sync();
    expect(b.shown).toEqual([
      'Bank: first tab',
      'Bank (conflict): second tab',
      'One: One-secret',
      'Two: Two-secret',
    ]);
    expect(entriesIn(tab)).toEqual(b.state.entries);
    expectNoOrphans(a);
  });

  test('a password change in one locks the other, which never writes under the old key', async () => {
    const { a } = await twoPhones('Bank');
    const tab = await secondTab(a);
    await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
    await expect(tab.save(login('Mail'))).rejects.toMatchObject({ code: 'vaultLocked' });
    await tab.unlock(NEW_PASSWORD);
    expect(entriesIn(tab)).toEqual(a.state.entries);
  });
});

test('fields of an item that a later release added survive an edit', async () => {
  const { a, b } = await twoPhones();
  await a.vault.save({ ...login('Bank'), favourite: true });
  await a.vault.sync();
  await b.vault.sync();
  await b.put('Bank', 'edited');
  await a.vault.sync();
  expect(a.entry('Bank').login).toEqual({ ...login('Bank', 'edited'), favourite: true });
});
