import { describe, expect, test } from 'vitest';

import { backUp, flipped, NEW_PASSWORD, signedInPhone, twoPhones } from './world';
import type { TestServer } from '../../../../apps/server/test/support/server';
import { exportable } from '../../src/vault';
import { login, MASTER_PASSWORD, setUpVault, unlockVault } from '../support/vault';

async function spoil({ context: { db } }: TestServer, id: string) {
  const { cipher } = await db
    .selectFrom('vaultItems')
    .select('cipher')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await db
    .updateTable('vaultItems')
    .set({ cipher: flipped(cipher) })
    .where('id', '=', id)
    .execute();
}

describe('damaged items', () => {
  test('V4: of 20 items, one flipped and two swapped are flagged and never overwritten', async () => {
    const names = Array.from({ length: 20 }, (_, number) => `Site ${number}`);
    const { server, owner, a } = await twoPhones(...names);
    const stored = async () => (await owner.get('/vault/items')).body.items;
    const [first, second, third] = await stored();
    await spoil(server, first.id);
    for (const [{ id }, { cipher, nonce }] of [
      [second, third],
      [third, second],
    ])
      await server.context.db
        .updateTable('vaultItems')
        .set({ cipher, nonce })
        .where('id', '=', id)
        .execute();
    const ids = [first.id, second.id, third.id].sort();
    const spoilt = (await stored()).filter(({ id }) => ids.includes(id));

    const fresh = await signedInPhone(server);
    await unlockVault(fresh.device);
    const flagged = () =>
      fresh.state.entries
        .filter(({ damage }) => damage)
        .map(({ id }) => id)
        .sort();
    expect(fresh.state.entries.filter(({ login }) => login.password)).toHaveLength(17);
    expect(flagged()).toEqual(ids);
    expect(exportable(fresh.state)).toMatchObject({ unreadable: 3, outdated: [], behind: false });

    await fresh.put('New');
    await fresh.vault.restore();
    await fresh.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
    await fresh.relaunch(NEW_PASSWORD);
    expect(flagged()).toEqual(ids);
    expect(await stored()).toEqual(expect.arrayContaining(spoilt));

    await a.vault.enterNewPassword(NEW_PASSWORD);
    expect(a.device.account.unsent()).toBe(3);
    await a.vault.restore();
    await fresh.vault.sync();
    expect(flagged()).toEqual([]);
    expect(fresh.shown).toEqual(a.shown);
    expect(fresh.shown).toHaveLength(21);
  });

  test('an edit made before the damage was seen goes beside the item; a chosen one replaces it', async () => {
    const { server, a } = await twoPhones('Bank');
    const { id } = a.entry('Bank');
    await a.setOnline(false);
    await a.put('Bank', 'unaware');
    await spoil(server, id);
    await a.relaunch();
    await a.setOnline(true);
    expect(a.shown).toEqual(['Bank: Bank-secret', 'Bank (conflict): unaware']);

    await a.put('Bank', 'chosen');
    expect(a.entry('Bank')).toMatchObject({ id, damage: undefined, login: { password: 'chosen' } });
  });

  test('an outdated copy is shown as such, and a restore leaves the item to the device that has it', async () => {
    const { server, a, b } = await twoPhones('Bank');
    const inForm = b.entry('Bank');
    await spoil(server, await a.put('Bank', 'latest'));
    await b.vault.sync();
    expect(await b.vault.save(login('Bank', 'typed meanwhile'), inForm)).not.toBe(inForm.id);
    await b.vault.restore();
    expect(b.entry('Bank')).toMatchObject({
      damage: 'copyOutdated',
      login: { password: 'Bank-secret' },
    });
    await b.setOnline(false);
    expect(exportable(b.state)).toMatchObject({ unreadable: 0, outdated: ['Bank'], behind: true });
    await b.setOnline(true);

    await a.vault.restore();
    await b.vault.sync();
    expect(b.entry('Bank')).toMatchObject({ damage: undefined, login: { password: 'latest' } });
  });
});

describe('restore from this device', () => {
  test('after a backup is put back, both sides’ edits and removals hold', async () => {
    const { server, a, b } = await twoPhones('Both', 'Edited', 'Kept', 'Removed', 'Theirs');
    const putBack = await backUp(server);
    await a.put('Both', 'a');
    await a.put('Edited', 'a');
    await a.remove('Removed');
    await putBack();
    await b.put('Both', 'b');
    await b.put('Theirs', 'b');
    await a.put('Queued');

    await a.vault.restore();
    await b.vault.sync();
    expect(b.shown).toEqual([
      'Both: b',
      'Both (conflict): a',
      'Edited: a',
      'Kept: Kept-secret',
      'Queued: Queued-secret',
      'Theirs: b',
    ]);
    for (const phone of [a, b])
      expect(phone.state).toMatchObject({ problem: undefined, unsent: 0 });
    expect(a.shown).toEqual(b.shown);
  });

  test('a restore whose reply is lost, and which the server then forgets, can be done again', async () => {
    const { server, a, b } = await twoPhones('Bank');
    const beforeBoth = await backUp(server);
    await a.put('Bank', 'a');
    await beforeBoth();
    await b.put('Bank', 'b');
    const beforeRestore = await backUp(server);
    await a.loseNextReply();
    await expect(a.vault.restore()).rejects.toMatchObject({ code: 'offline' });
    await beforeRestore();

    a.proxy.behave();
    await a.relaunch();
    await a.vault.restore();
    await b.vault.sync();
    expect(b.shown).toEqual(['Bank: b', 'Bank (conflict): a']);
  });

  test('a backup from before a password change is brought up to the new password', async () => {
    const { server, a, b } = await twoPhones('Bank');
    const putBack = await backUp(server);
    await a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
    await a.vault.sync();
    await putBack();
    await b.put('Mail');
    a.vault.lock();
    await a.vault.sync();
    expect(a.state.problem).toBe('rolledBack');

    await unlockVault(a.device, NEW_PASSWORD);
    await a.vault.restore();
    const fresh = await signedInPhone(server);
    await expect(fresh.vault.unlock(MASTER_PASSWORD)).rejects.toMatchObject({
      code: 'wrongPassword',
    });
    await unlockVault(fresh.device, NEW_PASSWORD);
    expect(fresh.shown).toEqual(['Bank: Bank-secret', 'Mail: Mail-secret']);
  });

  test.each([
    [
      'noVault',
      (db) =>
        db
          .deleteFrom('vaults')
          .execute()
          .then(() => db.deleteFrom('vaultItems').execute()),
    ],
    [
      'tampered',
      (db) =>
        db
          .updateTable('vaults')
          .set({ indexCipher: 'A'.repeat(704) })
          .execute(),
    ],
  ])('%s is mended for every device', async (problem, harm) => {
    const { server, a, b } = await twoPhones('Bank');
    await harm(server.context.db);
    await a.vault.sync();
    expect(a.state.problem).toBe(problem);
    expect(a.device.account.unsent()).toBe(1);

    await a.vault.restore();
    for (const phone of [b, await signedInPhone(server)]) {
      await unlockVault(phone.device);
      expect(phone.state).toMatchObject({
        problem: undefined,
        entries: [{ login: login('Bank'), damage: undefined }],
      });
    }
  });
});

describe('a reset elsewhere', () => {
  async function afterReset() {
    const world = await twoPhones('Bank', 'Mail');
    const { a } = world;
    await a.vault.setBiometrics(true);
    a.vault.lock();
    await a.device.session.sendCode(a.proxy.url, 'owner@example.org');
    await a.vault.reset({ code: '123456' });
    return world;
  }

  test('erases the locked device that asked, and lets another start again', async () => {
    const { a, b } = await afterReset();
    await b.vault.sync();
    expect(b.state).toMatchObject({ problem: 'noVault', status: 'unlocked', canFetch: false });
    await b.vault.startAgain();
    for (const { state, device } of [a, b]) {
      expect(state).toMatchObject({
        status: 'absent',
        entries: [],
        problem: undefined,
        biometrics: false,
      });
      expect([...device.secrets.keys()]).toEqual(['refreshToken']);
      expect([...device.stored.keys()].filter((key) => /vault\/(head|shard)/.test(key))).toEqual(
        []
      );
    }
  });

  test('a wrong code erases nothing', async () => {
    const { a } = await twoPhones('Bank');
    await expect(a.vault.reset({ code: '000000' })).rejects.toMatchObject({ code: 'invalidCode' });
    await a.vault.sync();
    expect(a.state).toMatchObject({ problem: undefined, entries: [{ login: login('Bank') }] });
  });

  test.each([
    [true, ['Bank: Bank-secret', 'Mail: Mail-secret', 'Queued: Queued-secret']],
    [false, ['Mail: Mail-secret']],
  ])(
    'nothing is sent to the new vault before the user switches (copying: %s)',
    async (copyItems, expected) => {
      const { owner, a, b } = await afterReset();
      await setUpVault(a.device, NEW_PASSWORD);
      await a.put('Mail');
      const head = (await owner.get('/vault/head')).body;

      await b.put('Queued');
      await b.vault.enterNewPassword(NEW_PASSWORD);
      expect(b.state).toMatchObject({ problem: 'foreignKey', canFetch: false });
      await expect(b.vault.restore()).rejects.toMatchObject({ code: 'vaultNeedsAttention' });
      await b.vault.sync();
      expect((await owner.get('/vault/head')).body).toEqual(head);

      await b.vault.switchVault({ copyItems });
      await b.relaunch(NEW_PASSWORD);
      await a.vault.sync();
      expect([a.shown, b.shown]).toEqual([expected, expected]);
    }
  );

  test('a device whose password is forgotten can switch, though not copy', async () => {
    const { a, b } = await afterReset();
    await setUpVault(a.device, NEW_PASSWORD);
    await b.relaunch(MASTER_PASSWORD);
    b.vault.lock();
    await unlockVault(b.device, NEW_PASSWORD);
    expect(b.state).toMatchObject({ status: 'locked', problem: 'foreignKey' });

    await expect(b.vault.switchVault({ copyItems: true })).rejects.toMatchObject({
      code: 'vaultLocked',
    });
    await b.vault.switchVault({ copyItems: false });
    expect(b.state).toMatchObject({
      status: 'unlocked',
      problem: undefined,
      entries: [],
      canFetch: true,
    });
  });
});
