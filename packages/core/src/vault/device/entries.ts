import type { Opened } from './deviceCopy';
import { emptyLogin } from '../../passwords/login';
import type { Login, VaultEntry } from '../contract/types';
import { isConflict } from '../rules/conflicts';
import { searchTextOf } from '../rules/search';

/** Equal for logins that read the same. */
export const contentOf = ({ name, url, username, password, notes }: Login): string =>
  JSON.stringify([name, url, username, password, notes]);

const toEntry = (
  id: string,
  login: Login,
  unsent: boolean,
  damage?: VaultEntry['damage']
): VaultEntry => ({
  id,
  login,
  unsent,
  damage,
  conflict: isConflict(login),
  searchText: searchTextOf(login),
});

export function entryOf({ snapshot, edits, doubts }: Opened, id: string): VaultEntry | undefined {
  const edit = edits.find((queued) => queued.id === id);
  if (edit) return edit.login && toEntry(id, edit.login, true);
  const item = snapshot.replica.items.get(id);
  return item && toEntry(id, item.login ?? emptyLogin, doubts.lacking.includes(id), item.damage);
}

/** What the user sees: the accepted state with the queue on top, by name. */
export function entriesOf({ snapshot, edits, doubts }: Opened): VaultEntry[] {
  const lacking = new Set(doubts.lacking);
  const edited = new Set(edits.map(({ id }) => id));
  const entries = edits.flatMap(({ id, login }) => (login ? [toEntry(id, login, true)] : []));
  snapshot.replica.items.forEach(({ login = emptyLogin, damage }, id) => {
    if (!edited.has(id)) entries.push(toEntry(id, login, lacking.has(id), damage));
  });
  const precedes = (first: VaultEntry, second: VaultEntry): boolean =>
    first.searchText === second.searchText
      ? first.id < second.id
      : first.searchText < second.searchText;
  return entries.sort((first, second) => (precedes(first, second) ? -1 : 1));
}
