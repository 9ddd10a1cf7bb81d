import { isSameStamp } from './clocks';
import { listedLogin, type Item, type Replica } from './replica';

/** Gives a damaged item the last good copy that we hold. */
export function withCopy(item: Item, held: Item | undefined): Item {
  if (!item.damage || !held?.login) return item;
  const sameVersion = listedLogin(held) && isSameStamp(item.listing.stamp, held.listing.stamp);
  return { ...held, listing: item.listing, damage: sameVersion ? 'copyKept' : 'copyOutdated' };
}

/** The state that a device holds once it has found that the server's follows from its own. */
export function accept(ours: Replica, theirs: Replica): Replica {
  const items = new Map<string, Item>();
  theirs.items.forEach((item, id) => items.set(id, withCopy(item, ours.items.get(id))));
  return { ...theirs, items };
}
