import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { SHEET_SPRING } from '../../animations/presets';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const SLIDE_DISTANCE = 400;
const DRAG_THRESHOLD = 8;
const DISMISS_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Actions pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = useKeyboardInset() > 0 ? 0 : bottom;
  const offset = useSharedValue(SLIDE_DISTANCE);
  useEffect(() => offset.set(withSpring(0, SHEET_SPRING)), [offset]);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_THRESHOLD,
    onUpdate: ({ translationY }) => {
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: () => {
      if (offset.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withSpring(0, SHEET_SPRING));
    },
  });
  return (
    <Overlay label={title} onClose={onClose} className="justify-end overflow-hidden">
      <Animated.View style={[styles.container, slideStyle]}>
        <View
          className="shrink rounded-t-sheet border border-b-0 border-divider bg-panel"
          style={{ paddingBottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-10 self-center rounded-full bg-control" />
              <View className="flex-row items-center pl-4 pr-1.5">
                <Text role="heading" variant="title" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <FormScrollView contentClassName="gap-3 px-4 pb-4 pt-1">{children}</FormScrollView>
          {footer ? <View className="gap-2.5 px-4 pb-4">{footer}</View> : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ container: { width: '100%', maxWidth: 632, flexShrink: 1 } });
