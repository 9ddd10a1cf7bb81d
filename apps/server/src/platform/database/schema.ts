import type { Kysely, Selectable } from 'kysely';

import type { AccountTables } from './tables/accounts';
import type { BankTables } from './tables/banks';
import type { ConnectorTables } from './tables/connectors';
import type { DavTables } from './tables/dav';
import type { DriveTables } from './tables/drive';
import type { NoteTables } from './tables/notes';
import type { PaperTables } from './tables/papers';
import type { ShareTables } from './tables/shares';
import type { VaultTables } from './tables/vault';

export type Tables = AccountTables &
  VaultTables &
  DriveTables &
  DavTables &
  ConnectorTables &
  PaperTables &
  BankTables &
  NoteTables &
  ShareTables;

/** The database, or a transaction in it. */
export type Database = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
