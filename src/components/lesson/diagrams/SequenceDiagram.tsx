import { View } from 'react-native';
import type { DiagramOfType } from '../../../../core/course/diagrams';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { tones } from '../../ui/tones';

const SIDES = {
  left: { tone: 'info', line: 'bg-info', direction: 'flex-row', arrowhead: 'caretRight' },
  right: {
    tone: 'accent',
    line: 'bg-accent',
    direction: 'flex-row-reverse',
    arrowhead: 'caretLeft',
  },
} as const;

export function SequenceDiagram({ diagram }: { diagram: DiagramOfType<'sequence'> }) {
  return (
    <View>
      <View className="flex-row justify-between gap-4">
        {(['left', 'right'] as const).map(side => (
          <View
            key={side}
            className={`shrink rounded-md px-3 py-1.5 ${tones[SIDES[side].tone].background}`}
          >
            <Text variant="caption" font="bold" color={SIDES[side].tone}>
              {diagram[side]}
            </Text>
          </View>
        ))}
      </View>
      <View className="mx-4 gap-3 border-x-2 border-control py-3">
        {diagram.messages.map(({ from, code, note }, index) => {
          const { tone, line, direction, arrowhead } = SIDES[from];
          return (
            <View
              key={index}
              accessible
              role="group"
              aria-label={`${diagram[from]} sends ${code}. ${note ?? ''}`}
            >
              <Text variant="codeSmall" color={tone} className="px-2 text-center">
                {code}
              </Text>
              <View className={`items-center px-1 ${direction}`}>
                <View className={`h-0.5 flex-1 ${line}`} />
                <View className="-mx-1.5">
                  <Icon name={arrowhead} size={16} color={tone} weight="fill" />
                </View>
              </View>
              {note ? (
                <Text variant="caption" color="muted" className="px-2 text-center">
                  {note}
                </Text>
              ) : null}
            </View>
          );
        })}
      </View>
    </View>
  );
}
