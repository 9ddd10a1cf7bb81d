import { searchEntries } from '@docvault/core/vault';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { ListNotices } from './ListNotices';
import { LoginRow } from './LoginRow';

import { Button, List, RoundButton, SearchField, Title } from '~/components/common';
import { useLockNow, useVault, useVaultState } from '~/hooks/vault/useVault';
import { t } from '~/services/i18n';
import { showMenu } from '~/stores/overlays';

const addLogin = (): void => router.push('/pass/edit');
const importLogins = (): void => router.push('/pass/import');

function showMore(): void {
  showMenu({
    title: t('common.areas.pass'),
    actions: [
      {
        label: t('vault.generator.title'),
        icon: 'zap',
        onPress: () => router.push('/pass/generator'),
      },
      { label: t('vault.import.title'), icon: 'upload', onPress: importLogins },
      {
        label: t('vault.settings.title'),
        icon: 'shield-lock',
        onPress: () => router.push('/pass/settings'),
      },
    ],
  });
}

export function LoginList(): ReactElement {
  const vault = useVault();
  const lockNow = useLockNow();
  const entries = useVaultState((state) => state.entries);
  const syncError = useVaultState((state) => (state.problem ? undefined : state.syncError));
  const [query, setQuery] = useState('');
  const found = useMemo(() => searchEntries(entries, query), [entries, query]);
  const searchable = entries.length > 0;
  return (
    <List
      items={found}
      error={syncError}
      onRefresh={vault.sync}
      keyOf={({ id }) => id}
      renderItem={(entry) => <LoginRow entry={entry} />}
      header={
        <>
          <Title title={t('common.areas.pass')}>
            <RoundButton
              variant="grey"
              icon="kebab-horizontal"
              label={t('vault.list.more')}
              onPress={showMore}
            />
            <RoundButton
              variant="grey"
              icon="lock"
              label={t('vault.settings.lockNow')}
              onPress={lockNow}
            />
            <RoundButton
              variant="accent"
              icon="plus"
              label={t('vault.list.add')}
              onPress={addLogin}
            />
          </Title>
          {searchable && (
            <SearchField label={t('vault.list.search')} value={query} onChangeText={setQuery} />
          )}
          <ListNotices />
        </>
      }
      footer={
        !searchable && (
          <Button
            variant="text"
            icon="upload"
            label={t('vault.import.title')}
            onPress={importLogins}
          />
        )
      }
      empty={
        searchable
          ? {
              icon: 'search',
              tone: 'neutral',
              title: t('vault.list.noMatch'),
              message: t('vault.list.noMatchHint'),
            }
          : {
              icon: 'key',
              title: t('vault.list.empty'),
              message: t('vault.list.emptyHint'),
              action: { label: t('vault.list.addFirst'), onPress: addLogin },
            }
      }
    />
  );
}
