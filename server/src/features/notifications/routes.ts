import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { defineRoute } from '../../core/http/route';
import {
  deleteDeviceToken,
  listNotifications,
  upsertDeviceToken,
} from './queries';
import {
  markNotificationsRead,
  markSelectedNotificationsRead,
} from './service';

export const notificationRoutes = [
  defineRoute(
    notificationEndpoints.listNotifications,
    ({ context, actor, query }) =>
      listNotifications(context.db, actor.employeeId, query),
  ),
  defineRoute(notificationEndpoints.markRead, ({ context, actor, params }) =>
    markNotificationsRead(context, actor, params.id),
  ),
  defineRoute(
    notificationEndpoints.markSelectedRead,
    ({ context, actor, body }) =>
      markSelectedNotificationsRead(context, actor, body.ids),
  ),
  defineRoute(
    notificationEndpoints.registerDeviceToken,
    ({ context, actor, body }) =>
      upsertDeviceToken(context.db, actor, body, new Date(context.clock.now())),
  ),
  defineRoute(
    notificationEndpoints.deleteDeviceToken,
    ({ context, actor, body }) =>
      deleteDeviceToken(context.db, actor.employeeId, body.token),
  ),
];
