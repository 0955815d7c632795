import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/icons';
import { MAX_COMPACT_FONT_SCALE, Text } from '../ui/Text';
import { tones, type Tone } from '../ui/tones';

interface StatusStripProps {
  tone: Tone;
  icon: IconName;
  message: string;
  /** Shown at the trailing edge. */
  children?: ReactNode;
}

/** A message across the browser window. */
export function StatusStrip({ tone, icon, message, children }: StatusStripProps) {
  const { color, background } = tones[tone];
  return (
    <View className={`flex-row items-center pl-3 ${background}`}>
      <Icon name={icon} size={16} color={color} weight="fill" />
      <Text
        variant="caption"
        color="body"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1 px-2 py-1.5"
      >
        {message}
      </Text>
      {children}
    </View>
  );
}
