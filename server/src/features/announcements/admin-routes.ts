import { announcementAdminEndpoints } from '@muster/domain/announcements/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listCompanyAnnouncements } from './queries';
import {
  createAnnouncement,
  getCompanyAnnouncement,
  updateAnnouncement,
} from './service';

export const announcementAdminRoutes = defineRoutes(
  announcementAdminEndpoints,
  {
    listAnnouncements: ({ context, actor, query }) =>
      listCompanyAnnouncements(context.db, actor, query),
    createAnnouncement: ({ context, actor, body }) =>
      createAnnouncement(context, actor, body),
    getAnnouncement: ({ context, actor, params }) =>
      getCompanyAnnouncement(context.db, actor.companyId, params.id),
    updateAnnouncement: ({ context, actor, params, body }) =>
      updateAnnouncement(context, actor, params.id, body),
  },
);
