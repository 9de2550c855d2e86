import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import type { TicketDetail } from '@muster/domain/tickets/schemas';
import { combineEmbeddedList } from '../api/embedded-list';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useThreadReadMark } from '../api/useReadMark';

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

/** Marks the ticket's replies as read while the newest one is in view. */
export function useTicketReadMark(
  { id, messages, unread_count }: TicketDetail,
  isNewestInView: boolean,
): void {
  const isSeen = isNewestInView && unread_count > 0;
  useThreadReadMark({ entity: 'ticket', id }, isSeen ? messages : undefined);
}
