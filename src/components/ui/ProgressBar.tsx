import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { COUNT_UP_MS } from '../../animations/presets';
import { useTheme } from '../../theme/theme';
import type { ColorName } from '../../theme/tokens';

interface ProgressBarProps {
  percent: number;
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ percent, label, color = 'accent', height = 6 }: ProgressBarProps) {
  const { colors } = useTheme();
  const width = useSharedValue(0);
  useEffect(() => width.set(withTiming(percent, { duration: COUNT_UP_MS })), [percent, width]);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full bg-divider"
    >
      <Animated.View
        style={[{ height, borderRadius: height / 2, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}
