import type { Ref } from 'react';
import { View, type TextInput, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { fontFamilies } from '../../theme/tokens';
import { Icon } from './Icon';
import { Input } from './Input';
import { Text } from './Text';

/** Stops the keyboard from rewriting code, addresses and other exact text. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  /** Monospace, with the keyboard's corrections off. */
  isCode?: boolean;
}

export function TextField({ label, error, isCode = false, ...props }: TextFieldProps) {
  useAnnouncement(error ?? null);
  const border = error ? 'border-error focus:border-error' : 'border-control focus:border-accent';
  return (
    <View className="gap-1.5">
      <Text variant="overline" color="muted">
        {label}
      </Text>
      <Input
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={`rounded-lg border bg-card px-3.5 py-3 text-strong ${border} ${props.multiline ? 'min-h-24' : 'min-h-[52px]'}`}
        style={
          isCode
            ? { fontFamily: fontFamilies.mono, fontSize: 14 }
            : { fontFamily: fontFamilies.regular, fontSize: 16 }
        }
        {...(isCode && VERBATIM_INPUT_PROPS)}
        {...props}
      />
      {error ? (
        <View role="alert" className="flex-row gap-1.5">
          <Icon name="warningCircle" size={18} color="error" weight="fill" />
          <Text variant="caption" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
