import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { BOUNCE_SCALE, ENTER, PRESS_SPRING, SHAKE } from './presets';

export type Verdict = 'correct' | 'incorrect';

const SHAKE_OFFSETS = [-1, 1, -0.5, 0];

/** Bounces when `verdict` becomes correct and shakes when it becomes incorrect. */
export function VerdictMotion({
  verdict,
  children,
}: {
  verdict: Verdict | null;
  children: ReactNode;
}) {
  const scale = useSharedValue(1);
  const offset = useSharedValue(0);
  useEffect(() => {
    if (verdict === 'correct') {
      scale.set(
        withSequence(
          withTiming(BOUNCE_SCALE, { duration: ENTER.durationMs }),
          withSpring(1, PRESS_SPRING),
        ),
      );
    } else if (verdict === 'incorrect') {
      const duration = SHAKE.durationMs / SHAKE_OFFSETS.length;
      offset.set(
        withSequence(
          ...SHAKE_OFFSETS.map(factor => withTiming(factor * SHAKE.distance, { duration })),
        ),
      );
    }
  }, [verdict, scale, offset]);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }, { scale: scale.get() }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
