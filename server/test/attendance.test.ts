import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import type { EmployeeAttendance } from '@muster/domain/attendance/admin-endpoints';
import { computeAttendance } from '@muster/domain/attendance/compute';
import { pairPunches } from '@muster/domain/punches/pairing';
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
import { createLeaveFixture } from './support/test-leave';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';
const NIGHT_SHIFT = buildShift(MONDAY, '22:00', '06:00');

const server = await startTestServer({ startTime: toInstant('02-28 12:00') });
const company = await server.createCompany();
after(() => server.stop());

const sendPunches = (employee: TestEmployee, ...punches: unknown[]) =>
  sendPunchBatch(employee, server.clock.now(), punches);

describe("an employee's attendance", () => {
  it('counts a night shift whose "out" is past the range', async () => {
    const employee = await company.addEmployee();
    await company.admin.put('/admin/shifts', {
      shifts: [{ ...NIGHT_SHIFT, employee_id: employee.id }],
    });
    await sendPunches(
      employee,
      buildPunchRecord('in', '02-08 22:20'),
      buildPunchRecord('out', '02-09 06:10'),
    );
    const day = await fetchDay(employee, MONDAY);
    assert.deepEqual([day.worked_minutes, day.late_minutes], [470, 10]);
  });

  it("moves the shift's start only once first-half leave is approved", async () => {
    const { employee, addPendingRequest, sendDecision } =
      await createLeaveFixture(server);
    const { id } = await addPendingRequest(MONDAY, {
      unit: 'half',
      half: 'first',
    });
    await sendPunches(employee, buildPunchRecord('in', '02-08 13:05'));
    assert.equal((await fetchDay(employee, MONDAY)).late_minutes, 235);
    await sendDecision(id, 'approved');
    assert.equal((await fetchDay(employee, MONDAY)).late_minutes, 0);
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

  it('answers a long chain of "in"s as the full history would', async () => {
    const employee = await company.addEmployee();
    // 16 hours apart, so whether one counts depends on the one before.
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
    const { unpaired } = pairPunches(buildInputs({ punches: chain }));
    assert.deepEqual(
      results,
      chain.map(punch =>
        unpaired.some(({ id }) => id === punch.id) ? 'punch_order' : 'accepted',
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
