import { describe, expect, test } from 'vitest';
import { codeColors } from '../../core/php/codeColors';
import { palettes } from '../../src/theme/tokens';

const TONES = ['accent', 'info', 'error', 'warning', 'violet'];
const TEXT_COLORS = ['strong', 'body', 'muted', ...TONES];
const BACKGROUNDS = ['page', 'panel', 'card', 'raised', ...TONES.map(tone => `${tone}Tint`)];

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(pair => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(palettes))('%s theme', (_scheme, palette) => {
  test.each(TEXT_COLORS)('%s text reaches 4.5:1 on every background', color => {
    for (const background of BACKGROUNDS) {
      expect(getContrast(palette[color], palette[background]), background).toBeGreaterThanOrEqual(
        4.5,
      );
    }
  });
});

test.each(['text', 'keyword', 'string', 'variable', 'number', 'call', 'comment', 'muted'])(
  'the %s colour of code reaches 4.5:1',
  color => {
    expect(getContrast(codeColors[color], codeColors.panel)).toBeGreaterThanOrEqual(4.5);
  },
);
