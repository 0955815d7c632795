import { PixelRatio, Pressable } from 'react-native';
import { useTheme } from '../../theme/theme';
import { fontFamilies, textStyles } from '../../theme/tokens';
import { Input } from '../ui/Input';
import { Text } from '../ui/Text';
import { VERBATIM_INPUT_PROPS } from '../ui/TextField';

const SLOT_STATES = {
  empty: { classes: 'border-code-muted bg-code-key', color: 'codeText' },
  filled: { classes: 'border-code-accent bg-code-accent-tint', color: 'codeAccent' },
  incorrect: { classes: 'border-dashed border-code-error bg-code-error-tint', color: 'codeError' },
} as const;

const { fontSize } = textStyles.code;
const CHARACTER_WIDTH = fontSize * 0.6;
const MIN_TYPED_CHARACTERS = 6;
/** Brings a 28-point slot up to a 44-point target. */
const HIT_SLOP = 8;

interface BlankSlotProps {
  blankIndex: number;
  value: string;
  isTyped: boolean;
  isIncorrect: boolean;
  disabled: boolean;
  onChange: (value: string) => void;
}

export function BlankSlot({
  blankIndex,
  value,
  isTyped,
  isIncorrect,
  disabled,
  onChange,
}: BlankSlotProps) {
  const { colors } = useTheme();
  const filledState = value === '' ? 'empty' : 'filled';
  const { classes, color } = SLOT_STATES[isIncorrect ? 'incorrect' : filledState];
  const className = `mx-0.5 my-0.5 min-h-7 min-w-11 rounded-sm border px-1.5 py-0 ${classes}`;
  const label = `Blank ${blankIndex + 1}${isIncorrect ? ', incorrect' : ''}`;
  if (isTyped) {
    const width =
      (Math.max(value.length, MIN_TYPED_CHARACTERS) + 3) *
      CHARACTER_WIDTH *
      PixelRatio.getFontScale();
    return (
      <Input
        {...VERBATIM_INPUT_PROPS}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        readOnly={disabled}
        hitSlop={HIT_SLOP}
        keyboardType="ascii-capable"
        returnKeyType="done"
        className={className}
        style={{ width, fontSize, fontFamily: fontFamilies.mono, color: colors[color] }}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value || 'empty'}`}
      accessibilityHint="Clears the blank"
      disabled={disabled}
      hitSlop={HIT_SLOP}
      onPress={() => onChange('')}
      className={`${className} items-center justify-center active:opacity-60`}
    >
      <Text variant="code" color={color}>
        {value}
      </Text>
    </Pressable>
  );
}
