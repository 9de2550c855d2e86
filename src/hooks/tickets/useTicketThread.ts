import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { combineEmbeddedList } from '../api/embedded-list';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useReadMark } from '../api/useReadMark';

/** Reads a ticket with its messages, and marks its replies as read. */
export function useTicketThread(id: string) {
  const params = { id };
  const ticketQuery = useApiQuery(ticketEndpoints.getTicket, { params });
  const ticket = ticketQuery.data;
  const messagePages = usePagedQuery(
    ticketEndpoints.listMessages,
    { params, query: {} },
    { enabled: Boolean(ticket?.messages_next_cursor) },
  );
  const { mutate: markRead } = useApiMutation(ticketEndpoints.markRead);
  useReadMark(ticket?.unread_count ? id : undefined, () =>
    markRead({ params }),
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
