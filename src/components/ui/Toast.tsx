import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FadeIn } from '../../animations/FadeIn';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BELOW_HEADER_OFFSET } from './ScreenHeader';
import { Text } from './Text';

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 2500;
const DURATION_WITH_ACTION_MS = 8000;

const TOP_MARGIN = 14;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** A toast with an action sits under the header. A plain one covers it and takes no touches. */
export function ToastHost() {
  const toast = useToastStore(state => state.toast);
  const { top } = useSafeAreaInsets();
  useAnnouncement(toast?.message ?? null);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;
  const { message, action } = toast;
  const position = action
    ? ({ top: top + BELOW_HEADER_OFFSET, pointerEvents: 'box-none' } as const)
    : ({ top: top + TOP_MARGIN, pointerEvents: 'none' } as const);
  return (
    <View style={[styles.container, position]}>
      <FadeIn key={message}>
        <View
          role="status"
          className="min-h-11 max-w-dialog flex-row items-center gap-2 rounded-lg border border-code-border bg-code-key px-4"
        >
          <Text variant="label" color="onPrimary" className="shrink py-2">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={() => {
                hideToast();
                action.onPress();
              }}
              className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
            >
              <Text variant="label" font="bold" color="codeAccent">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
