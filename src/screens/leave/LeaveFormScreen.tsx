import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useLeaveBalances } from '../../hooks/leave/useLeaveBalances';
import { LeaveForm } from './LeaveForm';
import { NoBalanceNotice } from './NoBalanceNotice';

export function LeaveFormScreen() {
  const { t } = useTranslation('leave');
  const balances = useLeaveBalances();

  return balances.data?.length ? (
    <LeaveForm balances={balances.data} />
  ) : (
    <DetailScreen title={t('apply')} query={balances}>
      {() => <NoBalanceNotice />}
    </DetailScreen>
  );
}
