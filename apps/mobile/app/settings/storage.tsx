import { quotaParts, uploadsApi, versionsApi, type QuotaPart } from '@docvault/protocol';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card, ErrorState, Screen, SettingsRow, Skeleton, Text, Title } from '~/components/common';
import { StorageBar } from '~/components/settings/StorageBar';
import { areaIcons } from '~/constants/areas';
import { useAccount } from '~/hooks/account/useAccount';
import { useAction, type Action } from '~/hooks/common/useAction';
import { useResource } from '~/hooks/common/useResource';
import { t } from '~/services/i18n';
import { toast } from '~/services/toast';
import { confirm } from '~/stores/overlays';
import { formatSize } from '~/utils/format';

const icons = {
  usedBytes: areaIcons.drive,
  notesBytes: areaIcons.notes,
  versionsBytes: 'history',
  reservedBytes: 'upload',
} as const;
const freedBy = { versionsBytes: versionsApi.clearAll, reservedBytes: uploadsApi.cancelAll };

function useFreeing(part: keyof typeof freedBy): Action<[]> {
  const { api, profile } = useAccount();
  return useAction(async () => {
    const agreed = await confirm({
      title: t(`settings.storage.${part}.question`),
      message: t(`settings.storage.${part}.warning`),
      confirmLabel: t('settings.storage.free'),
      destructive: true,
    });
    if (!agreed) return;
    await api.call(freedBy[part], {});
    await profile.refresh();
    toast.success(t('settings.storage.freed'));
  });
}

export default function StorageScreen(): ReactElement {
  const { value: user, error, refresh } = useResource(useAccount().profile);
  const actions: Record<QuotaPart, () => unknown> = {
    usedBytes: () => router.push('/files/trash'),
    notesBytes: () => router.dismissTo('/notes'),
    versionsBytes: useFreeing('versionsBytes').run,
    reservedBytes: useFreeing('reservedBytes').run,
  };

  return (
    <Screen scroll>
      <Title title={t('settings.storage.manage')} />
      {!user && (error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton rows={4} />)}
      {user && (
        <>
          <Card>
            <StorageBar user={user} />
          </Card>
          {quotaParts.map((part) => (
            <SettingsRow
              key={part}
              icon={icons[part]}
              title={t(`settings.storage.${part}.title`)}
              subtitle={t(`settings.storage.${part}.hint`)}
              trailing={<Text variant="strong">{formatSize(user[part])}</Text>}
              onPress={user[part] > 0 ? actions[part] : undefined}
            />
          ))}
        </>
      )}
    </Screen>
  );
}
