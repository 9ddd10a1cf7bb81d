import { passwordChangeOf } from './actions/changePassword';
import { canFetch } from './actions/credentials';
import type { VaultEntry, VaultState, VaultStatus } from './contract/types';
import type { Parts } from './device/parts';

function statusOf({ copy, findings }: Parts): VaultStatus {
  if (copy.opened) return 'unlocked';
  if (copy.saved || findings.serverHasVault) return 'locked';
  if (findings.serverHasVault === false) return 'absent';
  return findings.syncError ? 'unreachable' : 'loading';
}

function unsentOf({ copy: { saved } }: Parts): number {
  if (!saved) return 0;
  const { queue, doubts } = saved.device;
  return new Set([...queue.map(({ id }) => id), ...doubts.lacking]).size;
}

/** What signing out could lose. While the server's vault is in doubt, this copy may be the only good one. */
export function atStakeOf(parts: Parts): number {
  const { copy, findings } = parts;
  const onlyGoodCopies = Object.keys(copy.saved?.vault.damage ?? {}).length;
  const inDoubt = findings.problem !== undefined && findings.problem !== 'keyChanged';
  return Math.max(unsentOf(parts), onlyGoodCopies, Number(inDoubt));
}

export function stateOf(parts: Parts, entries: VaultEntry[]): VaultState {
  const { copy, kept, findings } = parts;
  return {
    status: statusOf(parts),
    entries,
    // Locking drops the other vault's key, so its password is needed again.
    problem: findings.problem === 'foreignKey' && !copy.offered ? 'keyChanged' : findings.problem,
    unsent: unsentOf(parts),
    passwordChange: passwordChangeOf(parts),
    syncing: !!findings.syncing,
    syncError: findings.syncError,
    hasCopy: !!copy.saved,
    biometrics: !!copy.saved && kept.preferences.biometricKeyNonce !== null,
    fetchAutomatically: kept.preferences.fetchAutomatically,
    keystoreFailed: kept.failed,
    canFetch: canFetch(parts),
  };
}
