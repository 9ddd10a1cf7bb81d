import type { TestDevice } from './device';
import { quickVaultPlatform } from './vaultPlatform';
import type { Account } from '../../src';
import { createVault, type Login } from '../../src/vault';

export const MASTER_PASSWORD = 'a long master password';

export const login = (name: string, password = `${name}-secret`): Login => ({
  name,
  url: '',
  username: '',
  password,
  notes: '',
});

const quickVault = (account: Account) => createVault(account, quickVaultPlatform);

/** The vault of the device's present launch and sign-in. */
export const vaultOf = (device: TestDevice) => device.account.feature(quickVault);

export async function setUpVault(device: TestDevice, password = MASTER_PASSWORD) {
  const vault = vaultOf(device);
  await vault.setUp(password);
  await vault.sync();
  return vault;
}

export async function unlockVault(device: TestDevice, password = MASTER_PASSWORD) {
  const vault = vaultOf(device);
  await vault.unlock(password);
  await vault.sync();
  return vault;
}
