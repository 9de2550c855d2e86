import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import type { Notification } from '@muster/domain/notifications/schemas';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NOTIFICATION_SOURCE } from '../../services/notifications/update-sources';
import { usePagedQuery } from '../api/usePagedQuery';
import { useReadMark } from '../api/useReadMark';
import { useServices } from '../app/useServices';
import { getRecordRoute } from './notification-routes';

/** The bell's list. Seeing it marks it read and clears it from the system tray. */
export function useNotifications() {
  const navigation = useNavigation();
  const { device, readMarks } = useServices();
  const [highlightedIds, setHighlightedIds] = useState<string[]>([]);
  const query = usePagedQuery(notificationEndpoints.listNotifications, {
    query: {},
  });
  const unreadIds = (query.data ?? [])
    .filter(notification => !notification.read)
    .map(notification => notification.id);

  useReadMark(unreadIds[0], newestId => {
    setHighlightedIds(ids => [...new Set([...ids, ...unreadIds])]);
    for (const id of [...unreadIds, NOTIFICATION_SOURCE.summaryType]) {
      void device.notifications.cancelNotification(id);
    }
    readMarks.addMark({ entity: 'notification', id: newestId });
  });

  function openNotification(notification: Notification): void {
    const { name, params } = getRecordRoute(notification);
    setHighlightedIds(ids => ids.filter(id => id !== notification.id));
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return {
    query,
    openNotification,
    /** A row stays highlighted after its read mark, until it is opened or the list closes. */
    isHighlighted: ({ id, read }: Notification) =>
      !read || highlightedIds.includes(id),
  };
}
