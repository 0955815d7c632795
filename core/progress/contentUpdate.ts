import type { Course } from '../course/courseIndex';
import type { ProgressByItemId } from './itemProgress';

/**
 * The ids of items that have progress but are gone from a newer `course`.
 * An older course drops nothing: it does not know the newer one's items.
 */
export function findRemovedItemIds(
  course: Course,
  progress: ProgressByItemId,
  storedContentVersion: number,
): string[] {
  if (course.contentVersion <= storedContentVersion) return [];
  return Object.keys(progress).filter(itemId => !course.findItem(itemId));
}
