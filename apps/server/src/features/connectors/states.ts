import { DAY, MINUTE, type RunError } from '@docvault/protocol';
import type { Updateable } from 'kysely';

import type { Row } from '../../platform/database/schema';
import type { ConnectorTables } from '../../platform/database/tables/connectors';

export type AccountRow = Row<'connectorAccounts'>;
export type AccountChange = Updateable<ConnectorTables['connectorAccounts']>;

/** Forgets all that the last credentials led to, and takes the claim from a run under way. */
export const freshStart = {
  runId: null,
  aliveAt: null,
  failures: 0,
  nextRetryAt: null,
  lastError: null,
  challenge: null,
  progress: null,
  savedState: null,
} satisfies AccountChange;

export const disconnected = {
  ...freshStart,
  state: 'disconnected',
  encryptedCredentials: null,
  nonce: null,
} satisfies AccountChange;

const RETRY_DELAYS = [1 * MINUTE, 5 * MINUTE, 30 * MINUTE];
/** Trying again cannot help until the user has acted. */
const WAITS_FOR_USER: (RunError | null)[] = ['loginFailed', 'needsUser', 'storageFull'];
/** A retry would meet the same end or, for a document that is reported once, hide the report. */
const WAITS_A_DAY: RunError[] = ['documentTooLarge', 'limitReached', 'noBrowser'];

/** Where a run that ends now leaves its account. */
export function afterRun(
  { failures }: AccountRow,
  error: RunError | null,
  now: number
): AccountChange {
  const ended = { runId: null, aliveAt: null, lastError: error, failures: 0, nextRetryAt: null };
  if (error === null) return { ...ended, state: 'ok', lastSuccessAt: now, progress: null };
  if (error === 'loginFailed') return { ...ended, state: 'loginFailed' };
  const delay = RETRY_DELAYS[failures];
  if (delay === undefined || WAITS_FOR_USER.includes(error) || WAITS_A_DAY.includes(error))
    return { ...ended, state: 'error' };
  return { ...ended, state: 'error', failures: failures + 1, nextRetryAt: now + delay };
}

/** From when an automatic run is accepted. */
export function dueAt(account: AccountRow): number | null {
  const { state, lastError, nextRetryAt, lastRunAt, createdAt } = account;
  if (state === 'running' || state === 'disconnected' || WAITS_FOR_USER.includes(lastError))
    return null;
  if (state === 'idle' || lastRunAt === null) return createdAt;
  return nextRetryAt ?? lastRunAt + DAY;
}
