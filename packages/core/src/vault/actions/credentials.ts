import type { StoredCredentials } from '@docvault/protocol';

import { VaultFailure } from '../contract/failure';
import type { Credentials, VaultProblem } from '../contract/types';
import type { Parts } from '../device/parts';
import { changePreferences, readPreferences } from '../device/preferences';
import type { ConnectorKey } from '../keys/connectorKey';

const KEY_NOT_CURRENT: (VaultProblem | undefined)[] = [
  'keyChanged',
  'foreignKey',
  'noVault',
  'unsafeKey',
];

export const canFetch = ({ account, kept, findings }: Parts): boolean =>
  kept.hasConnectorKey && !KEY_NOT_CURRENT.includes(findings.problem) && !account.ended.aborted;

export async function currentConnectorKey(parts: Parts): Promise<ConnectorKey> {
  if (!canFetch(parts)) throw new VaultFailure('vaultLocked');
  return parts.kept.connectorKey();
}

export async function openCredentials(
  parts: Parts,
  stored: StoredCredentials,
  sync: () => Promise<void>
): Promise<Credentials> {
  // A server that kept a copy could otherwise collect a password that the user took back.
  if ((await readPreferences(parts.account)).revoked.includes(stored.id))
    throw new VaultFailure('credentialsRevoked');
  const open = async (): Promise<Credentials | undefined> =>
    (await currentConnectorKey(parts)).open(stored);
  // The likeliest reason for a failure is a password change that this device has not heard of.
  const credentials = (await open()) ?? (await sync().then(open));
  if (!credentials)
    throw new VaultFailure(parts.findings.problem ? 'vaultLocked' : 'credentialsDamaged');
  return credentials;
}

export async function revokeCredentials({ account }: Parts, accountIds: string[]): Promise<void> {
  await changePreferences(account, ({ revoked }) => ({
    revoked: [...new Set([...revoked, ...accountIds])],
  }));
}
