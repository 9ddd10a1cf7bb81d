import { limits } from '@docvault/protocol';

import type { Conflict, Login, VaultEntry } from '../contract/types';
import { utf8 } from '../keys/cipher';

const SUFFIX = ' (conflict)';

export const isConflict = ({ name }: Login): boolean => name.endsWith(SUFFIX);

const fits = (login: Login): boolean => utf8(JSON.stringify(login)).length <= limits.vaultItemBytes;

const renamed = (login: Login): Login =>
  isConflict(login) ? login : { ...login, name: login.name + SUFFIX };

/** Measured as a conflict copy, so that becoming one can never make it too large to send. */
export const isTooLarge = (login: Login): boolean => !fits(renamed(login));

/** The second version of the item `id`, which it names if there is room. */
export function asConflict(login: Login, id: string): Login {
  const linked = { ...renamed(login), conflictOf: id };
  return fits(linked) ? linked : renamed(login);
}

export function asSettled({ conflictOf: _original, ...login }: Login): Login {
  return isConflict(login) ? { ...login, name: login.name.slice(0, -SUFFIX.length) } : login;
}

const accountOf = ({ name, username }: Login): string => `${name}\n${username}`;

/** Each second version with its first. One that names none goes by its name and username. */
export function conflictsAmong(entries: VaultEntry[]): Conflict[] {
  const seconds = entries.filter(({ conflict }) => conflict);
  if (seconds.length === 0) return [];
  const readable = entries.filter(({ damage }) => damage !== 'noCopy');
  const byId = new Map(readable.map((entry) => [entry.id, entry]));
  const byName = new Map(readable.map((entry) => [entry.login.name, entry]));
  const byAccount = new Map(readable.map((entry) => [accountOf(entry.login), entry]));
  return seconds.flatMap((second) => {
    const { conflictOf } = second.login;
    const settled = asSettled(second.login);
    const first = conflictOf
      ? byId.get(conflictOf)
      : (byAccount.get(accountOf(settled)) ?? byName.get(settled.name));
    return first ? [{ first, second }] : [];
  });
}
