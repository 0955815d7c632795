import { View } from 'react-native';
import type { DiagramOfType } from '../../../../core/course/diagrams';
import { useTheme } from '../../../theme/theme';
import { preserveSpaces } from '../../code/preserveSpaces';
import { Text } from '../../ui/Text';
import { tones, type Tone } from '../../ui/tones';
import { NumberMarker } from './NumberMarker';

const PART_TONES: Tone[] = ['info', 'accent', 'warning', 'violet'];

function getPartTone(labelIndex: number): Tone {
  return PART_TONES[labelIndex % PART_TONES.length] ?? 'neutral';
}

export function AnatomyDiagram({ diagram }: { diagram: DiagramOfType<'anatomy'> }) {
  const { colors } = useTheme();
  const labeledParts = diagram.parts.filter(part => part.label);
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap justify-center gap-y-2">
        {diagram.parts.map((part, index) => {
          const labelIndex = labeledParts.indexOf(part);
          const tone = getPartTone(labelIndex);
          return (
            <View key={index} className="max-w-full items-center gap-1">
              <Text font="mono" variant="label" color={part.label ? tones[tone].color : 'strong'}>
                {preserveSpaces(part.code)}
              </Text>
              {part.label ? (
                <>
                  <View
                    className="mx-px h-1.5 self-stretch rounded-b-xs border-x border-b"
                    style={{ borderColor: colors[tones[tone].color] }}
                  />
                  <Text variant="tiny" font="bold" color={tones[tone].color}>
                    {labelIndex + 1}
                  </Text>
                </>
              ) : null}
            </View>
          );
        })}
      </View>
      <View className="gap-1.5">
        {labeledParts.map((part, index) => (
          <View key={index} className="flex-row items-center gap-2">
            <NumberMarker number={index + 1} tone={getPartTone(index)} />
            <Text variant="label" color="body" className="flex-1">
              {part.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
