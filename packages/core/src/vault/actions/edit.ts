import { itemBytes, limits } from '@docvault/protocol';

import { VaultFailure } from '../contract/failure';
import type { Conflict, Login, VaultEntry } from '../contract/types';
import type { Opened } from '../device/deviceCopy';
import { contentOf, entriesOf, entryOf } from '../device/entries';
import type { Parts } from '../device/parts';
import { asConflict, asSettled, isTooLarge } from '../rules/conflicts';
import type { Edit } from '../rules/edits';
import { listedLogin, type Row } from '../rules/replica';
import { withRow } from '../rules/snapshot';

interface Change {
  id: string;
  /** Absent for a removal. */
  login?: Login;
}

/** A later edit of an item replaces an earlier one in the queue, and rests on the same version. */
function withChanges({ account }: Parts, opened: Opened, changes: Change[]): Opened {
  const { keys, replica } = opened.snapshot;
  const queue = new Map(opened.edits.map((edit) => [edit.id, edit]));
  let { clock } = opened.writer;
  for (const { id, login } of changes) {
    const item = replica.items.get(id);
    const { base, replacesDamage } = queue.get(id) ?? {
      base: item && listedLogin(item) ? item.listing.stamp : null,
      replacesDamage: !!item?.damage,
    };
    const edit: Edit = {
      id,
      login,
      base,
      replacesDamage,
      clock: ++clock,
      copyId: account.platform.randomId(),
    };
    queue.set(id, withRow(keys, id, edit));
  }
  return { ...opened, edits: [...queue.values()], writer: { ...opened.writer, clock } };
}

export function requireWithinLimits({ snapshot, edits }: Opened): void {
  const rows = new Map<string, { row?: Row }>(snapshot.replica.items);
  for (const edit of edits) {
    if (edit.login) rows.set(edit.id, edit);
    else rows.delete(edit.id);
  }
  let bytes = 0;
  rows.forEach(({ row }) => (bytes += row ? itemBytes(row.sealed.cipher) : 0));
  if (rows.size > limits.vaultItems || bytes > limits.vaultBytes)
    throw new VaultFailure('vaultFull');
}

/** Adds those that are not there yet, or fails if they do not all fit. */
export function withLogins(parts: Parts, opened: Opened, logins: Login[]): Opened {
  const present = new Set(entriesOf(opened).map(({ login }) => contentOf(login)));
  const changes = logins
    .filter((login) => !present.has(contentOf(login)))
    .map((login) => ({ id: parts.account.platform.randomId(), login }));
  const next = withChanges(parts, opened, changes);
  requireWithinLimits(next);
  return next;
}

export function addLogins(parts: Parts, logins: Login[]): Promise<void> {
  const { copy } = parts;
  if (logins.some(isTooLarge)) throw new VaultFailure('itemTooLarge');
  return copy.transact(() => copy.commit(withLogins(parts, copy.requireOpened(), logins)));
}

const isAsShown = (current: VaultEntry, shown: VaultEntry): boolean =>
  contentOf(current.login) === contentOf(shown.login) &&
  (!current.damage || current.damage === shown.damage);

export function saveLogin(parts: Parts, typed: Login, shown?: VaultEntry): Promise<string> {
  const { account, copy } = parts;
  return copy.transact(async () => {
    const opened = copy.requireOpened();
    const current = shown && entryOf(opened, shown.id);
    // The item can change under an open form, by a sync or in another tab.
    const overtaken = shown && current && !isAsShown(current, shown);
    const whole = { ...(current ?? shown)?.login, ...typed };
    const login = overtaken ? asConflict(whole, shown.id) : whole;
    const id = shown && !overtaken ? shown.id : account.platform.randomId();

    if (isTooLarge(login)) throw new VaultFailure('itemTooLarge');
    const next = withChanges(parts, opened, [{ id, login }]);
    requireWithinLimits(next);
    await copy.commit(next);
    return id;
  });
}

export function removeLogin(parts: Parts, id: string): Promise<void> {
  const { copy } = parts;
  return copy.transact(async () => {
    const opened = copy.requireOpened();
    if (entryOf(opened, id)) await copy.commit(withChanges(parts, opened, [{ id }]));
  });
}

export function settleConflict(
  parts: Parts,
  conflict: Conflict,
  kept: keyof Conflict
): Promise<void> {
  const { copy } = parts;
  const { first, second } = conflict;
  return copy.transact(async () => {
    const opened = copy.requireOpened();
    // Nothing is given up that the user has not seen.
    for (const shown of [first, second]) {
      const current = entryOf(opened, shown.id);
      if (!current || !isAsShown(current, shown)) throw new VaultFailure('loginChanged');
    }
    const replacing = kept === 'second' ? [{ id: first.id, login: asSettled(second.login) }] : [];
    await copy.commit(withChanges(parts, opened, [...replacing, { id: second.id }]));
  });
}
