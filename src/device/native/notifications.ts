import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type { LocalNotification, Notifications } from '../notifications';
import {
  ANDROID_NOTIFICATION_COLOR,
  ANDROID_NOTIFICATION_ICON,
} from './notification-style';
import { permissions } from './permissions';
import { TRACKING_NOTICE_ID } from './tracker/notice';

/** Android's limit. iOS keeps 64 and silently drops the rest. */
const MAX_SCHEDULED_COUNT = 50;
/** notifee throws unless a trigger is still in the future when it validates. */
const MIN_TRIGGER_DELAY_MS = 1000;

/** Creates the Android channel, or renames it after a change of language. */
async function prepareNotification({
  channel,
  ...content
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    ...content,
    android: {
      channelId: channel.id,
      smallIcon: ANDROID_NOTIFICATION_ICON,
      color: ANDROID_NOTIFICATION_COLOR,
      // Without the default action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function assertScheduleCapacity(id: string): Promise<void> {
  const ids = await notifee.getTriggerNotificationIds();
  if (ids.length >= MAX_SCHEDULED_COUNT && !ids.includes(id)) {
    throw new Error(
      `Cannot schedule "${id}": ${MAX_SCHEDULED_COUNT} notifications are already scheduled.`,
    );
  }
}

/** Both types fire in Doze. notifee silently drops an exact alarm that is not granted. */
async function chooseAlarmType(): Promise<AlarmType> {
  return (await permissions.checkPermission('exactAlarms')) === 'granted'
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function listDisplayedIds(): Promise<string[]> {
  return (await notifee.getDisplayedNotifications())
    .flatMap(({ id }) => id ?? [])
    .filter(id => id !== TRACKING_NOTICE_ID);
}

export function createNotifications(
  onPress: Notifications['onPress'],
): Notifications {
  return {
    onPress,
    listDisplayedIds,

    async showNotification(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },

    async scheduleNotification(notification, triggerAt) {
      await assertScheduleCapacity(notification.id);
      const prepared = await prepareNotification(notification);
      const alarmType = await chooseAlarmType();
      if (triggerAt < Date.now() + MIN_TRIGGER_DELAY_MS) {
        await notifee.cancelTriggerNotification(notification.id);
        await notifee.displayNotification(prepared);
        return;
      }
      await notifee.createTriggerNotification(prepared, {
        type: TriggerType.TIMESTAMP,
        timestamp: triggerAt,
        alarmManager: { type: alarmType },
      });
    },

    listScheduledIds: () => notifee.getTriggerNotificationIds(),

    cancelNotification: id => notifee.cancelNotification(id),

    async cancelAllNotifications() {
      await notifee.cancelTriggerNotifications();
      for (const id of await listDisplayedIds()) {
        await notifee.cancelDisplayedNotification(id);
      }
    },
  };
}
