import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { tones, type Tone } from './tones';

export function IconCircle({
  icon,
  tone = 'accent',
  size = 36,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  const { color, background } = tones[tone];
  return (
    <View
      className={`items-center justify-center rounded-full ${background}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={size / 2} color={color} weight="bold" />
    </View>
  );
}
