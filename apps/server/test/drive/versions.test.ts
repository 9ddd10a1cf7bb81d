import { DAY, HOUR, limits, MiB } from '@docvault/protocol';
import { randomBytes, randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';

import { deleteAccount } from '../support/account';
import {
  createFolder,
  namesAt,
  OBJECT_DELAY,
  putWhole,
  replaceFile,
  replacing,
  sha256,
  startUpload,
  startWithUser,
  storedObjects,
  textOf,
  uploadFile,
} from '../support/drive';
import { httpClient, type TestUser } from '../support/server';
import { share } from '../support/sharing';
import { unzipped } from '../support/unzip';

const versionsOf = async (user: TestUser, { id }: { id: string }) =>
  (await user.get(`/files/${id}/versions`)).body.items;

async function versionTexts(user: TestUser, file: { id: string }) {
  const texts = [];
  for (const { id } of await versionsOf(user, file))
    texts.push(String((await user.get(`/files/${file.id}/versions/${id}/content`)).bytes));
  return texts;
}

describe('replacing a file', () => {
  test('it keeps its id, name, link and paper, and its old content becomes a version', async () => {
    const { server, user } = await startWithUser();
    const file = await uploadFile(user, 'Budget.xlsx', 'one', {
      modifiedAt: '2019-07-14T12:00:00+02:00',
    });
    const { linkToken } = await share(user, 'file', file);
    const paper = (await user.post('/papers', { fileId: file.id, type: 'tax' })).body;
    const { cursor } = (await user.get('/changes')).body;
    await server.advance(HOUR);

    const replaced = await uploadFile(user, 'other name', 'second', replacing(file));
    const now = new Date(server.clock.now()).toISOString();
    expect(replaced).toEqual({
      ...file,
      sizeBytes: 6,
      sha256: sha256(Buffer.from('second')),
      updatedAt: now,
      modifiedAt: now,
    });
    expect((await user.get(`/changes?cursor=${cursor}`)).body.changes).toMatchObject([replaced]);
    expect(String((await server.anonymous.get(`/s/${linkToken}/content`)).bytes)).toBe('second');
    expect((await user.get(`/papers/${paper.id}`)).body.fileId).toBe(file.id);
    expect(await versionsOf(user, file)).toMatchObject([
      {
        sha256: file.sha256,
        sizeBytes: 3,
        modifiedAt: '2019-07-14T10:00:00.000Z',
        replacedAt: now,
      },
    ]);
    expect((await user.get('/me')).body).toMatchObject({
      usedBytes: 6,
      versionsBytes: 3,
      reservedBytes: 0,
    });
    const stale = await user.get(`/files/${file.id}/content`, { 'if-match': `"${file.sha256}"` });
    expect(stale.code).toBe('contentChanged');
  });

  test('of two that replace the same content, the later becomes a conflict file beside it', async () => {
    const { user } = await startWithUser();
    const { id: folderId } = await createFolder(user, 'Work');
    const file = await uploadFile(user, 'a.tar.gz', 'base', { folderId });
    const results = await Promise.all(
      ['left', 'right'].map((text) => replaceFile(user, file, text))
    );
    expect([await textOf(user, results[0]), await textOf(user, results[1])]).toEqual([
      'left',
      'right',
    ]);

    // The same bytes again are neither a conflict nor a version.
    expect((await replaceFile(user, file, await textOf(user, file))).id).toBe(file.id);
    expect(await namesAt(user, `/files?folderId=${folderId}`)).toEqual([
      'a (conflict).tar.gz',
      'a.tar.gz',
    ]);
    expect(await versionTexts(user, file)).toEqual(['base']);
    expect((await user.get('/me')).body).toMatchObject({ usedBytes: 9, versionsBytes: 4 });
  });

  test('a replace that is repeated changes nothing, even after a later one', async () => {
    const { user } = await startWithUser();
    const first = await uploadFile(user, 'a', '1');
    const [chunked, whole] = [randomUUID(), randomUUID()];
    const second = await replaceFile(user, first, '2', { id: chunked });
    const sendWhole = () => putWhole(user, 'a', '3', { id: whole, ...replacing(second) });
    const latest = await replaceFile(user, (await sendWhole()).body, '4');
    expect(await replaceFile(user, first, '2', { id: chunked })).toEqual(latest);
    expect((await sendWhole()).body).toEqual(latest);
    expect([await namesAt(user, '/files'), await versionTexts(user, first)]).toEqual([
      ['a'],
      ['3', '2', '1'],
    ]);
  });

  test('bytes meant for a file that is gone become a new file', async () => {
    const { user } = await startWithUser();
    const file = await uploadFile(user, 'a.txt');
    const begun = (await startUpload(user, 'a.txt', 0, replacing(file))).body;
    await user.delete(`/files/${file.id}`);
    expect((await user.post(`/uploads/${begun.id}/complete`)).body.id).toBe(begun.id);
    await replaceFile(user, file, 'while trashed');
    await user.delete('/trash');
    await replaceFile(user, file, 'once deleted');
    expect(await namesAt(user, '/files')).toEqual(['a (2).txt', 'a (3).txt', 'a.txt']);
    expect((await startUpload(user, 'a', 1, replacing({ ...file, id: randomUUID() }))).status).toBe(
      404
    );
  });

  test('a download or a ticket from before ends with the old bytes', async () => {
    const { server, user } = await startWithUser();
    const old = randomBytes(2 * limits.chunkBytes + MiB);
    const file = await uploadFile(user, 'film.mp4', old);
    const ticket = (await user.post(`/files/${file.id}/ticket`)).body;
    const download = await fetch(`${server.url}/files/${file.id}/content`, {
      headers: { authorization: `Bearer ${user.tokens.accessToken}` },
    });
    await replaceFile(user, file, 'new');
    expect(ticket.sha256).toBe(file.sha256);
    expect((await httpClient(ticket.url).get('', { range: 'bytes=0-2' })).bytes).toEqual(
      old.subarray(0, 3)
    );
    await user.delete(`/files/${file.id}/versions`);
    expect(sha256(Buffer.from(await download.arrayBuffer()))).toBe(file.sha256);
    expect((await httpClient(ticket.url).get('')).code).toBe('gone');
  });

  test('an editor replaces and restores; a viewer is left only the current content', async () => {
    const { server, user } = await startWithUser();
    const [editor, viewer] = [
      await server.signIn('e@example.org'),
      await server.signIn('v@example.org'),
    ];
    const file = await uploadFile(user, 'a', 'secret');
    await share(user, 'file', file, editor.email, 'editor');
    await share(user, 'file', file, viewer.email);
    const { url } = (await viewer.post(`/files/${file.id}/ticket`)).body;
    await replaceFile(editor, file, 'redacted');
    expect([await textOf(viewer, file), (await httpClient(url).get('')).code]).toEqual([
      'redacted',
      'gone',
    ]);
    const [{ id }] = await versionsOf(editor, file);
    const own = await uploadFile(viewer, 'own');
    expect((await viewer.get(`/files/${own.id}/versions/${id}/content`)).status).toBe(404);
    expect((await viewer.post(`/files/${own.id}/versions/${id}/restore`)).status).toBe(404);
    await viewer.delete(`/files/${own.id}/versions/${id}`);
    await editor.post(`/files/${file.id}/versions/${id}/restore`);
    expect(await textOf(user, file)).toBe('secret');
  });

  test("the export has the current content, with the file's own date", async () => {
    const { user } = await startWithUser();
    const modifiedAt = '2019-07-14T12:00:00Z';
    await replaceFile(user, await uploadFile(user, 'a.txt'), 'new', { modifiedAt });
    const { folder, read } = await unzipped((await user.get('/me/export')).bytes);
    const { mtimeMs } = statSync(path.join(folder, 'out/Files/a.txt'));
    expect(String(read('Files/a.txt'))).toBe('new');
    // A ZIP's times have no zone.
    expect(Math.abs(mtimeMs - Date.parse(modifiedAt))).toBeLessThan(DAY);
  });

  test('a date or a hash that is not one is refused', async () => {
    const { user } = await startWithUser();
    for (const modifiedAt of ['yesterday', 5, '2019-02-30T00:00:00Z', '0000-01-01T00:00:00+02:00'])
      expect((await startUpload(user, 'a', 1, { modifiedAt })).body.error.message).toMatch(
        /^modifiedAt/
      );
    const replaces = { fileId: randomUUID(), sha256: 'abc' };
    expect((await putWhole(user, 'a', 'a', { replaces })).body.error.message).toMatch(/^replaces/);
  });
});

describe('versions', () => {
  test('restoring is itself a version, may be repeated, and works at full quota', async () => {
    const { user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: '10' });
    const file = await uploadFile(user, 'a', 'old', {
      mime: 'text/plain',
      modifiedAt: '2001-01-01T00:00:00Z',
    });
    await replaceFile(user, file, 'next');
    const restore = async ({ id }) =>
      (await user.post(`/files/${file.id}/versions/${id}/restore`)).body;
    const [first] = await versionsOf(user, file);
    expect([await restore(first), await restore(first)]).toEqual([file, file]);
    expect(await versionTexts(user, file)).toEqual(['next', 'old']);

    await restore((await versionsOf(user, file))[0]);
    expect([await textOf(user, file), await versionTexts(user, file)]).toEqual([
      'next',
      ['old', 'old'],
    ]);
    expect((await user.get('/me')).body).toMatchObject({ usedBytes: 4, versionsBytes: 6 });
  });

  test("they give way oldest first, but not a recent one or an editor's, and never in vain", async () => {
    const { server, user } = await startWithUser({ DOCVAULT_QUOTA_BYTES: '10' });
    const editor = await server.signIn('editor@example.org');
    let file = await uploadFile(user, 'a', 'v1');
    await share(user, 'file', file, editor.email, 'editor');
    file = await replaceFile(editor, file, 'v2');
    file = await replaceFile(user, file, 'v3');
    file = await replaceFile(user, file, 'v4');
    await server.advance(7 * DAY);
    await replaceFile(user, file, 'v5');

    expect((await startUpload(user, 'b', 5)).code).toBe('storageFull');
    expect(await versionTexts(user, file)).toEqual(['v4', 'v3', 'v2', 'v1']);
    await putWhole(user, 'b', 'b');
    expect(await versionTexts(user, file)).toEqual(['v4', 'v3', 'v1']);
    await uploadFile(user, 'c', 'ccc');
    expect(await versionTexts(user, file)).toEqual(['v4', 'v1']);
    expect((await putWhole(user, 'd', 'd')).code).toBe('storageFull');

    await server.advance(23 * DAY);
    expect(await versionTexts(user, file)).toEqual(['v4']);
    await user.delete(`/files/${file.id}/versions/${(await versionsOf(user, file))[0].id}`);
    expect((await user.get('/me')).body).toMatchObject({ usedBytes: 6, versionsBytes: 0 });
  });

  test.each([
    ['emptying the trash', (user: TestUser) => user.delete('/trash')],
    ['deleting the account', deleteAccount],
  ])('%s leaves none behind', async (_name, purge) => {
    const { server, user } = await startWithUser();
    const file = await replaceFile(user, await uploadFile(user, 'a', randomBytes(MiB)), 'b');
    await user.delete(`/files/${file.id}`);
    await purge(user);
    await server.advance(OBJECT_DELAY + HOUR);
    for (const table of ['fileVersions', 'contents', 'chunks'] as const)
      expect(await server.context.db.selectFrom(table).select('id').execute(), table).toEqual([]);
    expect(await storedObjects(server, user.id)).toEqual([]);
  });
});
