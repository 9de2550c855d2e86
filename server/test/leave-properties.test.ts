import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sumBy } from '@muster/domain/collections/sum-by';
import { assessLeave } from '@muster/domain/leave/assessment';
import { sumHours } from '@muster/domain/leave/hours';
import {
  newLeaveRequestSchema,
  type LeaveRequest,
  type NewLeaveRequest,
} from '@muster/domain/leave/schemas';
import { toLeavePeriod, toLeaveTerms } from '@muster/domain/leave/terms';
import { addDays } from '@muster/domain/time/calendar';
import fc from 'fast-check';
import { requireSuccess } from './support/test-client';
import { createLeaveFixture, type LeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const server = await startTestServer({
  startTime: '2027-01-04T09:00:00+05:30',
});
after(server.stop);

const FIRST_DATE = '2026-12-28';

const policyArbitrary = fc.record({
  monthlyHours: fc.integer({ min: 4, max: 28 }),
  carryLimit: fc.constantFrom(0, 8, 40),
});

const operationArbitrary = fc.record({
  action: fc.constantFrom(
    'full',
    'full',
    'half',
    'hourly',
    'approved',
    'approved',
    'rejected',
    'withdrawn',
    'cancelled',
    'cancellationAsked',
  ),
  index: fc.nat(11),
  length: fc.integer({ min: 1, max: 4 }),
});

type ValueOf<Arbitrary> =
  Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Policy = ValueOf<typeof policyArbitrary>;
type Operation = ValueOf<typeof operationArbitrary>;

/** December 2026 and January 2027 each earn `monthlyHours`. */
function createPolicyFixture({ monthlyHours, carryLimit }: Policy) {
  return createLeaveFixture(server, {
    accrual: 'monthly',
    hours_per_year: monthlyHours * 12,
    carry_forward_max_hours: carryLimit,
    accrual_starts_on: '2026-12-01',
  });
}

async function cancelFirstDate(
  { admin, employee }: LeaveFixture,
  request: LeaveRequest,
  isAsked: boolean,
) {
  const path = `/leave-requests/${request.id}/cancellations`;
  const date = request.start_date;
  const body = { start_date: date, end_date: date, reason: 'Plans changed' };
  if (!isAsked) {
    return admin.post(`/admin${path}`, body);
  }
  const response = await employee.post(path, body);
  return response.status === 201
    ? admin.patch(`/admin/leave-cancellations/${response.body.id}`, {
        status: 'approved',
      })
    : response;
}

/** `index` selects a date around the new year, or one of the stored requests. */
async function runOperation(
  leave: LeaveFixture,
  { action, index, length }: Operation,
) {
  const date = addDays(FIRST_DATE, index);
  switch (action) {
    case 'full':
      return leave.sendRequest(date, { end_date: addDays(date, length - 1) });
    case 'half':
      return leave.sendRequest(date, { unit: action, half: 'second' });
    case 'hourly':
      return leave.sendRequest(date, {
        unit: action,
        start_time: '10:00',
        hours: length,
      });
  }
  const requests = await leave.listRequests();
  const request = requests[index % requests.length];
  if (!request) {
    return undefined;
  }
  switch (action) {
    case 'withdrawn':
      return leave.sendWithdrawal(request.id);
    case 'cancelled':
    case 'cancellationAsked':
      return cancelFirstDate(leave, request, action === 'cancellationAsked');
    default:
      return leave.sendDecision(request.id, action);
  }
}

/** Computes both years from the requests alone, without the rules under test. */
async function assertNothingSpentTwice(
  leave: LeaveFixture,
  { monthlyHours, carryLimit }: Policy,
) {
  const charges = (await leave.listRequests())
    .filter(({ status }) => status === 'pending' || status === 'approved')
    .flatMap(({ unit, requested_hours, counted_dates, cancelled_dates }) =>
      counted_dates
        .filter(date => !cancelled_dates.includes(date))
        .map(date => ({
          date,
          hours: requested_hours ?? (unit === 'full' ? 8 : 4),
        })),
    );
  const sumCharges = (datePrefix: string) =>
    sumBy(charges, ({ date, hours }) =>
      date.startsWith(datePrefix) ? hours : 0,
    );
  const oldYearHours = monthlyHours - sumCharges('2026');
  const newYearHours =
    Math.min(oldYearHours, carryLimit) + monthlyHours - sumCharges('2027');

  assert.deepEqual(
    charges.filter(({ date }) => sumCharges(date) > 8),
    [],
  );
  for (const [year, expectedHours] of [
    [2026, oldYearHours],
    [2027, newYearHours],
  ] as const) {
    const { items } = await requireSuccess(
      leave.employee.get(
        `/leave-entries?leave_type_id=${leave.casualId}&year=${year}`,
      ),
    );
    assert.ok(
      expectedHours >= 0,
      `${year} is overdrawn: ${expectedHours} hours`,
    );
    assert.equal((await leave.getBalance(year)).remaining, expectedHours);
    assert.equal(sumHours(items), expectedHours);
  }
}

test('no mix of concurrent requests, decisions and cancellations spends an hour twice', async () => {
  const batchArbitrary = fc.array(operationArbitrary, {
    minLength: 3,
    maxLength: 6,
  });
  const property = fc.asyncProperty(
    policyArbitrary,
    fc.array(batchArbitrary, { minLength: 6, maxLength: 6 }),
    async (policy, batches) => {
      const leave = await createPolicyFixture(policy);
      for (const batch of batches) {
        const responses = await Promise.all(
          batch.map(operation => runOperation(leave, operation)),
        );
        assert.deepEqual(
          responses.filter(response => response && response.status >= 500),
          [],
        );
        await assertNothingSpentTwice(leave, policy);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 15 });
});

/** Each request is first assessed from the two responses that the form reads. */
function withPreviewCheck(leave: LeaveFixture): LeaveFixture {
  async function sendRequest(date: string, fields?: Partial<NewLeaveRequest>) {
    const terms = toLeaveTerms(
      newLeaveRequestSchema.parse(leave.buildRequest(date, fields)),
    );
    const ledger = await requireSuccess(leave.employee.get('/leave-ledger'));
    const roster = await requireSuccess(
      leave.employee.get(`/roster?from=${date}&to=${terms.end_date}`),
    );
    const { violation, count } = assessLeave(toLeavePeriod(terms), {
      type: ledger.types[0],
      ledger,
      plans: roster.items,
      workedDates: [],
    });

    const response = await leave.sendRequest(date, fields);
    assert.deepEqual(
      response.body.error?.message ?? response.body.charges,
      violation?.message ?? count.charges,
    );
    return response;
  }
  return { ...leave, sendRequest };
}

function moveShiftToEvening({ admin, employee }: LeaveFixture, date: string) {
  const times = { kind: 'work', start_time: '14:00', end_time: '22:00' };
  const shifts = [{ employee_id: employee.id, date, ...times }];
  return requireSuccess(admin.put('/admin/shifts', { shifts }));
}

test("the form's preview equals the server's answer", async () => {
  const stepArbitrary = fc.oneof(
    { arbitrary: operationArbitrary, weight: 6 },
    fc.nat(11),
  );
  const property = fc.asyncProperty(
    policyArbitrary,
    fc.array(stepArbitrary, { minLength: 25, maxLength: 25 }),
    async (policy, steps) => {
      const leave = withPreviewCheck(await createPolicyFixture(policy));
      for (const step of steps) {
        await (typeof step === 'number'
          ? moveShiftToEvening(leave, addDays(FIRST_DATE, step))
          : runOperation(leave, step));
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 10 });
});

test('after 4 hours are recounted to 0, form and server both accept a half day and 1 hour', async () => {
  const leave = withPreviewCheck(await createLeaveFixture(server));
  await leave.putBalance(leave.casualId, 64, 2026);
  await leave.addApprovedRequest(FIRST_DATE, {
    unit: 'hourly',
    start_time: '09:00',
    hours: 4,
  });
  await moveShiftToEvening(leave, FIRST_DATE);
  await leave.sendRequest(FIRST_DATE, { unit: 'half', half: 'first' });
  await leave.sendRequest(FIRST_DATE, {
    unit: 'hourly',
    start_time: '20:00',
    hours: 1,
  });
  assert.deepEqual(await leave.getBalance(2026), {
    used: 0,
    pending: 5,
    remaining: 59,
  });
});
