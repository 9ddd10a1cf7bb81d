import { fold } from '../../basics/text';
import type { Login, VaultEntry } from '../contract/types';

/** The name comes first, so that this also sorts entries. */
export const searchTextOf = ({ name, username, url }: Login): string =>
  fold(`${name.trim()}\n${username}\n${url}`);

/** The entries whose name, username or address hold every word, ignoring case and accents. */
export function searchEntries(entries: VaultEntry[], query: string): VaultEntry[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return entries.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
}
