import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Mark } from '../../components/ui/Mark';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';

interface SignInLayoutProps {
  title: string;
  message: string;
  footer?: ReactNode;
  /** Replaces closing the screen. */
  onBack?: () => void;
  children?: ReactNode;
}

export function SignInLayout({ title, message, footer, onBack, children }: SignInLayoutProps) {
  // On a small phone the field and its error need the mark's space once the keyboard is open.
  const isKeyboardOpen = useKeyboardInset() > 0;
  return (
    <Screen footer={footer}>
      <ScreenHeader title="Sign in" leading={onBack ? 'back' : 'close'} onLeadingPress={onBack} />
      <ScreenScroll className="gap-4">
        <View className={`items-center gap-1 ${isKeyboardOpen ? '' : 'pb-2 pt-4'}`}>
          {!isKeyboardOpen && <Mark size={88} />}
          <Text role="heading" variant="display" className="text-center">
            {title}
          </Text>
          <Text color="body" className="text-center">
            {message}
          </Text>
        </View>
        {children}
      </ScreenScroll>
    </Screen>
  );
}
