const { fonts, palettes, radii } = require('./constants/theme');

const inPixels = ([name, size]) => [name, `${size}px`];

module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a family of its own, so `font-bold` picks a family and never a faked weight.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: fonts,
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { borderRadius: Object.fromEntries(Object.entries(radii).map(inPixels)) },
  },
};
