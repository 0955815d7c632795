import { useState } from 'react';
import { Switch, View } from 'react-native';
import { parseTimeOfDay } from '../../../core/timeOfDay';
import { Button } from '../../components/ui/Button';
import { ListGroup, ListRow } from '../../components/ui/ListGroup';
import { Notice } from '../../components/ui/Notice';
import { useDevice } from '../../services/device';
import { setReminderTime } from '../../state/profileActions';
import {
  disableReminder,
  enableReminder,
  useReminderStore,
  useRequestedReminderTime,
} from '../../state/reminderStore';
import { useTheme } from '../../theme/theme';

function ReminderTimeRow({ time }: { time: string }) {
  const { TimePicker } = useDevice();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmTime(chosenTime: string) {
    setIsPickerOpen(false);
    setReminderTime(chosenTime);
  }

  return (
    <>
      <ListRow
        icon="clock"
        label="Time"
        value={parseTimeOfDay(time).toLocaleTimeString(undefined, {
          hour: 'numeric',
          minute: '2-digit',
        })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePicker
          initialTime={time}
          onConfirm={confirmTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function PermissionNotice() {
  const { reminders } = useDevice();
  return (
    <Notice
      tone="warning"
      title="Notifications are off"
      message="To get a daily reminder, allow notifications for Trunkline in your phone’s settings."
    >
      <Button
        label="Open settings"
        size="small"
        onPress={() => void reminders.openSystemSettings()}
      />
      <Button
        label="Not now"
        tone="plain"
        size="small"
        onPress={() => void disableReminder(reminders)}
      />
    </Notice>
  );
}

export function ReminderSection() {
  const { reminders } = useDevice();
  const { colors } = useTheme();
  const requestedTime = useRequestedReminderTime();
  const problem = useReminderStore(state => state.problem);
  const isScheduled = requestedTime !== null && problem === null;
  // Holds the switch in its new position while the system's prompt is open.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function toggleReminder(isEnabled: boolean) {
    setPendingValue(isEnabled);
    await (isEnabled ? enableReminder(reminders) : disableReminder(reminders));
    setPendingValue(null);
  }

  return (
    <View className="gap-2">
      <ListGroup caption="Reminder">
        <ListRow icon="bell" label="Daily reminder">
          <Switch
            accessibilityLabel="Daily reminder"
            className="self-center"
            value={pendingValue ?? isScheduled}
            onValueChange={toggleReminder}
            trackColor={{ false: colors.control, true: colors.primary }}
            thumbColor={colors.paper}
            ios_backgroundColor={colors.control}
          />
        </ListRow>
        {isScheduled && <ReminderTimeRow time={requestedTime} />}
      </ListGroup>
      {problem === 'permission_denied' && <PermissionNotice />}
      {problem === 'scheduling_failed' && (
        <Notice
          tone="error"
          message="Your phone could not update the reminder. Please try again."
        />
      )}
    </View>
  );
}
