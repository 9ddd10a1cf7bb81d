import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

import { findProgram, freePort } from './programs';

const NOBODY = 65534;

export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A throwaway PostgreSQL on loopback. */
export async function startPostgres() {
  const folder = await mkdtemp(path.join(tmpdir(), 'postgres-'));
  // It refuses to run as root.
  const user = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) await chown(folder, NOBODY, NOBODY);
  const options = { ...user, cwd: folder };
  execFileSync(
    findProgram('initdb'),
    ['-D', folder, '-U', 'test', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync'],
    options
  );
  const port = await freePort();
  const flags = [
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    'fsync=off',
  ];
  const postgres = spawn(
    findProgram('postgres'),
    ['-D', folder, '-p', String(port), ...flags.flatMap((flag) => ['-c', flag])],
    options
  );
  await new Promise((resolve, reject) => {
    postgres.stderr.on(
      'data',
      (text) => String(text).includes('ready to accept connections') && resolve(undefined)
    );
    postgres.on('exit', () => reject(new Error('PostgreSQL did not start')));
  });
  return {
    url: `postgres://test@127.0.0.1:${port}/postgres`,
    async stop() {
      postgres.kill('SIGQUIT');
      await once(postgres, 'exit');
      await rm(folder, { recursive: true, force: true });
    },
  };
}
