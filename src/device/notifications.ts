import type { Unsubscribe } from './types';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** A notification replaces the displayed or scheduled one with this id. */
  id: string;
  /** Android channel; `name` is shown in the system settings. */
  channel: { id: 'updates' | 'reminders'; name: string };
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  /**
   * `triggerAt` is in epoch milliseconds on the phone's own clock; a past time
   * shows the notification now. Rejects when 50 others are already scheduled.
   */
  scheduleNotification(
    notification: LocalNotification,
    triggerAt: number,
  ): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Excludes the tracker's notice. */
  listDisplayedIds(): Promise<string[]>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also delivers, once, a press that happened before any subscription. */
  onPress(listener: (data: NotificationData) => void): Unsubscribe;
}
