import { Failure } from '@docvault/protocol';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { requireData } from './requireData';
import { disconnected } from '../features/connectors/states';
import type { Settings } from '../platform/basics/settings';
import { migrate } from '../platform/database/migrate';
import { openDatabase } from '../platform/database/open';
import { unlockData } from '../platform/keys/identity';
import { loadMasterKey, localKeyFile } from '../platform/keys/masterKey';
import { lockDataFolder } from '../platform/lockDataFolder';

const STAND_INS = ['demo-bank', 'demo-telecom', 'demo-energy'];

async function saveKey(file: string, key: Buffer): Promise<void> {
  const line = `DOCVAULT_MASTER_KEY=${key.toString('base64')}\n`;
  if (!existsSync(file)) return writeFile(file, line, { mode: 0o600, flag: 'wx', flush: true });
  if ((await readFile(file, 'utf8')) !== line)
    throw new Failure('usage', `${file} already exists. Name another with --key-file.`);
}

/** Turns local data into hosted data, and returns where the master key went. */
export async function promote(given: Settings, keyFile = `${given.dataDir}.env`): Promise<string> {
  const settings: Settings = { ...given, mode: 'local' };
  const target = path.resolve(keyFile);
  if (target.startsWith(settings.dataDir + path.sep))
    throw new Failure('usage', '--key-file must be outside the data folder.');
  requireData(settings);
  const unlock = lockDataFolder(settings);
  const db = openDatabase(settings);
  try {
    await unlockData(db, settings);
    await migrate(db);
    await saveKey(target, await loadMasterKey(settings, { mayDraw: false }));
    // Whatever a trial server handed out, anyone could have had.
    await db.transaction().execute(async (transaction) => {
      for (const table of ['sessions', 'emailCodes', 'recoveryCodes', 'appPasswords'] as const)
        await transaction.deleteFrom(table).execute();
      await transaction
        .updateTable('users')
        .set({ totpSecret: null, totpPendingSecret: null })
        .execute();
      await transaction
        .updateTable('connectorAccounts')
        .set(disconnected)
        .where('slug', 'in', STAND_INS)
        .execute();
      await transaction
        .updateTable('serverFacts')
        .set({ value: 'hosted' })
        .where('name', '=', 'mode')
        .execute();
    });
    await rm(localKeyFile(settings), { force: true });
    return target;
  } finally {
    await db.destroy();
    unlock();
  }
}
