import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { defineRoutes } from '../../core/http/route';
import { listAnnouncements } from './feed-queries';
import {
  getAnnouncement,
  markAnnouncementRead,
  markAnnouncementsReadUpTo,
} from './service';

export const announcementRoutes = defineRoutes(announcementEndpoints, {
  listAnnouncements: ({ context, actor, query }) =>
    listAnnouncements(context.db, actor.employeeId, query),
  getAnnouncement: ({ context, actor, params }) =>
    getAnnouncement(context.db, actor.employeeId, params.id),
  markRead: ({ context, actor, params }) =>
    markAnnouncementRead(context, actor, params.id),
  markAllRead: ({ context, actor, params }) =>
    markAnnouncementsReadUpTo(context, actor, params.id),
});
