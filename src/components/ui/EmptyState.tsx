import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Mark } from './Mark';
import { Text } from './Text';

export function EmptyState({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <View className="items-center gap-1 px-4 py-6">
      <Mark size={64} />
      <Text variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="label" color="muted" className="max-w-dialog text-center">
        {message}
      </Text>
      {children ? <View className="mt-3">{children}</View> : null}
    </View>
  );
}
