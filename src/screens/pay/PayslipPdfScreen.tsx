import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { usePayslip } from '../../hooks/pay/usePayslips';
import type { ScreenProps } from '../../types/navigation';
import { PayslipPdfViewer } from './PayslipPdfViewer';

export function PayslipPdfScreen({ route }: ScreenProps<'PayslipPdf'>) {
  const { t } = useTranslation('pay');
  const query = usePayslip(route.params.id);

  return query.data ? (
    <PayslipPdfViewer payslip={query.data} />
  ) : (
    <Screen title={t('payslip')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
