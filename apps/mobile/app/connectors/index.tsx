import { worthListing } from '@docvault/core/connectors';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { List, RoundButton, Screen, Title } from '~/components/common';
import { AccountRow } from '~/components/connectors/AccountRow';
import { UnlockNotice } from '~/components/connectors/UnlockNotice';
import {
  useCatalogue,
  useConnectorAccounts,
  useWaitsForUnlock,
} from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

const openCatalogue = (): void => router.push('/connectors/catalogue');

export default function ConnectorsScreen(): ReactElement {
  const { value: accounts, error, refresh } = useConnectorAccounts();
  const { value: services } = useCatalogue();
  const waitsForUnlock = useWaitsForUnlock();
  return (
    <Screen>
      <List
        items={accounts && worthListing(accounts)}
        error={error}
        onRefresh={refresh}
        keyOf={({ id }) => id}
        renderItem={(account) => <AccountRow account={account} services={services} />}
        header={
          <>
            <Title title={t('connectors.title')} subtitle={t('connectors.subtitle')}>
              <RoundButton
                icon="plus"
                variant="accent"
                label={t('connectors.add')}
                onPress={openCatalogue}
              />
            </Title>
            {waitsForUnlock && <UnlockNotice />}
          </>
        }
        empty={{
          icon: 'plug',
          title: t('connectors.empty.title'),
          message: t('connectors.empty.message'),
          action: { label: t('connectors.add'), onPress: openCatalogue },
        }}
      />
    </Screen>
  );
}
