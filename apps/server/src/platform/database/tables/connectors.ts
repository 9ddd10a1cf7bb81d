import type { ConnectorState, RunError } from '@docvault/protocol';
import type { Generated } from 'kysely';

export interface ConnectorTables {
  connectorAccounts: {
    id: string;
    ownerId: string;
    slug: string;
    /** Sealed. */
    label: Buffer | null;
    /** Sealed by the device. Null, like `nonce`, once disconnected. */
    encryptedCredentials: Buffer | null;
    nonce: Buffer | null;
    state: ConnectorState;
    /** The run that holds the claim. No other may write. */
    runId: string | null;
    /** When the node of that run last gave a sign of life. */
    aliveAt: number | null;
    /** Runs that have failed in a row, within one round of retries. */
    failures: Generated<number>;
    nextRetryAt: number | null;
    lastRunAt: number | null;
    lastSuccessAt: number | null;
    lastError: RunError | null;
    /** JSON, sealed under the owner's key, like `progress`. */
    challenge: Buffer | null;
    progress: Buffer | null;
    /** Sealed under the `stateKey` that comes with each run. */
    savedState: Buffer | null;
    docCount: Generated<number>;
    createdAt: number;
    disconnectedAt: number | null;
  };
  /** `id` is a keyed hash of the service and its reference for a document. */
  fetchedReferences: { id: string; connectorAccountId: string };
  /** The accounts that have found a file's content, whichever of them stored it. */
  fileHolders: { fileId: string; connectorAccountId: string };
  /** Services whose mails say that a bill waits on their site. */
  suggestedServices: { ownerId: string; slug: string; dismissed: Generated<number> };
}
