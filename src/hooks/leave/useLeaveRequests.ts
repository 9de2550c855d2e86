import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { useListedRecord } from '../api/useListedRecord';
import { usePagedQuery } from '../api/usePagedQuery';

export function useLeaveRequests() {
  return usePagedQuery(leaveEndpoints.listRequests, { query: {} });
}

export function useLeaveRequest(id: string) {
  return useListedRecord(leaveEndpoints.getRequest, id, useLeaveRequests());
}
