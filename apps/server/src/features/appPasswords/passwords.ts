import {
  ApiError,
  MINUTE,
  type AppPassword,
  type appPasswordsApi,
  type NewAppPassword,
  type Page,
  type PageQuery,
  type Parsed,
} from '@docvault/protocol';
import { randomUUID } from 'node:crypto';
import { Secret } from 'otpauth';

import { announce } from '../../platform/announce';
import type { Caller } from '../../platform/basics/caller';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { byCreation, inPage, toPage } from '../../platform/database/paging';
import { prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/database/schema';
import type { SealingKey } from '../../platform/keys/sealingKey';
import { callerOf } from '../auth/sessions';
import { requireSecondFactor } from '../auth/twoFactor';

export const MOST_APP_PASSWORDS = 50;

/** Who a request with an app password speaks for. */
export interface Holder {
  appPasswordId: string;
  userId: string;
  joinedAt: number;
}

/** 120 bits, in groups that can be read off a phone and typed. */
const drawPassword = (): string =>
  new Secret({ size: 15 }).base32.toLowerCase().replace(/(.{4})(?!$)/g, '$1-');

const hashOf = ({ keys }: Context, password: string): string =>
  keys.master.hash('appPassword', password);

function present(key: SealingKey, row: Row<'appPasswords'>): AppPassword {
  return {
    id: row.id,
    label: key.openText('appPasswords.label', row.id, row.label),
    createdAt: toTimestamp(row.createdAt),
    lastUsedAt: toTimestamp(row.lastUsedAt),
  };
}

export async function createAppPassword(
  context: Context,
  { userId: ownerId, sessionId }: Caller,
  { label, code }: Parsed<typeof appPasswordsApi.create>['body']
): Promise<NewAppPassword> {
  await requireSecondFactor(context, ownerId, code);
  return inTransaction(context, async (transaction) => {
    const { db, keys, clock } = transaction;
    await lockOwner(db, ownerId);
    // A device that has just been signed out must not leave a way back in.
    await callerOf(transaction, { sessionId });
    const held = db.selectFrom('appPasswords').select('id').where('ownerId', '=', ownerId);
    if ((await held.execute()).length >= MOST_APP_PASSWORDS)
      throw new ApiError(
        'tooManyAppPasswords',
        `An account has at most ${MOST_APP_PASSWORDS} app passwords`
      );
    const [id, password, key] = [randomUUID(), drawPassword(), await keys.of(db, ownerId)];
    const row = {
      id,
      ownerId,
      passwordHash: hashOf(context, password),
      label: key.seal('appPasswords.label', id, label),
      createdAt: clock.now(),
      lastUsedAt: null,
    };
    await db.insertInto('appPasswords').values(row).execute();
    announce(transaction, ownerId, 'account');
    return { ...present(key, row), password };
  });
}

export async function listAppPasswords(
  { db, keys }: Context,
  ownerId: string,
  query: PageQuery
): Promise<Page<AppPassword>> {
  const key = await keys.of(db, ownerId);
  const rows = await db
    .selectFrom('appPasswords')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .$call(inPage('createdAt', query))
    .execute();
  return toPage(rows, query.limit, byCreation, (row) => present(key, row));
}

/** Revoking it again is harmless. */
export async function revokeAppPassword(
  context: Context,
  ownerId: string,
  id: string
): Promise<void> {
  const { db } = context;
  await db.deleteFrom('appPasswords').where('id', '=', id).where('ownerId', '=', ownerId).execute();
  if (await db.selectFrom('appPasswords').select('id').where('id', '=', id).executeTakeFirst())
    throw notFound();
  announce(context, ownerId, 'account');
}

export function revokeAppPasswords(
  context: Context,
  { userId }: { userId: string }
): Promise<void> {
  return inTransaction(context, async (transaction) => {
    await lockOwner(transaction.db, userId);
    await transaction.db.deleteFrom('appPasswords').where('ownerId', '=', userId).execute();
    announce(transaction, userId, 'account');
  });
}

const selectHolder = prepared((db, { email, hash }: { email: string; hash: string }) =>
  db
    .selectFrom('appPasswords')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['appPasswords.id as appPasswordId', 'lastUsedAt'])
    .select(['ownerId as userId', 'users.createdAt as joinedAt'])
    .where('passwordHash', '=', hash)
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
);

/** Nothing is cached, so that a password ends on every node at once. */
export async function holderOf(
  context: Context,
  email: string,
  password: string
): Promise<Holder | undefined> {
  const { db, clock } = context;
  const [holder] = (await selectHolder(db, { email, hash: hashOf(context, password) })).rows;
  const lastUsedAt = clock.now();
  if (holder && Math.abs(lastUsedAt - (holder.lastUsedAt ?? 0)) >= MINUTE) {
    const id = holder.appPasswordId;
    await db.updateTable('appPasswords').set({ lastUsedAt }).where('id', '=', id).execute();
    if (holder.lastUsedAt === null) announce(context, holder.userId, 'account');
  }
  return holder;
}

const selectId = prepared((db, { id }: { id: string }) =>
  db.selectFrom('appPasswords').select('id').where('id', '=', id)
);

export async function isRevoked({ db }: Context, { appPasswordId }: Holder): Promise<boolean> {
  return (await selectId(db, { id: appPasswordId })).rows.length === 0;
}
