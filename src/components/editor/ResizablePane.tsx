import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture, useTapGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The handle and the row of tabs. */
export const COLLAPSED_PANE_HEIGHT = 61;

const ACCESSIBILITY_STEP = 80;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DRAG_THRESHOLD = 6;

interface ResizablePaneProps {
  height: number;
  maxHeight: number;
  /** Takes no space but stays mounted, so that its tabs keep their state. */
  isHidden: boolean;
  onResize: (height: number) => void;
  /** A tap on the handle. */
  onToggle: () => void;
  /** Drags the pane, together with the handle above it. */
  header: ReactNode;
  children: ReactNode;
}

export function ResizablePane({
  height,
  maxHeight,
  isHidden,
  onResize,
  onToggle,
  header,
  children,
}: ResizablePaneProps) {
  const restingHeight = isHidden ? 0 : clamp(height, COLLAPSED_PANE_HEIGHT, maxHeight);
  const currentHeight = useSharedValue(restingHeight);
  useEffect(() => currentHeight.set(restingHeight), [currentHeight, restingHeight]);
  const heightStyle = useAnimatedStyle(() => ({ height: currentHeight.get() }));

  const dragGesture = usePanGesture({
    activeOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ translationY }) => {
      currentHeight.set(clamp(restingHeight - translationY, COLLAPSED_PANE_HEIGHT, maxHeight));
    },
    onDeactivate: () => {
      scheduleOnRN(onResize, currentHeight.get());
    },
  });
  const tapGesture = useTapGesture({
    maxDistance: DRAG_THRESHOLD,
    onActivate: () => {
      scheduleOnRN(onToggle);
    },
  });

  function stepHeight({ nativeEvent }: AccessibilityActionEvent) {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    onResize(restingHeight + step);
  }

  return (
    <Animated.View aria-hidden={isHidden} style={[styles.pane, heightStyle]}>
      <View className="flex-1 border-t border-divider bg-panel">
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <GestureDetector gesture={tapGesture}>
              <View
                accessible
                accessibilityRole="adjustable"
                aria-label="Output pane height"
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={Math.round((restingHeight / maxHeight) * 100)}
                accessibilityActions={ACCESSIBILITY_ACTIONS}
                onAccessibilityAction={stepHeight}
                className="h-4 items-center pt-2"
              >
                <View className="h-1 w-10 rounded-full bg-control" />
              </View>
            </GestureDetector>
            {header}
          </View>
        </GestureDetector>
        <View className="flex-1 overflow-hidden">{children}</View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ pane: { overflow: 'hidden' } });
