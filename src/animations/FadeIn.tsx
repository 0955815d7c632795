import { useEffect, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { ENTER } from './presets';

/** Rises and fades in on mount; `index` staggers siblings. */
export function FadeIn({ index = 0, children }: { index?: number; children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(index * ENTER.staggerMs, withTiming(1, { duration: ENTER.durationMs })));
  }, [index, progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTER.distance }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
