import { createBankAccounts } from '@docvault/core/banks';
import type { Paper } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CandidateRow } from './CandidateRow';

import { SettingsRow, Text } from '~/components/common';
import { useFeature } from '~/hooks/account/useAccount';
import { useResource } from '~/hooks/common/useResource';
import { usePayments } from '~/hooks/papers/usePayments';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';

/** Whether an invoice is paid and, if that is not known, the payments that may be its own. */
export function PaymentState({ paper }: { paper: Paper }): ReactElement {
  const { id, paidOn } = paper;
  const { value, link } = usePayments(paper);
  const hasNoBank = useResource(useFeature(createBankAccounts)).value?.length === 0;
  const open = (): void => router.push({ pathname: '/papers/payment', params: { id } });
  const candidates = value?.candidates ?? [];

  if (paidOn)
    return (
      <SettingsRow
        icon="check-circle"
        tone="success"
        title={t('papers.payment.paidOn', { date: formatDate(paidOn) })}
        subtitle={value?.linked?.label}
        onPress={open}
      />
    );
  return (
    <View className="gap-2">
      <SettingsRow
        icon="credit-card"
        tone="neutral"
        title={t('papers.payment.none')}
        subtitle={t(hasNoBank ? 'papers.payment.noBank' : 'papers.payment.find')}
        onPress={hasNoBank ? () => router.push('/banks') : open}
      />
      {candidates.length > 0 && (
        <Text role="heading" variant="label" tone="muted" className="pt-2">
          {t('papers.payment.likely', { count: candidates.length })}
        </Text>
      )}
      {candidates.map((payment) => (
        <CandidateRow key={payment.id} payment={payment} onLink={link.run} />
      ))}
    </View>
  );
}
