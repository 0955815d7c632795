import * as v from 'valibot';
import { create } from 'zustand';
import { REFUSAL_REASONS } from '../../core/api/sync';
import type { ProgressByItemId } from '../../core/progress/itemProgress';
import type { LearnerProgress } from '../../core/progress/units';
import {
  DEFAULT_PROFILE,
  type Account,
  type Certificate,
  type Profile,
  type SnippetRecord,
} from '../../core/records';
import { getRowStore } from './storage/rowStore';

export const syncQueueSchema = v.object({
  /** The `since` of the next pull. */
  cursor: v.number(),
  /** By record key: `unsent`, or the reason why the server refused it. A sent record has no mark. */
  marks: v.record(v.string(), v.picklist(['unsent', ...REFUSAL_REASONS])),
});
export type SyncQueue = v.InferOutput<typeof syncQueueSchema>;

/** Fields that are not pushed. Each is stored as one row, under the field's name. */
interface LocalFields {
  hasStarted: boolean;
  /** The owner of the local data. It stays set after a 401; see useSessionStatus. */
  account: Account | null;
  /** Whether the learner has been taken to sign-in since the session expired. */
  hasSeenSignInPrompt: boolean;
  certificate: Certificate | null;
  /** Set by a reissue. It is not a mark in `syncQueue`, because a sign-in resets those. */
  hasUnsentCertificateName: boolean;
  /** Null for a guest, and until the first sync after a sign-in, which sends every record. */
  syncQueue: SyncQueue | null;
  /** The last study on this phone, in milliseconds since the epoch. */
  lastStudiedAt: number | null;
  /** The version of the course that `progress` was last checked against. */
  contentVersion: number | null;
}

export interface LearnerState extends LocalFields {
  progress: ProgressByItemId;
  profile: Profile;
  /** By id, tombstones included. Screens read them through useSnippets. */
  snippets: Readonly<Record<string, SnippetRecord>>;
  /** False until the snippets have been read, which happens in the background. */
  areSnippetsLoaded: boolean;
}

/** Change it only through the actions, which also persist and queue the change. */
export const useLearnerStore = create<LearnerState>(() => ({
  hasStarted: false,
  account: null,
  hasSeenSignInPrompt: false,
  certificate: null,
  hasUnsentCertificateName: false,
  syncQueue: null,
  lastStudiedAt: null,
  contentVersion: null,
  progress: {},
  profile: DEFAULT_PROFILE,
  snippets: {},
  areSnippetsLoaded: false,
}));

export function saveLocalFields(fields: Partial<LocalFields>): void {
  for (const [key, value] of Object.entries(fields)) getRowStore().writeRow(key, value);
  // With its only owner row unreadable, an account's data would pass for a guest's and merge anywhere.
  if (fields.account !== undefined) getRowStore().writeRow('accountBackup', fields.account);
  useLearnerStore.setState(fields);
}

/** The `learner` argument of the rules in core/progress/. */
export function selectLearnerProgress({ progress, profile }: LearnerState): LearnerProgress {
  return { progress, openUnitCount: profile.openUnitCount };
}

/** For event handlers, which need the state after an action and not that of the last render. */
export function getLearnerProgress(): LearnerProgress {
  return selectLearnerProgress(useLearnerStore.getState());
}
