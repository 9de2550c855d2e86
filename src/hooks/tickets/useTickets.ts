import { ticketEndpoints } from '@muster/domain/tickets/endpoints';
import { useEffect } from 'react';
import { usePagedQuery } from '../api/usePagedQuery';
import { useServices } from '../app/useServices';

const PREFETCHED_THREAD_COUNT = 5;

/** Also prefetches the newest threads, so that they open at once, and offline. */
export function useTickets() {
  const { queries } = useServices();
  const query = usePagedQuery(ticketEndpoints.listTickets, { query: {} });
  const tickets = query.data;

  useEffect(() => {
    for (const { id } of tickets?.slice(0, PREFETCHED_THREAD_COUNT) ?? []) {
      void queries.client.prefetchQuery(
        queries.buildOptions(ticketEndpoints.getTicket, { params: { id } }),
      );
    }
  }, [queries, tickets]);

  return query;
}
