import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatCount } from '../../../core/format';
import { getRowStore } from '../../state/storage/rowStore';
import { dismissUnreadableRows, useStorageStatus } from '../../state/storage/storageStatus';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CONTENT_COLUMN } from '../ui/Screen';
import { BELOW_HEADER_OFFSET } from '../ui/ScreenHeader';

/** Unmounts after a successful write, so `isHidden` is reset for the next failure. */
function FailedWriteNotice() {
  const [isHidden, setIsHidden] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  if (isHidden) return null;

  async function retryWrite() {
    setHasRetryFailed(!(await getRowStore().flushWrites()));
  }

  return (
    <View className="rounded-lg border border-error bg-card">
      <Notice
        tone="error"
        title={hasRetryFailed ? 'Your work is still not saved' : 'Your latest work is not saved'}
        message="This phone may be out of space. Free some and keep Trunkline open: it will keep trying."
      >
        <Button label="Try again" size="small" tone="secondary" onPress={() => void retryWrite()} />
        <Button label="Hide" size="small" tone="secondary" onPress={() => setIsHidden(true)} />
      </Notice>
    </View>
  );
}

function FailedReadNotice() {
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden) return null;
  return (
    <View className="rounded-lg border border-warning bg-card">
      <Notice
        tone="warning"
        title="Your snippets and drafts did not load"
        message="Trunkline will keep trying. If this lasts, close the app and open it again."
      >
        <Button label="Hide" size="small" tone="secondary" onPress={() => setIsHidden(true)} />
      </Notice>
    </View>
  );
}

function UnreadableRowsNotice({ rowCount }: { rowCount: number }) {
  return (
    <View className="rounded-lg border border-warning bg-card">
      <Notice
        tone="warning"
        title={`${formatCount(rowCount, 'saved record')} could not be read`}
        message="What was damaged has been set aside. The rest of your work is here."
      >
        <Button label="OK" size="small" tone="secondary" onPress={dismissUnreadableRows} />
      </Notice>
    </View>
  );
}

/** Floats under the header of any screen. Render it after the navigator. */
export function StorageNotice() {
  const { hasFailedWrite, hasFailedRead, unreadableRowCount } = useStorageStatus();
  const { top } = useSafeAreaInsets();
  return (
    <View className={`absolute gap-2 ${CONTENT_COLUMN}`} style={{ top: top + BELOW_HEADER_OFFSET }}>
      {hasFailedWrite && <FailedWriteNotice />}
      {hasFailedRead && <FailedReadNotice />}
      {unreadableRowCount > 0 && <UnreadableRowsNotice rowCount={unreadableRowCount} />}
    </View>
  );
}
