import { useContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/theme';
import { FieldFocusContext } from './FormScrollView';
import { MAX_FONT_SCALE } from './Text';

/** An unstyled text input that follows the theme and stays in view above the keyboard. */
export function Input({ onFocus, onBlur, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors, scheme } = useTheme();
  const setFocusedField = useContext(FieldFocusContext);
  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={event => {
        setFocusedField(event.currentTarget);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocusedField(null);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
