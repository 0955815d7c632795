import type { Item } from '../../../core/course/types';
import { formatNumber } from '../../../core/format';
import type { LevelProgress } from '../../../core/progress/xp';
import type { Statistic } from '../../components/effects/ResultView';
import type { IconName } from '../../components/ui/icons';
import type { Milestone } from '../../navigation/routes';
import { course } from '../../services/course';

interface MilestoneDescription {
  icon: IconName;
  title: string;
  message: string;
  statistics: [Statistic, Statistic];
}

/** `item` is the item whose completion reached `milestone`. */
export function describeMilestone(
  milestone: Milestone,
  item: Item,
  { xp, xpToNextLevel }: LevelProgress,
): MilestoneDescription {
  const totalXp = { label: 'Total XP', value: xp };
  switch (milestone.type) {
    case 'challenge':
      return {
        icon: 'flagCheckered',
        title: 'Challenge solved',
        message: `You built “${item.title}”, and every test passes.`,
        statistics: [
          { label: 'XP earned', prefix: '+', value: item.xp },
          { label: 'Tests passed', value: course.getTestCases(item.id).length },
        ],
      };
    case 'level':
      return {
        icon: 'star',
        title: `You reached level ${milestone.level}`,
        message: `Another ${formatNumber(xpToNextLevel)} XP takes you to level ${milestone.level + 1}.`,
        statistics: [totalXp, { label: 'Level', value: milestone.level }],
      };
    case 'unit': {
      const unit = course.getUnit(item.unitId);
      const nextUnit = course.units.find(candidate => candidate.order === unit.order + 1);
      return {
        icon: nextUnit ? 'trophy' : 'certificate',
        title: `Unit ${unit.order} done`,
        message: nextUnit
          ? `You finished ${unit.title}. ${nextUnit.title} is now open.`
          : `You finished ${unit.title}, the last unit of the course.`,
        statistics: [totalXp, { label: 'Steps done', value: unit.itemIds.length }],
      };
    }
  }
}
