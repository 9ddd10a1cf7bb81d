import type { VaultEntry } from '@docvault/core/vault';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '~/components/common';
import { t } from '~/services/i18n';

export const nameOf = ({ login }: VaultEntry): string => login.name || t('vault.damage.unnamed');

/** Stands in for a site's logo, which could not be fetched without telling someone about the login. */
export function Monogram({ entry, size = 44 }: { entry: VaultEntry; size?: number }): ReactElement {
  if (entry.damage) return <IconTile name="alert" tone="error" size={size} />;
  const [initial] = nameOf(entry);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full bg-accentTint"
      style={{ width: size, height: size }}>
      <Text
        variant="strong"
        tone="accent"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}>
        {initial?.toUpperCase()}
      </Text>
    </View>
  );
}
