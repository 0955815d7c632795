import type { Course } from '../course/courseIndex';
import type { Item } from '../course/types';
import type { ProgressByItemId } from './itemProgress';

export interface Activity {
  item: Item;
  completedAt: string;
}

/** The `limit` most recently completed items, newest first. */
export function getRecentActivity(
  course: Course,
  progress: ProgressByItemId,
  limit: number,
): Activity[] {
  return course.items
    .flatMap(item => {
      const completedAt = progress[item.id]?.completedAt;
      return completedAt ? [{ item, completedAt }] : [];
    })
    .sort((a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt))
    .reverse()
    .slice(0, limit);
}
