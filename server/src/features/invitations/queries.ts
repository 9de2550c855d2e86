import type {
  Invitation,
  InvitationQuery,
} from '@muster/domain/invitations/admin-endpoints';
import sql from 'sql-template-tag';
import type { AdminActor } from '../../core/auth/actors';
import { type Context, getToday } from '../../core/context';
import { filterCurrentStaff } from '../../core/db/employee-filters';
import { filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';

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
  context: Context,
  actor: AdminActor,
  query: InvitationQuery,
) {
  return queryPage<Invitation>(context.db, query, {
    select: sql`id AS employee_id, status`,
    from: sql`employees, LATERAL (SELECT ${STATUS} AS status) AS invitation`,
    where: [
      sql`company_id = ${actor.companyId} AND email IS NOT NULL`,
      filterCurrentStaff(getToday(context, actor)),
      filterByValue('status', query.status),
    ],
    orderBy: ['id'],
    direction: 'ASC',
  });
}
