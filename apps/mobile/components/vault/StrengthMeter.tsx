import { createStrengthMeter, strengths, type Strength } from '@docvault/core/strength';
import { MIN_PASSWORD_CHARACTERS } from '@docvault/core/vault';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { useAccount } from '~/hooks/account/useAccount';
import { useColors } from '~/hooks/common/useColors';
import { t } from '~/services/i18n';

const strengthTones: Record<Strength, Tone> = {
  veryWeak: 'error',
  weak: 'error',
  fair: 'warning',
  good: 'success',
  strong: 'success',
};

export function StrengthMeter({ password }: { password: string }): ReactElement {
  const { email } = useAccount();
  const colors = useColors();
  const [meter] = useState(createStrengthMeter);
  const judged = useDeferredValue(password);
  const strength = useMemo(() => judged && meter.rate(judged, email), [meter, judged, email]);
  const lit = strength ? strengths.indexOf(strength) + 1 : 0;
  const tone = strength ? strengthTones[strength] : 'neutral';
  return (
    <View className="-mt-2 gap-1.5">
      <View className="flex-row gap-1">
        {strengths.map((level, place) => (
          <View
            key={level}
            className="h-1.5 flex-1 rounded-full"
            style={{ backgroundColor: colors[place < lit ? tone : 'hairline'] }}
          />
        ))}
      </View>
      <Text accessibilityLiveRegion="polite" variant="small" tone={strength ? tone : 'muted'}>
        {strength
          ? t(`vault.strength.${strength}`)
          : t('vault.master.advice', { minimum: MIN_PASSWORD_CHARACTERS })}
      </Text>
    </View>
  );
}
