import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { tones, type Tone } from '../../ui/tones';

export function NumberMarker({ number, tone = 'info' }: { number: number; tone?: Tone }) {
  return (
    <View
      className={`min-h-6 min-w-6 items-center justify-center rounded-full ${tones[tone].background}`}
    >
      <Text variant="tiny" font="bold" color={tones[tone].color}>
        {number}
      </Text>
    </View>
  );
}
