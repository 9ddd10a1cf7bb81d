import type { SealedCredentials, StoredCredentials } from '@docvault/protocol';

import { VaultFailure } from '../contract/failure';
import type { Credentials, VaultProblem } from '../contract/types';
import type { Parts } from '../device/parts';
import { changePreferences, isRevoked, readPreferences } from '../device/preferences';
import type { ConnectorKey } from '../keys/connectorKey';

const KEY_NOT_CURRENT: (VaultProblem | undefined)[] = [
  'keyChanged',
  'foreignKey',
  'noVault',
  'unsafeKey',
];

export const canFetch = ({ account, kept, findings }: Parts): boolean =>
  kept.hasConnectorKey && !KEY_NOT_CURRENT.includes(findings.problem) && !account.ended.aborted;

async function currentConnectorKey(parts: Parts): Promise<ConnectorKey> {
  if (!canFetch(parts)) throw new VaultFailure('vaultLocked');
  return parts.kept.connectorKey();
}

export async function sealCredentials(
  parts: Parts,
  place: Pick<StoredCredentials, 'id' | 'slug'>,
  fields: Credentials['fields']
): Promise<SealedCredentials> {
  const { revoked } = await readPreferences(parts.account);
  return (await currentConnectorKey(parts)).sealNew(place, fields, revoked[place.id]);
}

export async function openCredentials(
  parts: Parts,
  stored: StoredCredentials,
  sync: () => Promise<void>
): Promise<Credentials> {
  const open = async (): Promise<Credentials | undefined> =>
    (await currentConnectorKey(parts)).open(stored);
  // The likeliest reason for a failure is a password change that this device has not heard of.
  const credentials = (await open()) ?? (await sync().then(open));
  if (!credentials)
    throw new VaultFailure(parts.findings.problem ? 'vaultLocked' : 'credentialsDamaged');
  // A server that kept a copy could otherwise collect a password that the user took back.
  if (isRevoked(await readPreferences(parts.account), stored.id, credentials))
    throw new VaultFailure('credentialsRevoked');
  return credentials;
}

export async function revokeCredentials(
  { account }: Parts,
  timesById: Record<string, number>
): Promise<void> {
  await changePreferences(account, ({ revoked }) => {
    const later = Object.entries(timesById).filter(([id, time]) => time > (revoked[id] ?? -1));
    return { revoked: { ...revoked, ...Object.fromEntries(later) } };
  });
}
