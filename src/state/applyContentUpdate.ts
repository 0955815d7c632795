import { findRemovedItemIds } from '../../core/progress/contentUpdate';
import { getProgressKey } from '../../core/sync/syncRecord';
import { course } from '../services/course';
import { saveLocalFields, useLearnerStore } from './learnerStore';
import { updateOpenUnitCount } from './profileActions';
import { getRowStore } from './storage/rowStore';
import { resetCursor } from './sync/syncQueue';

/** Drops progress for removed items on this phone only: an older app may still have them. */
export function applyContentUpdate(): void {
  const state = useLearnerStore.getState();
  if (!state.hasStarted || state.contentVersion === course.contentVersion) return;

  const progress = { ...state.progress };
  const storedVersion = state.contentVersion ?? course.contentVersion;
  for (const itemId of findRemovedItemIds(course, progress, storedVersion)) {
    delete progress[itemId];
    getRowStore().writeRow(getProgressKey(itemId), null);
  }
  useLearnerStore.setState({ progress });
  saveLocalFields({ contentVersion: course.contentVersion });
  updateOpenUnitCount();
  // Earlier pulls skipped the records of items that this phone did not have yet.
  resetCursor();
}
