import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { combineEmbeddedList } from '../api/embedded-list';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';

/** Reads a ticket with its messages. */
export function useTicketThread(id: string) {
  const params = { id };
  const ticketQuery = useApiQuery(ticketEndpoints.getTicket, { params });
  const ticket = ticketQuery.data;
  const messagePages = usePagedQuery(
    ticketEndpoints.listMessages,
    { params, query: {} },
    { enabled: Boolean(ticket?.messages_next_cursor) },
  );

  return {
    ticket,
    messagesQuery: combineEmbeddedList(
      ticketQuery,
      ticket?.messages,
      messagePages,
    ),
  };
}
