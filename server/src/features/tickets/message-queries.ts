import type { TicketMessage } from '@muster/domain/tickets/schemas';
import { defineChildTable } from '../../core/db/child-table';

export const messageTable = defineChildTable<TicketMessage>(
  'ticket_messages',
  'ticket',
  ['id', 'ticket_id', 'author_role', 'body', 'created_at'],
);
