import { limits, MINUTE } from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { connectBank } from '../support/banks';
import { createFolder, startWithUser, uploadFile } from '../support/drive';
import { share } from '../support/sharing';
import { unzipped } from '../support/unzip';

const download = async (url: string) =>
  unzipped(Buffer.from(await (await fetch(url)).arrayBuffer()));

test('a ZIP holds files and whole folders, with equal names apart and none that Windows refuses', async () => {
  const { user } = await startWithUser();
  const year = await createFolder(user, 'Année 2026');
  const inner = await createFolder(user, 'a:b', year.id);
  await createFolder(user, 'Empty', year.id);
  await uploadFile(user, 'aux.txt', 'deep', { folderId: inner.id });
  await user.delete(`/files/${(await uploadFile(user, 'old.txt', '', { folderId: year.id })).id}`);
  const first = await uploadFile(user, 'bill.pdf', 'first');
  const elsewhere = await createFolder(user, 'Elsewhere');
  const second = await uploadFile(user, 'bill.pdf', 'second', { folderId: elsewhere.id });

  const fileIds = [first.id, second.id, first.id];
  const { url } = (await user.post('/archives', { fileIds, folderIds: [year.id] })).body;
  const zip = await download(url);
  expect(zip.names()).toEqual([
    'Année 2026',
    'Année 2026/Empty',
    'Année 2026/a_b',
    'Année 2026/a_b/_aux.txt',
    'bill (2).pdf',
    'bill.pdf',
  ]);
  const texts = ['bill.pdf', 'bill (2).pdf'].map((name) => String(zip.read(name)));
  expect(texts.sort()).toEqual(['first', 'second']);
  expect((await user.post('/archives', { folderIds: [year.id] })).body.name).toBe('Année 2026.zip');
});

test('the table suits the spreadsheet’s language, and a formula stays text', async () => {
  const { server, user } = await startWithUser();
  const fileIds = [(await uploadFile(user, 'not a paper.txt')).id];
  for (const [name, issuer, amountCents, issuedOn] of [
    ['@b.pdf', '=1+1', -1250, '2026-03-09'],
    ['a.pdf', 'Électricité "Sud"; Nord', 123456, '2026-03-05'],
  ] as const) {
    const { id: fileId } = await uploadFile(user, name);
    await user.post('/papers', { fileId, type: 'invoice', issuer, amountCents, issuedOn });
    fileIds.push(fileId);
  }
  const sync = await connectBank(server.context, user.id);
  await sync([['2026-03-07', 'PRLV ELECTRICITE SUD NORD', -123456]]);
  const zipIn = async (language: string) => {
    const body = { fileIds, withTable: true };
    const ticket = await user.send('POST', '/archives', body, { 'accept-language': language });
    return download(ticket.body.url);
  };

  expect(String((await zipIn('en-GB')).read('papers.csv')).split('\r\n')).toEqual([
    '\ufeffDate,Issuer,Type,Amount,Currency,Payment date,File name',
    '2026-03-05,"Électricité ""Sud""; Nord",Invoice,1234.56,EUR,2026-03-07,a.pdf',
    `2026-03-09,"'=1+1",Invoice,-12.50,EUR,,"'@b.pdf"`,
    '',
  ]);
  expect(String((await zipIn('fr-FR,en')).read('papiers.csv')).split('\r\n')).toEqual([
    '\ufeffDate;Émetteur;Type;Montant;Devise;Date de paiement;Fichier',
    '2026-03-05;"Électricité ""Sud""; Nord";Facture;"1234,56";EUR;2026-03-07;a.pdf',
    `2026-03-09;"'=1+1";Facture;"-12,50";EUR;;"'@b.pdf"`,
    '',
  ]);
});

test('a ticket gives no more than its holder may still see, and not for long', async () => {
  const { server, user } = await startWithUser();
  const guest = await server.signIn('guest@example.org');
  const file = await uploadFile(user, 'bill.pdf');
  await user.post('/papers', { fileId: file.id, issuer: 'Private clinic' });
  const grant = await share(user, 'file', file, guest.email);
  const body = { fileIds: [file.id], withTable: true };
  const [own, lent] = await Promise.all([user, guest].map((by) => by.post('/archives', body)));
  expect(String((await download(lent.body.url)).read('papers.csv'))).not.toContain('clinic');
  await user.delete(`/shares/${grant.id}`);
  expect((await fetch(lent.body.url)).status).toBe(404);
  await server.advance(6 * MINUTE);
  expect((await fetch(own.body.url)).status).toBe(401);

  const unknown = Array.from({ length: limits.selectionItems }, () => randomUUID());
  expect((await user.post('/archives', {})).status).toBe(400);
  expect((await user.post('/archives', { fileIds: unknown })).status).toBe(404);
  expect((await user.post('/archives', { fileIds: [...unknown, file.id] })).status).toBe(400);
});
