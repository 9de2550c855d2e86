import type { LineKind, PayslipLine } from '@muster/domain/payslips/schemas';
import {
  addMonths,
  getMonth,
  getMonthRange,
} from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { publishPayslip } from '../../server/src/features/payslips/publish';
import { getTimesheet } from '../../server/src/features/timesheets/service';
import { sumDemoInstalments } from './advances';
import type { DemoSeed, Seeder } from './demo-seed';
import { DEMO_TIME_ZONE, type DemoRole } from './logins';

const MONTH_COUNT = 13;
const RAISE_MONTHS_AGO = 6;
const BONUS_MONTHS_AGO = 2;

/** Current basic pay in whole rupees. */
const SALARIES = [
  {
    role: 'office',
    basic: 62_500,
    designation: 'Accountant',
    uan: '100000000001',
  },
  {
    role: 'night',
    basic: 24_000,
    designation: 'Warehouse operator',
    uan: '100000000002',
  },
  {
    role: 'field',
    basic: 32_000,
    designation: 'Service technician',
    uan: '100000000003',
  },
  {
    role: 'leaver',
    basic: 28_000,
    designation: 'Receptionist',
    uan: '100000000005',
  },
] as const;

function buildLines(
  kind: LineKind,
  rupeesByLabel: Record<string, number>,
): PayslipLine[] {
  return Object.entries(rupeesByLabel)
    .filter(([, rupees]) => rupees > 0)
    .map(([label, rupees]) => ({ kind, label, amount: rupees.toFixed(0) }));
}

function buildMonthlyLines(
  currentBasic: number,
  monthsAgo: number,
  hasBonus = false,
) {
  const basic =
    monthsAgo > RAISE_MONTHS_AGO ? currentBasic * 0.9 : currentBasic;
  const bonus = hasBonus ? basic * 0.6 : 0;
  return [
    ...buildLines('earning', {
      Basic: basic,
      'House rent allowance': basic / 2,
      'Special allowance': basic / 2,
      'Performance bonus': bonus,
    }),
    ...buildLines('deduction', {
      'Provident fund': basic * 0.12,
      'Income tax': (2 * basic + bonus - 60_250) * 0.2,
      'Professional tax': 200,
    }),
  ];
}

/** Those of the closed timesheet, except that the office employee is paid two days short. */
async function getPaidFigures(
  { context, employees }: DemoSeed,
  role: DemoRole,
  month: string,
) {
  const { totals } = await getTimesheet(context, employees[role], month);
  return {
    paid_days: totals.paid_days - (role === 'office' ? 2 : 0),
    overtime_hours: Number((totals.overtime_minutes / 60).toFixed(2)),
  };
}

export const seedPayslips: Seeder = async seed => {
  const { context, clock, today, admin, employees } = seed;
  for (let monthsAgo = MONTH_COUNT; monthsAgo >= 1; monthsAgo -= 1) {
    const month = addMonths(getMonth(today), -monthsAgo);
    const payday = getMonthRange(month).to;
    for (const { role, basic, designation, uan } of SALARIES) {
      const recoveryLines = buildLines('deduction', {
        'Advance recovery': sumDemoInstalments(role, month, today),
      });
      const payslip = {
        employee_id: employees[role].employeeId,
        month,
        currency: 'INR',
        lines: [...buildMonthlyLines(basic, monthsAgo), ...recoveryLines],
        ...(monthsAgo === 1 && (await getPaidFigures(seed, role, month))),
        details: [
          { label: 'Designation', value: designation },
          { label: 'UAN', value: uan },
        ],
      };
      clock.setTime(toEpochMs(payday, '16:00', DEMO_TIME_ZONE));
      await publishPayslip(context, admin, payslip);
      if (monthsAgo === BONUS_MONTHS_AGO) {
        const lines = [
          ...buildMonthlyLines(basic, monthsAgo, true),
          ...recoveryLines,
        ];
        await publishPayslip(context, admin, { ...payslip, lines });
      }
    }
  }
};
