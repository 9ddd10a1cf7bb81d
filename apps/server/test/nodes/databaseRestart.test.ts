import { sql } from 'kysely';
import { once } from 'node:events';
import { expect, test } from 'vitest';

import { startWithUser } from '../support/drive';
import { runSql } from '../support/postgres';
import { connectSocket } from '../support/socket';

test('the server outlives the end of all its connections, and has devices read again', async () => {
  const { server, user } = await startWithUser();
  const { db, settings } = server.context;
  const dropped = once((await connectSocket(server.url, user)).socket, 'disconnect');
  // What a restart does to each connection, one of them in the middle of a transaction.
  const cutShort = db.transaction().execute(async (transaction) => {
    await runSql(
      settings.databaseUrl,
      `select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()`
    );
    await sql`select 1`.execute(transaction);
  });
  await expect(cutShort).rejects.toThrow();

  await expect.poll(async () => (await user.get('/health')).status).toBe(200);
  expect((await dropped)[0]).toBe('transport close');
  expect((await user.post('/folders', { name: 'Taxes' })).status).toBe(201);
});
