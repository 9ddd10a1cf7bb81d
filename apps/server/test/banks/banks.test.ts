import { expect, test } from 'vitest';

import { RunFailure } from '../../src/features/connectors/kit/connector';
import { connectBank, type Payment } from '../support/banks';
import { addScripted, connectService } from '../support/connectors';
import { uploadFile } from '../support/drive';
import { everyByteUnder, startTestServer } from '../support/server';
import { connectSocket } from '../support/socket';

async function setUp() {
  const server = await startTestServer();
  const user = await server.signIn();
  const sync = await connectBank(server.context, user.id);
  const accounts = async () => (await user.get('/banks')).body.items;
  const route = async () => `/banks/${(await accounts())[0].id}`;
  const transactions = async () => (await user.get(`${await route()}/transactions`)).body.items;
  return {
    server,
    user,
    sync,
    accounts,
    route,
    transactions,
    links: async () => (await transactions()).map(({ paperId }) => paperId),
    async invoice(issuedOn: string, fields = {}) {
      const file = await uploadFile(user, 'scan.jpg', Buffer.from(issuedOn), {
        mime: 'image/jpeg',
      });
      const paper = {
        fileId: file.id,
        type: 'invoice',
        issuer: 'Nuance SAS',
        amountCents: 1999,
        issuedOn,
      };
      return (await user.post('/papers', { ...paper, ...fields })).body;
    },
  };
}

const paid = (date: string): Payment => [date, 'PRLV SEPA NUANCE', -1999];

test('check 11: a transaction links to its invoice, whichever arrives first', async () => {
  const { sync, invoice, links } = await setUp();
  const march = await invoice('2026-03-05');
  await sync([paid('2026-03-07'), paid('2026-04-07')]);
  expect(await links()).toEqual([null, march.id]);
  const april = await invoice('2026-04-05');
  expect(await links()).toEqual([april.id, march.id]);
});

test.each([
  ['5 days before', '2026-02-28', {}, true],
  ['5 days after', '2026-03-10', {}, true],
  ['a credit note', '2026-03-05', { amountCents: -1999 }, true],
  ['6 days before', '2026-02-27', {}, false],
  ['6 days after', '2026-03-11', {}, false],
  ['a cent apart', '2026-03-05', { amountCents: 2000 }, false],
  ['another currency', '2026-03-05', { currency: 'USD' }, false],
  ['another issuer', '2026-03-05', { issuer: 'Lumen' }, false],
  ['no issuer', '2026-03-05', { issuer: null }, false],
  ['not an invoice', '2026-03-05', { type: 'tax' }, false],
])('matching: %s', async (_, issuedOn, fields, isLinked) => {
  const { sync, invoice, links } = await setUp();
  await sync([paid('2026-03-05')]);
  const { id } = await invoice(issuedOn, fields);
  expect(await links()).toEqual([isLinked ? id : null]);
});

test('links are one to one, nearest first, and follow edits and the trash', async () => {
  const { user, sync, invoice, links } = await setUp();
  await sync([paid('2026-03-08'), paid('2026-03-05')]);
  const far = await invoice('2026-03-03');
  expect(await links()).toEqual([null, far.id]);
  const near = await invoice('2026-03-05');
  expect(await links()).toEqual([far.id, near.id]);
  await user.patch(`/papers/${near.id}`, { amountCents: 5 });
  expect(await links()).toEqual([null, far.id]);
  await user.delete(`/files/${far.fileId}`);
  await sync([]);
  expect(await links()).toEqual([null, null]);
  await user.post(`/trash/${far.fileId}/restore`);
  expect(await links()).toEqual([null, far.id]);
});

test('an invoice takes the debit and its credit note the refund, whatever their dates', async () => {
  const { sync, invoice, links } = await setUp();
  const bill = await invoice('2026-03-05');
  const creditNote = await invoice('2026-03-07', { amountCents: -1999 });
  await sync([['2026-03-09', 'VIR NUANCE', 1999], paid('2026-03-07')]);
  expect(await links()).toEqual([creditNote.id, bill.id]);
});

test.each([
  ['PRLV SEPA ORANGE', 'CB ORANGE BLEUE FITNESS'],
  ['PRLV SEPA ORANGE SA ECH/080326 ID EMETTEUR/FR18ZZZ LIB/VOTRE ABONNEMENT', 'CB ORANGE BLEUE'],
  ['PRELEVEMENT ORANGE FRANCE', 'CARTE 05/03 ORANGE BLEUE FITNESS'],
  ['CARTE X4217 08/03 ORANGE', 'CB HOTEL ORANGE'],
])('the better name wins over the nearer date: %s, not %s', async (better, nearer) => {
  const { sync, invoice, links } = await setUp();
  const { id } = await invoice('2026-03-05', { issuer: 'Orange' });
  await sync([
    ['2026-03-08', better, -1999],
    ['2026-03-05', nearer, -1999],
  ]);
  expect(await links()).toEqual([id, null]);
});

test('an account that the bank stops listing is closed, and its new id takes the links', async () => {
  const { server, user, accounts, invoice } = await setUp();
  const { id: paperId } = await invoice('2026-03-05');
  const [date, label, amountCents] = paid('2026-03-05');
  const bank = { ids: ['old', 'savings'], breaksOff: false };
  addScripted(server, async function* () {
    for (const reference of bank.ids) {
      const transactions = reference === 'savings' ? [] : [{ reference, date, label, amountCents }];
      const figures = { balanceCents: 100, currency: 'EUR' };
      yield { kind: 'bankAccount', reference, label: reference, transactions, ...figures };
      if (bank.breaksOff) throw new RunFailure('unreachable');
    }
  });
  const connection = await connectService(server, user, 'scripted');
  async function closedAfterRun(change: Partial<typeof bank>) {
    Object.assign(bank, change);
    await connection.run();
    return (await accounts()).flatMap((each) => (each.closed ? each.label : [])).sort();
  }
  async function historyOf(name: string) {
    const { id } = (await accounts()).find((each) => each.label === name);
    return (await user.get(`/banks/${id}/transactions`)).body.items;
  }

  expect(await closedAfterRun({})).toEqual([]);
  expect(await closedAfterRun({ breaksOff: true })).toEqual([]);
  expect(await closedAfterRun({ breaksOff: false, ids: ['new'] })).toEqual(['old', 'savings']);
  expect(await historyOf('old')).toMatchObject([{ paperId: null }]);
  expect(await historyOf('new')).toMatchObject([{ paperId }]);
  expect(await closedAfterRun({ ids: ['new', 'savings'] })).toEqual(['old']);
});

test('fetching again, even after reconnecting, updates in place', async () => {
  const { server, user, sync, accounts, transactions } = await setUp();
  await sync([
    ['2026-03-01', 'CB PHARMACIE DU PORT', -500],
    ['2026-02-27', 'VIR SALAIRE', 200_000],
  ]);
  const syncAgain = await connectBank(server.context, user.id);
  await syncAgain([['2026-03-02', 'CB PHARMACIE DU PORT', -550]], { balanceCents: -30 });
  expect(await accounts()).toMatchObject([{ balanceCents: -30, ibanMasked: 'FR76 •••• 0189' }]);
  expect(await transactions()).toMatchObject([
    { date: '2026-03-02', amountCents: -550, category: 'health' },
    { label: 'VIR SALAIRE', category: 'income' },
  ]);
  const stored = await everyByteUnder(server.dataDir);
  for (const secret of ['PHARMACIE', 'Compte courant', 'health', '3456 7890'])
    expect(stored.includes(secret)).toBe(false);
});

test('transactions page by date, and spending is summed by month', async () => {
  const { user, sync, route, transactions } = await setUp();
  await sync([
    paid('2025-08-31'),
    paid('2025-09-01'),
    paid('2026-02-01'),
    paid('2026-02-01'),
    ['2026-02-03', 'VIR', 9000],
  ]);
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await user.get(
      `${await route()}/transactions?limit=2${cursor && `&cursor=${cursor}`}`
    );
    paged.push(...body.items);
    cursor = body.nextCursor;
  }
  expect(paged).toHaveLength(5);
  expect(paged).toEqual(await transactions());
  const { months } = (await user.get(`${await route()}/spending`)).body;
  expect(months[0].month).toBe('2025-09');
  expect(months.map(({ spentCents }) => spentCents)).toEqual([1999, 0, 0, 0, 0, 3998]);
});

test('a stranger gets nothing, and their payments link to nobody else’s invoice', async () => {
  const { server, sync, route, invoice, links } = await setUp();
  await sync([paid('2026-01-01')]);
  await invoice('2026-03-05');
  const stranger = await server.signIn('stranger@example.org');
  expect((await stranger.get('/banks')).body.items).toEqual([]);
  for (const part of ['transactions', 'spending'])
    expect((await stranger.get(`${await route()}/${part}`)).status).toBe(404);

  await (
    await connectBank(server.context, stranger.id)
  )([paid('2026-03-05')]);
  const [theirs] = (await stranger.get('/banks')).body.items;
  expect((await stranger.get(`/banks/${theirs.id}/transactions`)).body.items).toMatchObject([
    { paperId: null },
  ]);
  expect(await links()).toEqual([null]);
});

test('devices are told to read their papers for a paper’s file, and for no other', async () => {
  const { server, user, invoice } = await setUp();
  const { fileId } = await invoice('2026-03-05');
  const photo = await uploadFile(user, 'photo.jpg');
  const device = await connectSocket(server.url, user);
  async function eventsAfterEditing(id: string) {
    await user.patch(`/files/${id}`, { name: 'renamed.jpg' });
    await user.delete(`/files/${id}`);
    await device.flush();
    return device
      .heard('changed')
      .filter((event) => (event as { topic: string }).topic === 'papers');
  }
  expect(await eventsAfterEditing(photo.id)).toHaveLength(0);
  expect(await eventsAfterEditing(fileId)).toHaveLength(2);
});
