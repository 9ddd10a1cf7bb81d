import { describe, expect, test, vi } from 'vitest';

import { backUp, NEW_PASSWORD, signedInPhone, twoPhones, type Phone } from './world';
import { emptyLogin } from '../../src/passwords';
import { conflictsAmong } from '../../src/vault';
import * as passwordRules from '../../src/vault/keys/password';
import { backUpServer } from '../support/backup';
import { login, MASTER_PASSWORD, unlockVault } from '../support/vault';

const unsentNames = ({ state }: Phone) =>
  state.entries.filter(({ unsent }) => unsent).map(({ login }) => login.name);

async function restartLocked(phone: Phone) {
  await phone.device.relaunch();
  await phone.vault.sync();
}

function loseNextRequest({ proxy }: Phone) {
  proxy.handle = ({ method, path, forward }) => {
    if (method === 'GET' || !path.startsWith('/vault')) return forward();
    proxy.handle = () => 'drop';
    return 'drop';
  };
}

describe('logins that the server has lost', () => {
  async function rolledBack() {
    const world = await twoPhones('Old');
    const putBack = await backUp(world.server);
    await world.a.put('Newer');
    await world.a.put('Newest');
    await putBack();
    return world;
  }

  test('count as unsent after a restart, though the vault stays locked', async () => {
    const { a } = await rolledBack();
    await restartLocked(a);
    expect(a.state).toMatchObject({ status: 'locked', problem: 'rolledBack' });
    expect(a.device.account.unsent()).toBe(2);
  });

  test('still count with no network, and no longer once another device has restored them', async () => {
    const { server, a, b } = await twoPhones('Old');
    const putBack = await backUp(server);
    await a.put('Newer');
    await b.vault.sync();
    await putBack();
    await a.vault.sync();
    await a.setOnline(false);
    await restartLocked(a);
    expect(a.device.account.unsent()).toBe(1);

    await b.vault.restore();
    await a.setOnline(true);
    await unlockVault(a.device);
    expect(a.state).toMatchObject({ problem: undefined, unsent: 0 });
  });

  test('count when the backup holds a state that this device never saw', async () => {
    const { server, a, b } = await twoPhones('Old');
    a.vault.lock();
    await b.put('Unseen');
    const restore = await backUpServer(server);
    await b.put('Newer');
    await unlockVault(a.device);
    a.vault.lock();
    await restore();
    await restartLocked(a);
    await expect.poll(() => a.device.account.unsent()).toBe(1);
  });

  test('are not confused, while locked, with what another device changed', async () => {
    const { a, b } = await twoPhones('Bank', 'Mail');
    await restartLocked(a);
    await b.remove('Bank');
    await b.put('Mail', 'changed');
    await a.vault.sync();
    expect(a.state).toMatchObject({ problem: undefined, unsent: 0 });
  });

  test('stay unsent, with the queue, through a restore that is cut', async () => {
    const { a, b } = await rolledBack();
    await a.put('Queued');
    await a.remove('Old');
    loseNextRequest(a);
    await expect(a.vault.restore()).rejects.toMatchObject({ code: 'offline' });
    await a.relaunch();
    expect(unsentNames(a)).toEqual(['Newer', 'Newest', 'Queued']);
    expect(a.state.unsent).toBe(4);

    a.proxy.behave();
    await a.vault.restore();
    expect([unsentNames(a), a.state.unsent]).toEqual([[], 0]);
    await b.vault.sync();
    expect(b.shown).toEqual(a.shown);
  });
});

test('a reset keeps the logins that are open, until they are carried into a new vault', async () => {
  const { server, a } = await twoPhones('Bank', 'Mail');
  await a.device.session.sendCode(a.proxy.url, 'owner@example.org');
  await a.vault.reset({ code: '123456' });
  expect(a.state).toMatchObject({ status: 'unlocked', problem: 'noVault', unsent: 2 });

  await a.setOnline(false);
  await expect(a.vault.carryOver(NEW_PASSWORD)).rejects.toMatchObject({ code: 'offline' });
  await a.setOnline(true);
  await a.vault.carryOver(NEW_PASSWORD);
  await a.vault.sync();
  expect(a.state).toMatchObject({ problem: undefined, unsent: 0 });
  const fresh = await signedInPhone(server);
  await unlockVault(fresh.device, NEW_PASSWORD);
  expect(fresh.shown).toEqual(['Bank: Bank-secret', 'Mail: Mail-secret']);
});

test.each([
  ['newHolds', NEW_PASSWORD, (phone: Phone) => phone.loseNextReply()],
  ['oldHolds', MASTER_PASSWORD, loseNextRequest],
])('a password change that is cut is unknown, and later %s', async (outcome, password, cut) => {
  const { a } = await twoPhones('Bank');
  await cut(a);
  await expect(a.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD)).rejects.toMatchObject({
    code: 'passwordChangeUnknown',
  });
  await restartLocked(a);
  expect(a.state.passwordChange).toBe('unknown');

  a.proxy.behave();
  await a.vault.sync();
  expect(a.state).toMatchObject({ status: 'locked', passwordChange: outcome });
  await unlockVault(a.device, password);
  expect(a.state).toMatchObject({ passwordChange: outcome, problem: undefined });
  await a.vault.dismissPasswordChange();
  await a.relaunch(password);
  expect(a.state.passwordChange).toBeUndefined();
});

test('a master password that shows nothing is refused, but one already chosen still unlocks', async () => {
  const { a } = await twoPhones('Bank');
  const spaces = ' '.repeat(12);
  for (const blank of [spaces, '\u00a0\t\u200b'.repeat(4)])
    await expect(a.vault.changePassword(MASTER_PASSWORD, blank)).rejects.toMatchObject({
      code: 'passwordBlank',
    });
  vi.spyOn(passwordRules, 'checkNewPassword').mockImplementationOnce(() => {});
  await a.vault.changePassword(MASTER_PASSWORD, spaces);
  await a.relaunch(spaces);
  expect(a.shown).toEqual(['Bank: Bank-secret']);
});

test('a draft is sealed, and returns after a restart and a password changed elsewhere', async () => {
  const { a, b } = await twoPhones();
  const draft = { typed: login('Half typed', 'generated-0042'), original: emptyLogin };
  const kept = a.vault.drafts.keep(draft);
  a.vault.lock();
  await kept;
  expect(JSON.stringify([...a.device.stored])).not.toMatch(/Half typed|generated-0042/);
  await expect(a.vault.drafts.read()).rejects.toMatchObject({ code: 'vaultLocked' });

  await b.vault.changePassword(MASTER_PASSWORD, NEW_PASSWORD);
  await restartLocked(a);
  await unlockVault(a.device, NEW_PASSWORD);
  expect([await a.vault.drafts.read(), a.shown]).toEqual([[draft], []]);
  await a.vault.drafts.drop();
  expect(await a.vault.drafts.read()).toEqual([]);
});

describe('a login changed on two devices', () => {
  async function inConflict() {
    const { a, b } = await twoPhones('Bank');
    await b.setOnline(false);
    await b.vault.save(login('Renamed', 'from b'), b.entry('Bank'));
    await a.put('Bank', 'from a');
    await b.setOnline(true);
    return { a, b, conflict: conflictsAmong(b.state.entries)[0] };
  }

  test.each([
    ['first', login('Bank', 'from a')],
    ['second', login('Renamed', 'from b')],
  ] as const)('is paired even when renamed, and the %s can be kept', async (version, expected) => {
    const { a, b, conflict } = await inConflict();
    await b.vault.settle(conflict, version);
    await b.vault.sync();
    await a.vault.sync();
    expect(a.state.entries.map(({ id, login }) => [id, login])).toEqual([
      [conflict.first.id, expected],
    ]);
  });

  test('is not settled over a change that the user has not seen', async () => {
    const { a, b, conflict } = await inConflict();
    await a.put('Bank', 'later still');
    await b.vault.sync();
    await expect(b.vault.settle(conflict, 'second')).rejects.toMatchObject({
      code: 'loginChanged',
    });
    expect(b.shown).toEqual(['Bank: later still', 'Renamed (conflict): from b']);
  });

  test('is paired by its name where it was stored without a link', async () => {
    const { a } = await twoPhones('Bank', 'Bank (conflict)', 'Alone (conflict)');
    expect(conflictsAmong(a.state.entries)).toEqual([
      { first: a.entry('Bank'), second: a.entry('Bank (conflict)') },
    ]);
  });
});
