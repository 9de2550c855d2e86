import type { Payslip } from '@muster/domain/payslips/schemas';
import { getTakeHomePercent } from '@muster/domain/payslips/totals';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { SplitBar } from '../../components/charts/SplitBar';
import { HeadlineAmount } from '../../components/text/HeadlineAmount';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { usePayslipFigures } from '../../hooks/pay/usePayslipFigures';

interface NetPayCardProps {
  payslip: Payslip;
}

export function NetPayCard({ payslip }: NetPayCardProps) {
  const { paid_days, overtime_hours } = payslip;
  const { t } = useTranslation('pay');
  const { formatDecimal } = useFormat();
  const { formatOvertimeHours } = usePayslipFigures();
  const percent = getTakeHomePercent(payslip);
  const figures = [
    paid_days !== null &&
      t('paidDayCount', { count: paid_days, days: formatDecimal(paid_days) }),
    overtime_hours &&
      t('overtime', { duration: formatOvertimeHours(overtime_hours) }),
  ].filter(Boolean);

  return (
    <Card>
      <HeadlineAmount
        label={t('netPay')}
        amount={payslip.net}
        currency={payslip.currency}
      />
      {percent !== undefined && (
        <SplitBar
          segments={[
            {
              label: t('takeHomeShare', { percent }),
              value: percent,
              tone: 'good',
            },
            {
              label: t('deductionsShare', { percent: 100 - percent }),
              value: 100 - percent,
              tone: 'waiting',
            },
          ]}
        />
      )}
      {figures.length > 0 && <Text>{figures.join(' · ')}</Text>}
    </Card>
  );
}
