import { limits, MiB, MINUTE } from '@docvault/protocol';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';

import { EntryPaths } from '../../src/platform/archive/entryPaths';
import { connectService } from '../support/connectors';
import { createFolder, sha256, uploadFile } from '../support/drive';
import { hasPrograms } from '../support/programs';
import { httpClient, startTestServer } from '../support/server';
import { unzipped } from '../support/unzip';

describe.skipIf(!hasPrograms('unzip'))('the export', () => {
  test('opens with unzip, and holds files in their folders, notes, papers and bank data', async () => {
    const server = await startTestServer();
    const [user, stranger] = [await server.signIn(), await server.signIn('stranger@example.org')];
    await uploadFile(stranger, 'not mine.txt');
    const taxes = await createFolder(user, 'Impôts');
    await createFolder(user, 'Empty', taxes.id);
    const scan = randomBytes(9_000_000);
    await uploadFile(user, 'avis.pdf', scan, { folderId: taxes.id });
    await uploadFile(user, 'nothing.txt', '');
    await user.delete(
      `/files/${(await uploadFile(user, 'old.txt', 'old', { folderId: taxes.id })).id}`
    );
    await user.post('/notes', { title: 'Courses', content: 'Pain 🥐' });
    for (const slug of ['demo-telecom', 'demo-bank'])
      await (await connectService(server, user, slug)).run();

    const { folder, read, json } = await unzipped((await user.get('/me/export')).bytes);
    const files = json('files.json');
    expect(files.map((file) => sha256(read(file.path)))).toEqual(files.map((file) => file.sha256));
    expect(files.map(({ name }) => name)).not.toContain('not mine.txt');
    expect(sha256(read('Files/Impôts/avis.pdf'))).toBe(sha256(scan));
    expect([read('Trash/old.txt'), read('Notes/Courses.txt')].map(String)).toEqual([
      'old',
      'Pain 🥐',
    ]);
    expect(existsSync(path.join(folder, 'out/Files/Impôts/Empty'))).toBe(true);
    expect(json('papers.json')).toEqual((await user.get('/papers')).body.items);
    expect(json('banks.json')[0].transactions.length).toBeGreaterThan(0);
  });

  test('no name leaves its folder, and no two collide', async () => {
    const user = await (await startTestServer()).signIn();
    const names = [
      '..\\..\\up.txt',
      '.._.._up.txt',
      'C:evil',
      '...',
      `${'é'.repeat(250)}.txt`,
      'Mr. Smith and his long letter',
    ];
    for (const name of names) await uploadFile(user, name);
    for (const title of ['../../note', '/etc/note', 'Same', 'same', ''])
      await user.post('/notes', { title, content: title });

    const { folder, read, json } = await unzipped((await user.get('/me/export')).bytes);
    expect(
      json('files.json')
        .map((file) => String(read(file.path)))
        .sort()
    ).toEqual(names.sort());
    expect(readdirSync(path.join(folder, 'out/Files'))).toHaveLength(6);
    expect(readdirSync(path.join(folder, 'out/Files'))).toContain('Mr. Smith and his long letter');
    expect(readdirSync(path.join(folder, 'out/Notes'))).toHaveLength(5);
    expect(readdirSync(folder).sort()).toEqual(['export.zip', 'out']);
  });

  test('works at full quota, through a ticket that soon expires', async () => {
    const server = await startTestServer({ DOCVAULT_QUOTA_BYTES: '4' });
    const user = await server.signIn();
    await uploadFile(user, 'full');
    const byTicket = httpClient((await user.post('/me/export/ticket')).body.url);
    expect(String((await unzipped((await byTicket.get('')).bytes)).read('Files/full'))).toBe(
      'full'
    );
    await server.advance(5 * MINUTE);
    expect((await byTicket.get('')).status).toBe(401);
  });

  test('leaves out and names what is damaged or deleted meanwhile, and holds all the rest', async () => {
    const server = await startTestServer();
    const { db, chunks } = server.context;
    const user = await server.signIn();
    async function add(name: string, size: number) {
      await server.advance(1);
      return uploadFile(user, name, randomBytes(size));
    }
    await add('no start.bin', MiB);
    await chunks.remove(await db.selectFrom('chunks').selectAll().executeTakeFirst());
    await add('no end.bin', limits.chunkBytes + MiB);
    await db.deleteFrom('chunks').where('position', '=', 1).execute();
    await user.delete(`/files/${(await add('trashed.bin', MiB)).id}`);
    const sound = await add('sound.bin', MiB);
    vi.spyOn(chunks, 'read').mockImplementationOnce(async function* (...range) {
      await user.delete('/trash');
      yield* chunks.read(...range);
    });

    const { folder, read, json } = await unzipped((await user.get('/me/export')).bytes);
    expect(readdirSync(path.join(folder, 'out/Files'))).toEqual(['sound.bin']);
    expect(sha256(read('Files/sound.bin'))).toBe(sound.sha256);
    expect(String(read('MISSING.txt')).split('\r\n').slice(3, -1)).toEqual([
      'Files/no start.bin',
      'Files/no end.bin',
      'Trash/trashed.bin',
    ]);
    expect(json('files.json').map((file) => file.path)).toEqual([
      null,
      null,
      null,
      'Files/sound.bin',
    ]);
  });
});

test('whatever the names, an archive has distinct paths that Windows accepts', () => {
  const pieces = [...'<>:"/\\|?*\t. aA😀', 'CON', 'nul', 'com1', 'LPT²', '.txt', 'x'.repeat(90)];
  const name = fc.string({ unit: fc.constantFrom(...pieces, 'é', 'e\u0301'), maxLength: 4 });
  fc.assert(
    fc.property(fc.array(name), fc.array(name, { minLength: 1 }), (folders, files) => {
      const paths = new EntryPaths();
      const folder = folders.reduce((parent, each) => paths.folderIn(parent, each), '');
      const given = [...files, ...files].map((file) => paths.fileIn(folder, file));
      expect(new Set(given.map((each) => each.normalize().toLowerCase())).size).toBe(given.length);
      for (const entry of given) {
        expect(entry.length).toBeLessThan(210);
        for (const part of entry.split('/'))
          expect(part).not.toMatch(/^$|[<>:"\\|?*\t]|[. ]$|^(con|nul|com1|lpt²) *(\.|$)/i);
      }
    }),
    { seed: 3, numRuns: 300 }
  );
});
