import { limits } from '@docvault/protocol';
import Sqlite from 'better-sqlite3';
import { Migrator } from 'kysely';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';

import { chunkFolder, openChunkStore } from '../../src/content/openStore';
import { readSettings, type Settings } from '../../src/platform/basics/settings';
import { migrations } from '../../src/platform/database/migrate';
import { openDatabase, sqliteFile } from '../../src/platform/database/open';
import { TestClock } from '../support/clock';
import { replaceFile, sha256 } from '../support/drive';
import { scratchFolder, startTestServer, type TestUser } from '../support/server';
import { onSharedStores, storesFor } from '../support/sharedStores';

/** Format 1 has the same rows and objects on both kinds of store. */
async function moveToSharedStores(settings: Settings) {
  const [frozen, db] = [new Sqlite(sqliteFile(settings)), openDatabase(settings)];
  await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateTo(
    '007-shares'
  );
  const tables = "select name from sqlite_master where type = 'table' and name not like 'kysely%'";
  for (const table of frozen.prepare(tables).pluck().all()) {
    const rows = frozen.prepare(`select * from "${table}"`).all();
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  const store = await openChunkStore(settings);
  for (const chunk of frozen.prepare('select * from chunks where content is null').all()) {
    const bytes = readFileSync(path.join(chunkFolder(settings), chunk.ownerId, chunk.id));
    await store.write(chunk, Readable.from([bytes]), bytes.length);
  }
  frozen.close();
  await db.destroy();
  for (const moved of [sqliteFile(settings), chunkFolder(settings)])
    rmSync(moved, { recursive: true });
}

async function thaw(name: string, statement = '') {
  const dataDir = await scratchFolder();
  cpSync(path.join(import.meta.dirname, '../fixtures', name), dataDir, { recursive: true });
  const env = { DOCVAULT_DATA_DIR: dataDir, ...(await storesFor(dataDir)) };
  new Sqlite(sqliteFile(readSettings(env))).exec(statement).close();
  if (onSharedStores) await moveToSharedStores(readSettings(env));
  return env;
}

async function expectIntact(user: TestUser, count: number) {
  const files = (await user.get('/files/recent')).body.items;
  expect(files).toHaveLength(count);
  for (const file of files)
    expect(sha256((await user.get(`/files/${file.id}/content`)).bytes)).toBe(file.sha256);
  return files;
}

async function expectToOpenWhole(env: Record<string, string>, fileCount = 7) {
  const { frozenAt, link, replies } = JSON.parse(
    readFileSync(path.join(env.DOCVAULT_DATA_DIR, 'expected.json'), 'utf8')
  );
  const server = await startTestServer(env, { clock: new TestClock(frozenAt) });
  const user = await server.signIn();
  for (const [route, reply] of Object.entries(replies))
    expect((await user.get(route)).body, route).toMatchObject(reply);
  const files = await expectIntact(user, fileCount);
  expect(
    (await server.anonymous.get(`${link}/content`)).bytes.equals(Buffer.alloc(300_000, 'é'))
  ).toBe(true);
  return { server, user, files };
}

test('a data folder of format 1 opens whole', async () => {
  const { files } = await expectToOpenWhole(await thaw('data-format-1'));
  for (const file of files) expect(file.modifiedAt).toBe(file.createdAt);
});

test.skipIf(onSharedStores)('a data folder of format 2 opens whole', async () => {
  const { user, files } = await expectToOpenWhole(await thaw('data-format-2'), 9);
  const { id } = files.find(({ name, folderId }) => name === 'budget.txt' && !folderId);
  const [version] = (await user.get(`/files/${id}/versions`)).body.items;
  await user.post(`/files/${id}/versions/${version.id}/restore`);
  expect(String((await user.get(`/files/${id}/content`)).bytes)).toBe('First draft');
});

test('after an upgrade that was killed halfway, uploads resume and the trash comes back', async () => {
  const env = await thaw('data-format-1-unfinished');
  const upgrade = path.join(import.meta.dirname, '../support/killedUpgrade.ts');
  const killed = spawn(process.execPath, ['--import', 'tsx', upgrade], { env, stdio: 'inherit' });
  expect(await once(killed, 'exit')).toEqual([null, 'SIGKILL']);
  const { server, user } = await expectToOpenWhole(env);

  const [upload] = (await user.get('/uploads')).body.items;
  await user.put(`/uploads/${upload.id}/chunks/0`, Buffer.alloc(limits.chunkBytes, 'f'));
  expect((await user.post(`/uploads/${upload.id}/complete`)).body).toMatchObject({
    name: 'film.mp4',
    sha256: sha256(Buffer.alloc(upload.sizeBytes, 'f')),
  });
  for (const { id } of (await user.get('/trash')).body.items)
    await user.post(`/trash/${id}/restore`);

  for (const file of await expectIntact(user, 10)) {
    expect(file.modifiedAt).toBe(file.createdAt);
    await replaceFile(user, file, 'new');
    await user.delete(`/files/${file.id}`);
  }
  for (const { id } of (await user.get('/folders')).body.items) await user.delete(`/folders/${id}`);
  await user.delete('/trash');
  expect(await server.context.db.selectFrom('users').selectAll().execute()).toMatchObject([
    { usedBytes: 0, versionsBytes: 0, reservedBytes: 0, fileCount: 0, folderCount: 0 },
  ]);
});

test('older files are read: only empty fields are filled, and only a fetched `other` is retyped', async () => {
  const env = await thaw(
    'data-format-1-unfinished',
    `update papers set type = 'other', "amountCents" = null, "issuedOn" = '2001-01-01' where slug is not null;
     update papers set slug = null where rowid = 2;
     update papers set type = 'tax' where rowid = 3`
  );
  const server = await startTestServer(env);
  const user = await server.signIn();
  await server.advance(0);
  const papers = (await user.get('/papers')).body.items.filter(({ type }) => type !== 'identity');
  expect(papers.map(({ type }) => type).sort()).toEqual([
    ...Array(4).fill('invoice'),
    'other',
    'tax',
  ]);
  for (const paper of papers)
    expect(paper).toMatchObject({
      amountCents: expect.any(Number),
      issuedOn: '2001-01-01',
      reading: false,
    });
  expect((await user.get('/search?q=total')).body.items).toHaveLength(6);
});
