import { formatMoney } from '@muster/domain/money/format';
import type { CurrencyTotals } from '@muster/domain/payslips/schemas';
import { listFiscalYearMonths } from '@muster/domain/payslips/year-to-date';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { BarChart } from '../../components/charts/BarChart';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';

interface YearToDateCardProps {
  fromMonth: string;
  toMonth: string;
  totals: CurrencyTotals;
}

export function YearToDateCard({
  fromMonth,
  toMonth,
  totals,
}: YearToDateCardProps) {
  const { currency, gross, deductions, net, months } = totals;
  const { t } = useTranslation('pay');
  const { formatMonth, formatShortMonthName } = useFormat();

  function buildBar(month: string) {
    const monthlyNet = months.find(entry => entry.month === month)?.net;
    return {
      axisLabel: formatShortMonthName(month),
      label: monthlyNet
        ? t('yearToDate.monthPaid', {
            month: formatMonth(month),
            amount: formatMoney(monthlyNet, currency),
          })
        : t('yearToDate.monthUnpaid', { month: formatMonth(month) }),
      value: Number(monthlyNet ?? 0),
      tone: monthlyNet ? 'good' : 'muted',
    } as const;
  }

  return (
    <Card>
      <Text variant="caption" color="muted">
        {fromMonth === toMonth
          ? formatMonth(toMonth)
          : `${formatMonth(fromMonth)} – ${formatMonth(toMonth)}`}
      </Text>
      <ValueRow label={t('grossPay')} value={formatMoney(gross, currency)} />
      <ValueRow
        label={t('deductions')}
        value={formatMoney(deductions, currency)}
      />
      <ValueRow
        isTotal
        label={t('netPay')}
        value={formatMoney(net, currency)}
      />
      <Divider />
      <Text variant="caption" color="muted">
        {t('yearToDate.chart')}
      </Text>
      <BarChart
        bars={listFiscalYearMonths(fromMonth).map(buildBar)}
        axisLabelInterval={2}
      />
    </Card>
  );
}
