import type { Notification } from '@muster/domain/notifications/schemas';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useRecordNotifications } from '../hooks/notifications/useRecordNotifications';

type RecordRoute = RouteProp<Record<string, { id?: string } | undefined>>;

/** Rendered beside each screen that a notification opens. */
export function RecordReadMark({ entity }: Pick<Notification, 'entity'>) {
  useRecordNotifications(entity, useRoute<RecordRoute>().params?.id);
  return null;
}
