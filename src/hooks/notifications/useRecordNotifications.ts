import type { Notification } from '@muster/domain/notifications/schemas';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { buildHomeQuery } from '../../services/home/home-query';
import { clearNotifications } from '../../services/notifications/clear-notifications';
import { buildRecentNotificationsQuery } from '../../services/notifications/update-sources';
import { useIsOnline } from '../app/useIsOnline';
import { useIsScreenVisible } from '../app/useIsScreenVisible';
import { useServices } from '../app/useServices';

/**
 * Clears a record's notifications when its screen is shown, and when it is left.
 * A thread's are also cleared as they arrive. Without `recordId`, the screen
 * shows every record of `entity`.
 */
export function useRecordNotifications(
  entity: Notification['entity'],
  recordId: string | undefined,
): void {
  const services = useServices();
  const isOnline = useIsOnline();
  // Offline, the screen can show a copy that predates the notification.
  const isReading = useIsScreenVisible() && isOnline;
  const isReadingThread = isReading && ['task', 'ticket'].includes(entity);
  // Reads the cache alone, which `startHomeRefresh` keeps fresh.
  const { data: home } = useQuery({
    ...buildHomeQuery(services),
    enabled: false,
  });
  const { data: page } = useQuery({
    ...buildRecentNotificationsQuery(services),
    enabled: isReading && Boolean(home?.unread.notifications),
  });
  const newestId = isReadingThread ? page?.items[0]?.id : undefined;

  useEffect(() => {
    if (!isReading) {
      return undefined;
    }
    const clearRecordNotifications = () =>
      clearNotifications(
        services,
        item =>
          item.entity === entity && (!recordId || item.record_id === recordId),
      );
    clearRecordNotifications();
    return clearRecordNotifications;
  }, [services, isReading, entity, recordId]);

  useEffect(() => {
    if (newestId) {
      clearNotifications(services, item => item.record_id === recordId);
    }
  }, [services, newestId, recordId]);

  useEffect(() => {
    if (!isReadingThread || !recordId) {
      return undefined;
    }
    services.visibleThreadIds.add(recordId);
    return () => {
      services.visibleThreadIds.delete(recordId);
    };
  }, [services, isReadingThread, recordId]);
}
