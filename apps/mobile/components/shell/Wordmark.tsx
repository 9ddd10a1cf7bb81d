import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Path, Rect, Svg } from './shapes';

import { Text } from '~/components/common';
import { useColors } from '~/hooks/common/useColors';

/** A sheet of paper with a keyhole: the drawing of assets/icon.svg, in the theme's colours. */
export function Logo({ size }: { size: number }): ReactElement {
  const { accent, page } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Path
        fill={page}
        fillRule="evenodd"
        d="M22 12h12v9a5 5 0 0 0 5 5h9v20a6 6 0 0 1-6 6H22a6 6 0 0 1-6-6V18a6 6 0 0 1 6-6Zm7.9 26.5L28.6 45h6.8l-1.3-6.5a4.5 4.5 0 1 0-4.2 0ZM37 12.6 47.4 23H39a2 2 0 0 1-2-2Z"
      />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Logo size={28} />
      <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        Document{' '}
        <Text variant="strong" tone="accent">
          Vault
        </Text>
      </Text>
    </View>
  );
}
