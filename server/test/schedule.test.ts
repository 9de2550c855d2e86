import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { buildShift, toInstant } from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import { fetchDay } from './support/punches';
import { fetchRoster } from './support/sites';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { createLeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';
const NIGHT_SHIFT = buildShift(MONDAY, '22:00', '06:00');

const server = await startTestServer({ startTime: toInstant('02-28 12:00') });
const company = await server.createCompany();
after(() => server.stop());

function putShifts(
  employee: TestEmployee,
  shifts: object[],
  admin = company.admin,
) {
  return admin.put('/admin/shifts', {
    shifts: shifts.map(shift => ({ ...shift, employee_id: employee.id })),
  });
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

  it('shows pending and approved leave, but not withdrawn leave', async () => {
    const leave = await createLeaveFixture(server);
    await leave.addPendingRequest(MONDAY);
    await leave.addApprovedRequest('2027-02-09');
    await leave.sendWithdrawal(
      (await leave.addPendingRequest('2027-02-10')).id,
    );
    const roster = await fetchRoster(leave.employee, MONDAY, '2027-02-10');
    assert.deepEqual(
      roster.map(day => day.leave[0]?.status),
      ['pending', 'approved', undefined],
    );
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
