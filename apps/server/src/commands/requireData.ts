import { Failure } from '@docvault/protocol';
import { existsSync } from 'node:fs';

import type { Settings } from '../platform/basics/settings';
import { sqliteFile } from '../platform/database/open';

/** Opening a database that is not there would create an empty one. */
export function requireData(settings: Settings): void {
  if (!settings.databaseUrl && !existsSync(sqliteFile(settings))) {
    throw new Failure('usage', `There is no data in ${settings.dataDir}. Check DOCVAULT_DATA_DIR.`);
  }
}
