const { mapValues } = require('es-toolkit/object');

const { MAX_CONTENT_WIDTH, THEME_COLORS } = require('./constants/theme');
const { TYPE_SCALE } = require('./constants/typography');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,providers}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Text builds these class names from its `variant`.
  safelist: Object.keys(TYPE_SCALE).map((variant) => `text-${variant}`),
  theme: {
    // ThemeProvider sets the variables, so one class serves both color schemes.
    colors: {
      transparent: 'transparent',
      ...mapValues(THEME_COLORS.light, (_value, token) => `var(--${token})`),
    },
    fontSize: mapValues(TYPE_SCALE, ({ size, lineHeight }) => [`${size}px`, `${lineHeight}px`]),
    extend: {
      borderRadius: { input: '14px', button: '16px', card: '20px', header: '24px', sheet: '28px' },
      maxWidth: { content: `${MAX_CONTENT_WIDTH}px` },
      spacing: { touch: '44px', button: '52px' },
    },
  },
};
