import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import { preferListedRecord } from '../api/prefer-listed-record';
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

export function useLeaveRequest(id: string) {
  const query = useApiQuery(
    leaveEndpoints.getRequest,
    { params: { id } },
    QUERY_OPTIONS,
  );
  return preferListedRecord(query, useLeaveRequests(), id);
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
