import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import type { NewTicket } from '@muster/domain/tickets/schemas';
import { v5 as deriveUuid } from 'uuid';
import type { HttpClient } from '../http/http-client';

/**
 * After a lost response, the server answers `id` with the ticket of the earlier
 * attempt. A message that was edited since is added to it as a reply.
 */
export async function saveTicket(
  http: HttpClient,
  id: string,
  input: NewTicket,
) {
  const ticket = await http.request(ticketEndpoints.createTicket, {
    body: { ...input, id },
  });
  const isEarlierAttempt =
    ticket.subject !== input.subject ||
    ticket.category.toLowerCase() !== input.category.toLowerCase();
  if (ticket.messages.some(message => message.body === input.message)) {
    return { ticket, isEarlierAttempt };
  }

  const reply = await http.request(ticketEndpoints.createMessage, {
    params: { id },
    body: { id: deriveUuid(input.message, id), body: input.message },
  });
  const messages = [...ticket.messages, reply];
  return { ticket: { ...ticket, messages }, isEarlierAttempt };
}
