const {
  fontFamilies,
  palettes,
  radii,
  sizes,
  tintOpacity,
  typeScale,
} = require('./src/theme/tokens');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, transform(value, name)]));
const toPixels = (value) => `${value}px`;

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-medium` and `font-semibold` select a font file, not a numeric weight.
  corePlugins: { fontWeight: false },
  theme: {
    extend: {
      colors: mapValues(palettes.dark, (_, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
      fontFamily: mapValues(fontFamilies, (family) => [family]),
      fontSize: mapValues(typeScale, ({ fontSize, ...metrics }) => [
        toPixels(fontSize),
        mapValues(metrics, toPixels),
      ]),
      opacity: { tint: String(tintOpacity) },
      borderRadius: mapValues(radii, toPixels),
      spacing: mapValues(sizes, toPixels),
    },
  },
};
