import type { StatusListQuery } from '@muster/domain/api/pagination';
import type { Ticket } from '@muster/domain/tickets/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { Actor, EmployeeActor } from '../../core/auth/actors';
import { filterByActor, filterByListQuery } from '../../core/db/actor-filter';
import { filterByLocalDates } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import {
  executeStatement,
  queryOptionalRow,
  queryRow,
  type Database,
} from '../../core/db/query';
import { MAX_UNREAD_COUNT } from '../../core/db/unread-count';

const TICKET_COLUMNS = sql`
  id, employee_id, subject, category, status, reviewer_note, unread_count,
  created_at, updated_at,
  (
    SELECT left(body, 200)
    FROM ticket_messages
    WHERE ticket_id = tickets.id
    ORDER BY ticket_messages.position DESC
    LIMIT 1
  ) AS last_message_preview`;

export function listTickets(
  db: Database,
  actor: Actor,
  query: StatusListQuery,
) {
  return queryPage<Ticket>(db, query, {
    select: TICKET_COLUMNS,
    from: sql`tickets`,
    where: [
      filterByListQuery(actor, query),
      filterByLocalDates('created_at', query, actor.zoneHistory),
    ],
    orderBy: actor.kind === 'admin' ? ['position'] : ['updated_at', 'position'],
    direction: 'DESC',
  });
}

/**
 * A scalar subquery that counts unread admin replies. `employeeId` is a value
 * or a column of the outer query.
 */
export function selectUnreadReplyCount(employeeId: string | Sql): Sql {
  return sql`(
    SELECT least(coalesce(sum(unread_count), 0), ${MAX_UNREAD_COUNT})
    FROM (
      SELECT unread_count
      FROM tickets
      WHERE tickets.employee_id = ${employeeId} AND unread_count > 0
      LIMIT ${MAX_UNREAD_COUNT}
    ) AS unread_tickets
  )`;
}

function selectTicket(actor: Actor, id: string): Sql {
  return sql`SELECT ${TICKET_COLUMNS} FROM tickets WHERE id = ${id} AND ${filterByActor(actor)}`;
}

export function findTicket(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<Ticket>(db, selectTicket(actor, id));
}

export function lockTicket(db: Database, actor: Actor, id: string) {
  return queryOptionalRow<Ticket>(
    db,
    sql`${selectTicket(actor, id)} FOR NO KEY UPDATE`,
  );
}

export function insertTicket(
  db: Database,
  { companyId, employeeId }: EmployeeActor,
  { id, subject, category }: Pick<Ticket, 'id' | 'subject' | 'category'>,
  now: Date,
) {
  return executeStatement(
    db,
    sql`
      INSERT INTO tickets (id, company_id, employee_id, subject, category, created_at, updated_at)
      VALUES (${id}, ${companyId}, ${employeeId}, ${subject}, ${category}, ${now}, ${now})`,
  );
}

/** `ticket` must derive from a row that `lockTicket` read in this transaction. */
export function saveTicket(db: Database, ticket: Ticket) {
  return queryRow<Ticket>(
    db,
    sql`
      UPDATE tickets
      SET status = ${ticket.status},
        reviewer_note = ${ticket.reviewer_note},
        unread_count = ${ticket.unread_count},
        updated_at = ${ticket.updated_at}
      WHERE id = ${ticket.id}
      RETURNING ${TICKET_COLUMNS}`,
  );
}
