import type { NewHoliday, NewShift } from '@muster/domain/schedule/schemas';
import { addNotice, type CellAddress, type IssueLog } from '../sheet/issue-log';

/** Returns a function that flags and reports a shift that works on a holiday. */
export function createHolidayWorkMarker(holidays: NewHoliday[], log: IssueLog) {
  const namesByDate = new Map(holidays.map(({ date, name }) => [date, name]));

  return (shift: NewShift, address: CellAddress): NewShift => {
    const holidayName = namesByDate.get(shift.date);
    if (!holidayName || shift.kind !== 'work') {
      return shift;
    }
    addNotice(
      log,
      address,
      `The employee works on a holiday: ${holidayName}, ${shift.date}.`,
    );
    return { ...shift, works_on_holiday: true };
  };
}
