import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { EmployeeAttendance } from '@muster/domain/attendance/admin-endpoints';
import { computeAttendance } from '@muster/domain/attendance/compute';
import type { RosterDay } from '@muster/domain/schedule/schemas';
import { HOUR_MS } from '@muster/domain/time/calendar';
import fc from 'fast-check';
import {
  buildInputs,
  buildPunchAt,
  buildShift,
  parseTime,
  toInstant,
} from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import { buildPunchRecord, fetchDay, sendPunchBatch } from './support/punches';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';
const NIGHT_SHIFT = buildShift(MONDAY, '22:00', '06:00');

const server = await startTestServer({ startTime: toInstant('02-28 12:00') });
const company = await server.createCompany();
after(() => server.stop());

const sendPunches = (employee: TestEmployee, ...punches: unknown[]) =>
  sendPunchBatch(employee, server.clock.now(), punches);

function putShifts(
  employee: TestEmployee,
  shifts: object[],
  admin = company.admin,
) {
  return admin.put('/admin/shifts', {
    shifts: shifts.map(shift => ({ ...shift, employee_id: employee.id })),
  });
}

async function fetchRoster(
  employee: TestEmployee,
  from: string,
  to = from,
): Promise<RosterDay[]> {
  return (await requireSuccess(employee.get(`/roster?from=${from}&to=${to}`)))
    .items;
}

describe('the roster', () => {
  it('holds 60 days in one page', async () => {
    const roster = await fetchRoster(
      await company.addEmployee(),
      '2027-03-01',
      '2027-04-29',
    );
    assert.equal(roster.length, 60);
  });

  it('continues from a cursor', async () => {
    const employee = await company.addEmployee();
    const path = `/roster?from=${MONDAY}&to=2027-02-10&limit=2`;
    const { next_cursor } = await requireSuccess(employee.get(path));
    const page = await requireSuccess(
      employee.get(`${path}&cursor=${next_cursor}`),
    );
    assert.deepEqual(
      [page.items[0].date, page.next_cursor],
      ['2027-02-10', null],
    );
  });
});

describe('shifts', () => {
  it("replaces the shift of an employee's date", async () => {
    const employee = await company.addEmployee();
    await putShifts(employee, [buildShift(MONDAY, '10:00', '18:00')]);
    await putShifts(employee, [NIGHT_SHIFT]);
    const [day] = await fetchRoster(employee, MONDAY);
    assert.deepEqual([day?.start_time, day?.end_time], ['22:00', '06:00']);
  });

  it('answers with the records that the list then holds', async () => {
    const employee = await company.addEmployee();
    const weekOff = { ...NIGHT_SHIFT, date: '2027-02-09', kind: 'week_off' };
    const saved = await requireSuccess(
      putShifts(employee, [NIGHT_SHIFT, weekOff]),
    );
    const listed = await company.admin.get(
      `/admin/shifts?employee_id=${employee.id}`,
    );
    assert.equal(saved.items.length, 2);
    assert.deepEqual(listed.body.items, saved.items);
  });

  it('records no change for unchanged rows', async () => {
    const employee = await company.addEmployee();
    await putShifts(employee, [NIGHT_SHIFT]);
    await putShifts(employee, [NIGHT_SHIFT]);
    const { items } = await requireSuccess(employee.get('/changes'));
    assert.equal(
      items.filter(({ entity }: { entity: string }) => entity === 'shift')
        .length,
      1,
    );
  });

  it('refuses two shifts on one date', async () => {
    assertError(
      await putShifts(await company.addEmployee(), [NIGHT_SHIFT, NIGHT_SHIFT]),
      422,
      'shift_repeated',
    );
  });

  it("does not replace the shift of another company's employee", async () => {
    const employee = await company.addEmployee();
    const { admin } = await server.createCompany();
    await putShifts(employee, [NIGHT_SHIFT]);
    assertError(
      await putShifts(employee, [{ date: MONDAY, kind: 'week_off' }], admin),
      404,
      'not_found',
    );
  });
});

describe('holidays', () => {
  async function createCompanyWithHoliday() {
    const { admin, addEmployee } = await server.createCompany();
    const holiday = await requireSuccess(
      admin.post('/admin/holidays', { date: MONDAY, name: 'Test Holiday' }),
    );
    return { admin, holiday, employee: await addEmployee() };
  }

  it('shows on the roster by name', async () => {
    const { employee } = await createCompanyWithHoliday();
    const [day] = await fetchRoster(employee, MONDAY);
    assert.deepEqual(
      [day?.kind, day?.holiday_name],
      ['holiday', 'Test Holiday'],
    );
  });

  it('lists the current year unless another is given', async () => {
    const { admin, employee, holiday } = await createCompanyWithHoliday();
    const nextYear = await requireSuccess(
      admin.post('/admin/holidays', { date: '2028-01-03', name: 'Next Year' }),
    );
    assert.deepEqual((await employee.get('/holidays')).body.items, [holiday]);
    assert.deepEqual((await employee.get('/holidays?year=2028')).body.items, [
      nextYear,
    ]);
  });

  it('renames the holiday of a date that is added again', async () => {
    const { admin, holiday } = await createCompanyWithHoliday();
    await admin.post('/admin/holidays', { date: MONDAY, name: 'Renamed' });
    assert.deepEqual((await admin.get('/admin/holidays')).body.items, [
      { ...holiday, name: 'Renamed' },
    ]);
  });

  it('restores the work day when it is deleted', async () => {
    const { admin, employee, holiday } = await createCompanyWithHoliday();
    await admin.delete(`/admin/holidays/${holiday.id}`);
    assert.equal((await fetchDay(employee, MONDAY)).status, 'absent');
  });

  it('cannot be deleted by another company', async () => {
    const { holiday } = await createCompanyWithHoliday();
    assertError(
      await company.admin.delete(`/admin/holidays/${holiday.id}`),
      404,
      'not_found',
    );
  });
});

describe("an employee's attendance", () => {
  it('counts a night shift whose "out" is past the range', async () => {
    const employee = await company.addEmployee();
    await putShifts(employee, [NIGHT_SHIFT]);
    await sendPunches(
      employee,
      buildPunchRecord('in', '02-08 22:20'),
      buildPunchRecord('out', '02-09 06:10'),
    );
    const day = await fetchDay(employee, MONDAY);
    assert.deepEqual([day.worked_minutes, day.late_minutes], [470, 10]);
  });

  it('answers inputs from which the app computes the same figures', async () => {
    const employee = await company.addEmployee();
    await sendPunches(
      employee,
      buildPunchRecord('in', '02-08 09:25'),
      buildPunchRecord('out', '02-08 16:30'),
    );
    const { inputs, ...attendance } = await requireSuccess(
      employee.get('/attendance?from=2027-02-01&to=2027-02-28'),
    );
    assert.equal(attendance.totals.worked_minutes, 425);
    assert.deepEqual(computeAttendance(inputs, server.clock.now()), attendance);
  });

  it('equals the full-history result, in any order of arrival', async () => {
    const stepArbitrary = fc.record({
      type: fc.constantFrom('in', 'in', 'in', 'out'),
      gapHours: fc.integer({ min: 6, max: 19 }),
      arrivalRank: fc.nat(),
    });
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: 25,
      maxLength: 25,
    });
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      let epochMs = parseTime('02-01 00:00');
      const punches = steps
        .map(({ type, gapHours, arrivalRank }) => {
          epochMs += gapHours * HOUR_MS;
          return { ...buildPunchAt(type, epochMs), arrivalRank };
        })
        .sort((a, b) => a.arrivalRank - b.arrivalRank);
      const employee = await company.addEmployee();
      for (const punch of punches) {
        await sendPunches(employee, {
          ...punch,
          lat: 0,
          lng: 0,
          accuracy_m: 5,
        });
      }
      const inputs = buildInputs({ punches, to: '2027-02-14' });
      for (const expected of computeAttendance(inputs, server.clock.now())
        .days) {
        const day = await fetchDay(employee, expected.date);
        assert.deepEqual(day.stretches, expected.stretches);
      }
    });
    await fc.assert(property, { seed: 20270208, numRuns: 6 });
  });

  it('follows a chain of extra "in"s back to its start', async () => {
    const employee = await company.addEmployee();
    // 16 hours apart, so every second one is an extra.
    const chain = Array.from({ length: 30 }, (_item, index) => ({
      ...buildPunchAt('in', parseTime('02-01 00:00') + index * 16 * HOUR_MS),
      lat: 0,
      lng: 0,
      accuracy_m: 5,
    }));
    const results = [];
    for (const punch of chain) {
      results.push(...(await sendPunches(employee, punch)));
    }
    assert.deepEqual(
      results,
      chain.map((_punch, index) =>
        index % 2 === 0 ? 'accepted' : 'punch_order',
      ),
    );
  });

  it('refuses a range of over a year', async () => {
    const employee = await company.addEmployee();
    assertError(
      await employee.get('/attendance?from=2020-01-01&to=2027-01-01'),
      400,
      'invalid_request',
    );
  });

  it('keeps past days when the grace changes', async () => {
    const { admin, addEmployee } = await server.createCompany();
    const employee = await addEmployee();
    server.clock.setTime(toInstant('03-01 12:00'));
    await sendPunches(
      employee,
      buildPunchRecord('in', '02-10 09:25'),
      buildPunchRecord('in', '03-01 09:25'),
    );
    await admin.patch('/admin/company', { late_grace_min: 30 });
    assert.equal((await fetchDay(employee, '2027-02-10')).late_minutes, 15);
    assert.equal((await fetchDay(employee, '2027-03-01')).late_minutes, 0);
  });
});

describe("the admin's attendance", () => {
  const path = '/admin/attendance?from=2027-02-01&to=2027-02-28';

  it("has the same days as the employee's own", async () => {
    const employee = await company.addEmployee();
    await sendPunches(employee, buildPunchRecord('in', '02-08 09:25'));
    const { items } = await requireSuccess(
      company.admin.get(`${path}&employee_id=${employee.id}`),
    );
    assert.deepEqual(items[0].days[7], await fetchDay(employee, MONDAY));
  });

  it('pages through those employed in the range, leavers included', async () => {
    const { admin, addEmployee } = await server.createCompany();
    const addCodedEmployee = (code: string, fields: object) =>
      addEmployee({
        code,
        email: `${code}-${randomUUID()}@example.com`,
        ...fields,
      });
    await addCodedEmployee('current', {});
    await addCodedEmployee('former', { left_on: '2027-01-31' });
    await addCodedEmployee('future', { joined_on: '2027-03-01' });
    await addCodedEmployee('leaver', { left_on: MONDAY, active: false });

    const first = await requireSuccess(admin.get(`${path}&limit=1`));
    const rest = await requireSuccess(
      admin.get(`${path}&cursor=${first.next_cursor}`),
    );
    assert.deepEqual(
      [...first.items, ...rest.items].map(
        (item: EmployeeAttendance) => item.code,
      ),
      ['current', 'leaver'],
    );
  });

  it("does not list another company's employee", async () => {
    const employee = await company.addEmployee();
    const { admin } = await server.createCompany();
    assert.deepEqual(
      (await admin.get(`${path}&employee_id=${employee.id}`)).body.items,
      [],
    );
  });
});
