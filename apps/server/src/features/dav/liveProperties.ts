import { heldBytes, type User } from '@docvault/protocol';

import { covers, describeKind, describeLock, type Lock } from './locks';
import type { Listed } from './members';
import { etagOf } from './target';
import { httpDate } from './times';
import { DAV, escape, MICROSOFT, OWNCLOUD, tagOf, type Tag } from './xml';
import { toTimestamp } from '../../platform/basics/clock';
import type { SealingKey } from '../../platform/keys/sealingKey';

/** What is the same for all the items of one reply. */
export interface Drive {
  key: SealingKey;
  now: number;
  locks: Lock[];
  /** Read only if the quota is asked for. */
  user?: User;
}

/** A property that the server works out. */
export interface LiveProperty extends Tag {
  /** XML, or undefined where the item has no such property. */
  read(item: Listed, trail: string, drive: Drive): string | undefined;
}

const live = (space: string, name: string, read: LiveProperty['read']): LiveProperty => ({
  ...tagOf(space, name),
  read,
});

const ofFile =
  (read: (file: Extract<Listed, { type: 'file' }>) => string): LiveProperty['read'] =>
  (item) =>
    item.type === 'file' ? read(item) : undefined;

const ofQuota =
  (read: (user: User) => number): LiveProperty['read'] =>
  (item, _trail, { user }) =>
    item.type === 'folder' && user ? String(read(user)) : undefined;

const modified = (item: Listed): string =>
  httpDate(item.type === 'file' ? item.row.modifiedAt : item.row.createdAt);

const SUPPORTED_LOCKS = (['exclusive', 'shared'] as const)
  .map((scope) => `<d:lockentry>${describeKind(scope)}</d:lockentry>`)
  .join('');

/** Those of RFC 4918, which a client gets without naming them. */
export const STANDARD = [
  live(DAV, 'resourcetype', ({ type }) => (type === 'folder' ? '<d:collection/>' : '')),
  live(DAV, 'displayname', ({ name }) => escape(name)),
  live(DAV, 'creationdate', ({ row }) => `${toTimestamp(row.createdAt).slice(0, 19)}Z`),
  live(DAV, 'getlastmodified', modified),
  live(
    DAV,
    'getcontentlength',
    ofFile(({ row }) => String(row.sizeBytes))
  ),
  live(
    DAV,
    'getcontenttype',
    ofFile(({ mime }) => escape(mime))
  ),
  live(DAV, 'getetag', ofFile(etagOf)),
  live(DAV, 'supportedlock', () => SUPPORTED_LOCKS),
  live(DAV, 'lockdiscovery', (_item, trail, { key, now, locks }) =>
    locks.map((lock) => (covers(lock, trail) ? describeLock(key, lock, now) : '')).join('')
  ),
];

export const QUOTA = [
  live(DAV, 'quota-used-bytes', ofQuota(heldBytes)),
  live(
    DAV,
    'quota-available-bytes',
    ofQuota((user) => Math.max(user.quotaBytes - heldBytes(user), 0))
  ),
];

export const CHECKSUMS = live(
  OWNCLOUD,
  'checksums',
  ofFile(({ checksum }) => (checksum ? `<oc:checksum>${checksum}</oc:checksum>` : ''))
);
export const WINDOWS_TIME = live(MICROSOFT, 'Win32LastModifiedTime', modified);
/** Delete, rename and move, then write for a file, or add files and folders. */
const PERMISSIONS = live(OWNCLOUD, 'permissions', ({ type }) =>
  type === 'file' ? 'DNVW' : 'DNVCK'
);

export const LIVE = new Map(
  [...STANDARD, ...QUOTA, CHECKSUMS, WINDOWS_TIME, PERMISSIONS].map((each) => [each.key, each])
);
