import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import type { NewTicket } from '@muster/domain/tickets/schemas';
import { saveTicket } from '../../services/tickets/ticket-requests';
import { useClientId } from '../api/useClientId';
import { useOnlineMutation } from '../api/useOnlineMutation';
import { useServices } from '../app/useServices';

export function useCreateTicket() {
  const { http, queries } = useServices();
  const { clientId } = useClientId();
  const { mutateAsync } = useOnlineMutation(
    (input: NewTicket) => saveTicket(http, clientId, input),
    {
      changes: ['ticket'],
      onSuccess: ({ ticket }) =>
        queries.setData(
          ticketEndpoints.getTicket,
          { params: { id: ticket.id } },
          ticket,
        ),
    },
  );
  return mutateAsync;
}
