import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useLeaveBalances } from '../../hooks/leave/useLeaveBalances';
import { useLeaveLedger } from '../../hooks/leave/useLeaveLedger';
import type { ScreenProps } from '../../types/navigation';
import { LeaveForm } from './LeaveForm';
import { NoBalanceNotice } from './NoBalanceNotice';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>) {
  const { t } = useTranslation('leave');
  const ledger = useLeaveLedger();
  const balances = useLeaveBalances();

  return ledger.data && balances.data?.length ? (
    <LeaveForm ledger={ledger.data} initialValues={route.params} />
  ) : (
    <DetailScreen title={t('apply')} query={ledger}>
      {() => <NoBalanceNotice />}
    </DetailScreen>
  );
}
