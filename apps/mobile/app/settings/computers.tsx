import { openAppPasswords } from '@docvault/core/appPasswords';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, ErrorState, Screen, Section, Skeleton, Text, Title } from '~/components/common';
import { AppPasswordRow } from '~/components/settings/AppPasswordRow';
import { Connection } from '~/components/settings/Connection';
import { useOwnResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';

export default function ComputersScreen(): ReactElement {
  const { value: appPasswords, error, refresh } = useOwnResource(openAppPasswords, []);
  const waiting = error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rows={2} />;
  return (
    <Screen scroll>
      <Title title={t('settings.computers.title')} subtitle={t('settings.computers.subtitle')} />
      <Connection />
      <Button
        icon="plus"
        label={t('settings.computers.add')}
        onPress={() => router.push('/settings/app-password')}
      />
      <Section title={t('settings.computers.passwords')}>
        {appPasswords?.length === 0 && <Text tone="muted">{t('settings.computers.none')}</Text>}
        {appPasswords?.map((appPassword) => (
          <AppPasswordRow key={appPassword.id} appPassword={appPassword} onRevoked={refresh} />
        )) ?? waiting}
      </Section>
    </Screen>
  );
}
