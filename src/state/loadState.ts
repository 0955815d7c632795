import * as v from 'valibot';
import {
  accountSchema,
  certificateSchema,
  contentVersionSchema,
  profileSchema,
  progressSchema,
} from '../../core/records';
import { PROGRESS_PREFIX } from '../../core/sync/syncRecord';
import type { KeyValueStorage } from '../services/storage';
import { applyContentUpdate } from './applyContentUpdate';
import { startDeferredLoad } from './deferredLoad';
import { deviceSettingsSchema, useDeviceStore } from './deviceStore';
import { syncQueueSchema, useLearnerStore, type LearnerState } from './learnerStore';
import { DEVICE_ROW_KEY } from './storage/rowKeys';
import { openRowStore, type RowStore } from './storage/rowStore';
import { resetCursor } from './sync/syncQueue';

async function readLearnerState(rowStore: RowStore, keys: string[]): Promise<LearnerState> {
  const [{ accountBackup, ...rows }, progress] = await Promise.all([
    rowStore.readRows({
      profile: profileSchema,
      hasStarted: v.boolean(),
      account: accountSchema,
      accountBackup: accountSchema,
      hasSeenSignInPrompt: v.boolean(),
      certificate: certificateSchema,
      hasUnsentCertificateName: v.boolean(),
      syncQueue: syncQueueSchema,
      lastStudiedAt: v.number(),
      contentVersion: contentVersionSchema,
    }),
    rowStore.readCollection(keys, PROGRESS_PREFIX, progressSchema),
  ]);
  return {
    ...useLearnerStore.getInitialState(),
    // The fallback for an unreadable `hasStarted` row.
    hasStarted: rows.account !== undefined || Object.keys(progress).length > 0,
    account: accountBackup ?? null,
    ...rows,
    progress,
  };
}

/**
 * Loads what the first screen needs, then starts loading drafts and snippets in the background.
 * Rejects if `storage` cannot be read. Nothing is written then, so the call can be repeated.
 */
export async function loadState(
  storage: KeyValueStorage,
  waitForPaint = () => Promise.resolve(),
): Promise<void> {
  const rowStore = openRowStore(storage);
  const keys = await storage.getAllKeys();
  const [learnerState, { device }] = await Promise.all([
    readLearnerState(rowStore, keys),
    rowStore.readRows({ [DEVICE_ROW_KEY]: deviceSettingsSchema }),
  ]);
  useDeviceStore.setState(device ?? useDeviceStore.getInitialState());
  useLearnerStore.setState(learnerState);
  // A pull from the start restores an unreadable record from the account.
  if (rowStore.quarantineUnreadableRows() > 0) resetCursor();
  applyContentUpdate();
  startDeferredLoad(rowStore, keys, waitForPaint());
}
