import { useState } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../core/course/types';
import { formatCount } from '../../../core/format';
import { QUIZ_LENGTH } from '../../../core/grading/quiz';
import { QUIZ_PASS_SCORE } from '../../../core/progress/itemProgress';
import type { ItemLock } from '../../../core/progress/locks';
import type { Progress } from '../../../core/records';
import { getItemIcon } from '../../components/course/courseIcons';
import { Card } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useAppNavigation } from '../../navigation/routes';
import { course } from '../../services/course';
import { useItemLock, useItemProgress } from '../../state/progressHooks';
import { DoneMark } from './DoneMark';

function describeAssessment(item: Item, progress: Progress | undefined): string {
  if (item.kind === 'challenge')
    return `One program, ${formatCount(course.getTestCases(item.id).length, 'test')}`;
  if (progress?.attempts) return `Best score ${progress.bestScore}%`;
  return `${QUIZ_LENGTH} questions, ${QUIZ_PASS_SCORE}% to pass`;
}

function LockDialog({ item, lock, onClose }: { item: Item; lock: ItemLock; onClose: () => void }) {
  const navigation = useAppNavigation();
  const openItem = useOpenItem();
  const [nextLessonId] = lock.remainingLessonIds;
  const blockingUnit = lock.blockingUnitId === null ? null : course.getUnit(lock.blockingUnitId);

  function openRequirement() {
    onClose();
    if (blockingUnit) navigation.push('Unit', { unitId: blockingUnit.id });
    else if (nextLessonId) openItem(nextLessonId);
  }

  return (
    <Dialog
      title={`This ${item.kind} is locked`}
      message={`${lock.reason}. Every lesson and exercise is open already, in any order.`}
      actions={[
        {
          label: blockingUnit ? `Go to unit ${blockingUnit.order}` : 'Read the next lesson',
          onPress: openRequirement,
        },
      ]}
      cancelLabel="Not now"
      onClose={onClose}
    />
  );
}

/** A unit's quiz or challenge. */
export function AssessmentCard({ item }: { item: Item }) {
  const openItem = useOpenItem();
  const lock = useItemLock(item);
  const progress = useItemProgress(item.id);
  const [isLockDialogOpen, setIsLockDialogOpen] = useState(false);
  const isDone = progress?.status === 'done';
  const title = item.kind === 'quiz' ? 'Quiz' : `Challenge: ${item.title}`;
  const detail = lock?.reason ?? describeAssessment(item, progress);
  return (
    <View>
      <Card
        label={`${title}, ${detail}, ${item.xp} XP${isDone ? ', done' : ''}`}
        onPress={() => (lock ? setIsLockDialogOpen(true) : openItem(item.id))}
        className="flex-row items-center gap-2.5 px-3.5 py-3"
      >
        <Icon name={getItemIcon(item)} size={24} color={lock ? 'muted' : 'accent'} />
        <View className="flex-1">
          <Text font="semibold">{title}</Text>
          <View className="flex-row items-center gap-1">
            {lock && <Icon name="lockSimple" size={12} weight="fill" />}
            <Text variant="caption" color="muted" className="shrink">
              {detail}
            </Text>
          </View>
        </View>
        <Text variant="caption" color="muted">
          {item.xp} XP
        </Text>
        {!lock && <DoneMark isDone={isDone} size={20} />}
      </Card>
      {isLockDialogOpen && lock && (
        <LockDialog item={item} lock={lock} onClose={() => setIsLockDialogOpen(false)} />
      )}
    </View>
  );
}
