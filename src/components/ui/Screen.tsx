import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';
import { FormScrollView, type FormScrollHandle } from './FormScrollView';

/** Centres a column at reading width on a tablet, with the 16-point gutters. */
export const CONTENT_COLUMN = 'w-full max-w-content self-center px-4';

interface ScreenProps {
  /** Main actions, pinned above the home bar or the keyboard. */
  footer?: ReactNode;
  /** Leaves out the panel behind the footer. */
  plainFooter?: boolean;
  children: ReactNode;
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen({ footer, plainFooter = false, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = Math.max(keyboardInset, hasTabBar ? 0 : insets.bottom);
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {children}
      <View
        className={footer && !plainFooter ? 'border-t border-divider bg-panel' : 'bg-page'}
        style={{ paddingBottom }}
      >
        {footer ? <View className={`${CONTENT_COLUMN} gap-2.5 py-3`}>{footer}</View> : null}
      </View>
    </View>
  );
}

interface ScreenScrollProps {
  ref?: Ref<FormScrollHandle>;
  /** Classes of the content column, such as `gap-3`. */
  className?: string;
  children: ReactNode;
}

export function ScreenScroll({ ref, className = 'gap-3', children }: ScreenScrollProps) {
  return (
    <FormScrollView
      ref={ref}
      className="flex-1"
      contentClassName={`${CONTENT_COLUMN} pb-6 pt-1 ${className}`}
    >
      {children}
    </FormScrollView>
  );
}
