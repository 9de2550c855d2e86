import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { createPageSchema, pageQuerySchema } from '../api/pagination';
import { announcementSchema } from './schemas';

export const announcementEndpoints = {
  listAnnouncements: defineEndpoint({
    method: 'GET',
    path: '/announcements',
    summary: 'List announcements with their read marks, newest first',
    access: 'employee',
    reads: ['announcement', 'employee'],
    query: pageQuerySchema,
    response: createPageSchema(announcementSchema),
  }),
  getAnnouncement: defineEndpoint({
    method: 'GET',
    path: '/announcements/:id',
    summary: 'Get an announcement with its read mark',
    access: 'employee',
    reads: ['announcement', 'employee'],
    params: idParamsSchema,
    response: announcementSchema,
  }),
  markRead: defineEndpoint({
    method: 'POST',
    path: '/announcements/:id/read',
    summary: 'Mark an announcement as read',
    access: 'employee',
    changes: ['announcement'],
    params: idParamsSchema,
    response: announcementSchema,
  }),
  markAllRead: defineEndpoint({
    method: 'POST',
    path: '/announcements/:id/read-all',
    summary: 'Mark an announcement and all older ones as read',
    access: 'employee',
    changes: ['announcement'],
    params: idParamsSchema,
  }),
};
