import { defineAdminEndpoint } from '../api/endpoint';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { auditEntrySchema } from './schemas';

export const auditAdminEndpoints = {
  listEntries: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/audit',
    summary: 'List what admins changed, newest first',
    query: adminListQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
};
