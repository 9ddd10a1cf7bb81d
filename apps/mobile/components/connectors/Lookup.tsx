import type { ConnectorAccount, ConnectorDef } from '@docvault/protocol';
import type { ReactElement } from 'react';

import { EmptyState, ErrorState, Screen, Skeleton } from '~/components/common';
import type { ResourceView } from '~/hooks/common/useResource';
import { useCatalogue, useConnectorAccounts } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

function Missing({ list, title }: { list: ResourceView<unknown>; title: string }): ReactElement {
  const settled = list.value ? (
    <EmptyState icon="plug" tone="neutral" title={title} />
  ) : (
    <Skeleton />
  );
  return (
    <Screen scroll>
      {list.error ? <ErrorState error={list.error} onRetry={list.refresh} /> : settled}
    </Screen>
  );
}

interface LookupProps<Found> {
  children(found: Found): ReactElement;
}

/** The screen of one account, or of why it cannot be shown. */
export function WithAccount({
  id,
  children,
}: LookupProps<ConnectorAccount> & { id: string }): ReactElement {
  const list = useConnectorAccounts();
  const account = list.value?.find((each) => each.id === id);
  return account ? children(account) : <Missing list={list} title={t('connectors.noAccount')} />;
}

export function WithService({
  slug,
  children,
}: LookupProps<ConnectorDef> & { slug: string }): ReactElement {
  const list = useCatalogue();
  const service = list.value?.find((each) => each.slug === slug);
  return service ? children(service) : <Missing list={list} title={t('connectors.noService')} />;
}
