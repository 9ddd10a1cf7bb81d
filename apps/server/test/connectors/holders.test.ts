import { expect, test } from 'vitest';

import { meaningfulName } from '../../src/features/connectors/filing/names';
import { NO_FIELDS } from '../../src/reading/basics/reading';
import { addScripted, connectService, DEMO, listed, papersOf } from '../support/connectors';
import { uploadFile } from '../support/drive';
import { startTestServer } from '../support/server';

/** Each account finds the shared invoice under its own reference, and one that only it has. */
async function twoAccounts() {
  const server = await startTestServer();
  const user = await server.signIn();
  addScripted(server, async function* ({ credentials: { login } }) {
    yield listed(`${login}/shared`, '%PDF-1.4 shared');
    yield listed(login);
  });
  const connect = (login: string) => connectService(server, user, 'scripted', { ...DEMO, login });
  const trash = async () => (await user.get('/trash')).body.items;
  return { user, connect, trash, first: await connect('first'), second: await connect('second') };
}

test('an invoice that two accounts hold stays until both have let go, and then goes to the trash', async () => {
  const { user, trash, first, second } = await twoAccounts();
  await first.run();
  await second.run();
  await first.disconnect(true);
  expect(await papersOf(user)).toHaveLength(2);
  expect(await trash()).toHaveLength(1);
  expect((await second.read()).docCount).toBe(2);
  await second.disconnect(true);
  expect(await papersOf(user)).toEqual([]);
  expect(await trash()).toHaveLength(3);
});

test.each([false, true])(
  'connecting again brings them back (trash emptied: %s)',
  async (emptied) => {
    const { user, connect, trash, first } = await twoAccounts();
    await first.run();
    await first.disconnect(true);
    if (emptied) await user.delete('/trash');
    expect((await (await connect('first')).run()).docCount).toBe(2);
    expect(await papersOf(user)).toHaveLength(2);
    expect(await trash()).toEqual([]);
  }
);

test('what the user trashed is not brought back by another account', async () => {
  const { user, trash, first, second } = await twoAccounts();
  await first.run();
  for (const { fileId } of await papersOf(user)) await user.delete(`/files/${fileId}`);
  await second.run();
  expect(await trash()).toHaveLength(2);
});

test('an invoice that is already in Drive gains the paper, and is never renamed, moved or trashed', async () => {
  const { user, first } = await twoAccounts();
  const own = await uploadFile(user, 'mine.pdf', Buffer.from('%PDF-1.4 shared'));
  expect((await first.run()).docCount).toBe(2);
  await first.disconnect(true);
  expect(await papersOf(user)).toMatchObject([{ fileId: own.id, amountCents: 1999 }]);
  expect((await user.get(`/files/${own.id}`)).body).toEqual(own);
});

const bill = {
  issuedOn: '2026-03-05',
  issuer: 'Nuance Mobile',
  amountCents: 1999,
  currency: 'EUR',
};

test.each([
  [bill, 'document (7).pdf', '2026-03-05 Nuance Mobile 19,99 €.pdf'],
  [
    { ...bill, issuer: 'A/B', amountCents: 120_000, currency: 'USD' },
    '',
    '2026-03-05 A-B $1200.00.pdf',
  ],
  [{ ...bill, amountCents: null }, 'document (7).pdf', '2026-03-05 Nuance Mobile.pdf'],
  [{ ...bill, amountCents: null }, 'Contrat.PDF', '2026-03-05 Nuance Mobile Contrat.pdf'],
  [{ issuedOn: '2026-03-05' }, 'Facture 2026-03-05', 'Facture 2026-03-05.pdf'],
  [{}, '../\u202Elease.pdf', 'lease.pdf'],
  [{}, '', 'Document.pdf'],
])('%j, fetched as "%s", is named %s', (fields, original, name) => {
  expect(meaningfulName({ ...NO_FIELDS, ...fields }, original, 'pdf')).toBe(name);
});
