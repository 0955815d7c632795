import { waitForDeferredLoad } from '../deferredLoad';
import { useDraftStore } from '../draftStore';
import { useLearnerStore } from '../learnerStore';
import { queryClient } from '../queryClient';
import { DEVICE_ROW_KEY } from '../storage/rowKeys';
import { getRowStore } from '../storage/rowStore';
import { dismissUnreadableRows } from '../storage/storageStatus';
import { getAccountServices } from './session';

/**
 * Removes everything of the learner's from this phone. Device settings and the entitlement stay.
 * On rejection the records are untouched.
 */
export async function eraseLocalData(): Promise<void> {
  const { documents, reminders } = getAccountServices();
  // A read that finished after the removal would bring the snippets back.
  await waitForDeferredLoad();
  // The PDF and the reminder go first because both can be made again from the records.
  await documents.deleteAll();
  await reminders.cancel();
  await getRowStore().removeAllRowsExcept(DEVICE_ROW_KEY);

  useLearnerStore.setState({ ...useLearnerStore.getInitialState(), areSnippetsLoaded: true });
  useDraftStore.setState({ drafts: {} });
  dismissUnreadableRows();
  queryClient.removeQueries();
}
