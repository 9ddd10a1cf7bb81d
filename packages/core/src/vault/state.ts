import { canFetch } from './actions/credentials';
import type { VaultEntry, VaultState, VaultStatus } from './contract/types';
import type { Parts } from './device/parts';

function statusOf({ copy, findings }: Parts): VaultStatus {
  if (copy.opened) return 'unlocked';
  if (copy.saved || findings.serverHasVault) return 'locked';
  if (findings.serverHasVault === false) return 'absent';
  return findings.syncError ? 'unreachable' : 'loading';
}

export function stateOf(parts: Parts, entries: VaultEntry[]): VaultState {
  const { copy, kept, findings } = parts;
  return {
    status: statusOf(parts),
    entries,
    // Locking drops the other vault's key, so its password is needed again.
    problem: findings.problem === 'foreignKey' && !copy.offered ? 'keyChanged' : findings.problem,
    unsent: copy.saved?.device.queue.length ?? 0,
    syncing: !!findings.syncing,
    syncError: findings.syncError,
    hasCopy: !!copy.saved,
    biometrics: !!copy.saved && kept.preferences.biometricKeyNonce !== null,
    fetchAutomatically: kept.preferences.fetchAutomatically,
    keystoreFailed: kept.failed,
    canFetch: canFetch(parts),
  };
}
