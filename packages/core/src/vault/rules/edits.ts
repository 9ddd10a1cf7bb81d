import { covers, isSameStamp } from './clocks';
import { asConflict } from './conflicts';
import { written, type Item, type Replica, type Row } from './replica';
import type { Login } from '../contract/types';
import type { Clocks, Stamp } from '../keys/records';

export interface EditHeader {
  id: string;
  /** The version that the user saw, if any. */
  base: Stamp | null;
  /** The device's clock when it was made. */
  clock: number;
  /** Where it goes if the item has changed meanwhile. */
  copyId: string;
  /** The user saw that the item was damaged, and chose to replace it. */
  replacesDamage: boolean;
}

export interface Edit extends EditHeader {
  /** Absent for a removal. */
  login?: Login;
  row?: Row;
}

/** Every attempt carries the whole queue, so the server's clock for a device tells what has landed. */
export const notLanded = (edits: Edit[], deviceId: string, clocks: Clocks): Edit[] =>
  edits.filter(({ clock }) => !covers(clocks, [deviceId, clock]));

function mayReplace(edit: Edit, item: Item | undefined, deviceId: string): boolean {
  if (!item) return true;
  if (item.damage) return edit.replacesDamage;
  const { stamp } = item.listing;
  // Our own stamp is an earlier attempt whose reply was lost or came after this edit.
  return isSameStamp(stamp, edit.base) || stamp[0] === deviceId;
}

/** What an attempt writes. Two edits are both kept, an edit beats a removal, and fields never merge. */
export function applyEdits(replica: Replica, edits: Edit[], attempt: Stamp): Replica {
  const [deviceId, value] = attempt;
  const items = new Map(replica.items);
  for (const edit of edits) {
    const current = items.get(edit.id);
    if (!mayReplace(edit, current, deviceId)) {
      if (edit.login) items.set(edit.copyId, written(asConflict(edit.login, edit.id), attempt));
    } else if (edit.login)
      items.set(edit.id, { ...written(edit.login, attempt, current), row: edit.row });
    else items.delete(edit.id);
  }
  return { ...replica, items, clocks: { ...replica.clocks, [deviceId]: value } };
}
