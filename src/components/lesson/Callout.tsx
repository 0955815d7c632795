import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CalloutKind } from '../../../core/course/lessonBlocks';
import { Icon } from '../ui/Icon';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/Text';
import { tones, type Tone } from '../ui/tones';

const CALLOUTS: Record<CalloutKind, { title: string; icon: IconName; tone: Tone }> = {
  mistake: { title: 'Common mistake', icon: 'warning', tone: 'warning' },
  legacy: { title: 'In older code', icon: 'clockCounterClockwise', tone: 'violet' },
  tip: { title: 'Tip', icon: 'lightbulb', tone: 'info' },
  recap: { title: 'Recap', icon: 'checkCircle', tone: 'accent' },
};

export function Callout({ kind, children }: { kind: CalloutKind; children: ReactNode }) {
  const { title, icon, tone } = CALLOUTS[kind];
  const { color, background } = tones[tone];
  return (
    // The negative margin offsets most of the padding, so that nested code keeps its width.
    <View className={`-mx-2 gap-3 rounded-xl p-3 ${background}`}>
      <View className="-mb-1.5 flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={color} weight="fill" />
        <Text role="heading" variant="label" font="bold" color={color}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}
