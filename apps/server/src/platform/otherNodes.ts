import { createAdapter, type PostgresAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';
import pg from 'pg';
import type { Namespace } from 'socket.io';

import type { Context } from './context';
import { openPool } from './database/open';

const PAYLOAD = 'socket_io_attachments.payload';
// Any number that nothing else locks.
const TABLE_LOCK = 0x646f6376;

/**
 * The adapter tells its own sockets only once PostgreSQL has answered, which would let their events
 * overtake each other and keep a signed-out socket open while the database is slow.
 */
function servingOwnSocketsFirst(
  adapter: PostgresAdapter,
  report: (error: Error) => void
): PostgresAdapter {
  const publish = adapter['doPublish'].bind(adapter);
  adapter['doPublish'] = async (message) => {
    publish(message).catch(report);
    return '';
  };
  return adapter;
}

/** Carries socket events between nodes through PostgreSQL. Returns how to stop. */
export async function joinOtherNodes(
  { db, keys, log, realtime }: Context,
  databaseUrl: string
): Promise<() => Promise<void>> {
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(${TABLE_LOCK})`.execute(transaction);
    await sql`create unlogged table if not exists socket_io_attachments (
      id bigserial primary key, created_at timestamptz default now(), payload bytea)`.execute(
      transaction
    );
  });

  // The adapter listens on one connection for good, and asks for another when that one ends.
  async function connect(): Promise<pg.Client> {
    const client = new pg.Client(databaseUrl).on('error', () => undefined);
    await client.connect();
    return Object.assign(client, { release: () => client.end() });
  }
  const first = await connect();
  const ready = [first];
  const pool = openPool(databaseUrl);

  // An event too large to notify goes through that table, and may hold a note's text.
  async function query(text: string, values: unknown[] = []): Promise<{ rows: object[] }> {
    const sealed = values.map((value) =>
      value instanceof Uint8Array ? keys.master.seal(PAYLOAD, '', value) : value
    );
    const { rows } = await pool.query<{ payload?: Buffer }>(text, sealed);
    return {
      rows: rows.map((row) =>
        row.payload ? { payload: keys.master.open(PAYLOAD, '', row.payload) } : row
      ),
    };
  }

  // Events were missed meanwhile. A device that reconnects signs in and reads everything again.
  async function reconnect(): Promise<pg.Client> {
    const client = await connect();
    for (const socket of realtime.io.sockets.sockets.values()) socket.conn.close();
    return client;
  }

  const connections = {
    query,
    connect: async () => ready.pop() ?? reconnect(),
  } as unknown as pg.Pool;
  const report = (error: Error): void =>
    log.error({ err: error }, 'An event did not reach the other nodes');
  const adapterFor = createAdapter(connections, { errorHandler: report });
  // Socket.IO calls this with `new`.
  realtime.io.adapter(function (namespace: Namespace) {
    return servingOwnSocketsFirst(adapterFor(namespace), report);
  });
  // The adapter does not say when it listens, but a query queued behind its own does.
  await setImmediate();
  await first.query('select 1');

  return async () => {
    await realtime.io.of('/').adapter.close();
    await pool.end();
  };
}
