import { formatMoney } from '@muster/domain/money/format';
import type {
  Payslip,
  RevisionComparison,
} from '@muster/domain/payslips/schemas';
import { useTranslation } from 'react-i18next';
import { CaptionedRow } from '../../components/cards/CaptionedRow';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { useFormat } from '../../hooks/format/useFormat';
import { usePayslipFigures } from '../../hooks/pay/usePayslipFigures';
import { LineChangeRows } from './LineChangeRows';

interface RevisionChangesProps {
  payslip: Payslip;
  comparison: RevisionComparison;
}

export function RevisionChanges({ payslip, comparison }: RevisionChangesProps) {
  const { previous, changes, detail_changes } = comparison;
  const { t } = useTranslation('pay');
  const { formatInstantDate } = useFormat();
  const { formatDays, formatOvertimeHours } = usePayslipFigures();

  function describeFigure(
    field: 'paid_days' | 'overtime_hours',
    formatFigure: (figure: number) => string,
  ) {
    const formatValue = (figure: number | null) =>
      figure === null ? null : formatFigure(figure);
    return {
      label: t(`figures.${field}`),
      previous_value: formatValue(previous[field]),
      value: formatValue(payslip[field]),
    };
  }

  function describePrevious(value: string | null) {
    return value === null ? t('revision.added') : t('revision.was', { value });
  }

  const valueChanges = [
    describeFigure('paid_days', formatDays),
    describeFigure('overtime_hours', formatOvertimeHours),
    ...detail_changes,
  ].filter(change => change.value !== change.previous_value);
  const netPay = formatMoney(payslip.net, payslip.currency);
  const previousNetPay = formatMoney(previous.net, previous.currency);

  return (
    <>
      <SectionHeader
        title={t('revision.title', {
          date: formatInstantDate(payslip.published_at),
        })}
      />
      <Card>
        {valueChanges.map(({ label, value, previous_value }, index) => (
          <CaptionedRow
            key={index}
            label={label}
            value={value ?? t('revision.removed')}
            caption={describePrevious(previous_value)}
          />
        ))}
        <LineChangeRows
          changes={changes}
          currency={payslip.currency}
          removedCaption={t('revision.removed')}
        />
        {valueChanges.length + changes.length > 0 && <Divider />}
        <CaptionedRow
          isTotal
          label={t('netPay')}
          value={netPay}
          caption={
            netPay === previousNetPay
              ? t('revision.unchanged')
              : describePrevious(previousNetPay)
          }
        />
      </Card>
    </>
  );
}
