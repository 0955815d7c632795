import { useDeferredValue, useRef } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { formatCount } from '../../../core/format';
import { FadeIn } from '../../animations/FadeIn';
import { getUnitIcon } from '../../components/course/courseIcons';
import { ItemHeader } from '../../components/course/ItemHeader';
import { TopGlow } from '../../components/effects/TopGlow';
import { LessonBlockView } from '../../components/lesson/LessonBlockView';
import { Button } from '../../components/ui/Button';
import type { FormScrollHandle } from '../../components/ui/FormScrollView';
import { IconCircle } from '../../components/ui/IconCircle';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';
import { useItemFlow } from '../../hooks/useItemFlow';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { useItemProgress } from '../../state/progressHooks';

/** Enough to fill the first screenful; the other blocks render after it has been painted. */
const INITIAL_BLOCK_COUNT = 3;

export function LessonScreen({ route }: ScreenProps<'Lesson'>) {
  const { itemId, blockIndex: targetBlockIndex = 0 } = route.params;
  const lesson = course.getItem(itemId, 'lesson');
  const lessonCount = course
    .getUnitItems(lesson.unitId)
    .filter(item => item.kind === 'lesson').length;
  const { submitAttempt, openNextScreen } = useItemFlow(lesson);
  const isDone = useItemProgress(itemId)?.status === 'done';
  const scrollView = useRef<FormScrollHandle>(null);
  const hasScrolledToTarget = useRef(targetBlockIndex === 0);
  const blockCount = useDeferredValue(lesson.blocks.length, targetBlockIndex + INITIAL_BLOCK_COUNT);

  function scrollToTarget({ nativeEvent }: LayoutChangeEvent) {
    if (hasScrolledToTarget.current) return;
    hasScrolledToTarget.current = true;
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  function completeLesson() {
    const xpEarned = submitAttempt({ passed: true });
    if (xpEarned > 0) showToast(`Lesson done, +${xpEarned} XP`);
    openNextScreen();
  }

  return (
    <Screen
      footer={<Button label={isDone ? 'Continue' : 'Mark complete'} onPress={completeLesson} />}
    >
      <TopGlow color="infoTint" />
      <ItemHeader item={lesson} title={`Lesson ${lesson.lessonNumber} of ${lessonCount}`} />
      <ScreenScroll ref={scrollView} className="gap-4">
        <View className="flex-row items-center gap-3">
          <View className="rounded-full border-2 border-card">
            <IconCircle icon={getUnitIcon(lesson.unitId)} tone="info" size={52} />
          </View>
          <View className="flex-1">
            <Text role="heading" variant="display">
              {lesson.title}
            </Text>
            <Text variant="caption" color="muted">
              {lesson.readingMinutes} min · {formatCount(lesson.exampleCount, 'example')}
            </Text>
          </View>
        </View>
        {lesson.blocks.slice(0, blockCount).map((block, index) => (
          <View key={index} onLayout={index === targetBlockIndex ? scrollToTarget : undefined}>
            {index < INITIAL_BLOCK_COUNT ? (
              <FadeIn index={index}>
                <LessonBlockView block={block} />
              </FadeIn>
            ) : (
              <LessonBlockView block={block} />
            )}
          </View>
        ))}
      </ScreenScroll>
    </Screen>
  );
}
