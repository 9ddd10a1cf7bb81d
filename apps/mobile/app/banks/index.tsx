import { createBankAccounts, openAccounts, totalBalances } from '@docvault/core/banks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, List, RoundButton, Row, Screen, SummaryCard, Title } from '~/components/common';
import { useFeature } from '~/hooks/account/useAccount';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';
import { formatMoney } from '~/utils/format';

const connectBank = (): void => router.push('/connectors/catalogue?category=bank');

export default function BanksScreen(): ReactElement {
  const { value: accounts, error, refresh } = useResource(useFeature(createBankAccounts));
  const open = openAccounts(accounts ?? []);
  return (
    <Screen>
      <List
        items={accounts}
        error={error}
        onRefresh={refresh}
        keyOf={({ id }) => id}
        renderItem={({ id, label, ibanMasked, balanceCents, currency, closed }) => (
          <Row
            icon="credit-card"
            tone={closed ? 'neutral' : 'accent'}
            title={label}
            subtitle={ibanMasked}
            trailing={
              closed ? <Badge label={t('banks.closed')} /> : formatMoney(balanceCents, currency)
            }
            onPress={() => router.push(`/banks/${id}`)}
          />
        )}
        header={
          <>
            <Title title={t('common.areas.banks')}>
              <RoundButton
                icon="plus"
                variant="accent"
                label={t('banks.connect')}
                onPress={connectBank}
              />
            </Title>
            {open.length > 0 ? (
              <SummaryCard
                icon="graph"
                label={t('banks.total')}
                value={totalBalances(open).map(({ amountCents, currency }) =>
                  formatMoney(amountCents, currency)
                )}
                caption={t('banks.accounts', { count: open.length })}
              />
            ) : null}
          </>
        }
        empty={{
          icon: 'credit-card',
          title: t('banks.empty.title'),
          message: t('banks.empty.message'),
          action: { label: t('banks.connect'), onPress: connectBank },
        }}
      />
    </Screen>
  );
}
