import { parseWebsite } from '@docvault/core/passwords';
import type { VaultEntry } from '@docvault/core/vault';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Monogram, nameOf } from './Monogram';

import { Badge, RoundButton, Row } from '~/components/common';
import { useCopy } from '~/hooks/vault/useCopy';
import { t } from '~/services/i18n';

export function LoginRow({ entry }: { entry: VaultEntry }): ReactElement {
  const { id, login, damage, conflict, unsent } = entry;
  const copy = useCopy();
  return (
    <Row
      title={nameOf(entry)}
      subtitle={login.username || parseWebsite(login.url)?.host}
      leading={<Monogram entry={entry} />}
      onPress={() => router.push(`/pass/${id}`)}
      action={
        login.password !== '' && (
          <RoundButton
            icon="copy"
            label={t('vault.list.copyPassword', { name: nameOf(entry) })}
            onPress={() => copy.password(login.password)}
          />
        )
      }>
      {(damage || conflict || unsent) && (
        <View className="mt-1 flex-row flex-wrap gap-1">
          {damage && <Badge tone="error" label={t('vault.badges.damaged')} />}
          {conflict && <Badge tone="warning" label={t('vault.badges.conflict')} />}
          {unsent && <Badge icon="clock" label={t('vault.badges.unsent')} />}
        </View>
      )}
    </Row>
  );
}
