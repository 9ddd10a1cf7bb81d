import { createBankAccounts } from '@docvault/core/banks';
import { searchPayments } from '@docvault/core/papers';
import type { Paper } from '@docvault/protocol';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { TransactionRow } from '~/components/banks/TransactionRow';
import { Button, List, Screen, SearchField, SettingsRow, Text, Title } from '~/components/common';
import { CandidateRow } from '~/components/papers/CandidateRow';
import { PaperLoading } from '~/components/papers/PaperLoading';
import { useAccount, useFeature } from '~/hooks/account/useAccount';
import { useAnswer } from '~/hooks/common/useAnswer';
import { useResource } from '~/hooks/common/useResource';
import { usePaper } from '~/hooks/papers/usePapers';
import { usePayments, type PaymentsView } from '~/hooks/papers/usePayments';
import { t } from '~/services/i18n';
import { formatDate } from '~/utils/format';
import { amountOf, titleOf } from '~/utils/paperLooks';

interface Props {
  paper: Paper;
  payments: PaymentsView;
}

const summaryOf = (paper: Paper): string =>
  [titleOf(paper), paper.issuedOn && formatDate(paper.issuedOn), amountOf(paper)]
    .filter(Boolean)
    .join(' · ');

function Linked({ paper, payments }: Props): ReactElement {
  const { value: accounts } = useResource(useFeature(createBankAccounts));
  const { value, link, ...loading } = payments;
  const payment = value?.linked;
  if (!payment) return <PaperLoading {...loading} />;
  const account = accounts?.find(({ id }) => id === payment.bankAccountId);
  return (
    <Screen scroll>
      <Title title={t('papers.payment.title')} subtitle={summaryOf(paper)} />
      <Text role="heading" variant="label" tone="muted" className="-mb-2">
        {formatDate(payment.date, 'PPP')}
      </Text>
      <TransactionRow transaction={payment} currency={payment.currency} invoice={undefined} />
      {account && (
        <SettingsRow
          icon="credit-card"
          title={account.label}
          subtitle={account.ibanMasked}
          onPress={() => router.push(`/banks/${account.id}`)}
        />
      )}
      <Button
        variant="secondary"
        icon="unlink"
        label={t('papers.payment.unlink')}
        busy={link.busy}
        onPress={() => link.run(null)}
      />
    </Screen>
  );
}

function Search({ paper, payments }: Props): ReactElement {
  const account = useAccount();
  const [text, setText] = useState('');
  const found = useAnswer(text.trim(), (words) => searchPayments(account, paper.id, words));
  return (
    <Screen>
      <List
        items={found.value}
        error={found.error}
        onRefresh={found.retry}
        keyOf={({ id }) => id}
        renderItem={(payment) => <CandidateRow payment={payment} onLink={payments.link.run} />}
        header={
          <>
            <Title title={t('papers.payment.find')} subtitle={summaryOf(paper)} />
            <SearchField label={t('papers.payment.search')} value={text} onChangeText={setText} />
          </>
        }
        empty={{
          icon: 'search',
          tone: 'neutral',
          title: t('papers.payment.noneFound'),
          message: t('papers.payment.searchHint'),
        }}
      />
    </Screen>
  );
}

function PaymentOf({ paper }: { paper: Paper }): ReactElement {
  const View = paper.transactionId ? Linked : Search;
  return <View paper={paper} payments={usePayments(paper)} />;
}

export default function PaymentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: paper, ...loading } = usePaper(id);
  return paper ? <PaymentOf paper={paper} /> : <PaperLoading {...loading} />;
}
