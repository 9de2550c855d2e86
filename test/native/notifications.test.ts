import './support/mock-libraries';
import { HOUR_MS } from '@muster/domain/time/calendar';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { createNotificationPresses } from '../../src/device/native/notification-presses';
import { createNotifications } from '../../src/device/native/notifications';
import { permissions } from '../../src/device/native/permissions';
import { TRACKING_NOTICE_ID } from '../../src/device/native/tracker/notice';
import type { LocalNotification } from '../../src/device/notifications';
import {
  flushPromises,
  getLastArguments,
  setPlatform,
} from './support/mock-controls';

const REMINDER: LocalNotification = {
  id: 'shift-start',
  channel: { id: 'reminders', name: 'Reminders' },
  title: 'Title',
  body: 'Body',
  data: { type: 'reminder' },
};

describe('notifications', () => {
  const notifications = createNotifications(jest.fn());

  it('shows a notification on a channel that it creates', async () => {
    await notifications.showNotification(REMINDER);

    expect(getLastArguments(notifee.createChannel)).toMatchObject([
      REMINDER.channel,
    ]);
    expect(getLastArguments(notifee.displayNotification)).toMatchObject([
      {
        id: REMINDER.id,
        android: { channelId: 'reminders', pressAction: { id: 'default' } },
      },
    ]);
  });

  it('shows a notification whose time has passed', async () => {
    await notifications.scheduleNotification(REMINDER, Date.now() - 1);

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  });

  it('rejects a 51st scheduled notification', async () => {
    jest
      .mocked(notifee.getTriggerNotificationIds)
      .mockResolvedValueOnce(
        Array.from({ length: 50 }, (_, index) => `id-${index}`),
      );

    await expect(
      notifications.scheduleNotification(REMINDER, Date.now() + HOUR_MS),
    ).rejects.toThrow('50 notifications are already scheduled');
  });

  it('keeps the tracking notice when it cancels all notifications', async () => {
    (notifee.getDisplayedNotifications as jest.Mock).mockResolvedValueOnce([
      { id: TRACKING_NOTICE_ID },
      { id: REMINDER.id },
    ]);

    await notifications.cancelAllNotifications();

    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
    expect(jest.mocked(notifee.cancelDisplayedNotification).mock.calls).toEqual(
      [[REMINDER.id]],
    );
  });
});

describe("Android's alarms", () => {
  setPlatform('android');

  const { DISABLED, ENABLED } = AndroidNotificationSetting;

  function setAlarmSetting(alarm: AndroidNotificationSetting) {
    (notifee.getNotificationSettings as jest.Mock).mockResolvedValueOnce({
      android: { alarm },
    });
  }

  it.each([
    ['exact when granted', ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    ['inexact otherwise', DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('are %s', async (_name, setting, type) => {
    const timestamp = Date.now() + HOUR_MS;
    setAlarmSetting(setting);

    await createNotifications(jest.fn()).scheduleNotification(
      REMINDER,
      timestamp,
    );

    expect(
      getLastArguments(notifee.createTriggerNotification)[1],
    ).toMatchObject({ timestamp, alarmManager: { type } });
  });

  it('are requested by opening their setting', async () => {
    // notifee's own mock lacks this method.
    notifee.openAlarmPermissionSettings = jest.fn();
    setAlarmSetting(DISABLED);

    await permissions.requestPermission('exactAlarms');

    expect(notifee.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });
});

describe('notification presses', () => {
  setPlatform('android');

  const press = { notification: REMINDER, pressAction: { id: 'default' } };
  const listener = jest.fn();

  function emitForegroundEvent(type: EventType) {
    getLastArguments(notifee.onForegroundEvent)[0]({ type, detail: press });
  }

  async function launchApp(launchPress: typeof press | null) {
    jest
      .mocked(notifee.getInitialNotification)
      .mockResolvedValueOnce(launchPress);
    const presses = createNotificationPresses();
    await flushPromises();
    return presses;
  }

  it('delivers presses and no other event', async () => {
    (await launchApp(null)).subscribe(listener);

    emitForegroundEvent(EventType.DELIVERED);
    expect(listener).not.toHaveBeenCalled();
    emitForegroundEvent(EventType.PRESS);
    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  });

  it('holds the press that launched the app for the first listener only', async () => {
    const presses = await launchApp(press);
    const secondListener = jest.fn();

    presses.subscribe(listener);
    presses.subscribe(secondListener);

    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
    expect(secondListener).not.toHaveBeenCalled();
  });

  it('delivers the launch press once when Android reports it twice', async () => {
    (await launchApp(press)).subscribe(listener);

    emitForegroundEvent(EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a background press to the listeners that it loads', async () => {
    const presses = await launchApp(null);
    presses.registerBackgroundHandler(async () => presses.subscribe(listener));

    await getLastArguments(notifee.onBackgroundEvent)[0]({
      type: EventType.PRESS,
      detail: press,
    });

    expect(listener.mock.calls).toEqual([[REMINDER.data]]);
  });
});
