const { palettes } = require('./src/theme/tokens');

const toKebabCase = name => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const roleColors = Object.keys(palettes.light).map(name => [toKebabCase(name), `var(--${name})`]);

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/standIns/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(roleColors) },
    borderRadius: {
      none: '0',
      xs: '3px',
      sm: '6px',
      md: '10px',
      lg: '12px',
      xl: '16px',
      dialog: '18px',
      sheet: '24px',
      full: '9999px',
    },
    extend: { maxWidth: { content: '632px', dialog: '360px' } },
  },
};
