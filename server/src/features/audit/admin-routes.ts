import { auditAdminEndpoints } from '@muster/domain/audit/admin-endpoints';
import { defineRoutes } from '../../core/http/route';
import { listAuditEntries } from './queries';

export const auditAdminRoutes = defineRoutes(auditAdminEndpoints, {
  listEntries: ({ context, actor, query }) =>
    listAuditEntries(context.db, actor, query),
});
