import { Migrator, type Migration } from 'kysely';

import * as accounts from './migrations/accounts';
import * as boundedHistory from './migrations/boundedHistory';
import * as connectors from './migrations/connectors';
import * as contents from './migrations/contents';
import * as dav from './migrations/dav';
import * as drive from './migrations/drive';
import * as errands from './migrations/errands';
import * as holdings from './migrations/holdings';
import * as noPurgeLease from './migrations/noPurgeLease';
import * as notes from './migrations/notes';
import * as papers from './migrations/papers';
import * as runProgress from './migrations/runProgress';
import * as shares from './migrations/shares';
import * as stampsAndNotesBytes from './migrations/stampsAndNotesBytes';
import * as vault from './migrations/vault';
import type { Database } from './schema';

// A released migration is never edited: add another.
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-vault': vault,
  '003-drive': drive,
  '004-connectors': connectors,
  '005-papers': papers,
  '006-notes': notes,
  '007-shares': shares,
  '008-contents': contents,
  '009-run-progress': runProgress,
  '010-holdings': holdings,
  '011-stamps-and-notes-bytes': stampsAndNotesBytes,
  '012-no-purge-lease': noPurgeLease,
  '013-errands': errands,
  '014-dav': dav,
  '015-bounded-history': boundedHistory,
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
