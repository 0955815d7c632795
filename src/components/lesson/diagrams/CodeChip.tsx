import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { tones, type Tone } from '../../ui/tones';

export function CodeChip({ text, tone = 'neutral' }: { text: string; tone?: Tone }) {
  return (
    <View className={`shrink rounded-sm px-2 py-1 ${tones[tone].background}`}>
      <Text variant="codeSmall" color={tone === 'neutral' ? 'strong' : tones[tone].color}>
        {text}
      </Text>
    </View>
  );
}
