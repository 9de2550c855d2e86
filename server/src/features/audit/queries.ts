import type { AdminListQuery } from '@muster/domain/api/pagination';
import type { AuditEntry } from '@muster/domain/audit/schemas';
import sql from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import type { Database } from '../../core/db/query';

export function listAuditEntries(
  db: Database,
  actor: AdminActor,
  query: AdminListQuery,
) {
  return queryPage<AuditEntry>(db, query, {
    select: sql`actor, admin_key_id, action, entity, record_id, employee_id, details, created_at`,
    from: sql`audit_entries`,
    where: [
      sql`company_id = ${actor.companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByLocalDates('created_at', query, actor.zoneHistory),
    ],
    orderBy: ['position'],
    direction: 'DESC',
  });
}
