import { DAY, HOUR, MINUTE } from '@docvault/protocol';
import { sql } from 'kysely';

import type { Database, Tables } from '../database/schema';

/** The columns that make something wait, each with how far ahead it can rightly be. */
const WAITS: { [Table in keyof Tables]?: { [Column in keyof Tables[Table]]?: number } } = {
  blockedAddresses: { until: 30 * DAY },
  connectorAccounts: { createdAt: 0, lastRunAt: 0, aliveAt: 0, nextRetryAt: DAY },
  contents: { readAfter: HOUR },
  davLocks: { expiresAt: HOUR },
  davRenames: { renamedAt: 0 },
  emailCodes: { expiresAt: 10 * MINUTE, sendsResetAt: HOUR },
  invitationMails: { sentAt: 0 },
  users: { lockedUntil: 15 * MINUTE },
};

/** What was stamped while the clock was a year ahead would otherwise wait for that year. */
export async function shortenWaits(db: Database, now: number): Promise<void> {
  for (const [table, columns] of Object.entries(WAITS))
    for (const [name, ahead] of Object.entries(columns)) {
      const [column, latest] = [sql.ref(name), now + ahead];
      await sql`update ${sql.table(table)} set ${column} = ${latest} where ${column} > ${latest}`.execute(
        db
      );
    }
}
