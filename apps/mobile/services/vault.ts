import type { Account } from '@docvault/core';
import { createVault, type Vault, type VaultPlatform } from '@docvault/core/vault';

import { argon2id } from './argon2';
import { loadSodium } from './sodium';

export const vaultPlatform: VaultPlatform = {
  loadSodium,
  argon2id,
  uptime: () => performance.now(),
};

const createAppVault = (account: Account): Vault => createVault(account, vaultPlatform);

export const vaultOf = (account: Account): Vault => account.feature(createAppVault);
