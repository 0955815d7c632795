import { MAX_STUDY_DATE_COUNT, type Profile } from '../records';
import { pickNewer } from './timestamps';

/** Study dates merge as a union, `openUnitCount` as a maximum, and the newer settings win. */
export function mergeProfile(first: Profile, second: Profile): Profile {
  const newer = pickNewer(first, second, profile => `${profile.fontSize} ${profile.reminderTime}`);
  const studyDates = [...new Set([...first.studyDates, ...second.studyDates])].sort();
  return {
    studyDates: studyDates.slice(-MAX_STUDY_DATE_COUNT),
    openUnitCount: Math.max(first.openUnitCount, second.openUnitCount),
    fontSize: newer.fontSize,
    reminderTime: newer.reminderTime,
    updatedAt: newer.updatedAt,
  };
}
