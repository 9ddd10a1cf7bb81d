import { SECOND } from '@docvault/protocol';

import type { Target } from './target';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import type { DriveEdit } from '../drive/edit';

export type Lock = Row<'davLocks'>;

const selectLocks = prepared((db, { ownerId, now }: { ownerId: string; now: number }) =>
  db.selectFrom('davLocks').selectAll().where('ownerId', '=', ownerId).where('expiresAt', '>', now)
);

/** A drive has few, and mostly none, so they are read all at once. */
export async function locksOf({ db, clock }: Context, ownerId: string): Promise<Lock[]> {
  return (await selectLocks(db, { ownerId, now: clock.now() })).rows;
}

export const covers = (lock: Lock, trail: string): boolean =>
  lock.depth === 'infinity' ? trail.startsWith(lock.trail) : trail === lock.trail;

const isWithin = (lock: Lock, trail: string): boolean => lock.trail.startsWith(trail);

/** Adding or removing a name also changes its folder, and all that is under it. */
export const guardsName = (lock: Lock, { trail, nameHash }: Target): boolean =>
  covers(lock, trail) || isWithin(lock, trail) || `${lock.trail}${nameHash}/` === trail;

/** A lock is on an address, and ends when its item leaves that address. */
export async function dropLocks(edit: DriveEdit, { trail }: Target): Promise<void> {
  const locks = await locksOf(edit, edit.owner.id);
  const ids = locks.filter((lock) => isWithin(lock, trail)).map(({ id }) => id);
  if (ids.length > 0) await edit.db.deleteFrom('davLocks').where('id', 'in', ids).execute();
}

export const describeKind = (scope: Lock['scope']): string =>
  `<d:lockscope><d:${scope}/></d:lockscope><d:locktype><d:write/></d:locktype>`;

export function describeLock(key: SealingKey, lock: Lock, now: number): string {
  return (
    `<d:activelock>${describeKind(lock.scope)}<d:depth>${lock.depth}</d:depth>` +
    `<d:timeout>Second-${Math.ceil((lock.expiresAt - now) / SECOND)}</d:timeout>` +
    `<d:locktoken><d:href>${lock.id}</d:href></d:locktoken>` +
    `${key.openText('davLocks.details', lock.id, lock.details)}</d:activelock>`
  );
}
