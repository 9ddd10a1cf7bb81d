import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { palettes } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const { accent, outline, hairline } = useColors();
  const thumb = palettes.light.page;
  return (
    <Switch
      accessibilityLabel={label}
      color={thumb}
      thumbColor={thumb}
      trackColor={{ true: accent, false: disabled ? hairline : outline }}
      hitSlop={12}
      value={value}
      disabled={disabled}
      onValueChange={(next) => {
        onChange(next);
      }}
    />
  );
}
