const plugin = require('tailwindcss/plugin');

const { fontFamilies } = require('./constants/fontFamilies');
const { palettes } = require('./constants/palette');

function toKebabCase(name) {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

function mapTokens(tokens, createEntry) {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => createEntry(toKebabCase(name), value)),
  );
}

function createColorVariables(palette) {
  return mapTokens(palette, (name, color) => [`--color-${name}`, color]);
}

// Colours are CSS variables, so one class such as `bg-surface` serves both themes.
const colorVariablesPlugin = plugin(({ addBase }) => {
  addBase({
    ':root': createColorVariables(palettes.light),
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palettes.dark) },
  });
});

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapTokens(palettes.light, (name) => [name, `var(--color-${name})`]),
    },
    extend: {
      fontFamily: mapTokens(fontFamilies, (name, family) => [name, [family]]),
      fontSize: {
        xs: ['12px', '16px'],
        sm: ['14px', '20px'],
        base: ['16px', '22px'],
        lg: ['18px', '24px'],
        xl: ['21px', '28px'],
        '2xl': ['24px', '31px'],
        '3xl': ['30px', '38px'],
        '4xl': ['40px', '50px'],
      },
    },
  },
  plugins: [colorVariablesPlugin],
};
