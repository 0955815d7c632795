import { Pressable, View } from 'react-native';
import type { Item, LessonItem } from '../../../core/course/types';
import { isItemDone, type ProgressByItemId } from '../../../core/progress/itemProgress';
import { getItemIcon } from '../../components/course/courseIcons';
import { getLessonItems } from '../../components/course/lessonItems';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import { DoneMark } from './DoneMark';

function ItemRow({ item, isDone }: { item: Item; isDone: boolean }) {
  const openItem = useOpenItem();
  const title = item.kind === 'lesson' ? 'Read the lesson' : item.title;
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${item.xp} XP${isDone ? ', done' : ''}`}
      onPress={() => openItem(item.id)}
      className="px-3.5 active:bg-raised"
    >
      <View className="min-h-12 flex-row items-center gap-2.5 border-t border-divider py-2">
        <Icon name={getItemIcon(item)} />
        <Text variant="label" className="flex-1">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {item.xp} XP
        </Text>
        <DoneMark isDone={isDone} size={20} />
      </View>
    </Pressable>
  );
}

interface LessonGroupProps {
  lesson: LessonItem;
  progress: ProgressByItemId;
  isCurrent: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function LessonGroup({
  lesson,
  progress,
  isCurrent,
  isExpanded,
  onToggle,
}: LessonGroupProps) {
  const items = getLessonItems(lesson);
  const doneCount = items.filter(item => isItemDone(progress, item.id)).length;
  const title = `${lesson.lessonNumber}. ${lesson.title}`;
  return (
    <Card border={isCurrent ? 'accent' : 'divider'}>
      <Pressable
        role="button"
        aria-label={`${title}, ${doneCount} of ${items.length} done`}
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="min-h-[52px] flex-row items-center gap-2.5 px-3.5 py-2 active:bg-raised"
      >
        {isCurrent ? (
          <Icon name="playCircle" size={24} color="accent" weight="fill" />
        ) : (
          <DoneMark isDone={doneCount === items.length} size={24} />
        )}
        <Text font="semibold" className="flex-1">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {doneCount}/{items.length}
        </Text>
        <Icon name={isExpanded ? 'caretUp' : 'caretDown'} size={18} />
      </Pressable>
      {isExpanded &&
        items.map(item => (
          <ItemRow key={item.id} item={item} isDone={isItemDone(progress, item.id)} />
        ))}
    </Card>
  );
}
