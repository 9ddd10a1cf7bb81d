import { withCopy } from './accept';
import { covers, highestOf, isSameStamp } from './clocks';
import { asConflict } from './conflicts';
import { listedLogin, written, type Item, type Replica } from './replica';
import type { Stamp } from '../keys/records';

/** The versions of one item that survive. A side that has seen a version and lacks it replaced it. */
function survivors(id: string, ours: Replica, theirs: Replica): Item[] {
  const mine = ours.items.get(id);
  const other = theirs.items.get(id);
  if (mine && other && isSameStamp(mine.listing.stamp, other.listing.stamp))
    return [listedLogin(mine) ? mine : withCopy(other, mine)];

  const kept: Item[] = [];
  if (other && !covers(ours.clocks, other.listing.stamp)) kept.push(withCopy(other, mine));
  if (mine && !covers(theirs.clocks, mine.listing.stamp)) kept.push(mine);
  // Each side has seen the other's version and still holds its own: neither can be called older.
  return kept.length === 0 && mine && other ? [withCopy(other, mine), mine] : kept;
}

const mended = (item: Item): Item =>
  item.damage === 'copyKept' ? { ...item, damage: undefined } : item;

/** Joins two states of which neither follows from the other, and loses no version of either. */
export function merge(
  ours: Replica,
  theirs: Replica,
  attempt: Stamp,
  newId: () => string
): Replica {
  const items = new Map<string, Item>();
  for (const id of new Set([...theirs.items.keys(), ...ours.items.keys()])) {
    const versions = survivors(id, ours, theirs).map(mended);
    // A version that cannot be read cannot be copied, so it keeps the id and stays flagged.
    const staying = versions.find((version) => version.damage) ?? versions[0];
    if (staying) items.set(id, staying);
    for (const version of versions) {
      const login = version !== staying && listedLogin(version);
      if (login) items.set(newId(), written(asConflict(login, id), attempt));
    }
  }
  return {
    items,
    clocks: highestOf(ours.clocks, theirs.clocks),
    retiredKeys: [...new Set([...ours.retiredKeys, ...theirs.retiredKeys])],
    unknown: { ...ours.unknown, ...theirs.unknown },
  };
}
