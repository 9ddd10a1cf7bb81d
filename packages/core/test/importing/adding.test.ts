import { limits } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { previewImport, readExport } from '../../src/importing';
import { login } from '../support/vault';
import { twoPhones } from '../vault/world';

test('only a login that adds nothing counts as already there', () => {
  const saved = { ...login('My bank'), url: 'https://bank.example', notes: 'PIN 1' };
  const fromABrowser = { ...saved, name: 'bank.example', notes: '' };
  const fresh = [
    { ...saved, password: 'another' },
    { ...saved, notes: 'PIN 2' },
    { ...saved, name: 'Joint account' },
  ];
  expect(previewImport([saved, fromABrowser, ...fresh, fresh[0]], [{ login: saved }])).toEqual({
    fresh,
    known: [saved, fromABrowser, fresh[0]],
  });
});

test('an import is one sealed write, adds nothing the second time, and is all or none', async () => {
  const { a, b } = await twoPhones('Bank');
  const sent: string[] = [];
  a.proxy.handle = ({ method, body, forward }) => {
    if (method === 'POST') sent.push(String(body));
    return forward();
  };
  const { logins } = readExport(
    Buffer.from('name,password\nLibrary,quiet please\nThe pool,no running')
  );
  for (let times = 0; times < 2; times++) await a.vault.addAll(logins).then(a.vault.sync);
  expect(sent).toHaveLength(1);
  expect(JSON.stringify([sent, [...a.device.stored]])).not.toMatch(/quiet please|The pool/);

  const tooMany = Array.from({ length: limits.vaultItems }, (_, count) => login(`Site ${count}`));
  await expect(a.vault.addAll(tooMany)).rejects.toMatchObject({ code: 'vaultFull' });
  await a.relaunch();
  await b.vault.sync();
  for (const phone of [a, b])
    expect(phone.shown).toEqual([
      'Bank: Bank-secret',
      'Library: quiet please',
      'The pool: no running',
    ]);
});
