import { itemBytes, limits } from '@docvault/protocol';

import { VaultFailure } from '../contract/failure';
import type { Login, VaultEntry } from '../contract/types';
import type { Opened } from '../device/deviceCopy';
import { contentOf, entryOf } from '../device/entries';
import type { Parts } from '../device/parts';
import { utf8 } from '../keys/cipher';
import type { Edit } from '../rules/edits';
import { asConflict, listedLogin, type Row } from '../rules/replica';
import { withRow } from '../rules/snapshot';

interface Change {
  id: string;
  /** Absent for a removal. */
  login?: Login;
}

/** A later edit of an item replaces an earlier one in the queue, and rests on the same version. */
export function withChanges({ account }: Parts, opened: Opened, changes: Change[]): Opened {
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
    const login = overtaken ? asConflict(whole) : whole;
    const id = shown && !overtaken ? shown.id : account.platform.randomId();

    // Measured as a conflict copy, so that becoming one can never make it too large to send.
    if (utf8(JSON.stringify(asConflict(login))).length > limits.vaultItemBytes)
      throw new VaultFailure('itemTooLarge');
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
