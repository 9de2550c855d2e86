import { defineEndpoint } from '../api/endpoint';
import { adminListQuerySchema, createPageSchema } from '../api/pagination';
import { auditEntrySchema } from './schemas';

export const auditAdminEndpoints = {
  listEntries: defineEndpoint({
    method: 'GET',
    path: '/admin/audit',
    summary: 'List what admins changed, newest first',
    access: 'admin',
    query: adminListQuerySchema,
    response: createPageSchema(auditEntrySchema),
  }),
};
