import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import { Pressable, View } from 'react-native';
import type { Activity } from '../../../core/progress/activity';
import { getItemIcon } from '../../components/course/courseIcons';
import { IconCircle } from '../../components/ui/IconCircle';
import { ListGroup } from '../../components/ui/ListGroup';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useToday } from '../../hooks/useToday';

const KIND_LABELS = {
  lesson: 'Lesson',
  exercise: 'Exercise',
  quiz: 'Quiz',
  challenge: 'Challenge',
};

function formatDay(timestamp: string, today: Date): string {
  const ageInDays = differenceInCalendarDays(today, timestamp);
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  return format(timestamp, isSameYear(today, timestamp) ? 'd MMMM' : 'd MMM yyyy');
}

export function RecentActivity({ activities }: { activities: Activity[] }) {
  const openItem = useOpenItem();
  const today = parseISO(useToday());
  return (
    <ListGroup caption="Recent activity">
      {activities.map(({ item, completedAt }) => (
        <Pressable
          key={item.id}
          role="button"
          onPress={() => openItem(item.id)}
          className="flex-row items-center gap-3 px-3.5 py-2.5 active:bg-raised"
        >
          <IconCircle icon={getItemIcon(item)} tone={item.kind === 'lesson' ? 'info' : 'accent'} />
          <View className="flex-1">
            <Text variant="label" font="semibold" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="caption" color="muted">
              {KIND_LABELS[item.kind]} · {formatDay(completedAt, today)}
            </Text>
          </View>
          <Text variant="caption" font="bold" color="warning">
            +{item.xp} XP
          </Text>
        </Pressable>
      ))}
    </ListGroup>
  );
}
