import { HOUR, MINUTE, SECOND } from '@docvault/protocol';
import { PDFDocument } from 'pdf-lib';
import { expect, test, vi } from 'vitest';

import { ReadingQueue } from '../../src/features/readings/queue';
import { contentRead } from '../../src/features/readings/store';
import { replaceFile, startWithUser, uploadFile } from '../support/drive';
import { lockedPdf, numberedInvoice, textPdf } from '../support/pdfs';
import { photo, photographed, scanned } from '../support/pictures';

test('scans and papers get OCR, which fills what the user has not typed; a camera backup gets none', async () => {
  const { server, user } = await startWithUser();
  const { pdf, expected } = await numberedInvoice(1);
  const picture = await photographed(pdf);
  await uploadFile(user, 'backup.jpg', picture, { source: 'cameraBackup' });
  await uploadFile(user, 'scan.pdf', await scanned(pdf));
  const file = await uploadFile(user, 'paper.jpg', picture);
  const paper = (await user.post('/papers', { fileId: file.id })).body;
  expect(paper).toMatchObject({ reading: true, type: 'other', amountCents: null });

  const typed = { issuer: 'My stationer', issuedOn: null };
  await user.patch(`/papers/${paper.id}`, typed);
  await server.restart();
  await server.advance(SECOND);
  expect((await user.get(`/papers/${paper.id}`)).body).toMatchObject({
    ...expected,
    ...typed,
    type: 'invoice',
    reading: false,
  });
  const { items } = (await user.get('/search?q=vauclair')).body;
  expect(items.map(({ file }) => file.name).sort()).toEqual(['paper.jpg', 'scan.pdf']);
});

test('a PDF whose text lacks a field gives the others at once, and is then read closer', async () => {
  const { user } = await startWithUser();
  const pdf = await PDFDocument.load(await textPdf(['Facture', ['Total TTC', '12,50 €']]));
  const logo = await pdf.embedJpg(new Uint8Array(await photo()));
  pdf.getPage(0).drawImage(logo, { x: 400, y: 780, width: 120, height: 50 });
  const file = await uploadFile(user, 'bill.pdf', Buffer.from(await pdf.save()));
  const paper = (await user.post('/papers', { fileId: file.id })).body;
  expect(paper).toMatchObject({ type: 'invoice', amountCents: 1250, issuer: null, reading: true });
});

test("a paper follows its file's new content, and says when that needs a password", async () => {
  const { server, user } = await startWithUser();
  const file = await uploadFile(user, 'bill.pdf', await lockedPdf());
  const paper = (await user.post('/papers', { fileId: file.id, type: 'tax' })).body;
  expect(paper).toMatchObject({ problem: 'needsPassword', reading: false });
  const { pdf, expected } = await numberedInvoice(2);
  await replaceFile(user, file, pdf);
  await server.advance(SECOND);
  expect((await user.get(`/papers/${paper.id}`)).body).toMatchObject({
    ...expected,
    type: 'tax',
    problem: null,
  });
});

async function withBacklogs(...counts: number[]) {
  const { server } = await startWithUser();
  const read: string[] = [];
  server.context.hooks.on(contentRead, (_context, { ownerId }) => void read.push(ownerId));
  const users = await Promise.all(counts.map((_count, n) => server.signIn(`${n}@example.org`)));
  for (const [n, user] of users.entries())
    for (let count = counts[n]; count > 0; count--)
      await uploadFile(user, 'a.txt', Buffer.alloc(40_000, 'a'));
  return { server, users, read };
}

test('users take turns, and two nodes never read one content', async () => {
  const { server, users, read } = await withBacklogs(6, 1, 6);
  await new ReadingQueue(server.context, 'backlog').drain(() => read.length < 3);
  expect(read).toEqual(users.map(({ id }) => id).sort());

  const opened = vi.spyOn(server.context.chunks, 'read');
  await Promise.all([1, 2].map(() => new ReadingQueue(server.context, 'backlog').drain()));
  // Once for its format, and once for its text.
  expect([read.length, opened.mock.calls.length]).toEqual([13, 2 * 10]);
});

test("a killed node's claim passes, and a store that fails holds up only that content", async () => {
  const { server, read } = await withBacklogs(2);
  const { db, chunks, clock } = server.context;
  await db
    .updateTable('contents')
    .set({ readAfter: clock.now() + 15 * SECOND })
    .execute();
  vi.spyOn(chunks, 'read').mockImplementationOnce(() => {
    throw new Error('The store is down');
  });
  for (const [wait, count] of [
    [SECOND, 0],
    [MINUTE, 1],
    [MINUTE, 1],
    [HOUR, 2],
  ]) {
    await server.advance(wait);
    expect(read).toHaveLength(count);
  }
});
