import { nameOf, needsAttention } from '@docvault/core/connectors';
import type { ConnectorAccount, ConnectorDef } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeProgress } from './RunSteps';
import { iconOf, stateLook } from './looks';

import { Badge, RoundButton, Row, Spinner, Text } from '~/components/common';
import { useConnectorActions } from '~/hooks/connectors/useConnectorActions';
import { useLogin } from '~/hooks/connectors/useConnectors';
import { t } from '~/services/i18n';
import { formatAgo } from '~/utils/format';

function Shortcut({ account }: { account: ConnectorAccount }): ReactElement {
  const { fetchNow, edit } = useConnectorActions(account);
  const { id, state, challenge } = account;
  const name = nameOf(account);
  if (state === 'running' || fetchNow.busy)
    return (
      <View className="size-11 items-center justify-center">
        <Spinner />
      </View>
    );
  if (state === 'loginFailed')
    return <RoundButton icon="pencil" label={t('connectors.editFor', { name })} onPress={edit} />;
  if (challenge)
    return (
      <RoundButton
        icon="chevron-right"
        label={t('connectors.answerFor', { name })}
        onPress={() => router.push(`/connectors/${id}`)}
      />
    );
  return (
    <RoundButton icon="sync" label={t('connectors.runFor', { name })} onPress={fetchNow.run} />
  );
}

interface Props {
  account: ConnectorAccount;
  services?: ConnectorDef[];
}

export function AccountRow({ account, services }: Props): ReactElement {
  const { id, category, state, docCount, lastRunAt, progress } = account;
  const login = useLogin(account, services);
  const look = stateLook(account);
  const disconnected = state === 'disconnected';
  const count = (category !== 'bank' || docCount > 0) && t('connectors.count', { count: docCount });
  const ago = lastRunAt && formatAgo(lastRunAt);
  const summary = count
    ? [count, ago].filter(Boolean).join(' · ')
    : ago && t('connectors.lastRun', { ago });
  const calmTone = disconnected ? 'neutral' : 'accent';
  return (
    <Row
      title={nameOf(account)}
      subtitle={login}
      icon={iconOf(category)}
      tone={needsAttention(account) ? look.tone : calmTone}
      onPress={() => router.push(`/connectors/${id}`)}
      action={!disconnected && <Shortcut key={id} account={account} />}>
      <Text variant="small" tone="muted">
        {state === 'running' && progress ? describeProgress(progress) : summary}
      </Text>
      <View className="mt-1 flex-row">
        <Badge {...look} />
      </View>
    </Row>
  );
}
