import type { Payment } from '@docvault/protocol';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Text } from '~/components/common';
import { t } from '~/services/i18n';
import { formatDate, formatMoney } from '~/utils/format';

interface CandidateRowProps {
  payment: Payment;
  onLink(transactionId: string): unknown;
}

/** A transaction that may be a paper's payment. */
export function CandidateRow({ payment, onLink }: CandidateRowProps): ReactElement {
  const { id, label, date, amountCents, currency, paperId } = payment;
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-card py-3 pl-4 pr-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="small" tone="muted">
          {formatDate(date)} · {formatMoney(amountCents, currency, { signed: true })}
        </Text>
        {paperId ? (
          <Text variant="caption" tone="warning">
            {t('papers.payment.taken')}
          </Text>
        ) : null}
      </View>
      <Button
        compact
        variant="secondary"
        label={t('papers.payment.link')}
        spokenLabel={`${t('papers.payment.link')} ${label}`}
        onPress={() => onLink(id)}
      />
    </View>
  );
}
