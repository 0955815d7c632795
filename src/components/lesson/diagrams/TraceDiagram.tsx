import { View } from 'react-native';
import type { DiagramOfType } from '../../../../core/course/diagrams';
import { Icon } from '../../ui/Icon';
import { CodeChip } from './CodeChip';
import { NumberMarker } from './NumberMarker';

export function TraceDiagram({ diagram: { rounds } }: { diagram: DiagramOfType<'trace'> }) {
  return (
    <View>
      {rounds.map(({ state, result }, index) => {
        const isLast = index === rounds.length - 1;
        return (
          <View key={index} className="flex-row gap-2.5">
            <View className="items-center">
              <NumberMarker number={index + 1} />
              {!isLast && <View className="w-0.5 flex-1 bg-control" />}
            </View>
            <View
              className={`flex-1 flex-row flex-wrap items-center gap-1.5 ${isLast ? '' : 'pb-4'}`}
            >
              {state.map((text, stateIndex) => (
                <CodeChip key={stateIndex} text={text} />
              ))}
              <View className="shrink flex-row items-center gap-1.5">
                <Icon name="arrowRight" size={14} />
                <CodeChip text={result} tone="accent" />
              </View>
            </View>
          </View>
        );
      })}
    </View>
  );
}
