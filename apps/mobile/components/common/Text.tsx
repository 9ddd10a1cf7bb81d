import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '~/constants/theme';

const variants = {
  title: 'font-bold text-[28px] leading-[34px] tracking-tight',
  figure: 'font-bold text-[22px] leading-[28px] tracking-tight',
  heading: 'font-semibold text-[18px] leading-[24px]',
  strong: 'font-semibold text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[24px]',
  label: 'font-medium text-[14px] leading-[20px]',
  small: 'font-regular text-[14px] leading-[20px]',
  caption: 'font-medium text-[12px] leading-[16px]',
};

const tones: Record<Tone | 'ink' | 'muted', string> = {
  ink: 'text-ink',
  muted: 'text-muted',
  neutral: 'text-neutralText',
  accent: 'text-accentText',
  success: 'text-successText',
  warning: 'text-warningText',
  error: 'text-errorText',
};

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: keyof typeof tones;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      // A browser would let one long word widen centred text past the screen.
      className={`web:max-w-full ${variants[variant]} ${tones[tone]} ${className}`}
      {...rest}
    />
  );
}
