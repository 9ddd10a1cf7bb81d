import { Failure } from '@docvault/protocol';
import { existsSync } from 'node:fs';

import { Keyring } from './keyring';
import { loadMasterKey, localKeyFile } from './masterKey';
import type { Settings } from '../basics/settings';
import type { Database, Row } from '../database/schema';

const keyCheckOf = (keys: Keyring): string => keys.master.hash('masterKeyCheck', '');

function refuse(reason: string): never {
  throw new Failure('badSettings', reason);
}

async function readFacts(db: Database): Promise<Map<Row<'serverFacts'>['name'], string>> {
  const tables = await db.introspection.getTables();
  const recorded = tables.some(({ name }) => name === 'serverFacts');
  const rows = recorded ? await db.selectFrom('serverFacts').selectAll().execute() : [];
  return new Map(rows.map(({ name, value }) => [name, value]));
}

/** Refuses data of the other mode or of another master key, before anything is written. */
export async function unlockData(db: Database, settings: Settings): Promise<Keyring> {
  const facts = await readFacts(db);
  const mode = facts.get('mode') ?? settings.mode;
  if (mode !== settings.mode) {
    refuse(
      mode === 'local'
        ? 'This data belongs to local mode. Run `docvault promote` to host it.'
        : 'This data belongs to hosted mode. Set DOCVAULT_MODE=hosted.'
    );
  }
  if (mode === 'hosted' && existsSync(localKeyFile(settings))) {
    refuse(
      `Hosted mode keeps no key in the data folder. Move ${localKeyFile(settings)} elsewhere.`
    );
  }
  const check = facts.get('masterKeyCheck');
  const keys = new Keyring(await loadMasterKey(settings, { mayDraw: !check }));
  if (check && check !== keyCheckOf(keys))
    refuse('The master key is not the one that this data was encrypted with.');
  return keys;
}

export async function recordIdentity(
  db: Database,
  settings: Settings,
  keys: Keyring
): Promise<void> {
  await db
    .insertInto('serverFacts')
    .values([
      { name: 'mode', value: settings.mode },
      { name: 'masterKeyCheck', value: keyCheckOf(keys) },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // Another node may have been first, with other settings.
  await unlockData(db, settings);
}
