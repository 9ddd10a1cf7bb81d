import type { DeviceCopy } from './deviceCopy';
import type { Drafts } from './drafts';
import type { KeptKeys } from './keptKeys';
import type { Account } from '../../session/account';
import type { VaultPlatform } from '../contract/platform';
import type { VaultProblem } from '../contract/types';

/** What the server was last seen to hold. It is not stored: each launch asks again. */
export interface Findings {
  serverHasVault?: boolean;
  serverKeyNonce?: string | null;
  problem?: VaultProblem;
  syncing?: boolean;
  syncError?: unknown;
}

/** What the vault's actions are handed, as their first argument. */
export interface Parts {
  account: Account;
  platform: VaultPlatform;
  copy: DeviceCopy;
  kept: KeptKeys;
  drafts: Drafts;
  findings: Readonly<Findings>;
  report(findings: Findings): void;
}
