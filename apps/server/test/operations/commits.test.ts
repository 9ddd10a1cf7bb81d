import { MINUTE } from '@docvault/protocol';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { open, stat } from 'node:fs/promises';
import { expect, onTestFinished, test, vi } from 'vitest';

import { readSettings } from '../../src/platform/basics/settings';
import { migrate } from '../../src/platform/database/migrate';
import { openDatabase, sqliteFile } from '../../src/platform/database/open';
import { deleteAccount } from '../support/account';
import { everyByteUnder, scratchFolder, startTestServer } from '../support/server';

/** Holds the next sync of SQLite's log until the test lets it go, or fails it. */
async function holdNextSync() {
  const handle = await open(import.meta.filename);
  await handle.close();
  const spy = vi.spyOn(Object.getPrototypeOf(handle), 'datasync');
  onTestFinished(() => spy.mockRestore());
  return {
    begun: new Promise<{ finish: () => void; fail: (error: Error) => void }>((resolve) =>
      spy.mockImplementationOnce(
        () => new Promise<void>((finish, fail) => resolve({ finish, fail }))
      )
    ),
  };
}

async function scratchDatabase() {
  const settings = readSettings({ DOCVAULT_DATA_DIR: await scratchFolder() });
  const db = openDatabase(settings);
  onTestFinished(() => db.destroy());
  return { db, log: `${sqliteFile(settings)}-wal` };
}

test('a commit is neither answered nor seen before it is on disk, and reads go on meanwhile', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  await server.advance(0);
  const names = async () => (await user.get('/folders')).body.items.map(({ name }) => name);
  const { begun } = await holdNextSync();
  const answered = vi.fn();
  const first = user.post('/folders', { name: 'Taxes' }).finally(answered);
  const sync = await begun;
  const second = user.post('/folders', { name: 'Taxes' }).finally(answered);

  expect(await names()).toEqual([]);
  expect((await user.get('/changes')).body.changes).toEqual([]);
  expect(answered).not.toHaveBeenCalled();

  sync.finish();
  expect((await first).status).toBe(201);
  expect((await second).code).toBe('nameTaken');
  expect(await names()).toEqual(['Taxes']);
});

test('after a sync that fails, nothing is served until a restart', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  await server.advance(0);
  const { begun } = await holdNextSync();
  const reply = user.post('/folders', { name: 'Taxes' });
  (await begun).fail(new Error('EIO: i/o error, fdatasync'));

  expect((await reply).status).toBe(500);
  expect((await user.get('/folders')).status).toBe(500);
  expect((await user.get('/health')).status).toBe(503);
  expect(server.printed.join()).toContain('restart the server');
  await server.restart();
  expect((await user.post('/folders', { name: 'Rent' })).status).toBe(201);
});

test('a write that fails gives up its turn, and the log stays small', async () => {
  const { db, log } = await scratchDatabase();
  await sql`create table kept (id integer primary key, bytes blob)`.execute(db);
  const keep = (id: number) =>
    sql`insert into kept values (${id}, ${randomBytes(1e6)})`.execute(db);
  await keep(0);
  await expect(keep(0)).rejects.toThrow('UNIQUE');
  for (let id = 1; id < 30; id++) await keep(id);

  expect((await sql`select count(*) as rows from kept`.execute(db)).rows).toEqual([{ rows: 30 }]);
  expect((await stat(log)).size).toBeLessThan(6e6);
});

test('no file keeps the key of a deleted account, nor its address after the purge', async () => {
  const server = await startTestServer();
  const user = await server.signIn();
  const [{ wrappedKey }] = await server.context.db.selectFrom('users').selectAll().execute();
  const isOnDisk = async (trace: Buffer | string) =>
    (await everyByteUnder(server.dataDir)).includes(trace);
  expect(await isOnDisk(wrappedKey)).toBe(true);

  await deleteAccount(user);
  expect(await isOnDisk(wrappedKey)).toBe(false);
  await server.advance(10 * MINUTE);
  expect(await isOnDisk(user.email)).toBe(false);
});

test('a migration that is interrupted leaves nothing half done', async () => {
  const { db } = await scratchDatabase();
  await sql`create table chunks (obstacle text)`.execute(db);
  await expect(migrate(db)).rejects.toThrow('already exists');
  await sql`drop table chunks`.execute(db);

  await migrate(db);
  expect(await db.selectFrom('files').selectAll().execute()).toEqual([]);
});
