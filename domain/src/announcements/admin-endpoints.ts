import { defineEndpoint } from '../api/endpoint';
import { idParamsSchema } from '../api/fields';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import {
  announcementPatchSchema,
  companyAnnouncementSchema,
  newAnnouncementSchema,
} from './schemas';

export const announcementAdminEndpoints = {
  listAnnouncements: defineEndpoint({
    method: 'GET',
    path: '/admin/announcements',
    summary: 'List announcements, newest first',
    access: 'admin',
    query: adminListQuerySchema.omit({ employee_id: true }),
    response: createPageSchema(companyAnnouncementSchema),
  }),
  createAnnouncement: defineEndpoint({
    method: 'POST',
    path: '/admin/announcements',
    summary: 'Publish an announcement to the whole company, or to some sites',
    access: 'admin',
    body: newAnnouncementSchema,
    response: companyAnnouncementSchema,
    status: 201,
  }),
  getAnnouncement: defineEndpoint({
    method: 'GET',
    path: '/admin/announcements/:id',
    summary: 'Get an announcement',
    access: 'admin',
    params: idParamsSchema,
    response: companyAnnouncementSchema,
  }),
  updateAnnouncement: defineEndpoint({
    method: 'PATCH',
    path: '/admin/announcements/:id',
    summary: 'Correct an announcement; its read marks are kept',
    access: 'admin',
    params: idParamsSchema,
    body: announcementPatchSchema,
    response: companyAnnouncementSchema,
  }),
};
