import type { TextProps } from 'react-native';

/** Hides a text or an icon from screen readers. On phones only views understand `aria-hidden`. */
export const unspoken: TextProps = {
  'aria-hidden': true,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};
