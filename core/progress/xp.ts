import type { Course } from '../course/courseIndex';
import type { ProgressByItemId } from './itemProgress';

const LEVEL_XP_FACTOR = 50;

export interface LevelProgress {
  xp: number;
  level: number;
  xpIntoLevel: number;
  xpToNextLevel: number;
  /** The completed share of this level, from 0 up to but excluding 1. */
  fraction: number;
}

export function getTotalXp(course: Course, progress: ProgressByItemId): number {
  return course.items.reduce(
    (total, item) => (progress[item.id]?.xpAwarded ? total + item.xp : total),
    0,
  );
}

export function getLevel(xp: number): number {
  return Math.floor(Math.sqrt(xp / LEVEL_XP_FACTOR)) + 1;
}

function getMinimumXp(level: number): number {
  return LEVEL_XP_FACTOR * (level - 1) ** 2;
}

export function getLevelProgress(xp: number): LevelProgress {
  const level = getLevel(xp);
  const xpIntoLevel = xp - getMinimumXp(level);
  const xpToNextLevel = getMinimumXp(level + 1) - xp;
  const fraction = xpIntoLevel / (xpIntoLevel + xpToNextLevel);
  return { xp, level, xpIntoLevel, xpToNextLevel, fraction };
}
