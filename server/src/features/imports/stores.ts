import type { ImportKind } from '@muster/domain/imports/schemas';
import type { NewShift } from '@muster/domain/schedule/schemas';
import { saveLeaveBalances } from '../leave/balance-service';
import { saveHolidays } from '../schedule/holiday-service';
import { listMatchingShifts } from '../schedule/shift-queries';
import { saveShifts } from '../schedule/shift-service';
import type { Write } from '../../core/writes/run-write';
import type { StoreContext } from './import-context';
import type { RecordByKind } from './parse-sheets';
import { storeEmployees } from './store-employees';
import { storePayslips } from './store-payslips';

/** Returns one entry for each record that it created or changed. */
type RecordStore<Item> = (
  write: Write,
  records: Item[],
  context: StoreContext,
) => Promise<{ is_new: boolean }[]>;

/** Work keeps the stored times and the stored site, where the file gives none. */
async function keepStoredTerms(
  { db }: Write,
  shifts: NewShift[],
): Promise<NewShift[]> {
  const partialShifts = shifts.filter(
    shift =>
      shift.kind === 'work' &&
      (!shift.start_time || shift.site_id === undefined),
  );
  const getKey = (shift: NewShift) => shift.employee_id + shift.date;
  const storedShifts = await listMatchingShifts(db, partialShifts);
  const storedByKey = new Map(
    storedShifts.map(shift => [getKey(shift), shift]),
  );
  return shifts.map(shift => {
    const stored = storedByKey.get(getKey(shift));
    if (!stored) {
      return shift;
    }
    const { start_time, end_time } = shift.start_time ? shift : stored;
    const keepsSite = shift.site_id === undefined && stored.site_id !== null;
    return {
      ...shift,
      start_time,
      end_time,
      site_id: keepsSite ? stored.site_id : shift.site_id,
      // The file was checked against the home site's holidays alone.
      works_on_holiday:
        shift.works_on_holiday || (keepsSite && stored.works_on_holiday),
    };
  });
}

export const RECORD_STORES: {
  [Kind in ImportKind]: RecordStore<RecordByKind[Kind]>;
} = {
  employees: storeEmployees,
  roster: async (write, shifts) =>
    saveShifts(write, await keepStoredTerms(write, shifts)),
  holidays: saveHolidays,
  'leave-balances': saveLeaveBalances,
  payslips: storePayslips,
};
