import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { uploadFile } from '../support/drive';
import { plainInvoice } from '../support/pages';
import { everyByteUnder, startTestServer } from '../support/server';

async function setUp() {
  const server = await startTestServer();
  const user = await server.signIn();
  async function add(fields = {}, bytes: Uint8Array = Buffer.from('photo'), name = 'scan.jpg') {
    const file = await uploadFile(user, name, Buffer.from(bytes));
    return user.post('/papers', { fileId: file.id, type: 'identity', ...fields });
  }
  const listed = async (query = '') => (await user.get(`/papers${query}`)).body.items;
  return { server, user, add, listed };
}

test('an invoice added by hand is read, and what the user gave stands', async () => {
  const { server, add } = await setUp();
  const pdf = await plainInvoice('Nuance Mobile', '05/03/2026', '1 019,99');
  expect(await add({ type: 'invoice' }, pdf, 'a.PDF')).toMatchObject({
    status: 201,
    body: {
      issuer: 'Nuance Mobile',
      amountCents: 101999,
      currency: 'EUR',
      issuedOn: '2026-03-05',
      fileName: 'a.PDF',
      slug: null,
    },
  });
  const given = { type: 'invoice', amountCents: 5, issuedOn: null };
  expect((await add(given, pdf, 'b.pdf')).body).toMatchObject({
    ...given,
    issuer: 'Nuance Mobile',
  });
  expect((await add({ type: 'invoice' }, pdf.slice(0, 99), 'c.pdf')).body).toMatchObject({
    amountCents: null,
  });
  expect((await everyByteUnder(server.dataDir)).includes('Nuance')).toBe(false);
});

test('an edit changes only the fields that it names, and a repeated create undoes none', async () => {
  const { user, add, listed } = await setUp();
  const first = {
    id: randomUUID(),
    type: 'identity',
    issuer: 'Préfecture',
    expiresOn: '2031-02-28',
  };
  const { body: paper } = await add(first);
  const edit = async (fields: object) => (await user.patch(`/papers/${paper.id}`, fields)).body;
  expect(await edit({})).toEqual(paper);
  expect(await edit({ issuer: '  Mairie\n de Brest ', currency: 'chf' })).toEqual({
    ...paper,
    issuer: 'Mairie de Brest',
    currency: 'CHF',
  });
  await edit({ issuer: '', expiresOn: null });
  await user.post('/papers', { ...first, fileId: paper.fileId });
  expect(await listed()).toMatchObject([{ id: paper.id, issuer: null, expiresOn: null }]);
  expect((await add({ id: paper.id })).code).toBe('conflict');
});

test('bad fields are refused and change nothing', async () => {
  const { user, add, listed } = await setUp();
  const { body: paper } = await add();
  for (const fields of [
    { type: 'poem' },
    { amountCents: 1.5 },
    { amountCents: 1e18 },
    { currency: '€' },
    { expiresOn: '2027-02-30' },
    { issuer: 'x'.repeat(256) },
  ])
    expect((await user.patch(`/papers/${paper.id}`, fields)).status).toBe(400);
  expect((await user.get('/papers?cursor=x')).status).toBe(400);
  expect(await listed()).toEqual([paper]);
});

test('papers filter by type and service, and page', async () => {
  const { server, user, add, listed } = await setUp();
  for (const type of ['tax', 'tax', 'payslip']) await add({ type });
  await server.context.db
    .updateTable('papers')
    .set({ slug: 'imap' })
    .where('type', '=', 'payslip')
    .execute();
  expect(await listed('?type=tax')).toHaveLength(2);
  expect(await listed('?slug=imap')).toMatchObject([{ type: 'payslip' }]);
  const { body } = await user.get('/papers?limit=2');
  expect([...body.items, ...(await listed(`?cursor=${body.nextCursor}`))]).toEqual(await listed());
});

test('a paper is hidden while its file is in the trash', async () => {
  const { user, add, listed } = await setUp();
  const { body: paper } = await add();
  await user.delete(`/files/${paper.fileId}`);
  expect(await listed()).toEqual([]);
  expect((await user.get(`/papers/${paper.id}`)).status).toBe(404);
  await user.post(`/trash/${paper.fileId}/restore`);
  expect(await listed()).toEqual([paper]);
});

test('a stranger gets nothing, even with the file shared', async () => {
  const { server, user, add, listed } = await setUp();
  const { body: paper } = await add();
  const stranger = await server.signIn('stranger@example.org');
  await user.post('/shares', {
    itemType: 'file',
    itemId: paper.fileId,
    role: 'editor',
    inviteeEmail: stranger.email,
  });
  expect((await stranger.get('/papers')).body.items).toEqual([]);
  expect((await stranger.get(`/papers/${paper.id}`)).status).toBe(404);
  expect((await stranger.patch(`/papers/${paper.id}`, { type: 'tax' })).status).toBe(404);
  expect((await stranger.post('/papers', { fileId: paper.fileId, type: 'tax' })).status).toBe(404);
  expect(await listed()).toEqual([paper]);
});
