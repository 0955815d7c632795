import { View } from 'react-native';
import type { DiagramOfType } from '../../../../core/course/diagrams';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { CodeChip } from './CodeChip';

const CHIP_PADDING_IN_CHARACTERS = 3;
const ROW_WIDTH_IN_CHARACTERS = 40;

function getColumnWidth(texts: string[]): number {
  return Math.max(...texts.map(text => text.length)) + CHIP_PADDING_IN_CHARACTERS;
}

export function MapDiagram({ diagram: { title, entries } }: { diagram: DiagramOfType<'map'> }) {
  const keyWidth = getColumnWidth(entries.map(entry => entry.key));
  const valueWidth = getColumnWidth(entries.map(entry => entry.value));
  // Sharing the spare width equally centres the pairs.
  const margin = Math.max(0, ROW_WIDTH_IN_CHARACTERS - keyWidth - valueWidth) / 2;
  return (
    <View className="gap-2">
      {title ? (
        <Text variant="code" color="body" className="text-center">
          {title}
        </Text>
      ) : null}
      {entries.map(({ key, value, highlight }, index) => (
        <View key={index} className="flex-row items-center gap-2">
          <View className="flex-row justify-end" style={{ flex: keyWidth + margin }}>
            <CodeChip text={key} tone={highlight ? 'accent' : 'info'} />
          </View>
          <Icon
            name="arrowRight"
            size={16}
            color={highlight ? 'accent' : 'muted'}
            weight={highlight ? 'fill' : 'regular'}
          />
          <View className="flex-row" style={{ flex: valueWidth + margin }}>
            <CodeChip text={value} tone={highlight ? 'accent' : 'neutral'} />
          </View>
        </View>
      ))}
    </View>
  );
}
