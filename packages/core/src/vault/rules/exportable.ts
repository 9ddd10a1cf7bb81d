import type { VaultEntry, VaultState } from '../contract/types';

/** What an export from this device would hold, and what it would lack. */
export interface Exportable {
  entries: VaultEntry[];
  /** How many are damaged and have no copy here. Even their names are unknown. */
  unreadable: number;
  /** The names of those of which this device has only an earlier version. */
  outdated: string[];
  /** The last sync failed or is paused, so changes made elsewhere may be missing. */
  behind: boolean;
}

export function exportable({ entries, problem, syncError }: VaultState): Exportable {
  const readable = entries.filter(({ damage }) => damage !== 'noCopy');
  return {
    entries: readable,
    unreadable: entries.length - readable.length,
    outdated: entries.flatMap(({ damage, login }) =>
      damage === 'copyOutdated' ? [login.name] : []
    ),
    behind: problem !== undefined || syncError !== undefined,
  };
}
