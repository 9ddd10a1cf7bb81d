import type { Account } from '@docvault/core';
import { createVault, type Vault, type VaultPlatform } from '@docvault/core/vault';

import { argon2id } from './argon2';
import { sodium, sodiumReady } from './sodium';

export const vaultPlatform: VaultPlatform = {
  async loadSodium() {
    await sodiumReady;
    return sodium;
  },
  argon2id,
  uptime: () => performance.now(),
};

const createAppVault = (account: Account): Vault => createVault(account, vaultPlatform);

export const vaultOf = (account: Account): Vault => account.feature(createAppVault);
