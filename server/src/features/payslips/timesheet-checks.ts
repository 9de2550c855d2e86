import { getPayslipKey } from '@muster/domain/payslips/publication';
import type {
  CheckedFigure,
  CheckedPayslip,
  Payslip,
} from '@muster/domain/payslips/schemas';
import {
  checkAgainstTimesheet,
  hasFiguresToCheck,
} from '@muster/domain/payslips/timesheet-check';
import type { Database } from '../../core/db/query';
import { listClosedFigures } from './timesheet-queries';

type PayslipFigures = Pick<Payslip, 'employee_id' | 'month' | CheckedFigure>;
type Check = Pick<CheckedPayslip, 'timesheet_check'>;

/** Returns a function that adds its check to any of `payslips`. */
export async function loadTimesheetChecker(
  db: Database,
  payslips: PayslipFigures[],
) {
  const keys = payslips.filter(hasFiguresToCheck);
  const timesheets = keys.length > 0 ? await listClosedFigures(db, keys) : [];
  const timesheetsByKey = new Map(
    timesheets.map(timesheet => [getPayslipKey(timesheet), timesheet]),
  );

  return <Item extends PayslipFigures>(payslip: Item): Item & Check => {
    const timesheet = timesheetsByKey.get(getPayslipKey(payslip));
    return {
      ...payslip,
      timesheet_check: timesheet
        ? checkAgainstTimesheet(payslip, timesheet)
        : null,
    };
  };
}

/** For an operator, as in "28 paid days, not 31". Empty if no figure differs. */
export function describeMismatches({
  timesheet_check: check,
  paid_days,
  overtime_hours,
}: PayslipFigures & Check): string {
  if (!check) {
    return '';
  }
  const expectedHours = Number((check.overtime_minutes / 60).toFixed(2));
  const descriptions = {
    paid_days: `${paid_days} paid days, not ${check.paid_days}`,
    overtime_hours: `${overtime_hours} overtime hours, not ${expectedHours}`,
  };
  return check.mismatches.map(figure => descriptions[figure]).join('; ');
}
