import { cancelDeferredLoad } from '../deferredLoad';
import { useDraftStore } from '../draftStore';
import { saveLocalFields, useLearnerStore } from '../learnerStore';
import { queryClient } from '../queryClient';
import { reconcileReminder } from '../reminderStore';
import { DEVICE_ROW_KEY } from '../storage/rowKeys';
import { getRowStore } from '../storage/rowStore';
import { dismissUnreadableRows } from '../storage/storageStatus';
import { getAccountServices } from './session';

/**
 * Rejects if eraseLocalData would fail now, and loses nothing. Call it before a step that cannot be
 * undone.
 */
export async function prepareErasure(): Promise<void> {
  await getAccountServices().documents.deleteAll();
  // Erasing is a write, so rewriting one row tests it.
  saveLocalFields({ hasStarted: useLearnerStore.getState().hasStarted });
  if (!(await getRowStore().flushWrites())) throw new Error('Storage rejected a test write.');
}

/**
 * Removes everything of the learner's from this phone. Device settings and the entitlement stay.
 * On rejection nothing is lost.
 */
export async function eraseLocalData(): Promise<void> {
  const { documents, reminders } = getAccountServices();
  // The PDF file is a cache that is written again before every use, so it can go first.
  await documents.deleteAll();
  await getRowStore().removeAllRowsExcept(DEVICE_ROW_KEY);

  cancelDeferredLoad();
  useLearnerStore.setState({ ...useLearnerStore.getInitialState(), areSnippetsLoaded: true });
  useDraftStore.setState({ isLoaded: true, drafts: {} });
  dismissUnreadableRows();
  queryClient.removeQueries();
  // Cancels the reminder. A failure does not reject, and is retried at each foreground.
  await reconcileReminder(reminders);
}
