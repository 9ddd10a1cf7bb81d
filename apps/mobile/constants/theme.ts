const light = {
  page: '#ffffff',
  card: '#f8f8f8',
  raised: '#ffffff',
  hairline: '#e6e6e6',
  outline: '#8b8f9e',
  scrim: '#12121280',
  ink: '#282c3f',
  muted: '#686c7c',
  onAccent: '#282c3f',
  neutral: '#686c7c',
  neutralText: '#565a6a',
  neutralTint: '#eeeef1',
  accent: '#fc8019',
  accentText: '#b45309',
  accentTint: '#fff1e3',
  success: '#48c479',
  successText: '#17753c',
  successTint: '#e6f7ed',
  warning: '#ffa700',
  warningText: '#8a5a00',
  warningTint: '#fff4dc',
  error: '#ff3838',
  errorText: '#c41e1e',
  errorTint: '#ffeded',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#121212',
  card: '#1e1e1e',
  raised: '#1a1a1a',
  hairline: '#333333',
  outline: '#707070',
  scrim: '#000000b3',
  ink: '#e6e6e6',
  muted: '#aaaaaa',
  onAccent: '#121212',
  neutral: '#aaaaaa',
  neutralText: '#c2c2c2',
  neutralTint: '#2b2b2b',
  accent: '#4a9dff',
  accentText: '#4a9dff',
  accentTint: '#17273a',
  success: '#4caf50',
  successText: '#6fcf73',
  successTint: '#1a2d1c',
  warning: '#ffc107',
  warningText: '#ffc107',
  warningTint: '#332a10',
  error: '#ff6b6b',
  errorText: '#ff8080',
  errorTint: '#381e1e',
};

export const palettes = { light, dark };

/** Each tone has a fill, a `…Text` shade that passes WCAG AA and a `…Tint` to put behind it. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'error';

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const radii = { card: 12, control: 16 };
export const GUTTER = 24;
export const TOUCH_TARGET = 44;
/** Below this, the smallest phones get tighter layouts. */
export const NARROW_WIDTH = 360;
/** In a wide browser window the app keeps to one column. */
export const COLUMN_WIDTH = 640;
