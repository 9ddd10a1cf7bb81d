import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Page, Section, Skeleton, StatCard, Text } from '~/components/common';
import { ConnectorAlerts } from '~/components/connectors/ConnectorAlerts';
import { RecentFiles } from '~/components/drive/RecentFiles';
import { NewInvoices } from '~/components/home/NewInvoices';
import { Shortcuts } from '~/components/home/Shortcuts';
import { SearchButton } from '~/components/search/SearchButton';
import { ProblemBanner } from '~/components/vault/ProblemBanner';
import { areaIcons } from '~/constants/areas';
import { useHome } from '~/hooks/home/useHome';
import { describeError, t } from '~/services/i18n';
import { formatMoney, formatNumber } from '~/utils/format';

const NO_FIGURE = '–';
const openPapers = (): void => router.navigate('/papers');

export default function HomeScreen(): ReactElement {
  const { timeOfDay, invoices, banks, error, refresh } = useHome();
  const totals = banks?.totals.map((total) => formatMoney(total.amountCents, total.currency));
  return (
    <Page onRefresh={refresh}>
      <View>
        <Text tone="muted">{t(`home.greeting.${timeOfDay}`)}</Text>
        <Text variant="title">{t('home.title')}</Text>
      </View>
      <SearchButton />
      {error ? (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          title={t(invoices ? 'common.savedCopy' : 'common.loadFailed')}
          message={describeError(error)}
          action={{ label: t('common.retry'), onPress: refresh }}
        />
      ) : null}
      <ProblemBanner />
      <ConnectorAlerts />
      <View className="flex-row gap-2">
        <StatCard
          icon={areaIcons.banks}
          label={t('home.balance')}
          value={totals?.length ? totals : NO_FIGURE}
          caption={
            banks && t(banks.count ? 'home.accounts' : 'home.noBank', { count: banks.count })
          }
          onPress={() => router.push('/banks')}
        />
        <StatCard
          icon="inbox"
          label={t('home.newInvoices')}
          value={invoices ? formatNumber(invoices.length) : NO_FIGURE}
          caption={t('home.lastWeek')}
          onPress={openPapers}
        />
      </View>
      <Shortcuts />
      <Section
        title={t('home.newInvoices')}
        action={
          invoices?.length ? (
            <Button variant="text" label={t('home.seeAll')} onPress={openPapers} />
          ) : null
        }>
        {invoices ? <NewInvoices invoices={invoices} /> : !error && <Skeleton rows={1} />}
      </Section>
      <RecentFiles />
    </Page>
  );
}
