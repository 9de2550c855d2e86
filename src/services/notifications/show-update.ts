import type { Services } from '../types';
import type { PressData } from './notification-data';

/** The content of a local notification on the `updates` channel. */
export interface Update {
  id: string;
  title: string;
  body: string;
  /** Without it, a press only opens the app. */
  data?: PressData;
}

/** Has no effect while the employee has notifications turned off. */
export async function showUpdate(
  { device, store, i18n }: Services,
  update: Update,
): Promise<void> {
  if (store.getState().preferences.areNotificationsEnabled) {
    await device.notifications.showNotification({
      ...update,
      data: update.data ?? {},
      channel: { id: 'updates', name: i18n.t('notifications:channel') },
    });
  }
}
