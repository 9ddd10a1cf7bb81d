import { limits, SECOND } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { signedInPhone, twoPhones } from './world';
import { startTestServer } from '../../../../apps/server/test/support/server';
import { searchEntries } from '../../src/vault';
import { login, MASTER_PASSWORD, setUpVault } from '../support/vault';

test('an item saved on one device appears on the other by itself, and so does its removal', async () => {
  const { a, b } = await twoPhones();
  b.device.account.live.connect();
  const id = await a.vault.save(login('Bank'));
  await expect.poll(() => b.shown).toEqual(['Bank: Bank-secret']);
  await a.vault.remove(id);
  await expect.poll(() => b.shown).toEqual([]);
});

test('an offline edit is shown, survives a restart and is sent on reconnecting', async () => {
  const { a, b } = await twoPhones('Bank');
  await a.setOnline(false);
  await a.put('Bank', 'offline');
  await a.relaunch();
  expect(a.state).toMatchObject({
    unsent: 1,
    syncError: { code: 'offline' },
    entries: [{ unsent: true }],
  });
  expect(a.device.account.unsent()).toBe(1);

  a.device.setNetwork({ online: true });
  await expect.poll(() => a.state.unsent).toBe(0);
  await b.vault.sync();
  expect(b.shown).toEqual(['Bank: offline']);
});

test('a send that failed is tried again after a while', async () => {
  const { a } = await twoPhones();
  a.proxy.handle = () => 'drop';
  await a.put('Bank');
  await a.vault.sync();
  a.proxy.behave();
  a.device.clock.advance(30 * SECOND);
  await expect.poll(() => a.state.unsent).toBe(0);
});

test('offline edits of one item on both sides are both kept, whole', async () => {
  const { a, b } = await twoPhones('Bank');
  await b.setOnline(false);
  await a.put('Bank', 'from a');
  await b.put('Bank', 'first from b');
  await b.put('Bank', 'from b');
  await b.setOnline(true);
  await a.vault.sync();
  expect(a.shown).toEqual(['Bank: from a', 'Bank (conflict): from b']);
  expect(b.shown).toEqual(a.shown);
  expect(a.state.entries.map(({ conflict }) => conflict)).toEqual([false, true]);
});

test('an edit beats a removal, whichever arrives first', async () => {
  const { a, b } = await twoPhones('Bank', 'Mail');
  await b.setOnline(false);
  await a.remove('Bank');
  await b.put('Bank', 'edited');
  await a.put('Mail', 'edited');
  await b.remove('Mail');
  await b.setOnline(true);
  expect(b.shown).toEqual(['Bank: edited', 'Mail: edited']);
});

test('an item that changes under an open form is not overwritten', async () => {
  const { a, b } = await twoPhones('Bank');
  const inForm = b.entry('Bank');
  await a.put('Bank', 'from a');
  await b.vault.sync();
  await b.vault.save(login('Bank', 'from the form'), inForm);
  expect(b.shown).toEqual(['Bank: from a', 'Bank (conflict): from the form']);
});

test('a lost reply makes no copy, even after further edits', async () => {
  const { a } = await twoPhones('Bank');
  await a.loseNextReply();
  await a.put('Bank', 'first');
  await a.put('Bank', 'second');
  a.proxy.behave();
  await a.relaunch();
  expect(a.shown).toEqual(['Bank: second']);
  expect(a.state).toMatchObject({ unsent: 0, problem: undefined });
});

test('an edit that has landed is not sent again over a later one', async () => {
  const { a, b } = await twoPhones('Bank');
  await a.loseNextReply();
  await a.put('Bank', 'first');
  await b.vault.sync();
  await b.put('Bank', 'later');
  a.proxy.behave();
  await a.vault.sync();
  expect(a.shown).toEqual(['Bank: later']);
});

test('of two devices that set up at once, the loser asks for the winner’s password', async () => {
  const server = await startTestServer();
  const [a, b] = [await signedInPhone(server), await signedInPhone(server)];
  await b.vault.sync();
  expect(b.state.status).toBe('absent');
  await setUpVault(a.device);

  await expect(b.vault.setUp('the losing password')).rejects.toMatchObject({ code: 'vaultExists' });
  expect(b.state).toMatchObject({ status: 'locked', hasCopy: false, canFetch: false });
  await expect(b.vault.unlock('the losing password')).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  await b.vault.unlock(MASTER_PASSWORD);
  expect(b.state.status).toBe('unlocked');
});

test('set-up needs 12 characters and the server, and survives a lost reply', async () => {
  const phone = await signedInPhone(await startTestServer());
  await phone.setOnline(false);
  expect(phone.state.status).toBe('unreachable');
  await expect(phone.vault.setUp('🔐'.repeat(11))).rejects.toMatchObject({
    code: 'passwordTooShort',
  });
  await expect(phone.vault.setUp(MASTER_PASSWORD)).rejects.toMatchObject({ code: 'offline' });
  expect(phone.state.hasCopy).toBe(false);

  await phone.setOnline(true);
  phone.proxy.handle = async ({ method, forward }) =>
    method === 'PUT' ? forward().then(() => 'drop') : forward();
  await phone.vault.setUp(MASTER_PASSWORD);
  expect(phone.state.status).toBe('unlocked');
});

test('the largest item syncs, even as a conflict copy, and a larger one is refused', async () => {
  const { a, b } = await twoPhones('Bank');
  const room = limits.vaultItemBytes - JSON.stringify(login('Bank (conflict)', '')).length;
  await b.setOnline(false);
  await a.put('Bank', 'from a');
  await expect(b.put('Bank', 'x'.repeat(room + 1))).rejects.toMatchObject({ code: 'itemTooLarge' });
  await b.put('Bank', 'x'.repeat(room));
  await b.setOnline(true);
  expect(b.state).toMatchObject({ unsent: 0, entries: [{ conflict: false }, { conflict: true }] });
});

test('search ignores case, accents and word order, and never looks at secrets', async () => {
  const { a } = await twoPhones('Zoo', 'Électricité de France');
  await a.vault.save({
    ...login('impôts'),
    username: 'Zoé',
    url: 'https://impots.example',
    notes: 'hidden',
  });
  const found = (query: string) =>
    searchEntries(a.state.entries, query).map(({ login }) => login.name);
  expect(found('')).toEqual(['Électricité de France', 'impôts', 'Zoo']);
  expect(found(' FRANCE electri')).toEqual(['Électricité de France']);
  expect(found('zoe .example')).toEqual(['impôts']);
  expect([...found('secret'), ...found('hidden'), ...found('.*')]).toEqual([]);
});
