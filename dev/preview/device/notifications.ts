import type { Clock } from '../../../src/device/clock';
import type {
  LocalNotification,
  NotificationData,
  Notifications,
} from '../../../src/device/notifications';
import type { PhoneStore } from '../simulator/phone-store';

interface SimulatedNotifications extends Notifications {
  showDueNotifications(): void;
  pressNotification(id: string): void;
}

export function createNotifications(
  store: PhoneStore,
  clock: Clock,
): SimulatedNotifications {
  const pressListeners = new Set<(data: NotificationData) => void>();

  function removeNotification(id: string) {
    const { notifications, scheduledNotifications } = store.getState();
    store.setState({
      notifications: notifications.filter(item => item.id !== id),
      scheduledNotifications: scheduledNotifications.filter(
        item => item.id !== id,
      ),
    });
  }

  function displayNotification(notification: LocalNotification) {
    removeNotification(notification.id);
    const { notifications, permissions } = store.getState();
    if (permissions.notifications === 'granted') {
      store.setState({ notifications: [notification, ...notifications] });
    }
  }

  return {
    showNotification: async notification => displayNotification(notification),
    async scheduleNotification(notification, triggerAt) {
      const others = store
        .getState()
        .scheduledNotifications.filter(item => item.id !== notification.id);
      store.setState({
        scheduledNotifications: [...others, { ...notification, triggerAt }],
      });
    },
    listScheduledIds: async () =>
      store.getState().scheduledNotifications.map(item => item.id),
    listDisplayedIds: async () =>
      store.getState().notifications.map(item => item.id),
    cancelNotification: async id => removeNotification(id),
    async cancelAllNotifications() {
      store.setState({ notifications: [], scheduledNotifications: [] });
    },
    onPress(listener) {
      pressListeners.add(listener);
      const { undeliveredPress } = store.getState();
      if (undeliveredPress) {
        store.setState({ undeliveredPress: null });
        listener(undeliveredPress);
      }
      return () => pressListeners.delete(listener);
    },
    showDueNotifications() {
      store
        .getState()
        .scheduledNotifications.filter(item => item.triggerAt <= clock.now())
        .forEach(displayNotification);
    },
    pressNotification(id) {
      const notification = store
        .getState()
        .notifications.find(item => item.id === id);
      if (!notification) {
        throw new Error(`No notification with id "${id}" is displayed.`);
      }
      removeNotification(id);
      store.setState({
        lifecycle: 'active',
        isAppClosed: false,
        undeliveredPress: pressListeners.size === 0 ? notification.data : null,
      });
      pressListeners.forEach(listener => listener(notification.data));
    },
  };
}
