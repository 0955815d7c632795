import { codeColors } from '../../core/php/codeColors';

const fixedColors = {
  primary: '#08875D',
  primaryPressed: '#066042',
  onPrimary: '#FFFFFF',
  destructive: '#BA2532',
  mint: '#34D399',
  gold: '#FFC700',
  amber: '#B25E09',
  scrim: '#00000066',
  paper: '#FFFFFF',
  codeBackground: codeColors.background,
  codePanel: codeColors.panel,
  codeKey: codeColors.key,
  codeBorder: codeColors.border,
  codeText: codeColors.text,
  codeMuted: codeColors.muted,
  codeAccent: codeColors.accent,
  codeAccentTint: '#0F2524',
  codeError: codeColors.error,
  codeErrorTint: '#27191F',
};

const lightColors = {
  ...fixedColors,
  page: '#F2F4F8',
  panel: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#E9EDF3',
  divider: '#E2E7EF',
  control: '#CBD4E0',
  inlineCode: '#64748B1F',
  strong: '#0F172A',
  body: '#334155',
  muted: '#566479',
  accent: '#04724D',
  accentTint: '#DCEFE8',
  info: '#1D5BD6',
  infoTint: '#DFE8FA',
  error: '#BA2532',
  errorTint: '#FDEEEF',
  warning: '#96530F',
  warningTint: '#FDF0D7',
  violet: '#6D35DE',
  violetTint: '#ECE6FB',
};

export type ColorName = keyof typeof lightColors;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Palette = {
  ...fixedColors,
  page: '#0A0D14',
  panel: '#0E1320',
  card: '#11151F',
  raised: '#1B1F2A',
  divider: '#1C2230',
  control: '#2A2F3A',
  inlineCode: '#94A3B824',
  strong: '#F8FAFC',
  body: '#CBD5E1',
  muted: '#94A3B8',
  accent: '#34D399',
  accentTint: '#112A28',
  info: '#60A5FA',
  infoTint: '#152236',
  error: '#F87171',
  errorTint: '#2B1C23',
  warning: '#FBBF24',
  warningTint: '#292418',
  violet: '#B69CFB',
  violetTint: '#1F1C35',
};

export const palettes: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

/** Each name is both the font's PostScript name (iOS) and its file name (Android). */
export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  // The NL cut has no ligatures, so === and => look as they are typed.
  mono: 'JetBrainsMonoNL-Regular',
};

export type FontName = keyof typeof fontFamilies;

function defineTextStyle(fontSize: number, lineHeight: number, font: FontName) {
  const letterSpacing = font === 'mono' ? 0 : fontSize * -0.02;
  return { fontSize, lineHeight, letterSpacing, fontFamily: fontFamilies[font] };
}

export const textStyles = {
  hero: defineTextStyle(28, 36, 'bold'),
  display: defineTextStyle(22, 30, 'bold'),
  title: defineTextStyle(18, 26, 'bold'),
  heading: defineTextStyle(16, 24, 'bold'),
  body: defineTextStyle(15, 23, 'regular'),
  label: defineTextStyle(14, 21, 'regular'),
  caption: defineTextStyle(13, 19, 'regular'),
  tiny: defineTextStyle(11, 16, 'semibold'),
  code: defineTextStyle(13, 21, 'mono'),
  codeSmall: defineTextStyle(12, 18, 'mono'),
  overline: { ...defineTextStyle(11, 16, 'mono'), letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof textStyles;
