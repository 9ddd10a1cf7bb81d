import type { Updateable } from 'kysely';

import type { ConnectorTables } from './tables';

export type AccountChange = Updateable<ConnectorTables['connectorAccounts']>;

/** Forgets all that the last credentials led to, and takes the claim from a run under way. */
export const freshStart = {
  runId: null,
  progressAt: null,
  failures: 0,
  nextRetryAt: null,
  lastError: null,
  challenge: null,
  savedState: null,
} satisfies AccountChange;

export const disconnected = {
  ...freshStart,
  state: 'disconnected',
  encryptedCredentials: null,
  nonce: null,
} satisfies AccountChange;
