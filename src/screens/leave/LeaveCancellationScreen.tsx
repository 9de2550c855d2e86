import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useLeaveRequest } from '../../hooks/leave/useLeaveRequests';
import type { ScreenProps } from '../../types/navigation';
import { CancellationForm } from './CancellationForm';

export function LeaveCancellationScreen({
  route,
}: ScreenProps<'LeaveCancellation'>) {
  const { t } = useTranslation('leave');
  const query = useLeaveRequest(route.params.id);

  return query.data ? (
    <CancellationForm request={query.data} date={route.params.date} />
  ) : (
    <DetailScreen title={t('cancellation.title')} query={query}>
      {() => null}
    </DetailScreen>
  );
}
