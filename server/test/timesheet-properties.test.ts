import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { addDays, listDates } from '@muster/domain/time/calendar';
import { computeTimesheet } from '@muster/domain/timesheets/compute';
import { sumFigures } from '@muster/domain/timesheets/figures';
import { DEFAULT_PAY_RULES } from '@muster/domain/timesheets/pay-rules';
import fc from 'fast-check';
import { requireSuccess } from './support/test-client';
import { startTestServer } from './support/test-server';
import {
  createTimesheetFixture,
  type TimesheetFixture,
} from './support/test-timesheets';

const MONTHS = ['2027-01', '2027-02', '2027-03', '2027-04', '2027-05'];

const server = await startTestServer({
  startTime: '2027-06-02T12:00:00+05:30',
});
after(() => server.stop());

/** `date` is `MM-DD`, and `choice` picks among the step's variants. A refusal is a valid outcome. */
type Step = (
  fixture: TimesheetFixture,
  date: string,
  choice: number,
) => Promise<unknown>;

function pickItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}

async function countClosedPeriods({
  admin,
}: TimesheetFixture): Promise<number> {
  const { items } = await requireSuccess(admin.get('/admin/pay-periods'));
  return items.filter(({ status }: { status: string }) => status === 'closed')
    .length;
}

function createDecisionStep(collection: string): Step {
  return async ({ admin }, _date, choice) => {
    const { items } = await requireSuccess(admin.get(`/admin/${collection}`));
    const request = pickItem<{ id: string; status: string }>(items, choice);
    const status = request?.status === 'approved' ? 'rejected' : 'approved';
    return (
      request && admin.patch(`/admin/${collection}/${request.id}`, { status })
    );
  };
}

/** The last month stays open, to take the adjustments. */
async function closeNextPeriod(fixture: TimesheetFixture) {
  const month = MONTHS.slice(0, -1)[await countClosedPeriods(fixture)];
  return month && fixture.closePeriod(month);
}

const addWork: Step = (fixture, date, choice) =>
  fixture.addWork(
    [date],
    '09:00',
    pickItem(['09:01', '12:00', '17:00', '19:10'], choice),
  );

const decideRegularization = createDecisionStep('regularizations');

const STEPS: Record<string, Step> = {
  addWork,
  closeNextPeriod,
  decideRegularization,
  decideLeave: createDecisionStep('leave-requests'),
  forgetPunchOut: (fixture, date) => fixture.addPunch('in', `${date} 08:00`),
  requestDay: (fixture, date) => fixture.sendDayRequest(date, '18:00'),
  addHoliday: (fixture, date) =>
    fixture.admin.post('/admin/holidays', {
      date: `2027-${date}`,
      name: 'Festival',
    }),
  enterLeave: (
    { admin, employee, buildRequest, casualId, unpaidTypeId },
    date,
    choice,
  ) =>
    admin.post('/admin/leave-requests', {
      ...buildRequest(`2027-${date}`, {
        end_date: addDays(`2027-${date}`, choice % 5),
        leave_type_id: pickItem([casualId, unpaidTypeId], choice),
      }),
      employee_id: employee.id,
    }),
  changeShift: ({ admin, employee }, date, choice) =>
    admin.put('/admin/shifts', {
      shifts: [
        {
          employee_id: employee.id,
          date: `2027-${date}`,
          kind: pickItem(['work', 'week_off'], choice),
        },
      ],
    }),
  async assignPattern({ admin, employee }, date, choice) {
    const { body } = await admin.post('/admin/shift-patterns', {
      name: `Cycle ${choice}`,
      days: [{ kind: 'work' }, { kind: 'week_off' }],
    });
    return admin.put(`/admin/employees/${employee.id}/pattern`, {
      pattern_id: body.id,
      starts_on: `2027-${date}`,
    });
  },
  changeStartDay: ({ admin }, _date, choice) =>
    admin.patch('/admin/company', {
      pay_period_start_day: pickItem([1, 2, 26, 28], choice),
    }),
  reopenPeriod: async fixture =>
    fixture.sendReopening(
      MONTHS.at((await countClosedPeriods(fixture)) - 1) ?? '',
    ),
  raceClosing: (...stepArguments) =>
    Promise.all(
      [closeNextPeriod, addWork, decideRegularization].map((step: Step) =>
        step(...stepArguments),
      ),
    ),
};

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom('closeNextPeriod', ...Object.keys(STEPS)),
    date: fc.constantFrom(
      ...listDates('2027-01-01', '2027-03-31').map(date => date.slice(5)),
    ),
    choice: fc.nat(999),
  }),
  { minLength: 20, maxLength: 30 },
);

async function assertTimesheetsAddUp(fixture: TimesheetFixture) {
  const timesheets = await Promise.all(MONTHS.map(fixture.getTimesheet));
  const dates = timesheets.flatMap(({ days }) => days.map(day => day.date));
  const { days } = await requireSuccess(
    fixture.employee.get(`/attendance?from=${dates[0]}&to=${dates.at(-1)}`),
  );
  const fresh = computeTimesheet(
    { days, rules: DEFAULT_PAY_RULES, pendingLeave: [] },
    server.clock.now(),
  );
  assert.deepEqual(
    dates,
    fresh.days.map(day => day.date),
  );

  const entries = timesheets.flatMap(timesheet => [
    ...timesheet.days,
    ...timesheet.adjustments,
  ]);
  for (const day of fresh.days) {
    const counted = sumFigures(
      entries.filter(entry => entry.date === day.date),
    );
    assert.deepEqual(counted, sumFigures([day]), day.date);
    assert.equal(counted.paid_days + counted.unpaid_days, 1, day.date);
  }
}

it('counts each date once, at its fresh value, after any order of changes and closings', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const fixture = await createTimesheetFixture(server);
      for (const { name, date, choice } of steps) {
        await STEPS[name]?.(fixture, date, choice);
      }
      await assertTimesheetsAddUp(fixture);
    }),
    { seed: 2027, numRuns: 15 },
  ));
