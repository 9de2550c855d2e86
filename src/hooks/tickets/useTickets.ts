import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { usePagedQuery } from '../api/usePagedQuery';

export function useTickets() {
  return usePagedQuery(
    ticketEndpoints.listTickets,
    { query: {} },
    { dependsOn: ['ticket'] },
  );
}
