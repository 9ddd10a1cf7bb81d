import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { sealFileDetails } from '../../src/features/drive/present';
import { createFolder, uploadFile } from '../support/drive';
import { httpClient, startTestServer } from '../support/server';
import { createNote, share } from '../support/sharing';

const HOSTILE = `"><img src=x onerror='alert(1)'>&amp;`;

async function linkTo(owner: ReturnType<typeof httpClient>, type: string, item: { id: string }) {
  const { id, url } = await share(owner, type, item);
  const visitor = httpClient(url);
  const page = async (query = '', language = 'en') => {
    const { status, bytes } = await visitor.get(query, { 'accept-language': language });
    return { status, text: bytes.toString() };
  };
  return { id, visitor, page };
}

test('check 9: a link shows and serves a file until it is revoked', async () => {
  const owner = await (await startTestServer()).signIn();
  const file = await uploadFile(owner, 'lease.pdf', '%PDF-1.7', { mime: 'application/pdf' });
  const { id, visitor, page } = await linkTo(owner, 'file', file);
  expect((await page()).text).toContain('lease.pdf');
  expect((await visitor.get('/content', { range: 'bytes=1-3' })).bytes.toString()).toBe('PDF');

  await owner.delete(`/shares/${id}`);
  for (const answer of [await page(), await page('/content')])
    expect(answer).toEqual({ status: 410, text: expect.stringContaining('no longer available') });
  expect((await page('', 'de, fr-CH;q=0.9, en;q=0.8')).text).toContain('n’est plus disponible');
});

test('a link pauses in the trash and ends with its item; an invented one never existed', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const file = await uploadFile(owner, 'a.txt');
  const { page } = await linkTo(owner, 'file', file);
  await owner.delete(`/files/${file.id}`);
  expect((await page()).status).toBe(410);
  await owner.post(`/trash/${file.id}/restore`);
  expect((await page()).status).toBe(200);
  await owner.delete(`/files/${file.id}`);
  await owner.delete('/trash');
  expect((await page()).status).toBe(410);
  expect((await server.anonymous.get(`/s/${'A'.repeat(28)}`)).status).toBe(404);
});

test('a folder link reaches what is inside, and nothing beside, above or trashed', async () => {
  const owner = await (await startTestServer()).signIn();
  const above = await createFolder(owner, 'Above');
  const shared = await createFolder(owner, 'Shared', above.id);
  const inner = await createFolder(owner, 'Inner', shared.id);
  const deep = await uploadFile(owner, 'deep.txt', 'deep', { folderId: inner.id });
  const beside = await uploadFile(owner, 'beside.txt', 'x', { folderId: above.id });
  const trashed = await uploadFile(owner, 'trashed.txt', 'x', { folderId: shared.id });
  await owner.delete(`/files/${trashed.id}`);
  const { page } = await linkTo(owner, 'folder', shared);

  const { text } = await page();
  expect(text).toContain(`?id=${inner.id}`);
  expect(text).not.toMatch(new RegExp(`trashed|${above.id}|${owner.email}`));
  expect((await page(`?id=${inner.id}`)).text).toContain('deep.txt');
  expect((await page(`/content?id=${deep.id}`)).text).toBe('deep');
  const fileLink = await linkTo(owner, 'file', deep);
  for (const { id } of [above, beside, trashed])
    for (const open of [page, fileLink.page])
      for (const route of ['', '/content'])
        expect((await open(`${route}?id=${id}`)).status).toBe(404);
});

test('names and note text that hold HTML stay text', async () => {
  const owner = await (await startTestServer()).signIn();
  const folder = await createFolder(owner, HOSTILE);
  const fields = { folderId: folder.id, mime: 'image/png' };
  const image = await uploadFile(owner, `${HOSTILE}.png`, 'x', fields);
  const note = await createNote(owner, `</pre><script>alert(1)</script>`, `</title>${HOSTILE}`);
  const folderLink = await linkTo(owner, 'folder', folder);
  const noteLink = await linkTo(owner, 'note', note);

  const pages = [folderLink.page(), folderLink.page(`?id=${image.id}`), noteLink.page()];
  for (const { text } of await Promise.all(pages)) {
    expect(text).toContain('&#34;&#62;&#60;img src=x onerror=&#39;alert(1)&#39;&#62;&#38;amp;');
    expect(text).not.toMatch(/<img src=x|<script/);
  }
  const { headers } = await noteLink.visitor.get('');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  expect(headers.get('referrer-policy')).toBe('no-referrer');
  const content = await noteLink.visitor.get('/content');
  expect(content.headers.get('content-type')).toBe('text/plain; charset=utf-8');
  expect(content.bytes.toString()).toBe(note.content);
});

test('a large folder comes in pages, which together show each file once', async () => {
  const server = await startTestServer();
  const owner = await server.signIn();
  const folder = await createFolder(owner, 'Photos');
  const { id } = await uploadFile(owner, '0.jpg', 'photo', { folderId: folder.id });
  const { db, keys } = server.context;
  const key = await keys.of(db, owner.id);
  const row = await db
    .selectFrom('files')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const names = Array.from({ length: 1001 }, (_, n) => `${n}.jpg`);
  const copies = names.slice(1).map((name) => {
    const copy = randomUUID();
    const details = sealFileDetails(key, copy, { name, mime: 'image/jpeg', sha256: '' });
    return { ...row, id: copy, details };
  });
  await db.insertInto('files').values(copies).execute();
  const { page } = await linkTo(owner, 'folder', folder);
  const first = (await page()).text;
  const [, next] = /(\?[^"]+)">More files/.exec(first)!;
  const second = (await page(next.replace('&amp;', '&'))).text;
  expect(second).not.toContain('More files');
  expect((first + second).match(/\d+\.jpg/g)!.sort()).toEqual(names.sort());
});
