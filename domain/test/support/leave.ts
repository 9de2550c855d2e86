import type { LeaveLedger } from '../../src/leave/ledger-schemas';
import { getDefaultTypeFields } from '../../src/leave/policy';
import type { LeaveType } from '../../src/leave/type-schemas';
import type { LeavePeriod } from '../../src/schedule/leave-interval';
import { listDates } from '../../src/time/calendar';

export const LEAVE_TYPE: LeaveType = {
  ...getDefaultTypeFields('2027-01-01'),
  id: 'type',
  company_id: 'company',
  name: 'Casual',
  allow_hourly: true,
};

export function buildFullDays(from: string, to = from): LeavePeriod {
  return { unit: 'full', start_date: from, end_date: to };
}

export function buildAllowance(year: number, hours: number, usedHours = 0) {
  return {
    leave_type_id: LEAVE_TYPE.id,
    year,
    entitled_hours: hours,
    prior_used_hours: usedHours,
  };
}

/** Approved, and counted on every date. */
export function buildLedgerRequest(
  leave: LeavePeriod,
): LeaveLedger['requests'][number] {
  return {
    id: leave.start_date,
    leave_type_id: LEAVE_TYPE.id,
    status: 'approved',
    half: null,
    start_time: null,
    requested_hours: leave.hours ?? null,
    applied_on: '2026-01-01',
    counted_dates: listDates(leave.start_date, leave.end_date),
    cancelled_dates: [],
    ...leave,
  };
}

export function buildLedger(fields: Partial<LeaveLedger> = {}): LeaveLedger {
  return {
    first_year: 2026,
    employment: { joined_on: '2020-01-01', left_on: null, earlier_periods: [] },
    types: [LEAVE_TYPE],
    allowances: [],
    adjustments: [],
    requests: [],
    earlier_totals: [],
    ...fields,
  };
}
