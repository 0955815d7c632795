import type { ReactNode } from 'react';
import type { ExerciseItem, Item, LessonItem } from '../../../core/course/types';
import { course } from '../../services/course';
import { useItemProgress } from '../../state/progressHooks';
import { Badge } from '../ui/Badge';
import { ProgressSegments } from '../ui/ProgressSegments';
import { ScreenHeader } from '../ui/ScreenHeader';
import { getLessonItems } from './lessonItems';

function LessonSteps({ item }: { item: LessonItem | ExerciseItem }) {
  const lesson = item.kind === 'lesson' ? item : course.getItem(item.lessonId, 'lesson');
  const steps = getLessonItems(lesson);
  return (
    <ProgressSegments
      count={steps.length}
      currentIndex={steps.indexOf(item)}
      tone={item.kind === 'lesson' ? 'info' : 'accent'}
    />
  );
}

/** The top of a lesson, exercise, quiz or challenge. `children` are extra controls. */
export function ItemHeader({
  item,
  title,
  children,
}: {
  item: Item;
  title: string;
  children?: ReactNode;
}) {
  const isDone = useItemProgress(item.id)?.status === 'done';
  return (
    <>
      {(item.kind === 'lesson' || item.kind === 'exercise') && <LessonSteps item={item} />}
      <ScreenHeader leading="close" title={title}>
        {children}
        {isDone ? (
          <Badge text="Done" icon="checkCircle" />
        ) : (
          <Badge text={`${item.xp} XP`} tone={item.kind === 'lesson' ? 'info' : 'accent'} />
        )}
      </ScreenHeader>
    </>
  );
}
