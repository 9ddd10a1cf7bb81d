import { createCatalogue, type Connectors } from '@docvault/core/connectors';
import type { ConnectorAccount, ConnectorDef, FieldValues } from '@docvault/protocol';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '~/hooks/account/useAccount';
import { useOwnResource, useResource, type ResourceView } from '~/hooks/common/useResource';
import { useVaultState } from '~/hooks/vault/useVault';
import { connectorsOf } from '~/services/connectors';
import { currentLanguage } from '~/services/i18n';

export function useConnectors(): Connectors {
  return connectorsOf(useAccount());
}

export function useConnectorAccounts(): ResourceView<ConnectorAccount[]> {
  return useResource(useConnectors().accounts);
}

export function useCatalogue(): ResourceView<ConnectorDef[]> {
  return useOwnResource((account) => createCatalogue(account, currentLanguage()), []);
}

/** The accounts whose saved credentials this device cannot run with. */
export function useIsUnusable(): (account: ConnectorAccount) => boolean {
  const { nonces } = useStore(useConnectors().unusable);
  return ({ nonce }) => nonce !== null && nonces.includes(nonce);
}

/** Whether a service would be fetched by itself, if only this device had the key. */
export function useWaitsForUnlock(): boolean {
  const locked = useVaultState(({ status, canFetch }) => !canFetch && status !== 'loading');
  const { value: accounts = [] } = useConnectorAccounts();
  return locked && accounts.some(({ dueAt }) => dueAt !== null);
}

/** What was typed for an account, without its passwords. Undefined until that is known. */
export function usePlainFields(
  account: ConnectorAccount,
  service: ConnectorDef | undefined
): FieldValues | undefined {
  const { fieldsOf } = useConnectors();
  const canFetch = useVaultState((state) => state.canFetch);
  const [opened, setOpened] = useState<{ id: string; fields: FieldValues }>();
  const names = service?.fields.flatMap(({ name, type }) => (type === 'password' ? [] : [name]));
  useEffect(() => {
    if (!names) return;
    fieldsOf(account)
      .then(
        (all) => Object.fromEntries(Object.entries(all).filter(([name]) => names.includes(name))),
        () => ({})
      )
      .then((fields) => setOpened({ id: account.id, fields }));
  }, [account.id, account.nonce, service, canFetch]);
  // A list recycles its rows.
  return opened?.id === account.id ? opened.fields : undefined;
}

/** Tells two accounts of one service apart. */
export function useLogin(
  account: ConnectorAccount,
  services: ConnectorDef[] | undefined
): string | undefined {
  const fields = usePlainFields(
    account,
    services?.find(({ slug }) => slug === account.slug)
  );
  const login = fields?.login ?? fields?.username ?? fields?.email;
  const site = account.slug === 'website' && fields?.url && new URL(fields.url).host;
  return site ? `${site} · ${login}` : login;
}
