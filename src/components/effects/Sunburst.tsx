import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { TROPHY_SPRING } from '../../animations/presets';
import { useTheme } from '../../theme/theme';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/icons';

const RADIUS = 140;
const RAY_COUNT = 14;
const ROTATION_MS = 40_000;

function getRimPoint(turns: number): string {
  const angle = turns * 2 * Math.PI;
  return `${RADIUS + RADIUS * Math.cos(angle)} ${RADIUS + RADIUS * Math.sin(angle)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M${RADIUS} ${RADIUS}L${getRimPoint(index / RAY_COUNT)}L${getRimPoint((index + 0.36) / RAY_COUNT)}Z`,
).join('');

/** A gold icon that springs in over slowly turning rays. */
export function Sunburst({ icon, size }: { icon: IconName; size: number }) {
  const { colors } = useTheme();
  const degrees = useSharedValue(0);
  const scale = useSharedValue(0.3);
  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: ROTATION_MS, easing: Easing.linear }), -1));
    scale.set(withSpring(1, TROPHY_SPRING));
  }, [degrees, scale]);
  const raysStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <View
      aria-hidden
      className="items-center justify-center self-center overflow-hidden"
      style={{ width: size, height: size }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, raysStyle]}>
        <Svg width={size} height={size} viewBox={`0 0 ${RADIUS * 2} ${RADIUS * 2}`}>
          <Defs>
            <RadialGradient
              id="rays"
              cx={RADIUS}
              cy={RADIUS}
              r={RADIUS}
              gradientUnits="userSpaceOnUse"
            >
              <Stop offset={0.3} stopColor={colors.gold} stopOpacity={0} />
              <Stop offset={0.5} stopColor={colors.gold} stopOpacity={0.4} />
              <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS_PATH} fill="url(#rays)" />
        </Svg>
      </Animated.View>
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={size * 0.47} color="gold" weight="fill" />
      </Animated.View>
    </View>
  );
}
