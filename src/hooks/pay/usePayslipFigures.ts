import { toOvertimeMinutes } from '@muster/domain/payslips/timesheet-check';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format/useFormat';

/** Formats a payslip's paid days and overtime. */
export function usePayslipFigures() {
  const { t } = useTranslation('pay');
  const { formatDecimal, formatShortDuration } = useFormat();
  return {
    formatDays: (count: number) =>
      t('dayCount', { count, days: formatDecimal(count) }),
    formatOvertimeHours: (hours: number) =>
      formatShortDuration(toOvertimeMinutes(hours)),
  };
}
