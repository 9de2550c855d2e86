import type {
  LocalNotification,
  NotificationData,
  Notifications,
} from '../../src/device/notifications';
import { createEmitter } from '../../src/services/events/emitter';

export class MemoryNotifications implements Notifications {
  /** Every notification that was displayed, oldest first. */
  readonly history: LocalNotification[] = [];
  readonly displayed = new Map<string, LocalNotification>();
  readonly scheduled = new Map<
    string,
    { notification: LocalNotification; triggerAt: number }
  >();
  private readonly presses = createEmitter<NotificationData>();

  onPress = this.presses.subscribe;

  async showNotification(notification: LocalNotification) {
    this.scheduled.delete(notification.id);
    this.displayed.set(notification.id, notification);
    this.history.push(notification);
  }

  async scheduleNotification(
    notification: LocalNotification,
    triggerAt: number,
  ) {
    this.scheduled.set(notification.id, { notification, triggerAt });
  }

  async listScheduledIds() {
    return [...this.scheduled.keys()];
  }

  async listDisplayedIds() {
    return [...this.displayed.keys()];
  }

  async cancelNotification(id: string) {
    this.displayed.delete(id);
    this.scheduled.delete(id);
  }

  async cancelAllNotifications() {
    this.displayed.clear();
    this.scheduled.clear();
  }

  /** Displays the scheduled notifications that are due at `now`. */
  showDueNotifications(now: number): void {
    [...this.scheduled.values()]
      .filter(({ triggerAt }) => triggerAt <= now)
      .forEach(({ notification }) => this.showNotification(notification));
  }

  pressNotification({ id, data }: LocalNotification): void {
    this.displayed.delete(id);
    this.presses.emit(data);
  }
}
