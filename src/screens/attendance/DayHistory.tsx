import type { RegularizationRequest } from '@muster/domain/regularizations/requests';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/cards/Divider';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useCanRequest } from '../../hooks/auth/useCanRequest';
import { RequestCard } from '../regularizations/RequestCard';
import { RequestHistory } from '../regularizations/RequestHistory';

interface DayHistoryProps {
  /** Newest first. */
  requests: RegularizationRequest[] | undefined;
}

/** Every correction of one day, whether the employee asked for it or an admin made it. */
export function DayHistory({ requests = [] }: DayHistoryProps) {
  const { t } = useTranslation('regularizations', { keyPrefix: 'history' });
  const canRequest = useCanRequest();
  return (
    <>
      {requests.length > 0 && <SectionHeader title={t('title')} />}
      {requests.map(request => {
        const [first] = request;
        return (
          <RequestCard
            key={first.request_id}
            title={t(first.created_by ? 'adminCorrection' : 'ownRequest')}
            request={request}
            canWithdraw={canRequest}
          >
            <Divider />
            <RequestHistory regularization={first} />
          </RequestCard>
        );
      })}
    </>
  );
}
