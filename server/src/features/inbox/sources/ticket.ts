import {
  ticketStatusSchema,
  type TicketStatus,
} from '@muster/domain/tickets/schemas';
import { mapPage } from '../../../core/db/pagination';
import { listTickets } from '../../tickets/queries';
import { buildSummary, type InboxSource } from '../source';

export const ticketSource: InboxSource<TicketStatus> = {
  name: 'ticket',
  tables: ['tickets'],
  statuses: ticketStatusSchema.options,
  waitingStatuses: ['open', 'in_progress'],

  async listPage(context, actor, query) {
    const page = await listTickets(context.db, actor, query);
    return mapPage(page, ticket =>
      buildSummary(ticket, ticket.updated_at, ticket.subject),
    );
  },
};
