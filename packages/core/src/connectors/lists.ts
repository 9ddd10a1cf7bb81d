import { allPages, ConnectorAccount, connectorsApi } from '@docvault/protocol';
import { z } from 'zod';

import { createResource, type Resource } from '../api/resource';
import type { Account } from '../session/account';

/** Disconnected accounts included, oldest first. */
export function createConnectorAccounts(account: Account): Resource<ConnectorAccount[]> {
  return createResource(account, {
    cacheKey: 'connectors/accounts',
    schema: z.array(ConnectorAccount),
    topics: ['connectors'],
    async load() {
      const accounts = await allPages((cursor) =>
        account.api.call(connectorsApi.accounts, { query: { cursor } })
      );
      return accounts.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    },
  });
}

export const nameOf = ({ label, name }: ConnectorAccount): string => label ?? name;

export function needsAttention({ state }: ConnectorAccount): boolean {
  return state === 'loginFailed' || state === 'error';
}

/** Connected accounts, then the disconnected ones that have left something behind. */
export function worthListing(accounts: ConnectorAccount[]): ConnectorAccount[] {
  const isConnected = ({ state }: ConnectorAccount): boolean => state !== 'disconnected';
  const leftSomething = ({ docCount, category, lastSuccessAt }: ConnectorAccount): boolean =>
    docCount > 0 || (category === 'bank' && lastSuccessAt !== null);
  return [
    ...accounts.filter(isConnected),
    ...accounts.filter((each) => !isConnected(each) && leftSomething(each)),
  ];
}
