import { leaveEndpoints } from '@muster/domain/leave/endpoints';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../api/useApiMutation';
import { useToast } from '../feedback/useToast';
import { useCacheLeaveRequest } from './useLeaveRequests';

export function useLeaveWithdrawal() {
  const { t } = useTranslation('leave');
  const showToast = useToast();
  const cacheRequest = useCacheLeaveRequest();

  return useApiMutation(leaveEndpoints.withdrawRequest, {
    changes: ['leave_request'],
    onSuccess(request) {
      cacheRequest(request);
      showToast(t('withdraw.done'));
    },
  });
}
