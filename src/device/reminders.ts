import notifee, {
  AlarmType,
  AuthorizationStatus,
  RepeatFrequency,
  TriggerType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { addSeconds } from 'date-fns/addSeconds';
import { Linking, Platform } from 'react-native';
import { getNextOccurrence } from '../../core/timeOfDay';
import type { Reminders } from '../services/reminders';
import { palettes } from '../theme/tokens';

const NOTIFICATION_ID = 'daily-reminder';
const CHANNEL = { id: 'reminders', name: 'Daily reminder', sound: 'default' };
/** Notifee throws on a timestamp that has passed by the time it is validated. */
const MIN_LEAD_SECONDS = 2;

const NOTIFICATION: Notification = {
  id: NOTIFICATION_ID,
  title: 'Time for a little PHP',
  body: 'A few minutes is enough. Pick up where you left off.',
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    color: palettes.light.primary,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default' },
};

// Notifee warns when a notification is delivered in the background and no handler is registered.
notifee.onBackgroundEvent(() => Promise.resolve());

async function canNotify({ authorizationStatus }: NotificationSettings): Promise<boolean> {
  const isAuthorized =
    authorizationStatus === AuthorizationStatus.AUTHORIZED ||
    authorizationStatus === AuthorizationStatus.PROVISIONAL;
  // Android can block one channel of an authorised app. On iOS the check resolves to false.
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id));
}

export const phoneReminders: Reminders = {
  requestPermission: async () => canNotify(await notifee.requestPermission()),

  hasPermission: async () => canNotify(await notifee.getNotificationSettings()),

  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  async schedule(time) {
    await notifee.createChannel(CHANNEL);
    await notifee.createTriggerNotification(NOTIFICATION, {
      type: TriggerType.TIMESTAMP,
      timestamp: getNextOccurrence(time, addSeconds(new Date(), MIN_LEAD_SECONDS)).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      // An exact alarm needs a special permission, and is silently dropped without it.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },

  cancel: () => notifee.cancelNotification(NOTIFICATION_ID),
};
