import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator, ProgressBar } from 'react-native-paper';

import type { Tone } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';

interface ProgressProps {
  label: string;
  /** From 0 to 1; absent while it is not known. */
  value?: number;
  tone?: Tone;
}

export function Progress({ label, value, tone = 'accent' }: ProgressProps): ReactElement {
  return (
    <View className="h-2">
      <ProgressBar
        aria-label={label}
        aria-valuenow={value === undefined ? undefined : Math.round(value * 100)}
        // With `progress`, a bar that keeps moving would be drawn again at every frame.
        animatedValue={value}
        indeterminate={value === undefined}
        color={useColors()[tone]}
        style={{ height: 8, borderRadius: 4 }}
      />
    </View>
  );
}

export function Spinner({ size = 20 }: { size?: number }): ReactElement {
  return <ActivityIndicator aria-label={t('common.loading')} size={size} />;
}
