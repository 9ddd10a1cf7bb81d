import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '~/components/common';
import type { Tone } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';

const TONES = ['success', 'accent', 'error', 'warning', 'neutral'] as const;

/** A person has the same colour on every screen and device. */
export function toneOf(email: string): Tone {
  const sum = [...email].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'neutral';
}

export const initialOf = (email: string): string => email.charAt(0).toUpperCase();

/** Always decoration: the address is written beside it. */
export function Avatar({ email, size = 44 }: { email: string; size?: number }): ReactElement {
  const tone = toneOf(email);
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}>
      <Text variant="strong" tone={tone} allowFontScaling={false}>
        {initialOf(email)}
      </Text>
    </View>
  );
}
