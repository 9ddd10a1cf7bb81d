import type { Challenge, ConnectorAccount } from '@docvault/protocol';

import { openProgress } from './progress';
import { dueAt, type AccountChange, type AccountRow } from './states';
import { announce } from '../../platform/announce';
import { toTimestamp } from '../../platform/basics/clock';
import { notFound } from '../../platform/basics/refusals';
import { inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import type { SealingKey } from '../../platform/keys/sealingKey';

const LABEL = 'connectorAccounts.label';

export interface AccountRef {
  ownerId: string;
  accountId: string;
}

export function findAccount({ db }: Context, ref: AccountRef): Promise<AccountRow> {
  return db
    .selectFrom('connectorAccounts')
    .selectAll()
    .where('id', '=', ref.accountId)
    .where('ownerId', '=', ref.ownerId)
    .executeTakeFirstOrThrow(notFound);
}

/** Decides on a change with the owner locked, writes it, and tells the owner's devices. */
export async function changeAccount(
  context: Context,
  ref: AccountRef,
  decide: (account: AccountRow, transaction: Context) => Promise<AccountChange | undefined>
): Promise<AccountRow> {
  const account = await inTransaction(context, async (transaction) => {
    await lockOwner(transaction.db, ref.ownerId);
    const before = await findAccount(transaction, ref);
    const change = await decide(before, transaction);
    if (!change) return before;
    return transaction.db
      .updateTable('connectorAccounts')
      .set(change)
      .where('id', '=', before.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  announce(context, ref.ownerId, 'connectors');
  return account;
}

export async function sealLabel(
  { db, keys }: Context,
  { ownerId, accountId }: AccountRef,
  label: string | null
): Promise<Buffer | null> {
  return label ? (await keys.of(db, ownerId)).seal(LABEL, accountId, label) : null;
}

export function sealChallenge(key: SealingKey, id: string, challenge: Challenge): Buffer {
  return key.seal('connectorAccounts.challenge', id, JSON.stringify(challenge));
}

export function openChallenge(key: SealingKey, { id, challenge }: AccountRow): Challenge | null {
  return (
    challenge &&
    (JSON.parse(key.openText('connectorAccounts.challenge', id, challenge)) as Challenge)
  );
}

export async function presenter(
  { db, keys, catalogue }: Context,
  ownerId: string
): Promise<(account: AccountRow) => ConnectorAccount> {
  const key = await keys.of(db, ownerId);
  const connectors = await catalogue.bySlug();
  return (account) => {
    const definition = connectors.get(account.slug)?.definition;
    return {
      id: account.id,
      ownerId,
      slug: account.slug,
      name: definition?.name ?? account.slug,
      category: definition?.category ?? null,
      label: account.label && key.openText(LABEL, account.id, account.label),
      encryptedCredentials: account.encryptedCredentials?.toString('base64url') ?? null,
      nonce: account.nonce?.toString('base64url') ?? null,
      state: account.state,
      createdAt: toTimestamp(account.createdAt),
      disconnectedAt: toTimestamp(account.disconnectedAt),
      lastRunAt: toTimestamp(account.lastRunAt),
      lastSuccessAt: toTimestamp(account.lastSuccessAt),
      lastError: account.lastError,
      nextRetryAt: toTimestamp(account.nextRetryAt),
      dueAt: toTimestamp(dueAt(account)),
      challenge: openChallenge(key, account),
      progress: openProgress(key, account),
      docCount: account.docCount,
    };
  };
}

export async function presentAccount(
  context: Context,
  account: AccountRow
): Promise<ConnectorAccount> {
  return (await presenter(context, account.ownerId))(account);
}
