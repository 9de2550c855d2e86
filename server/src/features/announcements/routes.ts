import { announcementEndpoints } from '@muster/domain/announcements/endpoints';
import { defineRoute } from '../../core/http/route';
import { listAnnouncements } from './feed-queries';
import {
  getAnnouncement,
  markAnnouncementRead,
  markAnnouncementsReadUpTo,
} from './service';

export const announcementRoutes = [
  defineRoute(
    announcementEndpoints.listAnnouncements,
    ({ context, actor, query }) =>
      listAnnouncements(context.db, actor.employeeId, query),
  ),
  defineRoute(
    announcementEndpoints.getAnnouncement,
    ({ context, actor, params }) =>
      getAnnouncement(context.db, actor.employeeId, params.id),
  ),
  defineRoute(announcementEndpoints.markRead, ({ context, actor, params }) =>
    markAnnouncementRead(context, actor, params.id),
  ),
  defineRoute(announcementEndpoints.markAllRead, ({ context, actor, params }) =>
    markAnnouncementsReadUpTo(context, actor, params.id),
  ),
];
