import { hasValues } from '@muster/domain/api/changed-values';
import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { v5 as deriveUuid } from 'uuid';
import { sendMessage } from '../../services/writes/send-message';
import { useCreate } from '../api/useCreate';
import { useServices } from '../app/useServices';

/** A message that was edited after a lost reply is added to the stored ticket. */
export function useCreateTicket() {
  const services = useServices();
  return useCreate(
    ticketEndpoints.createTicket,
    (ticket, body) =>
      hasValues({ ...ticket, message: ticket.messages[0]?.body }, body),
    async ({ id, messages, ...ticket }, { message, subject, category }) => {
      if (messages[0]?.body !== message) {
        await sendMessage(
          services,
          { thread: 'ticket', id },
          message,
          deriveUuid('next', id),
        );
      }
      return hasValues(ticket, { subject, category });
    },
  );
}
