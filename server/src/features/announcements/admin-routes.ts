import { announcementAdminEndpoints } from '@muster/domain/announcements/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listCompanyAnnouncements } from './queries';
import {
  createAnnouncement,
  getCompanyAnnouncement,
  updateAnnouncement,
} from './service';

export const announcementAdminRoutes = [
  defineRoute(
    announcementAdminEndpoints.listAnnouncements,
    ({ context, actor, query }) =>
      listCompanyAnnouncements(context.db, actor, query),
  ),
  defineRoute(
    announcementAdminEndpoints.createAnnouncement,
    ({ context, actor, body }) => createAnnouncement(context, actor, body),
  ),
  defineRoute(
    announcementAdminEndpoints.getAnnouncement,
    ({ context, actor, params }) =>
      getCompanyAnnouncement(context.db, actor.companyId, params.id),
  ),
  defineRoute(
    announcementAdminEndpoints.updateAnnouncement,
    ({ context, actor, params, body }) =>
      updateAnnouncement(context, actor, params.id, body),
  ),
];
