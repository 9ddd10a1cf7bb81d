import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';

import { Icon, type IconName } from './Icon';

import { fonts, radii, TOUCH_TARGET } from '~/constants/theme';
import { useColors } from '~/hooks/common/useColors';

const buttonColors = {
  primary: { fill: 'accent', text: 'onAccent' },
  secondary: { fill: 'neutralTint', text: 'ink' },
  danger: { fill: 'errorText', text: 'page' },
  text: { fill: undefined, text: 'accentText' },
} as const;

export interface ButtonProps {
  label: string;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  onPress(): unknown;
  variant?: keyof typeof buttonColors;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, text } = buttonColors[variant];
  return (
    <PaperButton
      mode={fill ? 'contained' : 'text'}
      accessibilityLabel={spokenLabel}
      buttonColor={fill && colors[fill]}
      textColor={colors[text]}
      icon={icon}
      loading={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      style={{ borderRadius: radii.control }}
      contentStyle={{ minHeight: compact || !fill ? TOUCH_TARGET : 52 }}
      labelStyle={{ fontFamily: fonts.semibold, fontSize: compact || !fill ? 15 : 16 }}>
      {label}
    </PaperButton>
  );
}

const roundLooks = {
  accent: { fill: 'bg-accent', icon: 'onAccent' },
  grey: { fill: 'bg-neutralTint', icon: 'ink' },
  plain: { fill: '', icon: 'ink' },
} as const;

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
  variant?: keyof typeof roundLooks;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: RoundButtonProps): ReactElement {
  const look = roundLooks[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full active:opacity-60 ${look.fill}`}>
      <Icon name={icon} color={disabled ? 'outline' : look.icon} />
    </Pressable>
  );
}
