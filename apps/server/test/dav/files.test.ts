import { limits, MINUTE, SECOND } from '@docvault/protocol';
import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';

import { startWithDav, textsOf, type DavClient } from '../support/dav';
import { namesAt, replaceFile, sha256, storedObjects, textOf, uploadFile } from '../support/drive';
import { share } from '../support/sharing';

test('PUT makes a file, then versions of it, and honours its conditions', async () => {
  const { user, dav, fileNamed } = await startWithDav();
  expect((await dav.put('a.txt', 'x', { 'if-match': '*' })).status).toBe(412);
  const first = await dav.put('a.txt', 'one', { 'if-none-match': '*', 'content-type': 'odd' });
  expect(first.status).toBe(201);
  const matching = { 'if-match': first.headers.get('etag')! };
  expect((await dav.put('a.txt', 'second', matching)).status).toBe(204);

  const refused: [Record<string, string>, number][] = [
    [matching, 412],
    [{ 'if-none-match': '*' }, 412],
    [{ 'if-unmodified-since': new Date(0).toUTCString() }, 412],
    [{ if: 'nonsense' }, 400],
    [{ 'oc-checksum': `SHA1:${'0'.repeat(40)}` }, 400],
    [{ 'x-oc-mtime': '1'.repeat(20) }, 400],
    [{ 'x-expected-entity-length': '9' }, 400],
    [{ 'content-range': 'bytes 0-0/6' }, 400],
  ];
  for (const [headers, status] of refused)
    expect((await dav.put('a.txt', 'x', headers)).status, JSON.stringify(headers)).toBe(status);
  const part = await dav.send('GET', 'a.txt', undefined, { range: 'bytes=1-3' });
  expect([part.status, String(part.bytes)]).toEqual([206, 'eco']);
  const versions = await user.get(`/files/${(await fileNamed('a.txt')).id}/versions`);
  expect(versions.body.items).toMatchObject([{ sizeBytes: 3 }]);

  await dav.put('settings', '{"not": json', { 'content-type': 'application/json' });
  expect(await fileNamed('settings')).toMatchObject({ mime: 'application/json', sizeBytes: 12 });
});

test('PUT streams with no length, and one that is cut or overtaken changes nothing', async () => {
  const { server, user, dav } = await startWithDav();
  const bytes = randomBytes(limits.chunkBytes + 1000);
  const etag = (await dav.put('film.mp4', 'before')).headers.get('etag')!;
  async function begin(headers = {}) {
    await expect.poll(() => storedObjects(server, user.id)).toEqual([]);
    const put = dav.startPut('film.mp4', headers);
    put.body.write(bytes);
    await expect.poll(() => storedObjects(server, user.id)).toHaveLength(1);
    return put;
  }
  (await begin()).body.destroy();
  const overtaken = await begin({ 'if-match': etag });
  expect(await dav.read('film.mp4')).toBe('before');
  await dav.put('film.mp4', 'meanwhile');
  overtaken.body.end();
  expect(await overtaken.status).toBe(412);

  const whole = await begin();
  whole.body.end();
  expect(await whole.status).toBe(204);
  expect(sha256((await dav.send('GET', 'film.mp4')).bytes)).toBe(sha256(bytes));
});

test('past the quota it is 507, and a copy that cannot fit is not begun', async () => {
  const { user, dav } = await startWithDav({ DOCVAULT_QUOTA_BYTES: '100' });
  await dav.send('MKCOL', 'from');
  await dav.send('MKCOL', 'to');
  for (const name of ['a', 'b']) await dav.put(`from/${name}`, name.repeat(30));
  expect((await dav.put('c', 'c'.repeat(41))).status).toBe(507);
  const unsent = dav.startPut('c', { 'content-length': '1000000' });
  expect(await unsent.status).toBe(507);
  unsent.body.destroy();
  expect((await dav.copy('from', 'to')).status).toBe(507);
  expect(await namesAt(user, '/files/recent')).toEqual(['a', 'b']);
  expect(await namesAt(user, '/trash')).toEqual([]);

  await dav.put('a.tmp', 'n'.repeat(40));
  expect((await dav.move('a.tmp', 'from/a')).status).toBe(204);
});

test('a name in another case is another item, which cannot be made', async () => {
  const { user, dav } = await startWithDav();
  await dav.put('Scan.pdf', 'first');
  await dav.put('other.pdf', 'second');
  const clashes = [
    await dav.put('scan.pdf', 'x'),
    await dav.move('other.pdf', 'scan.pdf'),
    await dav.copy('other.pdf', 'scan.pdf'),
    await dav.copy('Scan.pdf', 'scan.pdf'),
    await dav.send('MKCOL', 'scan.pdf'),
    await dav.lock('scan.pdf'),
  ];
  expect(clashes.map(({ status }) => status)).toEqual(Array(6).fill(409));
  expect((await dav.send('DELETE', 'scan.pdf')).status).toBe(404);
  expect((await dav.move('Scan.pdf', 'SCAN.pdf')).status).toBe(201);
  expect(await namesAt(user, '/files')).toEqual(['SCAN.pdf', 'other.pdf']);
  expect(await dav.read('SCAN.pdf')).toBe('first');
});

test('MOVE keeps an id, DELETE goes to the trash, and neither goes astray', async () => {
  const { server, user, dav, fileNamed } = await startWithDav();
  await dav.send('MKCOL', 'in');
  await dav.put('scan.part', 'pages');
  const { id } = await fileNamed('scan.part');
  await dav.move('scan.part', 'in/scan.pdf');
  expect(await fileNamed('scan.pdf')).toMatchObject({ id, mime: 'application/pdf' });

  const moveTo = async (destination: string, from = 'in/scan.pdf') =>
    (await dav.send('MOVE', from, undefined, { destination })).status;
  expect(await moveTo('/dav/in')).toBe(403);
  expect(await moveTo('/dav/')).toBe(403);
  expect(await moveTo('/dav/in/scan.pdf')).toBe(403);
  expect(await moveTo('/dav/in/scan.pdf', 'in')).toBe(409);
  expect(await moveTo('/dav/in/../x')).toBe(400);
  expect(await moveTo('/dav/a%2Fb')).toBe(400);
  expect(await moveTo('/dav/%E9')).toBe(400);
  expect(await moveTo('/files/x')).toBe(502);
  expect(await moveTo('https://example.org/dav/x')).toBe(502);
  expect((await dav.send('DELETE', '')).status).toBe(403);

  expect((await dav.send('DELETE', 'in/')).status).toBe(204);
  expect(await namesAt(user, '/trash')).toEqual(['in']);

  // Explorer looks above the address that it is given.
  server.printed.length = 0;
  expect((await server.anonymous.send('PROPFIND', '/')).code).toBe('notFound');
  expect(server.printed).toEqual([]);
});

const SAVES: Record<string, (dav: DavClient) => Promise<unknown>> = {
  'moves its file over the original': (dav) => dav.move('~1.tmp', 'lease.txt'),
  async 'deletes the original first'(dav) {
    await dav.send('DELETE', 'lease.txt');
    await dav.move('~1.tmp', 'lease.txt');
  },
  async 'sets the original aside first'(dav) {
    await dav.move('lease.txt', '~2.tmp');
    await dav.move('~1.tmp', 'lease.txt');
    await dav.send('DELETE', '~2.tmp');
  },
};

test.each(Object.keys(SAVES))('an editor that %s keeps shares, paper and history', async (way) => {
  const { server, user, dav, fileNamed } = await startWithDav();
  const guest = await server.signIn('guest@example.org');
  for (const text of ['1', '22']) await dav.put('lease.txt', text);
  const original = await fileNamed('lease.txt');
  await share(user, 'file', original, guest.email);
  const paper = (await user.post('/papers', { fileId: original.id, type: 'other' })).body;
  await dav.put('~1.tmp', '333');
  await SAVES[way](dav);

  const { id, name, mime } = original;
  expect((await user.get('/files')).body.items).toMatchObject([{ id, name, mime }]);
  expect(await textOf(guest, original)).toBe('333');
  expect((await user.get('/papers')).body.items).toMatchObject([{ id: paper.id, fileId: id }]);
  const versions = (await user.get(`/files/${id}/versions`)).body.items;
  expect(versions).toMatchObject([{ sizeBytes: 2 }, { sizeBytes: 1 }]);
  expect(await namesAt(user, '/trash')).toEqual([]);
  expect((await user.get('/me')).body).toMatchObject({ usedBytes: 3, versionsBytes: 3 });
});

test.each(Object.keys(SAVES))('an editor that %s keeps the link of a selection', async (way) => {
  const { server, user, dav, fileNamed } = await startWithDav();
  await dav.put('lease.txt', '1');
  const { id } = await fileNamed('lease.txt');
  const { linkToken } = (await user.post('/shares/selection', { fileIds: [id] })).body;
  await dav.put('~1.tmp', '22');
  await SAVES[way](dav);
  expect(String((await server.anonymous.get(`/s/${linkToken}/content?id=${id}`)).bytes)).toBe('22');
});

test('a first save that sets the original aside keeps its id, and starts its history', async () => {
  const { user, dav, fileNamed } = await startWithDav();
  await dav.put('lease.txt', '1');
  const { id } = await fileNamed('lease.txt');
  await dav.put('~1.tmp', '22');
  await SAVES['sets the original aside first'](dav);
  expect((await user.get('/files')).body.items).toMatchObject([{ id, sizeBytes: 2 }]);
  expect((await user.get(`/files/${id}/versions`)).body.items).toMatchObject([{ sizeBytes: 1 }]);
  expect(await namesAt(user, '/trash')).toEqual([]);
});

test('a text that was passed over under its temporary name is found once it is saved', async () => {
  const { server, user, dav } = await startWithDav();
  await dav.put('lease.txt', 'draft');
  for (const name of ['lease.txt', 'new.txt']) {
    await dav.put('~1.tmp', 'deposit');
    await server.advance(SECOND);
    await dav.move('~1.tmp', name);
  }
  await server.advance(SECOND);
  expect((await user.get('/search?q=deposit')).body.items).toHaveLength(2);
});

test('what is not a save inherits no share, and loses no history', async () => {
  const { server, user, dav, fileNamed } = await startWithDav();
  await dav.put('shared.txt', 'for all');
  await share(user, 'file', await fileNamed('shared.txt'));
  await dav.send('DELETE', 'shared.txt');
  await server.advance(MINUTE);
  await dav.put('private.txt', 'for me');
  const { id } = await fileNamed('private.txt');
  await dav.move('private.txt', 'shared.txt');
  expect((await fileNamed('shared.txt')).id).toBe(id);

  for (const text of ['draft', 'final']) await dav.put('worked on.txt', text);
  await dav.move('worked on.txt', 'shared.txt');
  expect(await dav.read('shared.txt')).toBe('final');
  expect(await namesAt(user, '/trash')).toEqual(['shared.txt', 'worked on.txt']);
});

test('a checksum follows its bytes through copies and versions', async () => {
  const { user, dav, fileNamed } = await startWithDav();
  const sha1 = 'SHA1:f572d396fae9206628714fb2ce00f72e94f2258f';
  const sums = [`${sha1} MD5:b1946ac92492d2347c6235b4d2611184`];
  const sumsOf = async (path: string) =>
    textsOf(await dav.find(path, '<checksums xmlns="http://owncloud.org/ns"/>'), 'checksum');
  await dav.put('a.txt', 'hello\n');
  await dav.copy('a.txt', 'b.txt');
  expect(await sumsOf('b.txt')).toEqual(sums);
  const { id } = await replaceFile(user, await fileNamed('b.txt'), 'from the app');
  expect(await sumsOf('b.txt')).toEqual([]);
  const [version] = (await user.get(`/files/${id}/versions`)).body.items;
  await user.post(`/files/${id}/versions/${version.id}/restore`);
  expect(await sumsOf('b.txt')).toEqual(sums);

  await uploadFile(user, 'c.txt', 'hello\n');
  const asked = await dav.send('PATCH', 'c.txt', undefined, { 'x-recalculate-hash': 'sha1' });
  expect(asked.headers.get('oc-checksum')).toBe(sha1);
});

test('a stored page is a sandboxed download', async () => {
  const { dav } = await startWithDav();
  for (const name of ['page.html', 'drawing.svg']) {
    await dav.put(name, '<script>alert(1)</script>');
    const { headers } = await dav.send('GET', name);
    expect(headers.get('content-disposition')).toMatch(/^attachment/);
    expect(headers.get('content-security-policy')).toMatch(/^sandbox/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
  }
});

test('a folder of several batches is listed and copied whole', async () => {
  const { dav } = await startWithDav();
  await dav.send('MKCOL', 'many');
  const names = Array.from({ length: 510 }, (_, n) => `${n}.txt`).sort();
  for (let n = 0; n < names.length; n += 30)
    await Promise.all(names.slice(n, n + 30).map((name) => dav.put(`many/${name}`, '')));
  expect((await dav.copy('many', 'more')).status).toBe(201);
  const listed = async (path: string, depth: string) =>
    textsOf(await dav.find(path, '<displayname/>', depth), 'displayname').sort();
  expect(await listed('more', '1')).toEqual([...names, 'more']);
  expect(await listed('', '1')).toEqual(['', 'many', 'more']);
  expect(await listed('', 'infinity')).toHaveLength(3 + 2 * names.length);
});
