import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema, idSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import {
  deviceTokenSchema,
  notificationSchema,
  storedDeviceTokenSchema,
} from './schemas';

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: 'GET',
    path: '/notifications',
    summary: 'List notifications, newest first',
    access: 'employee',
    admitsLeavers: true,
    reads: ['notification'],
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/:id/read',
    summary: 'Mark a notification and all older ones as read',
    access: 'employee',
    admitsLeavers: true,
    changes: ['notification'],
    params: idParamsSchema,
  }),
  markSelectedRead: defineEndpoint({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark only the given notifications as read',
    access: 'employee',
    admitsLeavers: true,
    changes: ['notification'],
    body: z.object({ ids: z.array(idSchema).min(1).max(100) }),
  }),
  registerDeviceToken: defineEndpoint({
    method: 'PUT',
    path: '/device-tokens',
    summary: "Register a phone's push token for the current session",
    access: 'employee',
    admitsLeavers: true,
    body: deviceTokenSchema,
    response: storedDeviceTokenSchema,
  }),
  deleteDeviceToken: defineEndpoint({
    method: 'DELETE',
    path: '/device-tokens',
    summary: "Remove a phone's push token",
    access: 'employee',
    admitsLeavers: true,
    body: deviceTokenSchema.pick({ token: true }),
  }),
};
