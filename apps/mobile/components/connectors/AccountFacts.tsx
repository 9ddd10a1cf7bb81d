import type { ConnectorAccount } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '~/components/common';
import { t } from '~/services/i18n';
import { formatDateTime, formatNumber } from '~/utils/format';

export function AccountFacts({ account }: { account: ConnectorAccount }): ReactElement {
  const { category, state, docCount, lastRunAt, lastSuccessAt, nextRetryAt, dueAt } = account;
  const when = (time: string | null): string =>
    time ? formatDateTime(time) : t('connectors.facts.never');
  const facts = {
    documents: (category !== 'bank' || docCount > 0) && formatNumber(docCount),
    lastRun: when(lastRunAt),
    lastSuccess: state !== 'ok' && when(lastSuccessAt),
    nextRetry: nextRetryAt && when(nextRetryAt),
    nextRun: !nextRetryAt && state !== 'idle' && dueAt && when(dueAt),
  };
  return (
    <Card>
      {(Object.keys(facts) as (keyof typeof facts)[])
        .filter((name) => facts[name])
        .map((name) => (
          <View key={name} className="flex-row flex-wrap justify-between gap-x-4">
            <Text variant="small" tone="muted">
              {t(`connectors.facts.${name}`)}
            </Text>
            <Text variant="label">{facts[name]}</Text>
          </View>
        ))}
    </Card>
  );
}
