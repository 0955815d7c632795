import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useKeyboardInset } from '../../hooks/useKeyboardInset';

interface CertificateLayoutProps {
  badge?: ReactNode;
  preview: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function CertificateLayout({
  badge,
  preview,
  title,
  message,
  footer,
  children,
}: CertificateLayoutProps) {
  // On a small phone the keyboard leaves room for the name field only.
  const isKeyboardOpen = useKeyboardInset() > 0;
  return (
    <Screen footer={footer}>
      <ScreenHeader leading="back" title="Certificate">
        {badge}
      </ScreenHeader>
      <ScreenScroll className="gap-4">
        {!isKeyboardOpen && (
          <View className="gap-1">
            {preview}
            <Text role="heading" variant="display" className="mt-4">
              {title}
            </Text>
            <Text color="body">{message}</Text>
          </View>
        )}
        {children}
      </ScreenScroll>
    </Screen>
  );
}
