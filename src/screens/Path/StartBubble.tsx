import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '../../components/ui/Text';

const OSCILLATION_DISTANCE = 4;
const OSCILLATION_MS = 800;

export function StartBubble({ text }: { text: string }) {
  const isFocused = useIsFocused();
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(
      isFocused
        ? withRepeat(withTiming(-OSCILLATION_DISTANCE, { duration: OSCILLATION_MS }), -1, true)
        : 0,
    );
  }, [isFocused, offset]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View style={[styles.bubble, offsetStyle]}>
      <View className="rounded-sm border border-accent bg-card px-2 py-0.5">
        <Text variant="tiny" font="bold" color="accent" maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      </View>
      <View className="-mt-1 h-2 w-2 rotate-45 border-b border-r border-accent bg-card" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bubble: { position: 'absolute', top: -16, left: 0, right: 0, alignItems: 'center' },
});
