import type { Generated } from 'kysely';

export interface AccountTables {
  serverFacts: { name: 'mode' | 'masterKeyCheck' | 'time'; value: string };
  users: {
    id: string;
    email: string;
    /** Null once the account is deleted, which makes all that it sealed unreadable. */
    wrappedKey: Buffer | null;
    quotaBytes: number;
    usedBytes: Generated<number>;
    /** Held for uploads that have started. */
    reservedBytes: Generated<number>;
    notesBytes: Generated<number>;
    changeCounter: Generated<number>;
    totpSecret: Buffer | null;
    totpPendingSecret: Buffer | null;
    totpLastStep: Generated<number>;
    totpFailures: Generated<number>;
    lockedUntil: Generated<number>;
    createdAt: number;
    deletionRequestedAt: number | null;
  };
  emailCodes: {
    emailHash: string;
    /** Null once used; the row stays to count sends. */
    codeHash: string | null;
    expiresAt: number;
    tries: number;
    sends: number;
    sendsResetAt: number;
  };
  blockedAddresses: { emailHash: string; userId: string | null; until: number };
  sessions: { id: string; ownerId: string; tokenHash: string; refreshedAt: number };
  /** The owner's `changeCounter` when the sign-in `id` was last answered. It outlives the sign-in. */
  stamps: { id: string; ownerId: string; count: number };
  /** `id` is the code's keyed hash. */
  recoveryCodes: { id: string; ownerId: string };
}
