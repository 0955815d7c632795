import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { tones, type Tone } from './tones';

export function Badge({
  text,
  tone = 'accent',
  icon,
}: {
  text: string;
  tone?: Tone;
  icon?: IconName;
}) {
  const { color, background } = tones[tone];
  return (
    <View className={`flex-row items-center gap-1 rounded-md px-2.5 py-1 ${background}`}>
      {icon && <Icon name={icon} size={14} color={color} weight="fill" />}
      <Text
        variant="caption"
        font="bold"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}
