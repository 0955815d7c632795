import { setPermissionDenied, useNotificationSystem } from '../standIns/reminders';

export function RemindersPanel() {
  const { isPermissionDenied, scheduledTime, calls } = useNotificationSystem();
  return (
    <section>
      <h2>Notifications</h2>
      <label>
        <input
          type="checkbox"
          checked={isPermissionDenied}
          onChange={event => setPermissionDenied(event.target.checked)}
        />
        Deny permission
      </label>
      <p>Scheduled: {scheduledTime ?? 'nothing'}</p>
      <p>Last calls: {calls.join(', ')}</p>
    </section>
  );
}
