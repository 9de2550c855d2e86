import { computeRepayment } from '@muster/domain/advances/repayment';
import type {
  AdvanceDecision,
  NewAdvance,
} from '@muster/domain/advances/schemas';
import { sumBy } from '@muster/domain/collections/sum-by';
import { addDays } from '@muster/domain/time/calendar';
import { toEpochMs } from '@muster/domain/time/zone';
import { decideAdvance } from '../../server/src/features/advances/review';
import { createAdvance } from '../../server/src/features/advances/service';
import type { Seeder } from './demo-seed';
import { DEMO_TIME_ZONE, type DemoRole } from './logins';

interface DemoAdvance {
  role: DemoRole;
  daysAgo: number;
  request: NewAdvance;
  decisions: [daysAgo: number, decision: AdvanceDecision][];
}

const ADVANCES: DemoAdvance[] = [
  {
    role: 'office',
    daysAgo: 280,
    request: { amount: '30000', months: 3, reason: 'Rental deposit' },
    decisions: [
      [279, { status: 'approved' }],
      [276, { status: 'disbursed' }],
      [180, { status: 'repaid' }],
    ],
  },
  {
    role: 'office',
    daysAgo: 96,
    request: { amount: '24000', months: 6, reason: 'School fees' },
    decisions: [
      [
        95,
        {
          status: 'approved',
          reviewer_note: 'Instalments start next month.',
        },
      ],
      [93, { status: 'disbursed' }],
    ],
  },
  {
    role: 'night',
    daysAgo: 40,
    request: { amount: '40000', months: 2, reason: 'Home repairs' },
    decisions: [
      [
        38,
        {
          status: 'rejected',
          reviewer_note: 'Please spread this over at least six months.',
        },
      ],
    ],
  },
  {
    role: 'field',
    daysAgo: 1,
    request: { amount: '10000', months: 3, reason: 'Motorbike repair' },
    decisions: [],
  },
];

/** The rupees that the demo's payroll deducts from a month's payslip. */
export function sumDemoInstalments(
  role: DemoRole,
  month: string,
  today: string,
): number {
  const instalments = ADVANCES.filter(advance => advance.role === role).flatMap(
    ({ request, decisions }) => {
      const payout = decisions.find(([, { status }]) => status === 'disbursed');
      const disbursed_on = payout ? addDays(today, -payout[0]) : null;
      return computeRepayment(
        { ...request, currency: 'INR', status: 'disbursed', disbursed_on },
        [],
      ).schedule;
    },
  );
  return sumBy(instalments, instalment =>
    instalment.month === month ? Number(instalment.amount) : 0,
  );
}

export const seedAdvances: Seeder = async seed => {
  const { context, clock, today, admin, employees } = seed;
  const setClock = (daysAgo: number, time: string) =>
    clock.setTime(toEpochMs(addDays(today, -daysAgo), time, DEMO_TIME_ZONE));

  for (const advance of ADVANCES) {
    setClock(advance.daysAgo, '10:20');
    const { id } = await createAdvance(
      context,
      employees[advance.role],
      advance.request,
    );
    for (const [daysAgo, decision] of advance.decisions) {
      setClock(daysAgo, '15:05');
      await decideAdvance(context, admin, id, decision);
    }
  }
};
