const path = require('node:path');
const { COLORS, FONT_FAMILIES, RADII, TYPE_SCALE } = require('./src/ui/tokens');

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => [name, mapValue(value, name)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  // The path is absolute because the preview, a separate Expo project, extends this configuration.
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // Each weight of Inter is its own font family, so font-bold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...mapValues(COLORS.light, (_, name) => `var(--${name})`) },
    fontSize: {
      ...mapValues(TYPE_SCALE, ({ size, lineHeight }) => [`${size}px`, `${lineHeight}px`]),
      // A line height moves the text of an iOS TextInput off center.
      input: `${TYPE_SCALE.body.size}px`,
    },
    extend: {
      fontFamily: FONT_FAMILIES,
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
    },
  },
};
