import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import type { EmployeePatch } from '@muster/domain/employees/schemas';
import type { Notification } from '@muster/domain/notifications/schemas';
import type { UnseenChanges } from '@muster/domain/schedule/plan-changes';
import type { Holiday, NewShift } from '@muster/domain/schedule/schemas';
import type { Site } from '@muster/domain/sites/schemas';
import { toInstant } from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { addSite, fetchRoster, sendShifts } from './support/sites';
import { requireSuccess } from './support/test-client';
import type { TestCompany, TestEmployee } from './support/test-company';
import { createLeaveFixture, type LeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const MORNING = { kind: 'work', start_time: '06:00', end_time: '14:00' };
const NIGHT = { kind: 'work', start_time: '22:00', end_time: '06:00' } as const;
const OFF = { kind: 'week_off' } as const;
const ROTATION = [MORNING, MORNING, NIGHT, NIGHT, OFF, OFF];
const TODAY = '2027-02-08';
const TUESDAY = '2027-02-09';
const SATURDAY = '2027-02-13';

const server = await startTestServer();
after(() => server.stop());

let leave: LeaveFixture;
let company: TestCompany;
let employee: TestEmployee;
let depot: Site;

beforeEach(async () => {
  server.clock.setTime(toInstant('02-01 09:00'));
  leave = await createLeaveFixture(server);
  ({ company, employee } = leave);
  depot = await addSite(company, 'Depot');
  server.clock.setTime(toInstant('02-08 09:00'));
});

function sendPattern(days: object[], fields = {}, { admin } = company) {
  return admin.post('/admin/shift-patterns', {
    name: randomUUID(),
    days,
    ...fields,
  });
}

function sendPatternStart(patternId: string | null, startsOn = TODAY) {
  return company.admin.put(`/admin/employees/${employee.id}/pattern`, {
    pattern_id: patternId,
    starts_on: startsOn,
  });
}

async function assignPattern(days: object[], startsOn = TODAY, fields = {}) {
  const { id } = await requireSuccess(sendPattern(days, fields));
  await requireSuccess(sendPatternStart(id, startsOn));
  return id;
}

function putShifts(...shifts: Partial<NewShift>[]) {
  return requireSuccess(sendShifts(company, employee, ...shifts));
}

function patchEmployee(patch: EmployeePatch) {
  return requireSuccess(
    company.admin.patch(`/admin/employees/${employee.id}`, patch),
  );
}

function addHoliday(date: string, name: string, ...sites: Site[]) {
  const site_ids = sites.map(site => site.id);
  return requireSuccess(
    company.admin.post('/admin/holidays', { date, name, site_ids }),
  );
}

/** The start time of each date's shift, or else its kind. */
async function describePlans(from: string, to = from) {
  const roster = await fetchRoster(employee, from, to);
  return roster.map(day => day.start_time ?? day.kind).join(' ');
}

describe('a pattern', () => {
  it('repeats from its start date', async () => {
    await assignPattern(ROTATION);
    assert.equal(
      await describePlans('2027-02-14', '2027-02-18'),
      '06:00 06:00 22:00 22:00 week_off',
    );
  });

  it('gives way to a shift, until that is removed', async () => {
    await assignPattern(ROTATION);
    await putShifts({ date: TUESDAY, ...OFF });
    assert.equal(await describePlans(TUESDAY), 'week_off');
    await company.admin.delete(
      `/admin/employees/${employee.id}/shifts/${TUESDAY}`,
    );
    assert.equal(await describePlans(TUESDAY), '06:00');
  });

  it('leaves the dates before its start as they were', async () => {
    await assignPattern([MORNING], TUESDAY);
    await assignPattern([NIGHT], '2027-02-10');
    assert.equal(await describePlans(TODAY, '2027-02-10'), '09:00 06:00 22:00');
  });

  it('replaces one that would have started later', async () => {
    await assignPattern([OFF], TUESDAY);
    await assignPattern([NIGHT], '2027-02-10');
    await assignPattern([MORNING], TUESDAY);
    assert.equal(await describePlans('2027-02-10'), '06:00');
  });

  it('ends with a null pattern_id', async () => {
    await assignPattern([NIGHT]);
    await requireSuccess(sendPatternStart(null, TUESDAY));
    assert.equal(await describePlans(TODAY, TUESDAY), '22:00 09:00');
  });

  it('gives the phone the sites that its days name', async () => {
    await assignPattern([MORNING, { ...MORNING, site_id: depot.id }]);
    const { attendance } = await requireSuccess(employee.get('/home'));
    const [today, tuesday] = await fetchRoster(employee, TODAY, TUESDAY);
    assert.deepEqual(
      [today?.site_id, tuesday?.site_id],
      [company.site.id, depot.id],
    );
    assert.equal(
      attendance.sites.find(({ id }: Site) => id === depot.id).lat,
      depot.lat,
    );
  });

  it('is worked on a holiday only if it says so', async () => {
    await addHoliday(TODAY, 'Founders Day');
    await addHoliday(TUESDAY, 'Harvest Day');
    await assignPattern([MORNING]);
    await assignPattern([MORNING], TUESDAY, { works_on_holidays: true });
    assert.equal(await describePlans(TODAY, TUESDAY), 'holiday 06:00');
  });

  it('has at most 84 days', async () => {
    await requireSuccess(sendPattern(Array(84).fill(OFF)));
    assertError(await sendPattern(Array(85).fill(OFF)), 400, 'invalid_request');
  });

  it('cannot be removed while a roster has it', async () => {
    const id = await assignPattern(ROTATION);
    assertError(
      await company.admin.delete(`/admin/shift-patterns/${id}`),
      409,
      'pattern_in_use',
    );
  });
});

describe('the usual week', () => {
  it('can have the second and fourth Saturday off', async () => {
    await requireSuccess(
      company.admin.patch('/admin/company', {
        week_offs: ['sun', 'sat2', 'sat4'],
      }),
    );
    const saturdays = ['02-13', '02-20', '02-27', '03-06'];
    assert.deepEqual(
      await Promise.all(saturdays.map(day => describePlans(`2027-${day}`))),
      ['week_off', '09:00', 'week_off', '09:00'],
    );
  });
});

describe('rostered_only staff', () => {
  beforeEach(() => patchEmployee({ rostered_only: true }));

  it('have no plan beyond their roster', async () => {
    await putShifts({ date: TODAY, ...NIGHT });
    assert.equal(await describePlans(TODAY, TUESDAY), '22:00 unpublished');
  });

  it('are not late for a night that was never published', async () => {
    server.clock.setTime(toInstant('02-09 21:30'));
    await sendPunchBatch(employee, server.clock.now(), [
      buildPunchRecord('in', '02-09 21:30'),
    ]);
    const { status, late_minutes } = await fetchDay(employee, TUESDAY);
    assert.deepEqual([status, late_minutes], ['working', 0]);
  });

  it('have a week-off, not an absence, once such a date is past', async () => {
    server.clock.setTime(toInstant('02-09 23:00'));
    const days = [
      await fetchDay(employee, TODAY),
      await fetchDay(employee, TUESDAY),
    ];
    assert.deepEqual(
      days.map(day => day.status),
      ['week_off', 'none'],
    );
  });

  it('keep the absences from before they were marked', async () => {
    assert.equal((await fetchDay(employee, '2027-02-05')).status, 'absent');
  });

  it('never had a usual week, if marked on the day they were added', async () => {
    employee = await company.addEmployee();
    await patchEmployee({ rostered_only: true });
    assert.equal((await fetchDay(employee, '2027-02-05')).status, 'week_off');
  });

  it('are charged for leave on an unpublished date until the roster comes', async () => {
    await leave.addApprovedRequest(SATURDAY, { end_date: '2027-02-14' });
    assert.equal((await leave.getBalance()).used, 16);
    await putShifts({ date: SATURDAY, ...OFF });
    assert.equal((await leave.getBalance()).used, 8);
  });

  it('stay on leave for a date whose roster never comes', async () => {
    await leave.addApprovedRequest(TUESDAY);
    server.clock.setTime(toInstant('02-12 09:00'));
    await patchEmployee({ site_id: depot.id });
    assert.deepEqual(
      [
        (await fetchDay(employee, TUESDAY)).status,
        (await leave.getBalance()).used,
      ],
      ['on_leave', 8],
    );
  });

  it('need no leave for an unpublished date that is past', async () => {
    server.clock.setTime(toInstant('02-12 09:00'));
    assertError(await leave.sendRequest(TUESDAY), 422, 'leave_no_work_days');
  });

  it('cannot take the same half of an unpublished date twice', async () => {
    const firstHalf = { unit: 'half', half: 'first' } as const;
    await leave.addPendingRequest(TUESDAY, firstHalf);
    assertError(
      await leave.sendRequest(TUESDAY, firstHalf),
      422,
      'leave_overlap',
    );
  });
});

describe("a site's holiday", () => {
  async function listHolidayNames() {
    const { items } = await requireSuccess(employee.get('/holidays'));
    return items.map((holiday: Holiday) => holiday.name).sort();
  }

  it('is a work day for the staff of other sites', async () => {
    await addHoliday(TUESDAY, 'Town Fair', depot);
    assert.deepEqual(
      [await describePlans(TUESDAY), await listHolidayNames()],
      ['09:00', []],
    );
  });

  it('applies to a reliever whose shift is there', async () => {
    await addHoliday(TUESDAY, 'Town Fair', depot);
    await putShifts({ date: TUESDAY, site_id: depot.id });
    assert.deepEqual(
      [await describePlans(TUESDAY), await listHolidayNames()],
      ['holiday', ['Town Fair']],
    );
  });

  it('does not apply to its own staff while their shift is elsewhere', async () => {
    await addHoliday(TUESDAY, 'Town Fair', company.site);
    await putShifts({ date: TUESDAY, site_id: depot.id });
    assert.equal(await describePlans(TUESDAY), '09:00');
  });

  it('follows the home site of its own date after a move', async () => {
    await addHoliday('2027-02-04', 'Office Day', company.site);
    await addHoliday('2027-02-05', 'Depot Day', depot);
    await addHoliday(TUESDAY, 'Town Fair', depot);
    await patchEmployee({ site_id: depot.id });
    assert.deepEqual(await listHolidayNames(), ['Office Day', 'Town Fair']);
  });

  it('can share its date with another', async () => {
    await addHoliday(TUESDAY, 'Harvest Day');
    await addHoliday(TUESDAY, 'Founders Day');
    await addHoliday(TUESDAY, 'Town Fair', depot);
    const [day] = await fetchRoster(employee, TUESDAY);
    assert.equal(day?.holiday_name, 'Founders Day, Harvest Day');
  });

  it('is stored once when it is sent twice', async () => {
    const first = await addHoliday(TUESDAY, 'Town Fair', depot, company.site);
    assert.deepEqual(
      await addHoliday(TUESDAY, 'Town Fair', company.site, depot),
      first,
    );
  });
});

describe('leave is recounted', () => {
  const changes: Record<string, () => Promise<unknown>> = {
    'a pattern starts': () => assignPattern([OFF], '2027-04-06'),
    'a local holiday is added': () =>
      addHoliday('2027-04-05', 'Office Day', company.site),
    'the home site changes': () => patchEmployee({ site_id: depot.id }),
    'a shift moves to another site': () =>
      putShifts({ date: '2027-04-06', site_id: depot.id }),
    "a holiday's sites change": async () => {
      const { items } = await requireSuccess(
        company.admin.get('/admin/holidays'),
      );
      await company.admin.patch(`/admin/holidays/${items[0].id}`, {
        site_ids: [],
      });
    },
  };
  for (const [name, changePlan] of Object.entries(changes)) {
    it(`when ${name}`, async () => {
      await addHoliday('2027-04-06', 'Town Fair', depot);
      const request = await leave.addApprovedRequest('2027-04-05', {
        end_date: '2027-04-06',
      });
      await changePlan();
      assert.deepEqual(
        [request.hours, (await leave.getBalance()).used],
        [16, 8],
      );
    });
  }
});

describe('a change of plan', () => {
  /** The dates that each notification names. */
  async function listNotifiedRanges() {
    const { items } = await requireSuccess(employee.get('/notifications'));
    return items
      .filter((item: Notification) => item.entity === 'plan_change')
      .map(
        (item: Notification) =>
          `${item.record_date?.slice(5)} ${item.record_end_date?.slice(5)}`,
      );
  }

  function fetchUnseenChanges(): Promise<UnseenChanges> {
    return requireSuccess(employee.get('/plan-changes'));
  }

  const cases: [string, () => Promise<unknown>, string[]][] = [
    [
      'a week-off that becomes a shift',
      () => putShifts({ date: SATURDAY }),
      ['02-13 02-13'],
    ],
    ['a past day', () => putShifts({ date: '2027-01-09' }), ['01-09 01-09']],
    [
      'the 14th day from today',
      () => putShifts({ date: '2027-02-22', ...OFF }),
      ['02-22 02-22'],
    ],
    ['a later day', () => putShifts({ date: '2027-02-23', ...OFF }), []],
    [
      'a shift that repeats the usual hours',
      () => putShifts({ date: TUESDAY }),
      [],
    ],
    [
      'a date before the employment',
      () => putShifts({ date: '2025-12-27' }),
      [],
    ],
    [
      'another site',
      () => putShifts({ date: TUESDAY, site_id: depot.id }),
      ['02-09 02-09'],
    ],
    ['a new pattern', () => assignPattern([NIGHT]), ['02-08 02-22']],
    [
      'a new home site',
      () => patchEmployee({ site_id: depot.id }),
      ['02-08 02-22'],
    ],
    [
      'a new usual week',
      () => company.admin.patch('/admin/company', { week_offs: ['sun'] }),
      ['02-13 02-20'],
    ],
    ['a holiday', () => addHoliday(TUESDAY, 'Founders Day'), ['02-09 02-09']],
    [
      "another site's holiday",
      () => addHoliday(TUESDAY, 'Town Fair', depot),
      [],
    ],
    [
      'an import of several days',
      () =>
        company.admin.upload(
          '/admin/imports/roster',
          `employee,${TUESDAY},${SATURDAY}\n${employee.email},WO,work`,
        ),
      ['02-09 02-13'],
    ],
  ];
  for (const [name, changePlan, expectedRanges] of cases) {
    it(`is ${expectedRanges.length > 0 ? 'told once' : 'not told'} for ${name}`, async () => {
      await changePlan();
      assert.deepEqual(await listNotifiedRanges(), expectedRanges);
    });
  }

  it('is listed with the plan that the employee last saw', async () => {
    await putShifts({ date: SATURDAY });
    await putShifts({ date: SATURDAY, ...NIGHT });
    const { items } = await fetchUnseenChanges();
    assert.deepEqual(
      items.map(({ previous, plan }) => [previous.kind, plan.start_time]),
      [['week_off', '22:00']],
    );
  });

  it('is counted on Home once for each date', async () => {
    await putShifts({ date: SATURDAY }, { date: TUESDAY, ...OFF });
    await putShifts({ date: SATURDAY, ...NIGHT });
    assert.equal((await employee.get('/home')).body.unread.roster, 2);
  });

  it('stays listed when an older one is marked as seen', async () => {
    await putShifts({ date: SATURDAY });
    const { newest_change_id } = await fetchUnseenChanges();
    await putShifts({ date: TUESDAY, ...OFF });
    await requireSuccess(
      employee.post(`/plan-changes/${newest_change_id}/seen`),
    );
    const { items } = await fetchUnseenChanges();
    assert.deepEqual(
      items.map(({ plan }) => plan.date),
      [TUESDAY],
    );
  });
});

describe("another company's record", () => {
  async function fetchAuditLog() {
    return (await requireSuccess(company.admin.get('/admin/audit'))).items;
  }

  const writes = {
    'a shift': (id: string) =>
      sendShifts(
        company,
        employee,
        { date: TODAY, ...OFF },
        { date: TUESDAY, site_id: id },
      ),
    'a pattern': (id: string) => sendPattern([{ ...MORNING, site_id: id }]),
    'a holiday': (id: string) =>
      company.admin.post('/admin/holidays', {
        date: TUESDAY,
        name: 'Fair',
        site_ids: [id],
      }),
    'an employee': (id: string) =>
      company.admin.patch(`/admin/employees/${employee.id}`, {
        other_site_ids: [id],
      }),
  };
  for (const [name, sendWrite] of Object.entries(writes)) {
    it(`is refused by name as the site of ${name}`, async () => {
      const { site } = await server.createCompany();
      const auditLog = await fetchAuditLog();
      const { status, body } = await sendWrite(site.id);
      assert.deepEqual(
        [status, body.error.message],
        [404, `The site ${site.id} does not exist.`],
      );
      assert.deepEqual(await fetchAuditLog(), auditLog);
    });
  }

  it("is refused by name as an employee's pattern", async () => {
    await assignPattern([NIGHT], TUESDAY);
    const { id } = await requireSuccess(
      sendPattern([OFF], {}, await server.createCompany()),
    );
    const { body } = await sendPatternStart(id);
    assert.deepEqual(body.error.fields, {
      pattern_id: `The pattern ${id} does not exist.`,
    });
    assert.equal(await describePlans(TODAY, TUESDAY), '09:00 22:00');
  });
});
