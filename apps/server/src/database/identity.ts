import { Failure } from '@docvault/protocol';

import type { Database, Row } from './schema';
import type { SealingKey } from '../encryption/sealingKey';
import type { Settings } from '../settings';

function expectedFacts({ mode }: Settings, master: SealingKey): Row<'serverFacts'>[] {
  return [
    { name: 'mode', value: mode },
    { name: 'masterKeyCheck', value: master.hash('masterKeyCheck', '') },
  ];
}

/** Refuses data of the other mode or of another master key. It only reads. */
export async function checkIdentity(
  db: Database,
  settings: Settings,
  master: SealingKey
): Promise<void> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'serverFacts')) return;
  const stored = await db.selectFrom('serverFacts').selectAll().execute();
  const differing = expectedFacts(settings, master).find((fact) =>
    stored.some(({ name, value }) => name === fact.name && value !== fact.value)
  );
  if (!differing) return;
  const wrongMode =
    settings.mode === 'hosted'
      ? 'This data belongs to local mode. Run `docvault promote` to host it.'
      : 'This data belongs to hosted mode. Set DOCVAULT_MODE=hosted.';
  throw new Failure(
    'badSettings',
    differing.name === 'mode'
      ? wrongMode
      : 'The master key is not the one that this data was encrypted with.'
  );
}

export async function recordIdentity(
  db: Database,
  settings: Settings,
  master: SealingKey
): Promise<void> {
  await db
    .insertInto('serverFacts')
    .values(expectedFacts(settings, master))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  // Another node may have been first.
  await checkIdentity(db, settings, master);
}
