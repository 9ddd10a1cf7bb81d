import { nameOf, needsAttention } from '@docvault/core/connectors';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UnlockNotice } from './UnlockNotice';
import { iconOf, stateLook } from './looks';

import { Badge, Icon, Row } from '~/components/common';
import {
  useConnectorAccounts,
  useIsUnusable,
  useWaitsForUnlock,
} from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

/** What keeps invoices from arriving. It draws nothing when all is well. */
export function ConnectorAlerts(): ReactElement | null {
  const { value: accounts = [] } = useConnectorAccounts();
  const isUnusable = useIsUnusable();
  const waitsForUnlock = useWaitsForUnlock();
  const troubled = accounts.filter((account) => needsAttention(account) || isUnusable(account));
  if (troubled.length === 0 && !waitsForUnlock) return null;
  return (
    <View className="gap-2">
      {troubled.map((account) => {
        const look = isUnusable(account)
          ? ({ tone: 'error', icon: 'key', label: t('connectors.unusable.title') } as const)
          : stateLook(account);
        return (
          <Row
            key={account.id}
            title={nameOf(account)}
            icon={iconOf(account.category)}
            tone={look.tone}
            trailing={<Icon name="chevron-right" size={16} color="muted" />}
            onPress={() => router.push(`/connectors/${account.id}`)}>
            <View className="mt-0.5 flex-row">
              <Badge {...look} />
            </View>
          </Row>
        );
      })}
      {waitsForUnlock && <UnlockNotice />}
    </View>
  );
}
