import type { Kysely, Selectable } from 'kysely';

import type { AccountTables } from '../auth/tables';
import type { BankTables } from '../banks/tables';
import type { ConnectorTables } from '../connectors/tables';
import type { DriveTables } from '../drive/tables';
import type { NoteTables } from '../notes/tables';
import type { PaperTables } from '../papers/tables';
import type { ShareTables } from '../sharing/tables';
import type { VaultTables } from '../vault/tables';

export type Tables = AccountTables &
  VaultTables &
  DriveTables &
  ConnectorTables &
  PaperTables &
  BankTables &
  NoteTables &
  ShareTables;

/** The database, or a transaction in it. */
export type Database = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
