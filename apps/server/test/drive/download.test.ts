import { HOUR, limits, MiB } from '@docvault/protocol';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { describe, expect, test } from 'vitest';

import { ChunkCipher, SEALED_SEGMENT_BYTES } from '../../src/content/chunkCipher';
import { createFolder, sha256, startUpload, uploadFile } from '../support/drive';
import { everyByteUnder, startTestServer } from '../support/server';

async function withFile(content: Buffer | string, name = 'film.mp4', mime = 'video/mp4') {
  const server = await startTestServer();
  const user = await server.signIn();
  const file = await uploadFile(user, name, content, { mime });
  return { server, user, file, route: `/files/${file.id}/content` };
}

describe('download', () => {
  test('ranges, across segments and chunks', async () => {
    const bytes = randomBytes(limits.chunkBytes + 1000);
    const size = bytes.length;
    const { user, route } = await withFile(bytes);
    for (const [asked, start, end] of [
      ['0-0', 0, 0],
      ['65535-65536', 65535, 65536],
      ['8388000-8388608', 8388000, 8388608],
      ['8388608-', 8388608, size - 1],
      ['-10', size - 10, size - 1],
      ['8389000-99999999999', 8389000, size - 1],
    ] as const) {
      const part = await user.get(route, { range: `bytes=${asked}` });
      expect([part.status, part.headers.get('content-range')]).toEqual([
        206,
        `bytes ${start}-${end}/${size}`,
      ]);
      expect(part.bytes.equals(bytes.subarray(start, end + 1))).toBe(true);
    }
    const outside = await user.get(route, { range: `bytes=${size}-` });
    expect([outside.status, outside.headers.get('content-range')]).toEqual([
      416,
      `bytes */${size}`,
    ]);
  });

  test('ETag, If-Range, HEAD, and ranges that are answered with the whole file', async () => {
    const { user, route, file } = await withFile('0123456789');
    const etag = `"${file.sha256}"`;
    const head = await user.send('HEAD', route);
    expect([head.headers.get('etag'), head.headers.get('content-length')]).toEqual([etag, '10']);
    expect((await user.get(route, { 'if-none-match': `"other", W/${etag}` })).status).toBe(304);
    const text = async (headers: Record<string, string>) =>
      String((await user.get(route, headers)).bytes);
    expect(await text({ range: 'bytes=2-3', 'if-range': etag })).toBe('23');
    expect(await text({ range: 'bytes=2-3', 'if-range': '"other"' })).toBe('0123456789');
    for (const range of ['bytes=-11', 'bytes=0-1,4-5', 'lines=1-2', 'bytes=x'])
      expect(await text({ range })).toBe('0123456789');
  });

  test('nothing uploaded can run as a page, and a name stays text in its header', async () => {
    const { user, route } = await withFile('<script>1</script>', 'été "1"; x=😀.html', 'text/html');
    const { headers } = await user.get(route);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('content-security-policy')).toMatch(/^sandbox; default-src 'none'/);
    expect(headers.get('content-disposition')).toBe(
      `attachment; filename="_t_ \\"1\\"; x=_.html"; filename*=UTF-8''%C3%A9t%C3%A9%20%221%22%3B%20x%3D%F0%9F%98%80.html`
    );
    for (const [mime, disposition] of [
      ['image/svg+xml', 'attachment'],
      ['application/xhtml+xml', 'attachment'],
      ['video/x+xml', 'attachment'],
      ['image/png\r\nx-injected: 1', 'attachment'],
      ['image/png', 'inline'],
    ]) {
      const { id } = await uploadFile(user, 'a', 'a', { mime });
      const served = await user.get(`/files/${id}/content`);
      expect(served.headers.get('content-disposition')?.split(';')[0], mime).toBe(disposition);
    }
  });

  test('a name that is not valid Unicode can still be downloaded', async () => {
    const { user, route } = await withFile('text', 'cut \ud83d.txt');
    expect((await user.get(route)).status).toBe(200);
  });

  test('a ticket opens one file, for a while, as long as the file and the sign-in last', async () => {
    const { server, user, file } = await withFile('frames');
    const ticket = async () =>
      new URL((await user.post(`/files/${file.id}/ticket`)).body.url).pathname;
    const { get } = server.anonymous;
    const first = await ticket();
    expect(String((await get(first, { range: 'bytes=1-3' })).bytes)).toBe('ram');
    expect((await get(`${first}?download`)).headers.get('content-disposition')).toMatch(
      /^attachment/
    );
    expect((await get('/files', { authorization: `Bearer ${first.split('/')[2]}` })).status).toBe(
      401
    );
    expect((await get(`/content/${user.tokens.accessToken}`)).status).toBe(401);
    await server.advance(HOUR);
    expect((await get(first)).status).toBe(401);

    const second = await ticket();
    await user.delete(`/files/${file.id}`);
    expect((await get(second)).status).toBe(404);
    await user.post(`/trash/${file.id}/restore`);
    await user.post('/auth/logout');
    expect((await get(second)).status).toBe(401);
  });
});

describe('encryption at rest', () => {
  test('a chunk opens by any range, however its bytes were split', async () => {
    const source = randomBytes(200_000);
    const split = (bytes: Buffer, size: number) =>
      Array.from({ length: Math.ceil(bytes.length / size) }, (_, n) =>
        bytes.subarray(n * size, (n + 1) * size)
      );
    const upTo = (max: number, min = 1) => fc.integer({ min, max });
    await fc.assert(
      fc.asyncProperty(
        upTo(source.length),
        upTo(140_000, 5000),
        fc.nat(),
        fc.nat(),
        async (length, size, a, b) => {
          const cipher = new ChunkCipher(randomBytes(32), { id: 'a', contentId: 'b', position: 0 });
          const sealed = await buffer(cipher.seal(split(source.subarray(0, length), size)));
          expect(sealed.length).toBe(length + Math.ceil(length / 65_536) * 16);
          const [start, last] = [a % length, b % length].sort((x, y) => x - y);
          const opened = cipher.open(
            (from, to) => split(sealed.subarray(from, to), size),
            length,
            start,
            last + 1
          );
          expect((await buffer(opened)).equals(source.subarray(start, last + 1))).toBe(true);
        }
      ),
      { seed: 4 }
    );
  });

  test('a chunk that was changed, cut or swapped ends the download with an error, never wrong bytes', async () => {
    const bytes = randomBytes(2 * limits.chunkBytes);
    const { server, user, file, route } = await withFile(bytes);
    const { db, chunks } = server.context;
    const rows = await db.selectFrom('chunks').selectAll().orderBy('position').execute();
    const segment = SEALED_SEGMENT_BYTES;
    const [first, second] = await Promise.all(
      rows.map((row) => buffer(Readable.from(chunks.read(row, 0, 128 * segment))))
    );
    async function replaceSecond(damaged?: Buffer) {
      await chunks.remove(rows[1]);
      if (damaged) await chunks.write(rows[1], damaged);
    }
    async function expectFailure(damage: string) {
      const received: Uint8Array[] = [];
      const download = async () => {
        const headers = { authorization: `Bearer ${user.tokens.accessToken}` };
        const response = await fetch(server.url + route, { headers });
        if (!response.ok) throw new Error('Refused');
        for await (const piece of response.body!) received.push(piece);
      };
      await expect(download(), damage).rejects.toThrow();
      const prefix = Buffer.concat(received);
      expect(prefix.equals(bytes.subarray(0, prefix.length)), damage).toBe(true);
    }

    const flipped = Buffer.from(second);
    flipped[MiB] ^= 1;
    const part = (from: number, to: number) => second.subarray(from * segment, to * segment);
    for (const [damage, damaged] of Object.entries({
      'a flipped bit': flipped,
      'cut by one byte': second.subarray(0, -1),
      'cut at a segment': part(0, 127),
      'segments swapped': Buffer.concat([part(1, 2), part(0, 1), part(2, 128)]),
      "another chunk's bytes": first,
      removed: undefined,
    })) {
      await replaceSecond(damaged);
      await expectFailure(damage);
    }
    const atDamage = await user.get(route, { range: `bytes=${limits.chunkBytes}-` });
    expect([atDamage.status, atDamage.code]).toEqual([500, 'internal']);
    expect(server.printed.join()).toContain(file.id);

    await replaceSecond(second);
    expect(sha256((await user.get(route)).bytes)).toBe(file.sha256);
    await db.updateTable('files').set({ sizeBytes: limits.chunkBytes }).execute();
    await expectFailure('the row shortened by a chunk');
    await db.updateTable('files').set({ sizeBytes: bytes.length }).execute();
    await db.deleteFrom('chunks').execute();
    await db
      .insertInto('chunks')
      .values(rows.map((row) => ({ ...row, position: 1 - row.position })))
      .execute();
    await expectFailure('the rows swapped');
  });

  test("a small file's content, kept in its row, does not open as another's", async () => {
    const { server, user, file, route } = await withFile('mine');
    const other = await uploadFile(user, 'other', 'else');
    const { db } = server.context;
    await db.deleteFrom('chunks').where('contentId', '=', file.id).execute();
    await db
      .updateTable('chunks')
      .set({ contentId: file.id })
      .where('contentId', '=', other.id)
      .execute();
    expect((await user.get(route)).code).toBe('internal');
  });

  test('the data folder and the log hold no name, content, hash or sourceRef in the clear', async () => {
    const { server, user, file } = await withFile('secret-small', 'secret-name.pdf');
    const { id: folderId } = await createFolder(user, 'secret-folder');
    await uploadFile(user, 'secret-large', 'secret-large'.repeat(50_000), {
      folderId,
      sourceRef: 'secret-ref',
    });
    await startUpload(user, 'secret-unfinished', 10);
    await user.patch(`/files/${file.id}`, { name: 'secret-renamed' });
    await user.post('/folders', { name: 'secret/refused' });
    const stored = Buffer.concat([
      await everyByteUnder(server.dataDir),
      Buffer.from(server.printed.join()),
    ]);
    for (const secret of ['secret-', 'secret/', file.sha256, Buffer.from(file.sha256, 'hex')])
      expect(stored.includes(secret)).toBe(false);
  });
});
