import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { LeftBehind } from '~/components/auth/LeftBehind';
import { Screen, Section, SettingsRow, SwitchRow, Title } from '~/components/common';
import { LanguageRow } from '~/components/settings/LanguageRow';
import { ProfileCard } from '~/components/settings/ProfileCard';
import { useAccount } from '~/hooks/account/useAccount';
import { useAccountActions } from '~/hooks/account/useAccountActions';
import { useAction } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { setAppLock } from '~/services/appLock';
import { t } from '~/services/i18n';
import { usePreferences } from '~/stores/preferences';

export default function SettingsScreen(): ReactElement {
  const { value: user } = useResource(useAccount().profile);
  const { appLock } = usePreferences();
  const changeLock = useAction(setAppLock);
  const { exportData, signOut, signOutOthers } = useAccountActions();
  const inBrowser = Platform.OS === 'web';
  return (
    <Screen scroll>
      <Title title={t('common.areas.settings')} />
      <ProfileCard user={user} />
      <Section title={t('settings.security')}>
        <SettingsRow
          icon="shield-lock"
          title={t('settings.twoFactor.title')}
          subtitle={user && t(user.mfaEnabled ? 'settings.on' : 'settings.off')}
          tone={user?.mfaEnabled ? 'success' : undefined}
          onPress={() => router.push('/settings/two-factor')}
        />
        <SwitchRow
          icon="lock"
          title={t('settings.lock.title')}
          subtitle={t(inBrowser ? 'settings.lock.phoneOnly' : 'settings.lock.hint')}
          value={appLock}
          disabled={inBrowser}
          onChange={changeLock.run}
        />
        <SettingsRow
          icon="key"
          title={t('settings.vault')}
          onPress={() => router.push('/pass/settings')}
        />
        <SettingsRow
          icon="devices"
          title={t('settings.others.title')}
          onPress={signOutOthers.run}
        />
      </Section>
      <Section title={t('settings.account')}>
        <SettingsRow
          icon="database"
          title={t('settings.storage.manage')}
          onPress={() => router.push('/settings/storage')}
        />
        <SettingsRow
          icon="device-desktop"
          title={t('settings.computers.title')}
          onPress={() => router.push('/settings/computers')}
        />
        <LanguageRow />
        <SettingsRow icon="download" title={t('settings.export.title')} onPress={exportData.run} />
        <SettingsRow icon="sign-out" title={t('settings.signOut.title')} onPress={signOut.run} />
        <SettingsRow
          icon="trash"
          tone="error"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/settings/delete-account')}
        />
      </Section>
      <LeftBehind />
    </Screen>
  );
}
