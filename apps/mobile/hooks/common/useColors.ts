import { Appearance } from 'react-native';
import { create } from 'zustand';

import { palettes, type Palette } from '~/constants/theme';

// One listener for the whole app: in a browser, `useColorScheme` can miss a change in some components.
export const useScheme = create<'light' | 'dark'>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme ?? 'light'));
  return Appearance.getColorScheme() ?? 'light';
});

/** For what cannot take a class name. */
export function useColors(): Palette {
  return palettes[useScheme()];
}
