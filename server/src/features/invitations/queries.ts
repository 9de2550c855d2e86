import type {
  Invitation,
  InvitationQuery,
} from '@muster/domain/invitations/admin-endpoints';
import sql from 'sql-template-tag';
import { filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import type { Database } from '../../core/db/query';

export const INVITE_ACTION = 'invite';

const STATUS = sql`
  CASE
    WHEN EXISTS (SELECT FROM sessions WHERE employee_id = employees.id) THEN 'signed_in'
    WHEN EXISTS (
      SELECT FROM audit_entries WHERE employee_id = employees.id AND action = ${INVITE_ACTION}
    ) THEN 'invited'
    ELSE 'uninvited'
  END`;

export function listInvitations(
  db: Database,
  companyId: string,
  query: InvitationQuery,
) {
  return queryPage<Invitation>(db, query, {
    select: sql`id AS employee_id, status`,
    from: sql`employees, LATERAL (SELECT ${STATUS} AS status) AS invitation`,
    where: [
      sql`company_id = ${companyId} AND active`,
      filterByValue('status', query.status),
    ],
    orderBy: ['id'],
    direction: 'ASC',
  });
}
