import { useEffect, useRef } from 'react';
import type { Item } from '../../core/course/types';
import type { Attempt } from '../../core/progress/itemProgress';
import { getItemAfter } from '../../core/progress/nextItem';
import { showToast } from '../components/ui/Toast';
import { ITEM_ROUTES, useAppNavigation, type Milestone } from '../navigation/routes';
import { course } from '../services/course';
import { useDevice } from '../services/device';
import { getLearnerProgress } from '../state/learnerStore';
import { markItemOpened, recordAttempt } from '../state/progressActions';

/** Returns a function that replaces the current screen with the item after `item`, or its unit. */
export function useOpenNextItem(): (item: Item) => void {
  const navigation = useAppNavigation();
  return item => {
    const nextItem = getItemAfter(course, getLearnerProgress(), item);
    if (nextItem?.kind === 'lesson') showToast(`On to lesson ${nextItem.lessonNumber}`);
    if (nextItem) navigation.replace(ITEM_ROUTES[nextItem.kind], { itemId: nextItem.id });
    else navigation.popTo('Unit', { unitId: item.unitId });
  };
}

/** Marks `item` as opened, records its attempts and moves on, by way of any celebration. */
export function useItemFlow(item: Item) {
  const navigation = useAppNavigation();
  const openNextItem = useOpenNextItem();
  const { haptics } = useDevice();
  const milestones = useRef<Milestone[]>([]);
  useEffect(() => markItemOpened(item.id), [item.id]);

  /** Returns the XP that `attempt` earned. */
  function submitAttempt(attempt: Attempt): number {
    const { xpEarned, newLevel, completedUnitId } = recordAttempt(item.id, attempt);
    haptics.play(attempt.passed ? 'success' : 'error');
    if (item.kind === 'challenge' && xpEarned > 0) milestones.current.push({ type: 'challenge' });
    if (newLevel) milestones.current.push({ type: 'level', level: newLevel });
    if (completedUnitId) milestones.current.push({ type: 'unit' });
    return xpEarned;
  }

  function openNextScreen(): void {
    // The second tap of a double tap arrives after this screen has been replaced.
    if (!navigation.isFocused()) return;
    const [first, ...rest] = milestones.current;
    if (first) navigation.replace('Celebration', { itemId: item.id, milestones: [first, ...rest] });
    else openNextItem(item);
  }

  return { submitAttempt, openNextScreen };
}
