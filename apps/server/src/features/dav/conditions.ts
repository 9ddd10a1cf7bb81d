import { SECOND } from '@docvault/protocol';

import { headerOf, type DavCall } from './call';
import { parseIf, type ConditionList } from './ifHeader';
import { covers, guardsName, locksOf, type Lock } from './locks';
import { pathInHeader } from './paths';
import { DavError } from './refusals';
import { etagOf, resolve, type Target } from './target';
import type { Context } from '../../platform/context';
import { namesTag } from '../drive/sendFile';

/** A drive's locks, and those of them whose token a request has shown. */
export interface LockState {
  locks: Lock[];
  shown: Lock[];
}

export const conditionFailed = (): DavError =>
  new DavError(412, 'The item is not as the request expects');

function hasTag({ item }: Target, tags: string): boolean {
  return item?.type === 'file' ? namesTag(tags, etagOf(item)) : item !== undefined && tags === '*';
}

function meetsHttpConditions({ request: { headers } }: DavCall, target: Target): boolean {
  const { 'if-match': wanted, 'if-none-match': unwanted, 'if-unmodified-since': since } = headers;
  if (unwanted !== undefined && hasTag(target, unwanted)) return false;
  if (wanted !== undefined) return hasTag(target, wanted);
  const { item } = target;
  return !(since && item?.type === 'file' && item.row.modifiedAt >= Date.parse(since) + SECOND);
}

function holdsAt({ conditions }: ConditionList, target: Target, locks: Lock[]): boolean {
  return conditions.every(({ negated, token, etag }) =>
    etag === undefined
      ? negated !== locks.some((lock) => lock.id === token && guardsName(lock, target))
      : negated !== hasTag(target, etag)
  );
}

/** Refuses a change whose `If` headers do not hold. */
export async function requireConditions(
  context: Context,
  call: DavCall,
  ...targets: [target: Target, ...destination: Target[]]
): Promise<LockState> {
  if (!meetsHttpConditions(call, targets[0])) throw conditionFailed();
  const locks = await locksOf(context, call.holder.userId);
  const lists = parseIf(headerOf(call, 'if'));
  if (lists.length === 0) return { locks, shown: [] };

  const tokens = new Set(lists.flatMap(({ conditions }) => conditions.map(({ token }) => token)));
  const shown = locks.filter(({ id }) => tokens.has(id));
  async function targetsOf({ address }: ConditionList): Promise<Target[]> {
    if (address === undefined) return targets;
    const path = pathInHeader(context.settings, call.request, address);
    return path ? [await resolve(context, call.holder, path)] : [];
  }
  for (const list of lists)
    if ((await targetsOf(list)).some((target) => holdsAt(list, target, shown)))
      return { locks, shown };
  throw conditionFailed();
}

/** Refuses to change a locked item's `content`, or to add or remove its `name`, without the token. */
export function requireUnlocked(
  { locks, shown }: LockState,
  target: Target,
  changed: 'content' | 'name'
): void {
  const guards = (lock: Lock): boolean =>
    changed === 'name' ? guardsName(lock, target) : covers(lock, target.trail);
  const opened = shown.filter(guards);
  // Locks overlap only if they are shared, and then the token of any of them will do.
  const isOpen = (lock: Lock): boolean =>
    opened.some((other) => covers(other, lock.trail) || covers(lock, other.trail));
  if (!locks.filter(guards).every(isOpen))
    throw new DavError(
      423,
      'Another program has locked it',
      `<d:lock-token-submitted><d:href>${target.href}</d:href></d:lock-token-submitted>`
    );
}
