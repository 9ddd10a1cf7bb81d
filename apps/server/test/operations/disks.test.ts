import { KiB, MiB, MINUTE } from '@docvault/protocol';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { expect, onTestFinished, test, vi } from 'vitest';

import { sqliteFile } from '../../src/platform/database/open';
import { SqliteConnection } from '../../src/platform/database/sqliteConnection';
import { EMPTY_LOG } from '../../src/platform/database/sqliteDriver';
import { putWhole, startWithUser } from '../support/drive';

const systemError = (code: string) => Object.assign(new Error(code), { code });

test('emptying the log does not wait for a backup, and is done after it', async () => {
  const { server } = await startWithUser();
  const file = sqliteFile(server.context.settings);
  const backup = new Sqlite(file);
  onTestFinished(() => void backup.close());
  backup.exec('begin; select * from users');
  const waits = new Set<number>();
  const { run } = SqliteConnection.prototype;
  vi.spyOn(SqliteConnection.prototype, 'run').mockImplementation(function (query, parameters) {
    if (query === EMPTY_LOG)
      waits.add(run.call(this, 'select * from pragma_busy_timeout').rows[0].timeout);
    return run.call(this, query, parameters);
  });
  await server.advance(10 * MINUTE);
  expect([...waits]).toEqual([0]);
  const during = fs.statSync(`${file}-wal`).size;

  backup.close();
  await server.advance(10 * MINUTE);
  expect(fs.statSync(`${file}-wal`).size).toBeLessThan(during);
});

test("SQLite syncs its checkpoints, past a Mac's drive cache too", async () => {
  const { db } = (await startWithUser()).server.context;
  const settings = sql`select * from pragma_synchronous, pragma_checkpoint_fullfsync`;
  const { rows } = await db.transaction().execute((writer) => settings.execute(writer));
  expect(rows).toEqual([{ synchronous: 1, checkpoint_fullfsync: 1 }]);
});

test('a disk that fails to sync content is unhealthy, and a full one is not', async () => {
  const { user } = await startWithUser();
  for (const [code, health] of Object.entries({ ENOSPC: 200, EIO: 503 })) {
    vi.spyOn(fs, 'fsync').mockImplementation((_descriptor, done) => done(systemError(code)));
    expect((await putWhole(user, 'a.bin', randomBytes(MiB))).status).toBeGreaterThanOrEqual(500);
    expect((await user.get('/health')).status).toBe(health);
  }
});

test('as on Windows, every file is synced and no folder is', async () => {
  const { user } = await startWithUser();
  vi.spyOn(process, 'platform', 'get').mockReturnValue('win32');
  const fsync = vi
    .spyOn(fs, 'fsync')
    .mockImplementation((descriptor, done) =>
      done(fs.fstatSync(descriptor).isDirectory() ? systemError('EPERM') : null)
    );
  for (const size of [100 * KiB, MiB])
    expect((await putWhole(user, 'a.bin', randomBytes(size))).status).toBe(200);
  expect(fsync).toHaveBeenCalledTimes(2);
});
