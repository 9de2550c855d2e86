import type { Page } from '@muster/domain/api/pagination';
import type { Notification } from '@muster/domain/notifications/schemas';
import type { Services } from '../types';
import {
  ANNOUNCEMENT_SOURCE,
  buildRecentNotificationsQuery,
  NOTIFICATION_SOURCE,
} from './update-sources';

/** Takes the cached unread notifications that match out of the tray and the bell. */
export function clearNotifications(
  services: Services,
  isMatch: (notification: Notification) => boolean,
): void {
  const { device, queryClient, readMarks } = services;
  const { queryKey } = buildRecentNotificationsQuery(services);
  const page = queryClient.getQueryData<Page<Notification>>(queryKey);
  const unreadItems = page?.items.filter(({ read }) => !read) ?? [];
  const ids = unreadItems.filter(isMatch).map(({ id }) => id);
  if (!page || ids.length === 0) {
    return;
  }
  queryClient.setQueryData(queryKey, {
    ...page,
    items: page.items.map(item =>
      isMatch(item) ? { ...item, read: true } : item,
    ),
  });
  ids.forEach(id => device.notifications.cancelNotification(id));
  if (ids.length === unreadItems.length) {
    void device.notifications.cancelNotification(
      NOTIFICATION_SOURCE.summaryType,
    );
  }
  ids.forEach(id => readMarks.addMark({ entity: 'single_notification', id }));
}

/** Takes announcements that have been read out of the tray, with their summary. */
export function clearAnnouncements({ device }: Services, ids: string[]): void {
  for (const id of [...ids, ANNOUNCEMENT_SOURCE.summaryType]) {
    void device.notifications.cancelNotification(id);
  }
}
