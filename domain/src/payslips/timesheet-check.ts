import { sumBy } from '../collections/sum-by';
import type {
  CheckedFigure,
  CheckedPayslip,
  PayableFigures,
  Payslip,
  TimesheetCheck,
} from './schemas';

/** Payroll may print 27.125 days as 27.12 or 27.13. */
const PAID_DAYS_TOLERANCE = 0.009;

export type ClosedTimesheet = Pick<
  TimesheetCheck,
  'from' | 'to' | 'totals' | 'adjustments'
>;

/** Two decimals of an hour, rounded or cut off, still identify the minute. */
export function toOvertimeMinutes(hours: number): number {
  return Math.round(hours * 60);
}

export function hasFiguresToCheck(
  payslip: Pick<Payslip, CheckedFigure>,
): boolean {
  return payslip.paid_days !== null || payslip.overtime_hours !== null;
}

export function checkAgainstTimesheet(
  payslip: Pick<Payslip, CheckedFigure>,
  { from, to, totals, adjustments }: ClosedTimesheet,
): TimesheetCheck {
  // Adjustments can take a figure below zero, which a payslip cannot state.
  const sumFigure = (name: keyof PayableFigures) =>
    Math.max(
      0,
      sumBy([totals, ...adjustments], figures => figures[name]),
    );
  const paid_days = sumFigure('paid_days');
  const overtime_minutes = sumFigure('overtime_minutes');

  const mismatches: CheckedFigure[] = [];
  if (
    payslip.paid_days !== null &&
    Math.abs(payslip.paid_days - paid_days) > PAID_DAYS_TOLERANCE
  ) {
    mismatches.push('paid_days');
  }
  if (
    payslip.overtime_hours !== null &&
    toOvertimeMinutes(payslip.overtime_hours) !== overtime_minutes
  ) {
    mismatches.push('overtime_hours');
  }
  return {
    from,
    to,
    paid_days,
    overtime_minutes,
    totals,
    adjustments,
    mismatches,
  };
}

export function differsFromTimesheet({
  timesheet_check,
}: Pick<CheckedPayslip, 'timesheet_check'>): boolean {
  return timesheet_check !== null && timesheet_check.mismatches.length > 0;
}
