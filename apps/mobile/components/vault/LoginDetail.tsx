import { loginFields } from '@docvault/core/passwords';
import type { VaultEntry } from '@docvault/core/vault';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConflictBanner } from './ConflictBanner';
import { LoginLines } from './LoginLines';
import { Monogram, nameOf } from './Monogram';

import { Banner, EmptyState, RoundButton, Screen, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useConflicts, useEntry, useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { confirm } from '~/stores/overlays';
import { goBack } from '~/utils/navigation';

function Notices({ entry: { id, damage, conflict, unsent } }: { entry: VaultEntry }): ReactElement {
  const conflicts = useConflicts(id);
  return (
    <>
      {damage && (
        <Banner tone="error" title={t('vault.damage.one')} message={t(`vault.damage.${damage}`)} />
      )}
      <ConflictBanner conflicts={conflicts} />
      {conflict && conflicts.length === 0 && (
        <Banner
          icon="duplicate"
          title={t('vault.conflict.copy')}
          message={t('vault.conflict.copyHint')}
        />
      )}
      {unsent && <Banner tone="neutral" icon="clock" message={t('vault.detail.unsent')} />}
    </>
  );
}

function LoginGone(): ReactElement {
  return (
    <Screen scroll>
      <EmptyState
        icon="key"
        tone="neutral"
        title={t('vault.detail.gone')}
        message={t('vault.detail.goneHint')}
      />
    </Screen>
  );
}

export function LoginDetail({ id }: { id: string }): ReactElement {
  const vault = useVault();
  const entry = useEntry(id);
  const remove = useAction(
    async () => {
      await vault.remove(id);
      goBack();
    },
    { success: t('vault.detail.deleted') }
  );

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: t('vault.detail.deleteTitle'),
      message: t('vault.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) await remove.run();
  }

  if (!entry) return <LoginGone />;
  return (
    <Screen
      scroll
      actions={
        <>
          <RoundButton icon="trash" label={t('common.delete')} onPress={askToDelete} />
          <RoundButton
            icon="pencil"
            label={t('common.edit')}
            onPress={() => router.push(`/pass/edit?id=${id}`)}
          />
        </>
      }>
      <View className="mb-2 items-center gap-3">
        <Monogram entry={entry} size={72} />
        <Text variant="title" className="text-center">
          {nameOf(entry)}
        </Text>
      </View>
      <Notices entry={entry} />
      <LoginLines
        login={entry.login}
        fields={loginFields.filter((field) => field !== 'name' && entry.login[field] !== '')}
      />
    </Screen>
  );
}
