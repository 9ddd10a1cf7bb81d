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

/** The screen of one account, or of why it cannot be shown. */
export function WithAccount({
  id,
  children,
}: {
  id: string;
  children(account: ConnectorAccount): ReactElement;
}): ReactElement {
  const list = useConnectorAccounts();
  const account = list.value?.find((each) => each.id === id);
  return account ? children(account) : <Missing list={list} title={t('connectors.noAccount')} />;
}

export function WithService({
  slug,
  children,
}: {
  slug: string;
  children(service: ConnectorDef, all: ConnectorDef[]): ReactElement;
}): ReactElement {
  const list = useCatalogue();
  const service = list.value?.find((each) => each.slug === slug);
  if (!service) return <Missing list={list} title={t('connectors.noService')} />;
  if (!service.needs) return children(service, list.value ?? []);
  return (
    <Screen scroll>
      <EmptyState
        icon="tools"
        tone="neutral"
        title={t(`connectors.needs.${service.needs}.title`, { name: service.name })}
        message={t(`connectors.needs.${service.needs}.message`)}
      />
    </Screen>
  );
}
