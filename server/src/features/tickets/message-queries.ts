import type { PageQuery } from '@muster/domain/api/pagination';
import type { TicketMessage } from '@muster/domain/tickets/schemas';
import sql from 'sql-template-tag';
import type { Actor } from '../../core/auth/actors';
import { filterByActor } from '../../core/db/actor-filter';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';

const MESSAGE_COLUMNS = sql`id, ticket_id, author_role, body, created_at`;

export function listMessages(db: Database, ticketId: string, query: PageQuery) {
  return queryPage<TicketMessage>(db, query, {
    select: MESSAGE_COLUMNS,
    from: sql`ticket_messages`,
    where: [sql`ticket_id = ${ticketId}`],
    orderBy: ['position'],
    direction: 'DESC',
  });
}

export function findMessage(
  db: Database,
  actor: Actor,
  ticketId: string,
  id: string,
) {
  return queryOptionalRow<TicketMessage>(
    db,
    sql`
      SELECT ${MESSAGE_COLUMNS}
      FROM ticket_messages
      WHERE id = ${id}
        AND ticket_id = (SELECT id FROM tickets WHERE id = ${ticketId} AND ${filterByActor(actor)})`,
  );
}

export function insertMessage(db: Database, message: TicketMessage) {
  return queryRow<TicketMessage>(
    db,
    sql`
      INSERT INTO ticket_messages (${MESSAGE_COLUMNS})
      VALUES (
        ${message.id}, ${message.ticket_id}, ${message.author_role},
        ${message.body}, ${message.created_at}
      )
      RETURNING ${MESSAGE_COLUMNS}`,
  );
}
