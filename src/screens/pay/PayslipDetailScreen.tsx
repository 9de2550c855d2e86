import { differsFromTimesheet } from '@muster/domain/payslips/timesheet-check';
import Download from 'lucide-react-native/icons/download';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { DetailScreen } from '../../components/layout/DetailScreen';
import { useFormat } from '../../hooks/format/useFormat';
import { useAskPayroll } from '../../hooks/pay/useAskPayroll';
import { usePayslip } from '../../hooks/pay/usePayslips';
import type { ScreenProps } from '../../types/navigation';
import { NetPayCard } from './NetPayCard';
import { PayslipChanges } from './PayslipChanges';
import { PayslipDetails } from './PayslipDetails';
import { PayslipLines } from './PayslipLines';
import { RevisionChanges } from './RevisionChanges';
import { TimesheetCheckNotice } from './TimesheetCheckNotice';

export function PayslipDetailScreen({
  navigation,
  route,
}: ScreenProps<'PayslipDetail'>) {
  const { id } = route.params;
  const { t } = useTranslation('pay');
  const { formatMonth, formatInstantDate } = useFormat();
  const askPayroll = useAskPayroll();
  const query = usePayslip(id);

  return (
    <DetailScreen
      title={query.data ? formatMonth(query.data.month) : t('payslip')}
      query={query}
      renderFooter={() => (
        <Button
          icon={Download}
          label={t('pdf.download')}
          onPress={() => navigation.navigate('PayslipPdf', { id })}
        />
      )}
    >
      {payslip => (
        <>
          {payslip.revision > 1 && !payslip.revision_comparison && (
            <Notice
              message={t('revisedOn', {
                date: formatInstantDate(payslip.published_at),
              })}
            />
          )}
          <NetPayCard payslip={payslip} />
          {payslip.timesheet_check && (
            <TimesheetCheckNotice
              payslip={payslip}
              check={payslip.timesheet_check}
            />
          )}
          {payslip.revision_comparison && (
            <RevisionChanges
              payslip={payslip}
              comparison={payslip.revision_comparison}
            />
          )}
          <PayslipLines payslip={payslip} kind="earning" />
          <PayslipLines payslip={payslip} kind="deduction" />
          {payslip.comparison && (
            <PayslipChanges
              comparison={payslip.comparison}
              currency={payslip.currency}
            />
          )}
          {payslip.details.length > 0 && (
            <PayslipDetails details={payslip.details} />
          )}
          {!differsFromTimesheet(payslip) && (
            <TextButton
              icon={LifeBuoy}
              label={t('askHr')}
              onPress={() =>
                askPayroll(
                  t('payslipFor', { month: formatMonth(payslip.month) }),
                )
              }
            />
          )}
        </>
      )}
    </DetailScreen>
  );
}
