import { allPages, SECOND } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { storeFile } from '../../src/features/drive/storeFile';
import { inTransaction } from '../../src/platform/context';
import { createFolder, replaceFile, startWithUser, uploadFile } from '../support/drive';
import { textPdf } from '../support/pdfs';
import { everyByteUnder, type TestUser } from '../support/server';
import { share } from '../support/sharing';

const search = async (user: TestUser, q: string) =>
  (await user.get(`/search?${new URLSearchParams({ q })}`)).body.items;
const found = async (user: TestUser, q: string) =>
  (await search(user, q)).map(({ file }) => file.name);

test('every word must start a word of the name, the text or the paper, whatever the case and accents', async () => {
  const { server, user } = await startWithUser();
  const lease = await uploadFile(
    user,
    'Bail_Été.pdf',
    await textPdf(['Contrat', 'Dépôt de garantie, rue du Cœur'])
  );
  await uploadFile(user, 'garantie.txt', `${'Lorem ipsum '.repeat(99)}lave-linge`);
  expect(await found(user, 'garantie')).toEqual(['garantie.txt']);
  await server.advance(SECOND);
  const paper = (
    await user.post('/papers', { fileId: lease.id, title: 'Studio', amountCents: 64050 })
  ).body;

  for (const q of ['ETE', 'e\u0301te\u0301 bai', 'depot coeur', '"stud" contrat* (bail', '640,50'])
    expect(await found(user, q), q).toEqual(['Bail_Été.pdf']);
  for (const q of ['arantie', 'bail linge', '', '%', '.*'])
    expect(await found(user, q), q).toEqual([]);
  expect(await search(user, 'garantie')).toMatchObject([
    { file: { name: 'garantie.txt' }, snippet: '' },
    { file: lease, snippet: 'Dépôt de garantie, rue du Cœur' },
  ]);
  expect((await search(user, 'linge'))[0].snippet).toMatch(/^.{0,150}lave-linge$/);
  expect((await user.get(`/search?q=${'a'.repeat(301)}`)).status).toBe(400);

  await user.patch(`/papers/${paper.id}`, { title: 'Loft' });
  expect([await found(user, 'studio'), await found(user, 'loft')]).toEqual([[], ['Bail_Été.pdf']]);
  const stored = await everyByteUnder(server.dataDir);
  for (const secret of ['garantie', 'Loft', 'loft'])
    expect(stored.includes(secret), secret).toBe(false);
  await server.restart();
  expect(await found(user, 'loft depot')).toEqual(['Bail_Été.pdf']);
});

test('plain text is found however it was saved', async () => {
  const { server, user } = await startWithUser();
  const saved = {
    utf8: '\ufeffLoyer payé\r\n',
    utf16le: '\ufeffLoyer payé\r\n',
    latin1: 'Loyer payé\r\n',
  };
  for (const [encoding, text] of Object.entries(saved))
    await uploadFile(user, 'a.csv', Buffer.from(text, encoding));
  await server.advance(SECOND);
  expect(await search(user, 'paye')).toMatchObject(Array(3).fill({ snippet: 'Loyer payé' }));
});

test('it follows renaming, replacing, copying, the trash and deletion', async () => {
  const { server, user } = await startWithUser();
  const folder = await createFolder(user, 'Folder');
  const file = await uploadFile(user, 'first.txt', 'apples', { folderId: folder.id });
  await server.advance(SECOND);
  expect(await found(user, 'apples')).toEqual(['first.txt']);
  await user.post(`/files/${file.id}/copy`, { folderId: null });
  await user.patch(`/files/${file.id}`, { name: 'second.txt' });
  await replaceFile(user, file, 'pears');
  await server.advance(SECOND);
  expect([await found(user, 'apples'), await found(user, 'pears')]).toEqual([
    ['first.txt'],
    ['second.txt'],
  ]);

  await user.delete(`/folders/${folder.id}`);
  expect(await found(user, 'txt')).toEqual(['first.txt']);
  await user.post(`/trash/${folder.id}/restore`);
  expect(await found(user, 'pears')).toEqual(['second.txt']);
  await user.delete(`/folders/${folder.id}`);
  await user.delete('/trash');
  expect((await user.get('/search?q=txt&limit=1')).body).toMatchObject({
    items: [{}],
    nextCursor: null,
  });
  expect(await server.context.db.selectFrom('readings').selectAll().execute()).toHaveLength(1);
});

test("a member finds what is shared, but not by the owner's paper, and only until they are revoked", async () => {
  const { server, user } = await startWithUser();
  const friend = await server.signIn('friend@example.org');
  const top = await createFolder(user, 'Top');
  const { id: folderId } = await createFolder(user, 'Inner', top.id);
  const deep = await uploadFile(user, 'deep.txt', 'holiday', { folderId });
  await share(user, 'file', await uploadFile(user, 'single.txt', 'holiday'), friend.email);
  await uploadFile(user, 'private.txt', 'holiday');
  await user.post('/papers', { fileId: deep.id, title: 'Deep secret' });
  const membership = await share(user, 'folder', top, friend.email);
  await server.advance(SECOND);

  expect((await found(friend, 'holiday')).sort()).toEqual(['deep.txt', 'single.txt']);
  expect((await friend.get('/search?q=holiday&limit=2')).body.nextCursor).toBeNull();
  expect([await search(friend, 'secret'), await search(friend, 'deep')]).toMatchObject([
    [],
    [{ snippet: '' }],
  ]);
  await user.delete(`/shares/${membership.id}`);
  expect(await found(friend, 'holiday')).toEqual(['single.txt']);
});

test('fetched files are found by their original names, page after page', async () => {
  const { server, user } = await startWithUser();
  const file = { ownerId: user.id, folderId: null, mime: 'a/b', source: 'connector' as const };
  await inTransaction(server.context, async (context) => {
    for (let n = 0; n < 120; n++)
      await storeFile(context, {
        ...file,
        name: `${n}`,
        originalName: 'document.pdf',
        bytes: Buffer.of(),
      });
  });
  const results = await allPages(
    async (cursor) => (await user.get(`/search?q=docu${cursor ? `&cursor=${cursor}` : ''}`)).body
  );
  expect(results.map(({ file }) => Number(file.name)).sort((a, b) => a - b)).toEqual([
    ...Array(120).keys(),
  ]);
});
