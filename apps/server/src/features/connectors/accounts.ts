import {
  ApiError,
  type ConnectorAccount,
  type Page,
  type PageQuery,
  type SealedCredentials,
} from '@docvault/protocol';

import { discardFetched } from './filing/holders';
import { changeAccount, presentAccount, presenter, sealLabel, type AccountRef } from './rows';
import { disconnected, freshStart } from './states';
import { announce } from '../../platform/announce';
import { afterCommit, inTransaction, type Context } from '../../platform/context';
import { lockOwner } from '../../platform/database/lockOwner';
import { byId, inIdPage, toPage } from '../../platform/database/paging';
import { deleteBankData } from '../banks/saveBankData';
import { credentialColumns } from '../vault/credentialColumns';
import { requireCurrentKey } from '../vault/currentKey';

const MOST_ACCOUNTS = 200;

export async function listAccounts(
  context: Context,
  ownerId: string,
  { cursor, limit }: PageQuery
): Promise<Page<ConnectorAccount>> {
  const rows = await context.db
    .selectFrom('connectorAccounts')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .$call(inIdPage({ cursor, limit }))
    .execute();
  return toPage(rows, limit, byId, await presenter(context, ownerId));
}

/** Gives those that are connected already. */
async function requireRoomForAccount(
  { db }: Context,
  ownerId: string
): Promise<{ slug: string }[]> {
  const connected = await db
    .selectFrom('connectorAccounts')
    .select('slug')
    .where('ownerId', '=', ownerId)
    .where('state', '!=', 'disconnected')
    .execute();
  if (connected.length >= MOST_ACCOUNTS)
    throw new ApiError('tooLarge', `At most ${MOST_ACCOUNTS} accounts can be connected`);
  return connected;
}

export async function connect(
  context: Context,
  ownerId: string,
  { id, slug, ...sealed }: SealedCredentials & { id: string; slug: string }
): Promise<ConnectorAccount> {
  const service = await context.catalogue.find(slug);
  if (!service) throw new ApiError('invalidRequest', 'slug: not a service of this catalogue');
  const account = await inTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await lockOwner(db, ownerId);
    const accounts = db.selectFrom('connectorAccounts');
    const existing = await accounts.selectAll().where('id', '=', id).executeTakeFirst();
    if (existing?.ownerId === ownerId && existing.slug === slug) return existing;
    if (existing) throw new ApiError('conflict', 'This id is taken');
    await requireCurrentKey(transaction, ownerId, sealed.keyNonce);
    const connected = await requireRoomForAccount(transaction, ownerId);
    const namesakes = connected.filter((other) => other.slug === slug).length;
    const label = namesakes > 0 ? `${service.definition.name} ${namesakes + 1}` : null;
    return db
      .insertInto('connectorAccounts')
      .values({
        id,
        ownerId,
        slug,
        label: await sealLabel(transaction, { ownerId, accountId: id }, label),
        ...credentialColumns(sealed),
        state: 'idle',
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  announce(context, ownerId, 'connectors');
  return presentAccount(context, account);
}

export async function rename(
  context: Context,
  ref: AccountRef,
  label: string | null
): Promise<ConnectorAccount> {
  const account = await changeAccount(context, ref, async (_account, transaction) => ({
    label: await sealLabel(transaction, ref, label),
  }));
  return presentAccount(context, account);
}

export async function editCredentials(
  context: Context,
  ref: AccountRef,
  sealed: SealedCredentials
): Promise<ConnectorAccount> {
  const columns = credentialColumns(sealed);
  const account = await changeAccount(context, ref, async ({ nonce }, transaction) => {
    // A repeat of the same request must not clear a refusal that came in between.
    if (nonce?.equals(columns.nonce)) return undefined;
    await requireCurrentKey(transaction, ref.ownerId, sealed.keyNonce);
    if (!nonce) await requireRoomForAccount(transaction, ref.ownerId);
    return { ...freshStart, ...columns, state: 'idle' };
  });
  context.runs.abort(({ accountId, runId }) => accountId === account.id && runId !== account.runId);
  return presentAccount(context, account);
}

export async function disconnect(
  context: Context,
  ref: AccountRef,
  deleteDocuments: boolean
): Promise<ConnectorAccount> {
  const account = await changeAccount(context, ref, async (before, transaction) => {
    // Devices tell old credentials from new by this time, so it never stands still or goes back.
    const disconnectedAt = Math.max(context.clock.now(), (before.disconnectedAt ?? 0) + 1);
    if (!deleteDocuments) return { ...disconnected, disconnectedAt };
    await discardFetched(transaction, ref.ownerId, ref.accountId);
    await deleteBankData(transaction, ref.accountId);
    return { ...disconnected, disconnectedAt, docCount: 0, lastSuccessAt: null };
  });
  context.runs.abort(({ accountId }) => accountId === account.id);
  if (deleteDocuments) announce(context, ref.ownerId, 'banks');
  return presentAccount(context, account);
}

/** With the vault key gone, no device can open the credentials again. */
export async function disconnectAll(
  context: Context,
  { ownerId }: { ownerId: string }
): Promise<void> {
  await context.db
    .updateTable('connectorAccounts')
    .set(disconnected)
    .where('ownerId', '=', ownerId)
    .execute();
  afterCommit(context, () => context.runs.abort((claim) => claim.ownerId === ownerId));
  announce(context, ownerId, 'connectors');
}
