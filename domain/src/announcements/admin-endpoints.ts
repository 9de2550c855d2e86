import { defineAdminEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import {
  announcementPatchSchema,
  companyAnnouncementSchema,
  newAnnouncementSchema,
} from './schemas';

export const announcementAdminEndpoints = {
  listAnnouncements: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/announcements',
    summary: 'List announcements, newest first',
    query: adminListQuerySchema.omit({ employee_id: true }),
    response: createPageSchema(companyAnnouncementSchema),
  }),
  createAnnouncement: defineAdminEndpoint({
    method: 'POST',
    path: '/admin/announcements',
    summary: 'Publish an announcement to the whole company, or to some sites',
    body: newAnnouncementSchema,
    response: companyAnnouncementSchema,
    status: 201,
  }),
  getAnnouncement: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/announcements/:id',
    summary: 'Get an announcement',
    params: idParamsSchema,
    response: companyAnnouncementSchema,
  }),
  updateAnnouncement: defineAdminEndpoint({
    method: 'PATCH',
    path: '/admin/announcements/:id',
    summary: 'Correct an announcement; its read marks are kept',
    params: idParamsSchema,
    body: announcementPatchSchema,
    response: companyAnnouncementSchema,
  }),
};
