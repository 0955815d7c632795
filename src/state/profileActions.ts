import * as v from 'valibot';
import { addSkippedDate, addStudyDate, toStudyDate } from '../../core/progress/streak';
import { getOpenUnitCount } from '../../core/progress/units';
import {
  MAX_FONT_SIZE,
  MIN_FONT_SIZE,
  profileSchema,
  type Certificate,
  type Profile,
} from '../../core/records';
import { getNextTimestamp } from '../../core/sync/timestamps';
import { course } from '../services/course';
import { getLearnerProgress, saveLocalFields, useLearnerStore } from './learnerStore';
import { saveRecords } from './localRecords';

function updateProfile(patch: Partial<Profile>): void {
  saveRecords([{ kind: 'profile', value: { ...useLearnerStore.getState().profile, ...patch } }]);
}

function updateSettings(patch: Partial<Pick<Profile, 'fontSize' | 'reminderTime'>>): void {
  const { updatedAt } = useLearnerStore.getState().profile;
  updateProfile({ ...patch, updatedAt: getNextTimestamp(updatedAt, new Date()) });
}

/** Rounds `fontSize` and clamps it between MIN_FONT_SIZE and MAX_FONT_SIZE. */
export function setFontSize(fontSize: number): void {
  updateSettings({
    fontSize: Math.min(MAX_FONT_SIZE, Math.max(MIN_FONT_SIZE, Math.round(fontSize))),
  });
}

/** `reminderTime` is `HH:mm`, or null for no reminder. Throws on any other format. */
export function setReminderTime(reminderTime: string | null): void {
  updateSettings({ reminderTime: v.parse(profileSchema.entries.reminderTime, reminderTime) });
}

/** Caches the server's certificate, so that a reissue works offline. */
export function saveCertificate(certificate: Certificate): void {
  saveLocalFields({ certificate, hasUnsentCertificateName: false });
}

export function recordStudyDate(now: Date): void {
  const { profile, lastStudiedAt } = useLearnerStore.getState();
  const today = toStudyDate(now);
  const studyDates = addStudyDate(addSkippedDate(profile.studyDates, lastStudiedAt, today), today);
  if (studyDates !== profile.studyDates) updateProfile({ studyDates });
  saveLocalFields({ lastStudiedAt: now.getTime() });
}

/** Call after any change that may have completed a unit. */
export function updateOpenUnitCount(): void {
  const learner = getLearnerProgress();
  const openUnitCount = getOpenUnitCount(course, learner);
  if (openUnitCount !== learner.openUnitCount) updateProfile({ openUnitCount });
}
