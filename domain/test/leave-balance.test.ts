import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { buildAccount } from '../src/leave/account';
import { computeBalance, isBalanceInUse } from '../src/leave/balance';
import { roundHours, sumHours } from '../src/leave/hours';
import type { LeaveLedger } from '../src/leave/ledger-schemas';
import { datePolicyChange } from '../src/leave/policy';
import { getSpendableHours, projectBalances } from '../src/leave/spending';
import { buildStatement } from '../src/leave/statement';
import type { LeaveType, LeaveTypePatch } from '../src/leave/type-schemas';
import { addDays } from '../src/time/calendar';
import {
  LEAVE_TYPE,
  buildAllowance,
  buildFullDays,
  buildLedger,
  buildLedgerRequest,
} from './support/leave';

const MONTHLY = { accrual: 'monthly', hours_per_year: 96 } as const;
const YEARLY = { accrual: 'yearly', hours_per_year: 120 } as const;
const CARRIED = { carry_forward_max_hours: 48 };

function createAccount(
  type: Partial<LeaveType>,
  ledger?: Partial<LeaveLedger>,
) {
  const account = buildAccount(buildLedger(ledger), { ...LEAVE_TYPE, ...type });
  return {
    account,
    getBalance: (today: string) => computeBalance(account, 2027, today),
    getRemaining: (today: string) =>
      computeBalance(account, 2027, today).remaining_hours,
    listRows: (today = '2027-12-31') =>
      buildStatement(account, 2027, today).map(({ date, kind, hours }) => [
        date,
        kind,
        hours,
      ]),
  };
}

function buildEmployment(joinedOn: string, leftOn: string | null = null) {
  return {
    employment: { joined_on: joinedOn, left_on: leftOn, earlier_periods: [] },
  };
}

function buildRequests(from: string, to?: string) {
  return { requests: [buildLedgerRequest(buildFullDays(from, to))] };
}

describe('accrual', () => {
  test('100 hours a year are 8.33 in January, 16.67 in February and 100 in December', () => {
    const { getRemaining } = createAccount({ ...MONTHLY, hours_per_year: 100 });
    assert.deepEqual(
      ['2027-01-31', '2027-02-01', '2027-12-01'].map(getRemaining),
      [8.33, 16.67, 100],
    );
  });

  test('a joiner of 20 April gets 80 of 120 yearly hours, on joining', () => {
    const { listRows } = createAccount(YEARLY, buildEmployment('2027-04-20'));
    assert.deepEqual(listRows(), [['2027-04-20', 'accrual', 80]]);
  });

  test('a joiner of the 15th earns that month, on joining', () => {
    const { listRows } = createAccount(MONTHLY, buildEmployment('2027-04-15'));
    assert.deepEqual(listRows('2027-04-30'), [['2027-04-15', 'accrual', 8]]);
  });

  test('a leaver of the 14th does not earn that month', () => {
    const { getRemaining } = createAccount(
      YEARLY,
      buildEmployment('2020-01-01', '2027-07-14'),
    );
    assert.equal(getRemaining('2027-12-31'), 60);
  });

  test('a returner earns nothing for the gap', () => {
    const earlier_periods = [
      { joined_on: '2020-01-01', left_on: '2027-02-28' },
    ];
    const { listRows } = createAccount(YEARLY, {
      employment: { joined_on: '2027-10-01', left_on: null, earlier_periods },
    });
    assert.deepEqual(listRows(), [
      ['2027-01-01', 'accrual', 20],
      ['2027-10-01', 'accrual', 30],
    ]);
  });

  test('nothing is earned before accrual_starts_on', () => {
    const { getRemaining } = createAccount({
      ...MONTHLY,
      ...CARRIED,
      accrual_starts_on: '2027-11-01',
    });
    assert.equal(getRemaining('2027-12-31'), 16);
  });

  test('a balance that an admin sets replaces accrual and carry-forward', () => {
    const { listRows } = createAccount(
      { ...MONTHLY, ...CARRIED },
      { allowances: [buildAllowance(2026, 60), buildAllowance(2027, 10)] },
    );
    assert.deepEqual(listRows(), [['2027-01-01', 'allowance', 10]]);
  });
});

describe('a change of policy on 10 March', () => {
  function revise(fields: Partial<LeaveType>, patch: LeaveTypePatch) {
    const stored = { ...LEAVE_TYPE, ...fields };
    const revised = { ...stored, ...patch };
    return {
      ...revised,
      ...datePolicyChange(stored, revised, patch, '2027-03-10'),
    };
  }

  test('applies from the next monthly accrual', () => {
    const { getRemaining } = createAccount(
      revise(MONTHLY, { hours_per_year: 120 }),
    );
    assert.deepEqual(['2027-03-31', '2027-04-01'].map(getRemaining), [24, 34]);
  });

  test('from yearly to monthly credits no month twice', () => {
    const { getRemaining } = createAccount(revise(YEARLY, MONTHLY));
    assert.equal(getRemaining('2027-12-31'), 120);
  });

  test('from monthly to yearly leaves no month out', () => {
    const { getRemaining } = createAccount(
      revise(MONTHLY, { accrual: 'yearly' }),
    );
    assert.equal(getRemaining('2027-12-31'), 96);
  });

  test('keeps the hours that were already carried forward', () => {
    const { getRemaining } = createAccount(
      revise(CARRIED, { carry_forward_max_hours: 0 }),
      {
        allowances: [buildAllowance(2026, 60)],
      },
    );
    assert.equal(getRemaining('2027-03-11'), 48);
  });

  test('that is the first covers this year and no earlier one', () => {
    const type = revise(
      { accrual_starts_on: '2024-01-01' },
      { ...YEARLY, ...CARRIED },
    );
    assert.deepEqual(createAccount(type).listRows(), [
      ['2027-01-01', 'accrual', 120],
    ]);
  });

  test('corrects earlier credits when effective_on says so', () => {
    const type = revise(YEARLY, {
      hours_per_year: 144,
      effective_on: '2027-01-01',
    });
    assert.equal(createAccount(type).getRemaining('2027-03-10'), 144);
  });
});

describe('carry-forward', () => {
  const allowances = [buildAllowance(2026, 60)];

  test('of 60 hours is capped at 48', () => {
    const { listRows } = createAccount(CARRIED, { allowances });
    assert.deepEqual(listRows(), [['2027-01-01', 'carry_forward', 48]]);
  });

  test('never passes a debt on', () => {
    const { getRemaining } = createAccount(CARRIED, {
      allowances: [buildAllowance(2026, 0, 8)],
    });
    assert.equal(getRemaining('2027-01-01'), 0);
  });

  test('that the new year has spent cannot be spent in the old one', () => {
    const { account } = createAccount(CARRIED, {
      allowances,
      ...buildRequests('2027-01-04', '2027-01-08'),
    });
    assert.equal(getSpendableHours(account, '2026-12-21'), 20);
  });

  test('announces what lapses from 1 November', () => {
    const { getBalance } = createAccount({ ...MONTHLY, ...CARRIED });
    assert.deepEqual(
      ['2027-10-31', '2027-11-01'].map(
        today => getBalance(today).lapsing_hours,
      ),
      [0, 48],
    );
  });
});

describe('spending', () => {
  test('may use what will have accrued by the date', () => {
    assert.equal(
      getSpendableHours(createAccount(MONTHLY).account, '2027-06-01'),
      48,
    );
  });

  test('must leave enough for later leave', () => {
    const { account } = createAccount(
      MONTHLY,
      buildRequests('2027-06-07', '2027-06-11'),
    );
    assert.equal(getSpendableHours(account, '2027-03-08'), 8);
  });

  test("cannot pay for March's dates with April's accrual", () => {
    const { account } = createAccount(
      MONTHLY,
      buildRequests('2027-03-01', '2027-03-03'),
    );
    const [projected] = projectBalances(account, [
      { date: '2027-03-31', kind: 'leave', hours: -4 },
      { date: '2027-04-01', kind: 'leave', hours: -4 },
    ]);
    assert.equal(projected?.remainingHours, -4);
  });
});

describe('listing', () => {
  const cases: [string, Partial<LeaveType>, boolean][] = [
    ['hides a limited type with nothing in it', {}, false],
    ['shows an unlimited type', { limited: false }, true],
    [
      'shows a type whose first credit is to come',
      { ...MONTHLY, accrual_starts_on: '2027-06-01' },
      true,
    ],
  ];
  for (const [title, type, expected] of cases) {
    test(title, () => {
      assert.equal(
        isBalanceInUse(createAccount(type).getBalance('2027-02-08')),
        expected,
      );
    });
  }
});

describe('the statement', () => {
  test('has one entry for a request, and one for each run of cancelled dates', () => {
    const request = buildLedgerRequest({
      ...buildFullDays('2027-03-08', '2027-03-12'),
      cancelled_dates: ['2027-03-08', '2027-03-11', '2027-03-12'],
    });
    assert.deepEqual(createAccount({}, { requests: [request] }).listRows(), [
      ['2027-03-08', 'leave', -40],
      ['2027-03-08', 'cancellation', 8],
      ['2027-03-11', 'cancellation', 16],
    ]);
  });

  test('always adds up to the balance', () => {
    const date = fc.nat(1095).map(index => addDays('2025-07-01', index));
    const hours = fc.nat(20_000).map(hundredths => hundredths / 100);
    const leave_type_id = fc.constant(LEAVE_TYPE.id);
    const request = fc
      .tuple(date, fc.nat(20), fc.nat(25), fc.boolean())
      .map(([from, length, cancelledIndex, isPending]) => ({
        ...buildLedgerRequest(buildFullDays(from, addDays(from, length))),
        ...(isPending
          ? { status: 'pending' as const }
          : { cancelled_dates: [addDays(from, cancelledIndex)] }),
      }));
    const property = fc.property(
      fc.record({
        accrual: fc.constantFrom('none', 'yearly', 'monthly'),
        hours_per_year: hours,
        carry_forward_max_hours: hours,
        accrual_starts_on: date,
      }),
      fc.record({
        employment: date.map(joinedOn => buildEmployment(joinedOn).employment),
        allowances: fc.subarray([
          buildAllowance(2026, 60),
          buildAllowance(2027, 80.5, 4.25),
        ]),
        adjustments: fc.array(
          fc.record({
            leave_type_id,
            date,
            hours: hours.map(value => roundHours(value - 100)),
            reason: fc.constant('Test'),
          }),
        ),
        requests: fc.uniqueArray(request, { selector: ({ id }) => id }),
      }),
      date,
      (type, ledger, today) => {
        const { account, getBalance } = createAccount(type, ledger);
        const { entitled_hours, used_hours, pending_hours, remaining_hours } =
          getBalance(today);
        assert.equal(
          sumHours(buildStatement(account, 2027, today)),
          remaining_hours,
        );
        assert.equal(
          roundHours(entitled_hours - used_hours - pending_hours),
          remaining_hours,
        );
      },
    );
    fc.assert(property, { seed: 2027, numRuns: 300 });
  });
});
