import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COUNT_UP_MS } from './presets';

/** A whole number that counts from 0 up to `target`. */
export function useCountUp(target: number): number {
  const [count, setCount] = useState(0);
  const animatedCount = useSharedValue(0);
  useEffect(
    () => animatedCount.set(withTiming(target, { duration: COUNT_UP_MS })),
    [animatedCount, target],
  );
  useAnimatedReaction(
    () => Math.round(animatedCount.get()),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setCount, current);
    },
  );
  return count;
}
