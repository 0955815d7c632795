import { View } from 'react-native';
import { STARTER_IDS, STARTERS, type StarterId } from '../../../core/editor/starters';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import type { IconName } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import type { Tone } from '../../components/ui/tones';

const STARTER_ICONS: Record<StarterId, { icon: IconName; tone: Tone }> = {
  script: { icon: 'terminal', tone: 'accent' },
  form: { icon: 'textbox', tone: 'info' },
  database: { icon: 'database', tone: 'warning' },
  api: { icon: 'plugs', tone: 'violet' },
};

export function StarterGrid({ onOpen }: { onOpen: (starterId: StarterId) => void }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {STARTER_IDS.map(starterId => {
        const { title, summary } = STARTERS[starterId];
        return (
          <Card
            key={starterId}
            label={`${title} starter`}
            onPress={() => onOpen(starterId)}
            className="grow basis-2/5 gap-1.5 p-3"
          >
            <View className="flex-row items-center gap-2">
              <IconCircle {...STARTER_ICONS[starterId]} size={32} />
              <Text font="semibold" className="shrink">
                {title}
              </Text>
            </View>
            <Text variant="caption" color="muted">
              {summary}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}
