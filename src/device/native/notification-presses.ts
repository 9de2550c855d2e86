import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationData, Notifications } from '../notifications';

/** Android can report the press that launched the app twice. */
const DUPLICATE_PRESS_WINDOW_MS = 10_000;

interface NotificationPresses {
  subscribe: Notifications['onPress'];
  registerBackgroundHandler(loadListeners: () => Promise<unknown>): void;
}

function toNotificationData({ data = {} }: Notification): NotificationData {
  return Object.fromEntries(
    Object.entries(data).map(([key, value]) => [key, String(value)]),
  );
}

export function createNotificationPresses(): NotificationPresses {
  const listeners = new Set<(data: NotificationData) => void>();
  let undeliveredData: NotificationData | null = null;
  let lastPress: { id?: string; pressedAt: number } = { pressedAt: 0 };

  function handlePress(notification: Notification) {
    const press = { id: notification.id, pressedAt: Date.now() };
    const isDuplicate =
      press.id === lastPress.id &&
      press.pressedAt - lastPress.pressedAt < DUPLICATE_PRESS_WINDOW_MS;
    if (isDuplicate) {
      return;
    }
    lastPress = press;
    const data = toNotificationData(notification);
    undeliveredData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  async function handleLaunchPress() {
    const launch = await notifee.getInitialNotification();
    if (launch) {
      handlePress(launch.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  // iOS reports the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') {
    void handleLaunchPress();
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      const data = undeliveredData;
      undeliveredData = null;
      if (data) {
        listener(data);
      }
      return () => listeners.delete(listener);
    },

    registerBackgroundHandler(loadListeners) {
      notifee.onBackgroundEvent(async event => {
        // A press is held for its first listener, so a failed load loses nothing.
        handleEvent(event);
        await loadListeners();
      });
    },
  };
}
