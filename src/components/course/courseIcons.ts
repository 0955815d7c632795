import type { ExerciseFormat, Item } from '../../../core/course/types';
import type { IconName } from '../ui/icons';

const UNIT_ICONS: Record<string, IconName> = {
  fundamentals: 'terminal',
  'control-flow': 'gitBranch',
  'functions-and-arrays': 'bracketsSquare',
  web: 'globe',
  databases: 'database',
  integrations: 'plugs',
  advanced: 'cube',
};

const ITEM_ICONS: Record<ExerciseFormat | 'lesson' | 'quiz' | 'challenge', IconName> = {
  lesson: 'bookOpen',
  choice: 'listChecks',
  blank: 'textbox',
  fix: 'bug',
  write: 'code',
  quiz: 'exam',
  challenge: 'flagCheckered',
};

export function getUnitIcon(unitId: string): IconName {
  return UNIT_ICONS[unitId] ?? 'bookOpen';
}

export function getItemIcon(item: Item): IconName {
  return ITEM_ICONS[item.kind === 'exercise' ? item.format : item.kind];
}
