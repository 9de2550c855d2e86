import { MAX_RANGE_DAYS } from '@muster/domain/api/fields';
import { FULL_DAY_HOURS } from '@muster/domain/leave/count';
import type { NewLeaveRequest } from '@muster/domain/leave/schemas';
import {
  DAY_MS,
  HOUR_MS,
  addDays,
  getYear,
} from '@muster/domain/time/calendar';
import { saveLeaveBalances } from '../../server/src/features/leave/balance-service';
import type { StatusChange } from '../../server/src/features/leave/request-queries';
import {
  changeLeaveStatus,
  createLeaveRequest,
} from '../../server/src/features/leave/request-service';
import { createLeaveType } from '../../server/src/features/leave/type-service';
import { listRoster } from '../../server/src/features/schedule/roster-service';
import { runWrite } from '../../server/src/core/writes/run-write';
import type { DemoSeed, Seeder } from './demo-seed';
import type { DemoRole } from './logins';

interface DemoRequest {
  role: DemoRole;
  /** The leave starts on the first work day at least this far from today. */
  dayOffset: number;
  workDayCount?: number;
  fields: Omit<NewLeaveRequest, 'leave_type_id' | 'start_date' | 'end_date'>;
  outcome?: StatusChange;
}

interface DemoLeaveType {
  name: string;
  allowsHourly: boolean;
  entitledDays: number;
  requests: DemoRequest[];
}

const APPROVED: StatusChange = { status: 'approved' };

// One employee's offsets are a week or more apart, so no weekday makes them overlap.
const DEMO_LEAVE_TYPES: DemoLeaveType[] = [
  {
    name: 'Casual',
    allowsHourly: true,
    entitledDays: 8,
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
    allowsHourly: true,
    entitledDays: 7,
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
    allowsHourly: false,
    entitledDays: 15,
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
      },
    ],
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
  const { role, dayOffset, fields, outcome } = request;
  const employee = employees[role];

  clock.setTime(now + (Math.min(dayOffset, 0) - 1) * DAY_MS);
  const { id } = await createLeaveRequest(context, employee, {
    ...fields,
    ...(await findLeaveDates(seed, request)),
    leave_type_id: leaveTypeId,
  });
  if (outcome) {
    clock.setTime(clock.now() + 2 * HOUR_MS);
    const actor = outcome.status === 'withdrawn' ? employee : admin;
    await changeLeaveStatus(context, actor, id, outcome);
  }
}

export const seedLeave: Seeder = async seed => {
  const { context, admin, employees, today } = seed;
  const years = [-1, 0, 1].map(offset => getYear(today) + offset);

  for (const {
    name,
    allowsHourly,
    entitledDays,
    requests,
  } of DEMO_LEAVE_TYPES) {
    const { id } = await createLeaveType(context, admin, {
      name,
      allow_hourly: allowsHourly,
    });
    const balances = Object.values(employees).flatMap(({ employeeId }) =>
      years.map(year => ({
        employee_id: employeeId,
        leave_type_id: id,
        year,
        entitled_hours: entitledDays * FULL_DAY_HOURS,
      })),
    );
    await runWrite(context, admin, write => saveLeaveBalances(write, balances));
    for (const request of requests) {
      await seedRequest(seed, id, request);
    }
  }
};
