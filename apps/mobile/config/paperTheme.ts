import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { fonts, palettes, radii } from '~/constants/theme';

function paperTheme(base: MD3Theme): MD3Theme {
  const colors = palettes[base.dark ? 'dark' : 'light'];
  const { page, card, raised, ink, muted, accentText, accentTint } = colors;
  return {
    ...base,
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
      shadow: base.colors.shadow,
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

export const paperThemes = { light: paperTheme(MD3LightTheme), dark: paperTheme(MD3DarkTheme) };
