import type { ReactElement } from 'react';
import { Platform, Text } from 'react-native';

import { useColors } from '~/hooks/common/useColors';

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** For typing from: I, l and 1 look different, and digits and symbols have colours of their own. */
export function PasswordText({
  password,
  size = 18,
}: {
  password: string;
  size?: number;
}): ReactElement {
  const { ink, accentText, successText } = useColors();
  const colorOf = (run: string): string => {
    if (/\d/.test(run)) return accentText;
    return /[!-/:-@[-`{-~]/.test(run) ? successText : ink;
  };
  return (
    <Text
      testID="password"
      style={{ fontFamily: MONOSPACE, fontSize: size, lineHeight: size * 1.45, color: ink }}>
      {password.split(/(\d+|[!-/:-@[-`{-~]+)/).map((run, place) => (
        <Text key={place} style={{ color: colorOf(run) }}>
          {run}
        </Text>
      ))}
    </Text>
  );
}
