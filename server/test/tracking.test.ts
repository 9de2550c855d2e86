import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import type { BatchResult } from '@muster/domain/api/batch';
import type { Page } from '@muster/domain/api/pagination';
import type { PunchType } from '@muster/domain/punches/schemas';
import { MINUTE_MS, toIsoInstant } from '@muster/domain/time/calendar';
import { toLocalTime } from '@muster/domain/time/zone';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import { TIME_ZONE, toInstant } from '../../domain/test/support/attendance';
import { buildPunchRecord, sendPunchBatch } from './support/punches';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const BATCH_PATH = '/location-points/batch';
const START_TIME = toInstant('02-09 12:00');

const server = await startTestServer({ startTime: START_TIME });
after(() => server.stop());
const company = await server.createCompany();

function buildPoint(time: string, overrides: object = {}) {
  return {
    id: randomUUID(),
    recorded_at: toInstant(time),
    lat: 12.971612,
    lng: -77.594634,
    accuracy_m: 8.5,
    battery_pct: 64,
    ...overrides,
  };
}

function sendPunch(employee: TestEmployee, type: PunchType, time: string) {
  return sendPunchBatch(employee, server.clock.now(), [
    buildPunchRecord(type, time),
  ]);
}

async function addPunchedInEmployee(inTime = '02-08 09:00') {
  const employee = await company.addEmployee({ is_field: true });
  await sendPunch(employee, 'in', inTime);
  return employee;
}

/** Returns each record's rejection code, or else its status. */
async function sendPoints(
  employee: TestEmployee,
  points: unknown[],
  sentAt?: string,
): Promise<string[]> {
  const { results } = await requireSuccess(
    employee.post(BATCH_PATH, { sent_at: sentAt, points }),
  );
  return results.map((result: BatchResult) => result.code ?? result.status);
}

function sendPointsAt(employee: TestEmployee, times: string[]) {
  return sendPoints(
    employee,
    times.map(time => buildPoint(time)),
  );
}

function fetchTrail(
  { id }: TestEmployee,
  query = '',
): Promise<Page<LocationPoint>> {
  return requireSuccess(
    company.admin.get(`/admin/location-points?employee_id=${id}&${query}`),
  );
}

function listTimes({ items }: Page<LocationPoint>): string[] {
  return items.map(point =>
    toLocalTime(Date.parse(point.recorded_at), TIME_ZONE),
  );
}

describe('upload', () => {
  test('a point is stored exactly as it was sent', async () => {
    const employee = await addPunchedInEmployee();
    const point = buildPoint('02-08 10:00', {
      recorded_at: '2027-02-08T04:30:00.123Z',
      battery_pct: null,
      mocked: true,
      time_verified: true,
    });
    await sendPoints(employee, [{ ...point, clock_offset_ms: 0 }]);
    const { items } = await fetchTrail(employee);
    assert.deepEqual(items, [
      { ...point, employee_id: employee.id, synced_at: items[0]?.synced_at },
    ]);
  });

  test('a repeated id is a duplicate, within a batch and across batches', async () => {
    const employee = await addPunchedInEmployee();
    const point = buildPoint('02-08 10:00', { id: randomUUID().toUpperCase() });
    assert.deepEqual(await sendPoints(employee, [point, point]), [
      'accepted',
      'duplicate',
    ]);
    assert.deepEqual(await sendPoints(employee, [point]), ['duplicate']);
  });

  test('a malformed record fails alone', async () => {
    const employee = await addPunchedInEmployee();
    const malformed = [
      null,
      ...[
        { lat: 123 },
        { id: 'a,b}' },
        { battery_pct: 101 },
        { accuracy_m: '8' },
        { recorded_at: 'now' },
        { clock_offset_ms: -1e300 },
      ].map(fields => buildPoint('02-08 10:00', fields)),
    ];
    assert.deepEqual(
      await sendPoints(employee, [...malformed, buildPoint('02-08 10:00')]),
      [...malformed.map(() => 'invalid_record'), 'accepted'],
    );
  });

  test('extreme numbers within the schema are accepted', async () => {
    const employee = await addPunchedInEmployee();
    const point = buildPoint('02-08 10:00', {
      lat: Number.MIN_VALUE,
      accuracy_m: Number.MAX_VALUE,
    });
    assert.deepEqual(await sendPoints(employee, [point]), ['accepted']);
  });

  test('points before the "in" and during a break are refused', async () => {
    const employee = await addPunchedInEmployee();
    await sendPunch(employee, 'out', '02-08 13:00');
    await sendPunch(employee, 'in', '02-08 14:00');
    assert.deepEqual(
      await sendPointsAt(employee, [
        '02-08 08:59',
        '02-08 12:59',
        '02-08 13:30',
        '02-08 14:00',
      ]),
      ['off_duty', 'accepted', 'off_duty', 'accepted'],
    );
  });

  test('points over 20 hours after an open "in" are refused', async () => {
    const employee = await addPunchedInEmployee();
    assert.deepEqual(
      await sendPointsAt(employee, ['02-09 04:59', '02-09 05:01']),
      ['accepted', 'off_duty'],
    );
  });

  test('a point in the future is refused', async () => {
    const employee = await addPunchedInEmployee('02-09 09:00');
    assert.deepEqual(await sendPointsAt(employee, ['02-09 14:00']), [
      'point_in_future',
    ]);
  });

  test('points from non-field staff are refused', async () => {
    const employee = await company.addEmployee();
    await sendPunch(employee, 'in', '02-08 09:00');
    assert.deepEqual(await sendPointsAt(employee, ['02-08 10:00']), [
      'not_field_employee',
    ]);
  });

  test('points after the last day of employment are refused', async () => {
    const employee = await addPunchedInEmployee();
    await requireSuccess(
      company.admin.patch(`/admin/employees/${employee.id}`, {
        left_on: '2027-02-07',
      }),
    );
    assert.deepEqual(await sendPointsAt(employee, ['02-08 10:00']), [
      'off_duty',
    ]);
  });

  test('a phone that is 52 minutes slow has its points corrected', async () => {
    const employee = await addPunchedInEmployee();
    const sentAt = toIsoInstant(server.clock.now() - 52 * MINUTE_MS);
    await sendPoints(employee, [buildPoint('02-08 08:18')], sentAt);
    assert.deepEqual(listTimes(await fetchTrail(employee)), ['09:10']);
  });

  test("a point's own offset corrects it, whatever sent_at says", async () => {
    const employee = await addPunchedInEmployee();
    const sentAt = toIsoInstant(server.clock.now() + 180 * MINUTE_MS);
    const timing = { clock_offset_ms: 52 * MINUTE_MS, time_verified: true };
    await sendPoints(employee, [buildPoint('02-08 08:18', timing)], sentAt);
    assert.deepEqual(listTimes(await fetchTrail(employee)), ['09:10']);
  });

  test('a point whose offset is unverified says so in the trail', async () => {
    const employee = await addPunchedInEmployee();
    const timing = { clock_offset_ms: 0, time_verified: false };
    await sendPoints(employee, [buildPoint('02-08 10:00', timing)]);
    assert.equal((await fetchTrail(employee)).items[0]?.time_verified, false);
  });

  test('a point whose offset moves it back by centuries is off duty', async () => {
    const employee = await addPunchedInEmployee();
    const point = buildPoint('02-08 10:00', { clock_offset_ms: -9e12 });
    assert.deepEqual(await sendPoints(employee, [point]), ['off_duty']);
  });

  test('a batch of 201 points answers 400', async () => {
    const employee = await addPunchedInEmployee();
    const points = Array.from({ length: 201 }, () => buildPoint('02-08 10:00'));
    assert.equal((await employee.post(BATCH_PATH, { points })).status, 400);
  });

  test('a deactivated employee gets 401', async () => {
    const employee = await addPunchedInEmployee();
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      active: false,
    });
    const points = [buildPoint('02-08 10:00')];
    assert.equal((await employee.post(BATCH_PATH, { points })).status, 401);
  });
});

describe('the field flag', () => {
  async function setFieldFlag(
    { id }: TestEmployee,
    time: string,
    is_field: boolean,
  ) {
    server.clock.setTime(toInstant(time));
    await requireSuccess(
      company.admin.patch(`/admin/employees/${id}`, { is_field }),
    );
    server.clock.setTime(START_TIME);
  }

  test('clearing it keeps the earlier points that are uploaded later', async () => {
    const employee = await addPunchedInEmployee();
    await setFieldFlag(employee, '02-08 12:00', false);
    assert.deepEqual(
      await sendPointsAt(employee, ['02-08 11:59', '02-08 12:01']),
      ['accepted', 'not_field_employee'],
    );
    assert.deepEqual(listTimes(await fetchTrail(employee)), ['11:59']);
  });

  test('setting it again does not cover the time in between', async () => {
    const employee = await addPunchedInEmployee();
    await setFieldFlag(employee, '02-08 12:00', false);
    await setFieldFlag(employee, '02-08 14:00', true);
    assert.deepEqual(
      await sendPointsAt(employee, [
        '02-08 11:00',
        '02-08 13:00',
        '02-08 15:00',
      ]),
      ['accepted', 'not_field_employee', 'accepted'],
    );
  });
});

describe('trail', () => {
  test('it omits the points that a later "out" shows to be off duty', async () => {
    const employee = await addPunchedInEmployee();
    await sendPointsAt(employee, ['02-08 16:00', '02-08 18:00']);
    await sendPunch(employee, 'out', '02-08 17:00');
    assert.deepEqual(listTimes(await fetchTrail(employee)), ['16:00']);
  });

  test('a page stays full across omitted points', async () => {
    const employee = await addPunchedInEmployee();
    await sendPointsAt(
      employee,
      ['12:00', '13:10', '13:20', '13:30', '15:00', '16:00'].map(
        time => `02-08 ${time}`,
      ),
    );
    await sendPunch(employee, 'out', '02-08 13:00');
    await sendPunch(employee, 'in', '02-08 14:00');
    const firstPage = await fetchTrail(employee, 'limit=2');
    const secondPage = await fetchTrail(
      employee,
      `limit=2&cursor=${firstPage.next_cursor}`,
    );
    assert.deepEqual([firstPage, secondPage].map(listTimes), [
      ['12:00', '15:00'],
      ['16:00'],
    ]);
  });

  test('it filters by dates in the company zone', async () => {
    const employee = await addPunchedInEmployee();
    await sendPointsAt(employee, ['02-08 23:59', '02-09 00:01']);
    assert.deepEqual(listTimes(await fetchTrail(employee, 'from=2027-02-09')), [
      '00:01',
    ]);
  });

  test('it can list the newest point first', async () => {
    const employee = await addPunchedInEmployee();
    await sendPointsAt(employee, ['02-08 10:00', '02-08 11:00']);
    assert.deepEqual(
      listTimes(await fetchTrail(employee, 'order=newest_first')),
      ['11:00', '10:00'],
    );
  });

  test('another company sees none of it', async () => {
    const employee = await addPunchedInEmployee();
    await sendPointsAt(employee, ['02-08 10:00']);
    const { admin } = await server.createCompany();
    const { body } = await admin.get(
      `/admin/location-points?employee_id=${employee.id}`,
    );
    assert.deepEqual(body.items, []);
  });
});

describe("an admin's decision", () => {
  async function rejectDeparture(employee: TestEmployee) {
    const { id } = await requireSuccess(
      employee.post('/regularizations', {
        date: '2027-02-08',
        punch_type: 'out',
        proposed_time: toInstant('02-08 19:00'),
        reason: 'I left at 19:00',
      }),
    );
    await requireSuccess(
      company.admin.patch(`/admin/regularizations/${id}`, {
        status: 'rejected',
      }),
    );
  }

  test('lets no point after a rejected departure be stored', async () => {
    const employee = await addPunchedInEmployee();
    await rejectDeparture(employee);
    assert.deepEqual(
      await sendPointsAt(employee, ['02-08 18:55', '02-08 20:45']),
      ['accepted', 'off_duty'],
    );
  });

  test('shows no stored point after a rejected departure', async () => {
    const employee = await addPunchedInEmployee();
    await sendPointsAt(employee, ['02-08 18:55', '02-08 20:00']);
    await rejectDeparture(employee);
    assert.deepEqual(listTimes(await fetchTrail(employee)), ['18:55']);
  });

  test('does not restart the duty by voiding its "out"', async () => {
    const employee = await addPunchedInEmployee();
    const out = buildPunchRecord('out', '02-08 17:00');
    await sendPunchBatch(employee, server.clock.now(), [out]);
    await requireSuccess(
      company.admin.post(`/admin/punches/${out.id}/void`, {
        reason: 'Outside the site',
      }),
    );
    assert.deepEqual(await sendPointsAt(employee, ['02-08 18:00']), [
      'off_duty',
    ]);
  });

  test('does not start a duty by adding an "in"', async () => {
    const employee = await company.addEmployee({ is_field: true });
    const punch = {
      employee_id: employee.id,
      type: 'in',
      taken_at: toInstant('02-08 09:00'),
      reason: 'Seen on site',
    };
    await requireSuccess(company.admin.post('/admin/punches', punch));
    assert.deepEqual(await sendPointsAt(employee, ['02-08 10:00']), [
      'off_duty',
    ]);
  });
});
