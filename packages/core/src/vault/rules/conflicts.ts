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

/** Each second version with its first. One that names none goes by its name and username. */
export function conflictsAmong(entries: VaultEntry[]): Conflict[] {
  return entries
    .filter(({ conflict }) => conflict)
    .flatMap((second) => {
      const { name, username } = asSettled(second.login);
      const { conflictOf } = second.login;
      const candidates = entries.filter(({ id, login }) =>
        conflictOf ? id === conflictOf : login.name === name
      );
      const first = candidates.find(({ login }) => login.username === username) ?? candidates[0];
      return first && first.damage !== 'noCopy' ? [{ first, second }] : [];
    });
}
