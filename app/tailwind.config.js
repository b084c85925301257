const palette = require('./src/constants/palette.json');

const toVariables = (colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));

module.exports = {
  // Only components hold class names. Tailwind would take a regular expression in other files for one.
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // The palette replaces Tailwind's colours, so only tokens can be used.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palette.light).map((name) => [name, `var(--${name})`])),
    },
    extend: { borderRadius: { field: '12px', card: '16px', header: '20px' } },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': toVariables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': toVariables(palette.dark) },
      }),
  ],
};
