import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { ThemeRoot } from '../../theme/theme';

interface OverlayProps {
  label: string;
  onClose: () => void;
  /** Positions the content over the scrim. */
  className: string;
  children: ReactNode;
}

/** The scrim behind a sheet or dialog. A tap on it, or Android's Back, closes it. */
export function Overlay({ label, onClose, className, children }: OverlayProps) {
  const { top } = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <ThemeRoot>
          <View
            className={`flex-1 items-center bg-scrim ${className}`}
            style={{ paddingTop: top + 16, paddingBottom: keyboardInset }}
            onAccessibilityEscape={onClose}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onClose}
              className="absolute inset-0"
            />
            {children}
          </View>
        </ThemeRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
