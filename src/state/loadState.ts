import * as v from 'valibot';
import {
  accountSchema,
  certificateSchema,
  contentVersionSchema,
  DEFAULT_PROFILE,
  profileSchema,
  progressSchema,
} from '../../core/records';
import type { KeyValueStorage } from '../services/storage';
import { applyContentUpdate } from './applyContentUpdate';
import { startDeferredLoad } from './deferredLoad';
import { deviceSettingsSchema, useDeviceStore } from './deviceStore';
import { syncQueueSchema, useLearnerStore, type LearnerState } from './learnerStore';
import { DEVICE_ROW_KEY, PROFILE_ROW_KEY, PROGRESS_PREFIX } from './storage/rowKeys';
import { openRowStore, type RowStore } from './storage/rowStore';
import { resetCursor } from './sync/syncQueue';

async function readLearnerState(rowStore: RowStore, keys: string[]): Promise<LearnerState> {
  const [
    progress,
    profile,
    hasStarted,
    account,
    certificate,
    syncQueue,
    lastStudiedAt,
    contentVersion,
  ] = await Promise.all([
    rowStore.readCollection(keys, PROGRESS_PREFIX, progressSchema),
    rowStore.readRow(PROFILE_ROW_KEY, profileSchema),
    rowStore.readRow('hasStarted', v.boolean()),
    rowStore.readRow('account', accountSchema),
    rowStore.readRow('certificate', certificateSchema),
    rowStore.readRow('syncQueue', syncQueueSchema),
    rowStore.readRow('lastStudiedAt', v.number()),
    rowStore.readRow('contentVersion', contentVersionSchema),
  ]);
  return {
    hasStarted: hasStarted ?? (account !== null || Object.keys(progress).length > 0),
    account,
    certificate,
    syncQueue,
    lastStudiedAt,
    contentVersion,
    progress,
    profile: profile ?? DEFAULT_PROFILE,
    snippets: {},
    areSnippetsLoaded: false,
  };
}

/**
 * Loads what the first screen needs, then starts loading drafts and snippets behind it.
 * Rejects if `storage` cannot be read. Nothing is written then, so the call can be repeated.
 */
export async function loadState(storage: KeyValueStorage): Promise<void> {
  const rowStore = openRowStore(storage);
  const keys = await storage.getAllKeys();
  const [learnerState, deviceSettings] = await Promise.all([
    readLearnerState(rowStore, keys),
    rowStore.readRow(DEVICE_ROW_KEY, deviceSettingsSchema),
  ]);
  useDeviceStore.setState(deviceSettings ?? useDeviceStore.getInitialState());
  useLearnerStore.setState(learnerState);
  // A pull from the start restores an unreadable record from the account.
  if (rowStore.setUnreadableRowsAside() > 0) resetCursor();
  applyContentUpdate();
  startDeferredLoad(rowStore, keys);
}
