import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../core/format';
import { getUnitContinueItem } from '../../../core/progress/nextItem';
import { AdBanner } from '../../components/ads/AdBanner';
import { UNIT_STATUS_LABELS } from '../../components/course/unitStatus';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen, ScreenScroll } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import type { ScreenProps } from '../../navigation/routes';
import { course } from '../../services/course';
import { useLearnerProgress, useUnitSummary } from '../../state/progressHooks';
import { AssessmentCard } from './AssessmentCard';
import { LessonGroup } from './LessonGroup';

export function UnitScreen({ route }: ScreenProps<'Unit'>) {
  const openItem = useOpenItem();
  const learner = useLearnerProgress();
  const { unit, status, percentage, doneCount, itemCount, earnedXp, totalXp } = useUnitSummary(
    route.params.unitId,
  );
  const [expandedOverrides, setExpandedOverrides] = useState<Record<string, boolean>>({});
  const nextItem = getUnitContinueItem(course, learner, unit.id);
  const currentLessonId = nextItem?.kind === 'exercise' ? nextItem.lessonId : nextItem?.id;
  const isLocked = status === 'locked';

  return (
    <Screen
      footer={
        nextItem && (
          <Button
            label={doneCount > 0 ? 'Continue' : 'Start'}
            onPress={() => openItem(nextItem.id)}
          />
        )
      }
    >
      <ScreenHeader leading="back" title={`Unit ${unit.order}`}>
        <Badge text={UNIT_STATUS_LABELS[status]} tone={isLocked ? 'neutral' : 'accent'} />
      </ScreenHeader>
      <ScreenScroll className="gap-2.5">
        <View className="gap-1">
          <Text role="heading" variant="display">
            {unit.title}
          </Text>
          <Text variant="label" color="body">
            {unit.summary}
            {isLocked &&
              ` The lessons and exercises are open now; the quiz and challenge wait for unit ${unit.order - 1}.`}
          </Text>
        </View>
        <ProgressBar percent={percentage} label="Unit progress" />
        <View className="flex-row justify-between">
          <Text variant="caption" color="muted">
            {doneCount} of {itemCount} done
          </Text>
          <Text variant="caption" color="muted">
            {formatNumber(earnedXp)} of {formatNumber(totalXp)} XP
          </Text>
        </View>
        {course.getUnitItems(unit.id).map(item => {
          if (item.kind === 'exercise') return null;
          if (item.kind !== 'lesson') return <AssessmentCard key={item.id} item={item} />;
          const isCurrent = item.id === currentLessonId;
          const isExpanded = expandedOverrides[item.id] ?? isCurrent;
          return (
            <LessonGroup
              key={item.id}
              lesson={item}
              progress={learner.progress}
              isCurrent={isCurrent}
              isExpanded={isExpanded}
              onToggle={() =>
                setExpandedOverrides({ ...expandedOverrides, [item.id]: !isExpanded })
              }
            />
          );
        })}
      </ScreenScroll>
      <AdBanner placement="unit" />
    </Screen>
  );
}
