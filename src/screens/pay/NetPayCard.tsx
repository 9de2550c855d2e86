import type { Payslip } from '@muster/domain/payslips/schemas';
import { getTakeHomePercent } from '@muster/domain/payslips/totals';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { SplitBar } from '../../components/charts/SplitBar';
import { HeadlineAmount } from '../../components/text/HeadlineAmount';

interface NetPayCardProps {
  payslip: Payslip;
}

export function NetPayCard({ payslip }: NetPayCardProps) {
  const { t } = useTranslation('pay');
  const percent = getTakeHomePercent(payslip);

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
    </Card>
  );
}
