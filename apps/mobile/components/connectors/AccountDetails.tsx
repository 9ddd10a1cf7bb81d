import { nameOf } from '@docvault/core/connectors';
import type { ConnectorAccount } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccountFacts } from './AccountFacts';
import { NextStep } from './NextStep';
import { iconOf, stateLook } from './looks';

import { Badge, IconTile, Screen, SettingsRow, Text } from '~/components/common';
import { useConnectorActions } from '~/hooks/connectors/useConnectorActions';
import { useCatalogue, useLogin } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';

export function AccountDetails({ account }: { account: ConnectorAccount }): ReactElement {
  const { slug, name, label, category, state, docCount, lastSuccessAt } = account;
  const login = useLogin(account, useCatalogue().value);
  const { edit, askName, askToDisconnect, askToDelete } = useConnectorActions(account);
  const connected = state !== 'disconnected';
  return (
    <Screen scroll>
      <View className="mb-2 items-center gap-2">
        <IconTile name={iconOf(category)} tone={connected ? 'accent' : 'neutral'} size={72} />
        <View className="items-center">
          <Text variant="title" className="text-center">
            {nameOf(account)}
          </Text>
          {label || login ? (
            <Text tone="muted" className="text-center">
              {[label && name, login].filter(Boolean).join(' · ')}
            </Text>
          ) : null}
        </View>
        <View aria-live="polite">
          <Badge {...stateLook(account)} />
        </View>
      </View>
      <NextStep account={account} />
      <AccountFacts account={account} />
      <View className="gap-2">
        {docCount > 0 && (
          <SettingsRow
            icon="file"
            title={t('connectors.seeDocuments')}
            onPress={() => router.dismissTo(`/papers?slug=${slug}`)}
          />
        )}
        {category === 'bank' && lastSuccessAt ? (
          <SettingsRow
            icon="credit-card"
            title={t('connectors.seeBanks')}
            onPress={() => router.push('/banks')}
          />
        ) : null}
        <SettingsRow icon="tag" title={t('connectors.rename.action')} onPress={askName} />
        {connected && state !== 'loginFailed' && (
          <SettingsRow icon="pencil" title={t('connectors.edit')} onPress={edit} />
        )}
        <SettingsRow
          icon={connected ? 'circle-slash' : 'trash'}
          tone="error"
          title={t(connected ? 'connectors.disconnect.action' : 'connectors.disconnect.deleteKept')}
          onPress={connected ? askToDisconnect : askToDelete}
        />
      </View>
    </Screen>
  );
}
