import { notificationEndpoints } from '@muster/domain/notifications/endpoints';
import { defineRoutes } from '../../core/http/route';
import {
  deleteDeviceToken,
  listNotifications,
  upsertDeviceToken,
} from './queries';
import { markReadUpTo, markSelectedNotificationsRead } from './service';

export const notificationRoutes = defineRoutes(notificationEndpoints, {
  listNotifications: ({ context, actor, query }) =>
    listNotifications(context.db, actor.employeeId, query),
  markRead: ({ context, actor, params }) =>
    markReadUpTo(context, actor, 'notification', params.id),
  markSelectedRead: ({ context, actor, body }) =>
    markSelectedNotificationsRead(context, actor, body.ids),
  registerDeviceToken: ({ context, actor, body }) =>
    upsertDeviceToken(context.db, actor, body, new Date(context.clock.now())),
  deleteDeviceToken: ({ context, actor, body }) =>
    deleteDeviceToken(context.db, actor.employeeId, body.token),
});
