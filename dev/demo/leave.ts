import { MAX_RANGE_DAYS } from '@muster/domain/api/fields';
import { FULL_DAY_HOURS } from '@muster/domain/leave/count';
import type {
  LeaveStatus,
  NewLeaveRequest,
} from '@muster/domain/leave/schemas';
import type { NewLeaveType } from '@muster/domain/leave/type-schemas';
import {
  DAY_MS,
  HOUR_MS,
  addDays,
  getYear,
} from '@muster/domain/time/calendar';
import type { Decision } from '../../server/src/core/writes/decide-request';
import { createLeaveCancellation } from '../../server/src/features/leave/cancellation-service';
import {
  changeLeaveStatus,
  createLeaveRequest,
} from '../../server/src/features/leave/request-service';
import { createLeaveType } from '../../server/src/features/leave/type-service';
import { listRoster } from '../../server/src/features/schedule/roster-service';
import type { DemoSeed, Seeder } from './demo-seed';
import type { DemoRole } from './logins';

interface DemoRequest {
  role: DemoRole;
  /** The leave starts on the first work day at least this far from today. */
  dayOffset: number;
  workDayCount?: number;
  fields: Omit<NewLeaveRequest, 'leave_type_id' | 'start_date' | 'end_date'>;
  outcome?: Decision<LeaveStatus>;
  /** An admin's cancellation applies at once; the employee's awaits a decision. */
  lastDateCancelledBy?: 'admin' | 'employee';
}

interface DemoLeaveType extends NewLeaveType {
  requests: DemoRequest[];
}

const APPROVED: Decision<LeaveStatus> = { status: 'approved' };

// One employee's offsets are a week or more apart, so no weekday makes them overlap.
const DEMO_LEAVE_TYPES: DemoLeaveType[] = [
  {
    name: 'Casual',
    allow_hourly: true,
    accrual: 'yearly',
    hours_per_year: 8 * FULL_DAY_HOURS,
    requests: [
      {
        role: 'office',
        dayOffset: 18,
        workDayCount: 3,
        fields: { unit: 'full', reason: 'Family wedding' },
        outcome: { ...APPROVED, reviewer_note: 'Enjoy the wedding.' },
      },
      {
        role: 'office',
        dayOffset: 6,
        fields: { unit: 'half', half: 'second', reason: 'School meeting' },
        outcome: APPROVED,
      },
      {
        role: 'office',
        dayOffset: -5,
        fields: {
          unit: 'hourly',
          start_time: '16:00',
          hours: 2,
          reason: 'Bank appointment',
        },
        outcome: {
          status: 'rejected',
          reviewer_note: 'The audit is that afternoon. Any other day works.',
        },
      },
      {
        role: 'night',
        dayOffset: 9,
        fields: { unit: 'full', reason: 'Moving house' },
      },
      {
        role: 'field',
        dayOffset: 4,
        fields: { unit: 'full', reason: 'Vehicle service' },
        outcome: { status: 'withdrawn' },
      },
    ],
  },
  {
    name: 'Sick',
    allow_hourly: true,
    accrual: 'yearly',
    hours_per_year: 7 * FULL_DAY_HOURS,
    requests: [
      {
        role: 'office',
        dayOffset: -14,
        fields: { unit: 'full', reason: 'Fever' },
        outcome: APPROVED,
      },
      {
        role: 'night',
        dayOffset: -20,
        fields: { unit: 'full', reason: 'Migraine' },
        outcome: APPROVED,
      },
    ],
  },
  {
    name: 'Earned',
    accrual: 'monthly',
    hours_per_year: 18 * FULL_DAY_HOURS,
    carry_forward_max_hours: 6 * FULL_DAY_HOURS,
    requests: [
      {
        role: 'office',
        dayOffset: 39,
        workDayCount: 3,
        fields: { unit: 'full', reason: 'Trip to the coast' },
      },
      {
        role: 'field',
        dayOffset: 25,
        workDayCount: 5,
        fields: { unit: 'full', reason: 'Visiting family' },
        outcome: APPROVED,
        lastDateCancelledBy: 'admin',
      },
      {
        role: 'night',
        dayOffset: 30,
        workDayCount: 3,
        fields: { unit: 'full', reason: 'Harvest at home' },
        outcome: APPROVED,
        lastDateCancelledBy: 'employee',
      },
    ],
  },
  {
    name: 'Unpaid',
    allow_hourly: true,
    paid: false,
    limited: false,
    requests: [],
  },
];

async function findLeaveDates(
  { context, employees, today }: DemoSeed,
  { role, dayOffset, workDayCount = 1 }: DemoRequest,
) {
  const from = addDays(today, dayOffset);
  const query = { from, to: addDays(from, 21), limit: MAX_RANGE_DAYS };
  const { items } = await listRoster(context, employees[role], query);
  const workDays = items.filter(day => day.kind === 'work');
  const [firstDay, lastDay] = [workDays[0], workDays[workDayCount - 1]];
  if (!firstDay || !lastDay) {
    throw new Error(`Expected ${workDayCount} work days from ${from}.`);
  }
  return { start_date: firstDay.date, end_date: lastDay.date };
}

async function seedRequest(
  seed: DemoSeed,
  leaveTypeId: string,
  request: DemoRequest,
) {
  const { context, clock, now, admin, employees } = seed;
  const { role, dayOffset, fields, outcome, lastDateCancelledBy } = request;
  const employee = employees[role];

  clock.setTime(now + (Math.min(dayOffset, 0) - 1) * DAY_MS);
  const { id, end_date } = await createLeaveRequest(context, employee, {
    ...fields,
    ...(await findLeaveDates(seed, request)),
    leave_type_id: leaveTypeId,
  });
  if (outcome) {
    clock.setTime(clock.now() + 2 * HOUR_MS);
    const actor = outcome.status === 'withdrawn' ? employee : admin;
    await changeLeaveStatus(context, actor, id, outcome);
  }
  if (lastDateCancelledBy) {
    clock.setTime(clock.now() + 2 * HOUR_MS);
    const actor = { admin, employee }[lastDateCancelledBy];
    await createLeaveCancellation(context, actor, id, {
      start_date: end_date,
      end_date,
      reason: 'Coming back a day early',
    });
  }
}

export const seedLeave: Seeder = async seed => {
  const { context, admin, today } = seed;
  for (const { requests, ...fields } of DEMO_LEAVE_TYPES) {
    const { id } = await createLeaveType(context, admin, {
      ...fields,
      accrual_starts_on: `${getYear(today) - 1}-01-01`,
    });
    for (const request of requests) {
      await seedRequest(seed, id, request);
    }
  }
};
