import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import {
  fontFamilies,
  textStyles,
  type ColorName,
  type FontName,
  type TextVariant,
} from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  font?: FontName;
}

export const MAX_FONT_SCALE = 2;
/** For text in bars, badges and other containers of limited height. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export function Text({ variant = 'body', color = 'strong', font, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const textStyle = textStyles[variant];
  const fontFamily = font ? fontFamilies[font] : textStyle.fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyle, { color: colors[color], fontFamily }, style]}
      {...props}
    />
  );
}
