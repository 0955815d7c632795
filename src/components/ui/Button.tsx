import { ActivityIndicator, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { PRESS_SCALE, PRESS_SPRING } from '../../animations/presets';
import { useTheme } from '../../theme/theme';
import { blockSecondTap } from './DoubleTapGuard';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

const buttonTones = {
  primary: {
    classes: 'border-transparent bg-primary active:bg-primary-pressed',
    color: 'onPrimary',
  },
  secondary: { classes: 'border-control active:bg-raised', color: 'strong' },
  danger: { classes: 'border-transparent bg-destructive active:opacity-80', color: 'onPrimary' },
  plain: { classes: 'border-transparent active:bg-raised', color: 'accent' },
} as const;

const disabledTone = {
  classes: 'border-transparent bg-raised active:bg-raised',
  color: 'muted',
} as const;

const buttonSizes = {
  large: { classes: 'min-h-14 rounded-xl px-4', variant: 'heading', iconSize: 20 },
  small: { classes: 'min-h-11 rounded-lg px-4', variant: 'label', iconSize: 16 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  tone?: keyof typeof buttonTones;
  size?: keyof typeof buttonSizes;
  icon?: IconName;
  disabled?: boolean;
  loading?: boolean;
  /** Layout classes only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  size = 'large',
  icon,
  disabled = false,
  loading = false,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const pressStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const { classes: toneClasses, color } = disabled ? disabledTone : buttonTones[tone];
  const { classes: sizeClasses, variant, iconSize } = buttonSizes[size];
  const iconWeight = icon === 'play' || icon === 'stop' ? 'fill' : 'bold';
  return (
    <View className={className}>
      <Animated.View style={pressStyle}>
        <Pressable
          role="button"
          aria-label={label}
          aria-busy={loading}
          disabled={disabled || loading}
          onPress={() => {
            if (size === 'large') blockSecondTap();
            onPress();
          }}
          onPressIn={() => scale.set(withSpring(PRESS_SCALE, PRESS_SPRING))}
          onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
          className={`flex-row items-center justify-center gap-2 border py-2 ${toneClasses} ${sizeClasses}`}
        >
          {loading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
          {icon && !loading && (
            <Icon name={icon} size={iconSize} color={color} weight={iconWeight} />
          )}
          <Text variant={variant} font="bold" color={color} className="shrink text-center">
            {label}
          </Text>
        </Pressable>
      </Animated.View>
    </View>
  );
}
