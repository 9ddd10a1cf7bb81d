import { withDays } from '@docvault/core/banks';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { SpendingChart } from '~/components/banks/SpendingChart';
import { TransactionRow } from '~/components/banks/TransactionRow';
import { Banner, List, RoundButton, Screen, SummaryCard, Text, Title } from '~/components/common';
import { useStatement } from '~/hooks/banks/useStatement';
import { t } from '~/services/i18n';
import { formatAgo, formatDate, formatMoney } from '~/utils/format';

export default function BankAccountScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: statement, error, refresh, bankAccount, papersById, showMore } = useStatement(id);
  const items = useMemo(() => statement && withDays(statement.transactions), [statement]);
  const currency = bankAccount?.currency ?? '';
  return (
    <Screen>
      <List
        items={bankAccount && items}
        error={error}
        onRefresh={refresh}
        onEndReached={showMore}
        keyOf={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={(item) =>
          typeof item === 'string' ? (
            <Text role="heading" variant="label" tone="muted" className="pt-2">
              {formatDate(item, 'PPP')}
            </Text>
          ) : (
            <TransactionRow
              transaction={item}
              currency={currency}
              invoice={papersById.get(item.paperId)}
            />
          )
        }
        header={
          bankAccount && (
            <>
              <Title title={bankAccount.label} subtitle={bankAccount.ibanMasked}>
                <RoundButton
                  icon="plug"
                  variant="grey"
                  label={t('banks.connection')}
                  onPress={() => router.push(`/connectors/${bankAccount.connectorAccountId}`)}
                />
              </Title>
              {bankAccount.closed && (
                <Banner tone="neutral" icon="archive" message={t('banks.closedNotice')} />
              )}
              <SummaryCard
                icon="credit-card"
                label={t(bankAccount.closed ? 'banks.lastBalance' : 'banks.balance')}
                value={formatMoney(bankAccount.balanceCents, currency)}
                caption={t('banks.updated', { ago: formatAgo(bankAccount.updatedAt) })}
              />
              {statement?.months.some(({ spentCents }) => spentCents > 0) && (
                <SpendingChart months={statement.months} currency={currency} />
              )}
            </>
          )
        }
        empty={{
          icon: 'arrow-switch',
          tone: 'neutral',
          title: t('banks.noTransactions.title'),
          message: t('banks.noTransactions.message'),
        }}
      />
    </Screen>
  );
}
