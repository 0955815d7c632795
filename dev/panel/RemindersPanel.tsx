import { setPermissionDenied, useNotificationSystem } from '../standIns/reminders';
import { Checkbox } from './Checkbox';

export function RemindersPanel() {
  const { isPermissionDenied, scheduledTime, calls } = useNotificationSystem();
  return (
    <section>
      <h2>Notifications</h2>
      <Checkbox
        label="Deny permission"
        checked={isPermissionDenied}
        onChange={checked => setPermissionDenied(checked)}
      />
      <p>Scheduled: {scheduledTime ?? 'nothing'}</p>
      <p>Last calls: {calls.join(', ')}</p>
    </section>
  );
}
