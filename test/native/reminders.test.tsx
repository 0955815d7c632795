import notifee, { AlarmType, AuthorizationStatus, RepeatFrequency } from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { PhoneTimePicker } from '../../src/device/PhoneTimePicker';
import { phoneReminders } from '../../src/device/reminders';

let platform;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12, 0) });
  platform = jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => {
  platform.restore();
  jest.useRealTimers();
});

/** Returns what Notifee's own validators would pass to the native module. */
async function scheduleReminder(time) {
  await phoneReminders.schedule(time);
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification: validateNotification(notification), trigger: validateTrigger(trigger) };
}

describe('scheduling', () => {
  test('the trigger is daily, at local time, on an inexact alarm', async () => {
    expect((await scheduleReminder('19:30')).trigger).toMatchObject({
      timestamp: new Date(2027, 0, 8, 19, 30).getTime(),
      repeatFrequency: RepeatFrequency.DAILY,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('a time that has passed starts tomorrow', async () => {
    const { trigger } = await scheduleReminder('12:00');
    expect(trigger.timestamp).toBe(new Date(2027, 0, 9, 12, 0).getTime());
  });

  test('the Android notification has a channel, an icon and a press action', async () => {
    await phoneReminders.schedule('19:30');
    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(validateAndroidNotification(notification.android)).toMatchObject({
      channelId: notifee.createChannel.mock.lastCall[0].id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('scheduling again reuses the notification id', async () => {
    const { id } = (await scheduleReminder('19:30')).notification;
    expect((await scheduleReminder('08:00')).notification.id).toBe(id);
  });

  test('cancel uses the id of the scheduled notification', async () => {
    const { id } = (await scheduleReminder('19:30')).notification;
    await phoneReminders.cancel();
    expect(notifee.cancelNotification).toHaveBeenCalledWith(id);
  });
});

describe('permission', () => {
  test.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('%s resolves to %p', async (status, expected) => {
    notifee.requestPermission.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await phoneReminders.requestPermission()).toBe(expected);
  });

  test('a blocked channel counts as no permission', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await phoneReminders.hasPermission()).toBe(false);
  });

  test.each([
    ['android', notifee.openNotificationSettings],
    ['ios', Linking.openSettings],
  ])('the system settings open on %s', async (os, openSettings) => {
    platform.replaceValue(os);
    await phoneReminders.openSystemSettings();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('the time picker', () => {
  const onConfirm = jest.fn();
  const createPicker = () => (
    <PhoneTimePicker initialTime="19:00" onConfirm={time => onConfirm(time)} onCancel={() => {}} />
  );

  test('confirms the time on the iOS wheel', async () => {
    await renderAsync(createPicker());
    await fireEventAsync(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2027, 0, 8, 7, 5),
    );
    await fireEventAsync.press(screen.getByRole('button', { name: 'Set time' }));
    expect(onConfirm.mock.calls).toEqual([['07:05']]);
  });

  test('opens the Android dialog once, however often its parent renders', async () => {
    platform.replaceValue('android');
    const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
    jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);
    await renderAsync(createPicker());
    await screen.rerenderAsync(createPicker());
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});
