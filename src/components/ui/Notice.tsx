import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { tones } from './tones';

const noticeIcons = {
  accent: 'checkCircle',
  info: 'info',
  warning: 'warning',
  error: 'warningCircle',
} as const;

interface NoticeProps {
  tone: keyof typeof noticeIcons;
  title?: string;
  message: string;
  /** Actions under the message. */
  children?: ReactNode;
}

/** A status or error in the flow of a screen, announced when it appears. */
export function Notice({ tone, title, message, children }: NoticeProps) {
  const { color, background } = tones[tone];
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View role="alert" className={`flex-row gap-2.5 rounded-lg p-3 ${background}`}>
      <Icon name={noticeIcons[tone]} color={color} weight="fill" />
      <View className="flex-1">
        {title ? (
          <Text variant="label" font="bold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" color="body">
          {message}
        </Text>
        {children ? <View className="mt-2 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
