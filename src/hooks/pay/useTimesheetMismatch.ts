import { sumBy } from '@muster/domain/collections/sum-by';
import type {
  CheckedFigure,
  Payslip,
  TimesheetCheck,
} from '@muster/domain/payslips/schemas';
import { toOvertimeMinutes } from '@muster/domain/payslips/timesheet-check';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format/useFormat';
import { useAskPayroll } from './useAskPayroll';
import { usePayslipFigures } from './usePayslipFigures';

/** Keeps the ticket within a message's length. */
const MAX_LISTED_DATES = 62;

const TIMESHEET_FIELDS = {
  paid_days: 'paid_days',
  overtime_hours: 'overtime_minutes',
} as const;

/** Words how a payslip differs from its timesheet, for the screen and for a ticket. */
export function useTimesheetMismatch(payslip: Payslip, check: TimesheetCheck) {
  const { t } = useTranslation('pay');
  const { formatDate, formatDateRange, formatMonth, formatShortDuration } =
    useFormat();
  const { formatDays } = usePayslipFigures();
  const askPayroll = useAskPayroll();
  const period = formatDateRange(check.from, check.to);
  const formatters = {
    paid_days: formatDays,
    overtime_hours: formatShortDuration,
  };
  const paidValues = {
    paid_days: payslip.paid_days ?? 0,
    overtime_hours: toOvertimeMinutes(payslip.overtime_hours ?? 0),
  };

  function listAdjustments(figure: CheckedFigure) {
    return check.adjustments.filter(
      adjustment => adjustment[TIMESHEET_FIELDS[figure]] !== 0,
    );
  }

  function explainFigure(figure: CheckedFigure): string {
    const field = TIMESHEET_FIELDS[figure];
    const adjustments = listAdjustments(figure);
    const adjusted = sumBy(adjustments, adjustment => adjustment[field]);
    if (adjusted === 0) {
      return t('check.covers', { period });
    }
    const [month, ...otherMonths] = new Set(
      adjustments.map(adjustment => adjustment.month),
    );
    return t(adjusted > 0 ? 'check.added' : 'check.deducted', {
      own: formatters[figure](check.totals[field]),
      adjusted: formatters[figure](Math.abs(adjusted)),
      source:
        month && otherMonths.length === 0
          ? formatMonth(month)
          : t('check.earlierPeriods'),
    });
  }

  function formatValues(figure: CheckedFigure) {
    return {
      paid: formatters[figure](paidValues[figure]),
      expected: formatters[figure](check[TIMESHEET_FIELDS[figure]]),
    };
  }

  function openTicket(): void {
    const month = formatMonth(payslip.month);
    const adjustedDates = new Set(
      check.mismatches.flatMap(listAdjustments).map(({ date }) => date),
    );
    const dates = [...adjustedDates]
      .sort()
      .slice(0, MAX_LISTED_DATES)
      .map(date => formatDate(date))
      .join(', ');
    const lines = [
      t('check.ticket.opening', { month, period }),
      ...check.mismatches.map(figure =>
        t('check.ticket.figure', {
          name: t(`figures.${figure}`),
          ...formatValues(figure),
        }),
      ),
      dates && t('check.ticket.adjustments', { dates }),
    ];
    askPayroll(t('payslipFor', { month }), lines.filter(Boolean).join('\n'));
  }

  return {
    notices: check.mismatches.map(figure => ({
      title: t(`check.mismatch.${figure}`, formatValues(figure)),
      message: explainFigure(figure),
    })),
    openTicket,
  };
}
