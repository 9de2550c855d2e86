import { auditAdminEndpoints } from '@muster/domain/audit/admin-endpoints';
import { defineRoute } from '../../core/http/route';
import { listAuditEntries } from './queries';

export const auditAdminRoutes = [
  defineRoute(auditAdminEndpoints.listEntries, ({ context, actor, query }) =>
    listAuditEntries(context.db, actor, query),
  ),
];
