import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useAdvanceEligibility } from '../../hooks/advances/useAdvanceEligibility';
import { useAskPayroll } from '../../hooks/pay/useAskPayroll';
import { AdvanceForm } from './AdvanceForm';

export function AdvanceFormScreen() {
  const { t } = useTranslation('advances');
  const askPayroll = useAskPayroll();
  const query = useAdvanceEligibility();

  if (query.data?.cap) {
    return (
      <AdvanceForm
        cap={query.data.cap}
        pendingAdvanceId={query.data.pending_advance_id}
        openAdvances={query.data.open_advances}
      />
    );
  }

  return (
    <DetailScreen title={t('request')} query={query}>
      {() => (
        <EmptyState
          icon={FileX}
          title={t('noPayslip.title')}
          message={t('errors.advance_needs_payslip')}
          action={{
            label: t('noPayslip.contactSupport'),
            onPress: () => askPayroll(t('advance')),
          }}
        />
      )}
    </DetailScreen>
  );
}
