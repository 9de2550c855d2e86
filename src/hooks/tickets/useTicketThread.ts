import type { NewMessage } from '@muster/domain/messages/schemas';
import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { mergeRecords } from '../../utils/merge-records';
import { combineEmbeddedList } from '../api/embedded-list';
import { useApiMutation } from '../api/useApiMutation';
import { useApiQuery } from '../api/useApiQuery';
import { useIdempotentCreate } from '../api/useIdempotentCreate';
import { usePagedQuery } from '../api/usePagedQuery';
import { useReadMark } from '../api/useReadMark';
import { useServices } from '../app/useServices';

const dependsOn = ['ticket'] as const;

/** Reads a ticket with its messages, and marks its replies as read. */
export function useTicketThread(id: string) {
  const { queries } = useServices();
  const params = { id };
  const ticketQuery = useApiQuery(
    ticketEndpoints.getTicket,
    { params },
    { dependsOn },
  );
  const { data: ticket, dataUpdatedAt } = ticketQuery;
  const messagePages = usePagedQuery(
    ticketEndpoints.listMessages,
    { params, query: {} },
    { dependsOn, enabled: Boolean(ticket?.messages_next_cursor) },
  );

  const { mutate: markRead } = useApiMutation(ticketEndpoints.markRead, {
    changes: dependsOn,
  });
  useReadMark({
    id,
    isUnread: Boolean(ticket?.unread_count),
    dataUpdatedAt,
    markRead,
  });

  const { mutateAsync } = useApiMutation(ticketEndpoints.createMessage, {
    changes: dependsOn,
    // The reply shows as the composer clears, before the ticket is refetched.
    onSuccess(message) {
      if (ticket) {
        const messages = mergeRecords(ticket.messages, [message]);
        queries.setData(
          ticketEndpoints.getTicket,
          { params },
          { ...ticket, messages },
        );
      }
    },
  });
  const sendReply = useIdempotentCreate((body: NewMessage) =>
    mutateAsync({ params, body }),
  );

  return {
    ticket,
    messagesQuery: combineEmbeddedList(
      ticketQuery,
      ticket?.messages,
      messagePages,
    ),
    sendReply,
  };
}
