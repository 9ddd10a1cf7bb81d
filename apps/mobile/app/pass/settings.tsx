import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen, Section, SettingsRow, SwitchRow, Title } from '~/components/common';
import { VaultGate } from '~/components/vault/VaultGate';
import { useAction } from '~/hooks/common/useAction';
import { useLockNow, useVault, useVaultState } from '~/hooks/vault/useVault';
import { canGuardWithBiometrics } from '~/services/biometrics';
import { t } from '~/services/i18n';

export default function VaultSettingsScreen(): ReactElement {
  const vault = useVault();
  const lockNow = useLockNow();
  const biometrics = useVaultState((state) => state.biometrics);
  const fetchAutomatically = useVaultState((state) => state.fetchAutomatically);
  const setBiometrics = useAction(vault.setBiometrics);
  const setFetchAutomatically = useAction(vault.setFetchAutomatically);
  return (
    <VaultGate>
      <Screen scroll>
        <Title title={t('vault.settings.title')} />
        <Section title={t('vault.settings.device')}>
          {(biometrics || canGuardWithBiometrics()) && (
            <SwitchRow
              icon="passkey-fill"
              title={t('vault.unlock.biometrics')}
              subtitle={t('vault.settings.biometricsHint')}
              value={biometrics}
              onChange={setBiometrics.run}
            />
          )}
          <SwitchRow
            icon="sync"
            title={t('vault.settings.fetch')}
            subtitle={t('vault.settings.fetchHint')}
            value={fetchAutomatically}
            onChange={setFetchAutomatically.run}
          />
          <SettingsRow
            icon="lock"
            title={t('vault.settings.lockNow')}
            subtitle={t('vault.settings.lockHint')}
            onPress={() => {
              lockNow();
              router.dismissTo('/pass');
            }}
          />
        </Section>
        <Section title={t('vault.settings.everywhere')}>
          <SettingsRow
            icon="key"
            title={t('vault.change.title')}
            onPress={() => router.push('/pass/change-password')}
          />
          <SettingsRow
            icon="upload"
            title={t('vault.import.title')}
            onPress={() => router.push('/pass/import')}
          />
          <SettingsRow
            icon="download"
            title={t('vault.export.title')}
            onPress={() => router.push('/pass/export')}
          />
          <SettingsRow
            icon="trash"
            tone="error"
            title={t('vault.reset.title')}
            onPress={() => router.push('/pass/reset')}
          />
        </Section>
      </Screen>
    </VaultGate>
  );
}
