import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import type { NewTicket } from '@muster/domain/tickets/schemas';
import { useApiMutation } from '../api/useApiMutation';
import { useClientId } from '../api/useClientId';
import { useServices } from '../app/useServices';

export function useCreateTicket() {
  const { queries } = useServices();
  const { clientId } = useClientId();
  const { mutateAsync } = useApiMutation(ticketEndpoints.createTicket, {
    changes: ['ticket'],
    onSuccess: ticket =>
      queries.setData(
        ticketEndpoints.getTicket,
        { params: { id: ticket.id } },
        ticket,
      ),
  });
  return (newTicket: NewTicket) =>
    mutateAsync({ body: { ...newTicket, id: clientId } });
}
