import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { useApiQuery, type ApiQueryOptions } from '../api/useApiQuery';
import { usePagedQuery } from '../api/usePagedQuery';
import { useServices } from '../app/useServices';

const QUERY_OPTIONS: ApiQueryOptions = {
  dependsOn: ['leave_request', 'leave_type'],
};

export function useLeaveRequests() {
  return usePagedQuery(
    leaveEndpoints.listRequests,
    { query: {} },
    QUERY_OPTIONS,
  );
}

/** Uses the list's copy while that is newer, so it opens at once and offline. */
export function useLeaveRequest(id: string) {
  const query = useApiQuery(
    leaveEndpoints.getRequest,
    { params: { id } },
    QUERY_OPTIONS,
  );
  const { data: requests, dataUpdatedAt } = useLeaveRequests();
  const listedRequest = requests?.find(request => request.id === id);
  return listedRequest && dataUpdatedAt > query.dataUpdatedAt
    ? { ...query, data: listedRequest, dataUpdatedAt }
    : query;
}

/** Returns a function that stores a write's response for `useLeaveRequest`. */
export function useCacheLeaveRequest() {
  const { queries } = useServices();
  return (request: LeaveRequest) =>
    queries.setData(
      leaveEndpoints.getRequest,
      { params: { id: request.id } },
      request,
    );
}
