import { HOUR, KiB } from '@docvault/protocol';
import { expect, test } from 'vitest';

import { startWithDav, textsOf } from '../support/dav';

const remark = (text = '') => `<remark xmlns="urn:example">${text}</remark>`;

test('XML with a DOCTYPE, an unknown entity or too many bytes is refused', async () => {
  const { dav } = await startWithDav();
  const doctype =
    '<!DOCTYPE propfind [<!ENTITY a "b">]><propfind xmlns="DAV:"><allprop/></propfind>';
  expect((await dav.send('PROPFIND', '', doctype)).status).toBe(400);
  for (const text of ['&a;', '&#0;', '\u0001', '&#xD800;'])
    expect((await dav.note('', remark(text))).status, text).toBe(400);
  expect((await dav.note('', remark('x'.repeat(64 * KiB)))).status).toBe(413);
  expect((await dav.find('', '<a/>'.repeat(300))).status).toBe(413);
  const deep = '<a>'.repeat(9000) + '</a>'.repeat(9000);
  expect((await dav.note('', remark(deep))).status).toBe(207);
  expect((await dav.note('', `<more xmlns="">${'x'.repeat(9000)}</more>`)).status).toBe(507);
});

test('a long namespace, which each of its elements would repeat, is refused', async () => {
  const { dav } = await startWithDav();
  const spaces = `xmlns="DAV:" xmlns:x="urn:${'x'.repeat(4 * KiB)}"`;
  const many = '<x:a/>'.repeat(200);
  const bodies = {
    PROPFIND: `<propfind ${spaces}><prop>${many}</prop></propfind>`,
    PROPPATCH: `<propertyupdate ${spaces}><set><prop>${remark(many)}</prop></set></propertyupdate>`,
    LOCK: `<lockinfo ${spaces}><lockscope><shared/></lockscope><owner>${many}</owner></lockinfo>`,
  };
  for (const [method, body] of Object.entries(bodies))
    expect((await dav.send(method, '', body, { depth: '0' })).status, method).toBe(400);
});

test('properties and locks are sealed, stay text, and go with their file', async () => {
  const { server, user, dav } = await startWithDav();
  const name = `Secret <b> & "c".txt`;
  await dav.put(name, 'x');
  await dav.note(name, remark('Secret &lt;é&gt;'));
  await dav.copy(name, 'copy.txt');
  const { shown } = await dav.lock(name, { owner: 'Secret holder' });
  const all = await dav.send('PROPFIND', '', undefined, { depth: '1' });
  expect(textsOf(all, 'displayname').sort()).toEqual(['', name, 'copy.txt']);
  expect(textsOf(all, 'remark')).toEqual(['Secret <é>', 'Secret <é>']);
  expect(textsOf(all, 'owner')).toEqual(['Secret holder']);

  const rowsOf = (table) => server.context.db.selectFrom(table).selectAll().execute();
  const rows = async () => [...(await rowsOf('davProperties')), ...(await rowsOf('davLocks'))];
  expect((await rows()).flatMap(Object.values).join()).not.toContain('Secret');
  await dav.send('DELETE', name, undefined, shown);
  await user.delete('/trash');
  expect(await rows()).toHaveLength(1);
});

test("Explorer sets a file's time, and a protected property undoes the whole change", async () => {
  const { dav, fileNamed } = await startWithDav();
  await dav.put('a.txt', 'x', { 'x-oc-mtime': '0' });
  const time =
    '<Win32LastModifiedTime xmlns="urn:schemas-microsoft-com:">Wed, 20 May 2020 10:00:00 GMT</Win32LastModifiedTime>';
  const refused = await dav.note('a.txt', `${time}<getetag>"mine"</getetag>`);
  expect(textsOf(refused, 'status')).toEqual([
    'HTTP/1.1 424 Failed Dependency',
    'HTTP/1.1 403 Forbidden',
  ]);
  expect((await fileNamed('a.txt')).modifiedAt).toBe('1970-01-01T00:00:00.000Z');
  expect(textsOf(await dav.note('a.txt', time), 'status')).toEqual(['HTTP/1.1 200 OK']);
  expect((await fileNamed('a.txt')).modifiedAt).toBe('2020-05-20T10:00:00.000Z');
});

test('a lock guards its file from above too, for an hour at most', async () => {
  const { server, dav } = await startWithDav();
  await dav.send('MKCOL', 'in');
  const lock = await dav.lock('in/a.txt', { timeout: 'Infinite' });
  expect([lock.status, ...textsOf(lock, 'timeout')]).toEqual([201, 'Second-3600']);
  expect((await dav.send('DELETE', 'in')).status).toBe(423);
  expect((await dav.move('in', 'out')).status).toBe(423);
  expect((await dav.lock('in')).status).toBe(423);
  expect((await dav.put('in/b.txt', 'beside')).status).toBe(201);

  expect((await dav.lock('in', { depth: '0' })).status).toBe(200);
  expect((await dav.put('in/b.txt', 'still free')).status).toBe(204);
  expect((await dav.put('in/c.txt', 'new')).status).toBe(423);
  expect((await dav.send('DELETE', 'in/a.txt', undefined, lock.shown)).status).toBe(423);
  await server.advance(HOUR);
  expect((await dav.move('in', 'out')).status).toBe(201);
});
