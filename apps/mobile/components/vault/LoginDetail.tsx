import { parseWebsite } from '@docvault/core/passwords';
import type { Login, VaultEntry } from '@docvault/core/vault';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Monogram, nameOf } from './Monogram';
import { PasswordText } from './PasswordText';

import { Banner, EmptyState, RoundButton, Screen, Text } from '~/components/common';
import { useAction } from '~/hooks/common/useAction';
import { useCopy } from '~/hooks/vault/useCopy';
import { useEntry, useVault } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { openWebsite } from '~/services/openWebsite';
import { confirm } from '~/stores/overlays';
import { unspoken } from '~/utils/accessibility';
import { goBack } from '~/utils/navigation';

// Always the same, so that it does not give the length away.
const MASK = '•'.repeat(12);

interface LineProps {
  field: keyof Login;
  value: ReactNode;
  /** Round buttons. */
  children?: ReactNode;
}

function Line({ field, value, children }: LineProps): ReactElement {
  return (
    <View className="min-h-[68px] flex-row items-center rounded-card bg-card py-3 pl-4 pr-1">
      <View className="flex-1 gap-0.5 pr-3">
        <Text variant="label" tone="muted">
          {t(`vault.fields.${field}`)}
        </Text>
        {typeof value === 'string' ? <Text selectable>{value}</Text> : value}
      </View>
      {children}
    </View>
  );
}

function Lines({ login: { username, password, url, notes } }: { login: Login }): ReactElement {
  const copy = useCopy();
  const open = useAction(openWebsite);
  const [revealed, setRevealed] = useState(false);
  useFocusEffect(useCallback(() => () => setRevealed(false), []));
  const website = parseWebsite(url);
  return (
    <View className="gap-2">
      {username !== '' && (
        <Line field="username" value={username}>
          <RoundButton
            icon="copy"
            label={t('vault.detail.copyUsername')}
            onPress={() => copy.username(username)}
          />
        </Line>
      )}
      {password !== '' && (
        <Line
          field="password"
          value={
            revealed ? <PasswordText password={password} /> : <Text {...unspoken}>{MASK}</Text>
          }>
          <RoundButton
            icon={revealed ? 'eye-closed' : 'eye'}
            label={t(revealed ? 'common.hide' : 'common.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
          <RoundButton
            icon="copy"
            label={t('vault.detail.copyPassword')}
            onPress={() => copy.password(password)}
          />
        </Line>
      )}
      {url !== '' && (
        <Line field="url" value={url}>
          {website && (
            <RoundButton
              icon="link-external"
              label={t('vault.detail.open')}
              onPress={() => open.run(website.url)}
            />
          )}
        </Line>
      )}
      {notes !== '' && <Line field="notes" value={notes} />}
    </View>
  );
}

function Notices({ entry: { damage, conflict, unsent } }: { entry: VaultEntry }): ReactElement {
  return (
    <>
      {damage && (
        <Banner tone="error" title={t('vault.damage.one')} message={t(`vault.damage.${damage}`)} />
      )}
      {conflict && (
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
    // The dialog is drawn outside the gate, so it must not name the login.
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
      <Lines login={entry.login} />
    </Screen>
  );
}
