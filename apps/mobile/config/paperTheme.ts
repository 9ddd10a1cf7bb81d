import { configureFonts, type MD3Theme } from 'react-native-paper';

import { fonts, palettes, radii } from '~/constants/theme';

/** Not built on `MD3DarkTheme`, whose import brings all of Paper past its Babel plugin. */
function paperTheme(scheme: 'light' | 'dark'): Partial<MD3Theme> {
  const colors = palettes[scheme];
  const { page, card, raised, ink, muted, accentText, accentTint } = colors;
  return {
    dark: scheme === 'dark',
    roundness: radii.card,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: accentTint,
      onPrimaryContainer: accentText,
      secondary: muted,
      onSecondary: page,
      secondaryContainer: accentTint,
      onSecondaryContainer: accentText,
      tertiary: muted,
      onTertiary: page,
      tertiaryContainer: card,
      onTertiaryContainer: ink,
      error: colors.errorText,
      onError: page,
      errorContainer: colors.errorTint,
      onErrorContainer: colors.errorText,
      background: page,
      onBackground: ink,
      surface: raised,
      onSurface: ink,
      surfaceVariant: colors.hairline,
      onSurfaceVariant: muted,
      surfaceDisabled: colors.neutralTint,
      onSurfaceDisabled: colors.outline,
      inverseSurface: ink,
      inverseOnSurface: page,
      inversePrimary: accentTint,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      shadow: 'black',
      scrim: colors.scrim,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const paperThemes = { light: paperTheme('light'), dark: paperTheme('dark') };
