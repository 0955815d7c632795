import { TimeSheet } from '../../src/components/reminders/TimeSheet';
import type { TimePickerProps } from '../../src/services/timePicker';
import { useTheme } from '../../src/theme/theme';
import { fontFamilies } from '../../src/theme/tokens';

export function BrowserTimePicker(props: TimePickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <TimeSheet
      {...props}
      renderInput={(_time, setTime) => (
        <input
          type="time"
          aria-label="Time of day"
          defaultValue={props.initialTime}
          onChange={event => setTime(event.target.value || props.initialTime)}
          style={{
            padding: 16,
            borderRadius: 12,
            font: `28px ${fontFamilies.semibold}`,
            color: colors.strong,
            background: colors.raised,
            colorScheme: scheme,
          }}
        />
      )}
    />
  );
}
