import { useColorScheme } from 'react-native';

import { palettes, type Palette } from '~/constants/theme';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() ?? 'light';
}

/** For what cannot take a class name. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
