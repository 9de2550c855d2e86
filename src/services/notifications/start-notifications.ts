import type { Change, Entity } from '@muster/domain/changes/schemas';
import { v4 as createUuid } from 'uuid';
import type { PushMessage } from '../../device/push-service';
import type { Unsubscribe } from '../../device/types';
import { runWhileSignedIn } from '../auth/run-while-signed-in';
import type { BackgroundSync } from '../background/background-sync';
import { combineSubscriptions } from '../events/subscriptions';
import type { Services } from '../types';
import { startDeliveryQueue } from './delivery-queue';
import { pushDataSchema } from './notification-data';
import { startPushRegistration } from './push-registration';
import { showUpdate } from './show-update';
import { ANNOUNCEMENT_SOURCE, NOTIFICATION_SOURCE } from './update-sources';

/** Feeds the ids from the stream, its catch-up and pushes into the same queues. */
function startDelivery(
  services: Services,
  backgroundSync: BackgroundSync,
): Unsubscribe {
  const { device, stream, queries } = services;
  const notifications = startDeliveryQueue(services, NOTIFICATION_SOURCE);
  const announcements = startDeliveryQueue(services, ANNOUNCEMENT_SOURCE);

  function handleChange({ entity, id }: Change): void {
    if (entity === 'notification') {
      notifications.enqueueRecord(id);
    }
    if (entity === 'announcement') {
      announcements.enqueueRecord(id);
    }
  }

  function refreshUnlessLive(entities: Entity[]): void {
    if (!stream.isLive()) {
      void queries.invalidateEntities(entities);
    }
  }

  function handlePush(message: PushMessage): void {
    const { data } = pushDataSchema.safeParse(message.data);
    switch (data?.type) {
      case 'notification':
        notifications.enqueueRecord(data.id);
        refreshUnlessLive(['notification', data.entity]);
        break;
      case 'announcement':
        announcements.enqueueRecord(data.id);
        refreshUnlessLive(['announcement']);
        break;
      case 'message':
        void showUpdate(services, {
          id: createUuid(),
          title: data.title,
          body: data.body,
        });
        break;
    }
  }

  return combineSubscriptions([
    stream.onChange(handleChange),
    ...(device.push ? [device.push.onMessage(handlePush)] : []),
    backgroundSync.afterFetch(notifications.drainQueue),
    backgroundSync.afterFetch(announcements.drainQueue),
    notifications.stop,
    announcements.stop,
  ]);
}

export function startNotifications(
  services: Services,
  backgroundSync: BackgroundSync,
): Unsubscribe {
  const { device, store, auth } = services;
  return combineSubscriptions([
    runWhileSignedIn(store, () => startDelivery(services, backgroundSync)),
    ...(device.push ? [startPushRegistration(services, device.push)] : []),
    auth.subscribe(employeeId => {
      if (employeeId === null) {
        void device.notifications.cancelAllNotifications();
      }
    }),
  ]);
}
