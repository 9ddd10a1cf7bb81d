import type { Paper } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '~/components/common';
import { PaperRow } from '~/components/papers/PaperRow';
import { useConnectorAccounts } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

const SHOWN = 3;

export function NewInvoices({ invoices }: { invoices: Paper[] }): ReactNode {
  const services = useConnectorAccounts().value?.filter(({ state }) => state !== 'disconnected');
  if (invoices.length > 0)
    return invoices.slice(0, SHOWN).map((paper) => <PaperRow key={paper.id} paper={paper} />);
  return (
    <Row
      icon="plug"
      tone="neutral"
      title={t('home.noInvoices')}
      subtitle={
        services &&
        t(services.length > 0 ? 'home.connected' : 'home.connect', { count: services.length })
      }
      onPress={() => router.push('/connectors')}
    />
  );
}
