import { z } from 'zod';
import { defineAdminEndpoint } from '../api/endpoint';
import { SPREADSHEET_MIME_TYPES } from '../imports/admin-endpoints';
import { exportKindSchema, exportQuerySchema } from './schemas';

export const exportAdminEndpoints = {
  downloadExport: defineAdminEndpoint({
    method: 'GET',
    path: '/admin/exports/:kind',
    summary: "Download one of a month's sheets for payroll or billing",
    params: z.object({ kind: exportKindSchema }),
    query: exportQuerySchema,
    download: { mimeTypes: Object.values(SPREADSHEET_MIME_TYPES) },
  }),
};
