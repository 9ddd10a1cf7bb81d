import { Failure } from '@docvault/protocol';
import Sqlite from 'better-sqlite3';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { requireData } from './requireData';
import { syncFolder } from '../content/durableFiles';
import { chunkFolder } from '../content/openStore';
import type { Settings } from '../platform/basics/settings';
import { openDatabase, sqliteFile } from '../platform/database/open';
import { localKeyFile } from '../platform/keys/masterKey';

const ATTEMPTS = 5;

async function copyDurably(from: string, to: string): Promise<void> {
  await mkdir(path.dirname(to), { recursive: true, mode: 0o700 });
  try {
    await pipeline(createReadStream(from), createWriteStream(to, { mode: 0o600, flush: true }));
  } catch (error) {
    await rm(to, { force: true });
    throw error;
  }
}

/** Copies the database as of one instant, and gives the chunks that it refers to. */
async function snapshot(source: Settings, copy: Settings): Promise<string[]> {
  await rm(sqliteFile(copy), { force: true });
  const live = new Sqlite(sqliteFile(source), { fileMustExist: true });
  try {
    live.prepare('vacuum into ?').run(sqliteFile(copy));
  } finally {
    live.close();
  }
  const db = openDatabase(copy);
  const chunks = await db
    .selectFrom('chunks')
    .select(['ownerId', 'id'])
    .where('contentId', 'is not', null)
    .where('content', 'is', null)
    .execute();
  await db.destroy();
  return chunks.map(({ ownerId, id }) => path.join(ownerId, id));
}

/** Gives the chunks that were not there to copy. */
async function copyChunks(source: Settings, copy: Settings, chunks: string[]): Promise<string[]> {
  const missing: string[] = [];
  for (const chunk of chunks) {
    const [from, to] = [path.join(chunkFolder(source), chunk), path.join(chunkFolder(copy), chunk)];
    if (existsSync(to)) continue;
    await copyDurably(from, to).catch((error: unknown) => {
      if (existsSync(from)) throw error;
      missing.push(chunk);
    });
  }
  const folders = new Set(chunks.map((chunk) => path.join(chunkFolder(copy), path.dirname(chunk))));
  for (const folder of folders) await syncFolder(folder);
  if (folders.size > 0) await syncFolder(chunkFolder(copy));
  return missing;
}

/**
 * Writes a data folder that a server can start on, while this one keeps running. Gives the chunks
 * that the data itself has lost, since one damaged file must not prevent saving the others.
 */
export async function backUp(settings: Settings, destination: string): Promise<string[]> {
  if (settings.databaseUrl || settings.s3)
    throw new Failure(
      'usage',
      'This command backs up SQLite and a local folder. Back up PostgreSQL and S3 with their own tools.'
    );
  requireData(settings);
  const target = path.resolve(destination);
  if (existsSync(target))
    throw new Failure('usage', `${target} already exists. Name a new folder.`);
  // A backup that was cut short never carries the name of a finished one.
  const copy = { ...settings, dataDir: `${target}.unfinished` };
  await rm(copy.dataDir, { recursive: true, force: true });
  await mkdir(copy.dataDir, { recursive: true, mode: 0o700 });

  // A file deleted between the snapshot and its copy calls for a newer snapshot.
  let missing: string[] = [];
  for (let attempt = 0; attempt === 0 || (missing.length > 0 && attempt < ATTEMPTS); attempt++) {
    missing = await copyChunks(settings, copy, await snapshot(settings, copy));
  }
  if (existsSync(localKeyFile(settings)))
    await copyDurably(localKeyFile(settings), localKeyFile(copy));
  await syncFolder(copy.dataDir);
  await rename(copy.dataDir, target);
  await syncFolder(path.dirname(target));
  return missing;
}
