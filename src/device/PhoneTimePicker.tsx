import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { getTimeOfDay, parseTimeOfDay } from '../../core/timeOfDay';
import { TimeSheet } from '../components/reminders/TimeSheet';
import type { TimePickerProps } from '../services/timePicker';
import { useTheme } from '../theme/theme';

/** Uses the imperative API: the component resets its dialog whenever a callback prop changes. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTimeOfDay(initialTime),
      onValueChange: (_event, date) => onConfirm(getTimeOfDay(date)),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

function IosTimePicker(props: TimePickerProps) {
  const { scheme } = useTheme();
  return (
    <TimeSheet
      {...props}
      renderInput={(time, setTime) => (
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant={scheme}
          value={parseTimeOfDay(time)}
          onValueChange={(_event, date) => setTime(getTimeOfDay(date))}
        />
      )}
    />
  );
}

export function PhoneTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}
