import { palettes } from '~/constants/theme';

const tones = ['neutral', 'accent', 'success', 'warning', 'error'];
const pairs = [
  ['onAccent', 'accent'],
  ['page', 'errorText'],
  ...['page', 'card', 'raised'].flatMap((ground) =>
    ['ink', 'muted', ...tones.map((tone) => `${tone}Text`)].map((text) => [text, ground])
  ),
  ...tones.flatMap((tone) => ['ink', `${tone}Text`].map((text) => [text, `${tone}Tint`])),
];

function luminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)!
    .map((hex) => parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(Object.entries(palettes))('%s text passes WCAG AA on its grounds', (_scheme, colors) => {
  const faint = pairs.filter((pair) => {
    const shades = pair.map((name) => luminance(colors[name]) + 0.05);
    return Math.max(...shades) / Math.min(...shades) < 4.5;
  });
  expect(faint).toEqual([]);
});
