import type { Backup, BackupScope } from '@docvault/core/drive';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AccessNotice } from './AccessNotice';
import { BackupSummary } from './BackupSummary';
import { UploadRow } from './UploadRow';

import { SettingsRow, SwitchRow, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';

const SCOPES: BackupScope[] = ['new', 'all'];

export function BackupSettings({ backup }: { backup: Backup }): ReactElement {
  const state = useStore(backup.state);
  const { uploads } = useStore(backup.queue.state);
  const { scope, access, wifiOnly } = state;
  const change = useAction((work: () => Promise<void>) => work());

  const askScope = (): void =>
    showMenu({
      title: t('drive.backup.scope.question'),
      actions: SCOPES.map((each) => ({
        label: t(`drive.backup.scope.${each}`),
        icon: each === 'new' ? 'device-camera' : 'stack',
        selected: scope ? each === scope : undefined,
        onPress: () => change.run(() => backup.turnOn(each)),
      })),
    });

  return (
    <>
      {(access === 'denied' || access === 'limited') && <AccessNotice kind={access} />}
      {scope && state.pause !== 'noAccess' && <BackupSummary state={state} />}
      <View className="gap-2">
        <SwitchRow
          icon="device-camera"
          title={t('drive.backup.switch')}
          value={scope !== null}
          disabled={change.busy}
          onChange={(on) => (on ? askScope() : change.run(backup.turnOff))}
        />
        {scope && (
          <SettingsRow
            icon="stack"
            title={t('drive.backup.scope.title')}
            subtitle={t(`drive.backup.scope.${scope}`)}
            onPress={askScope}
          />
        )}
        <SwitchRow
          icon="broadcast"
          title={t('drive.backup.wifiOnly')}
          subtitle={t('drive.backup.wifiOnlyHint')}
          value={wifiOnly}
          onChange={(on) => change.run(() => backup.setWifiOnly(on))}
        />
      </View>
      <Text variant="small" tone="muted">
        {t('drive.backup.promise')}
      </Text>
      <View className="gap-2">
        {uploads
          .filter((upload) => upload.state !== 'pending')
          .map((upload) => (
            <UploadRow key={upload.id} upload={upload} />
          ))}
      </View>
    </>
  );
}
