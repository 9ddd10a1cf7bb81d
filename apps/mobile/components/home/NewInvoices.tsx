import type { Paper } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '~/components/common';
import { PaperRow } from '~/components/papers/PaperRow';
import { t } from '~/services/i18n';

const SHOWN = 3;

export function NewInvoices({ invoices }: { invoices: Paper[] }): ReactNode {
  if (invoices.length > 0)
    return invoices.slice(0, SHOWN).map((paper) => <PaperRow key={paper.id} paper={paper} />);
  return (
    <Row
      icon="plug"
      tone="neutral"
      title={t('home.noInvoices')}
      subtitle={t('home.connect')}
      onPress={() => router.push('/connectors')}
    />
  );
}
