import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { AdminPunch } from '@muster/domain/punches/schemas';
import { MINUTE_MS, toIsoInstant } from '@muster/domain/time/calendar';
import { toInstant } from '../../domain/test/support/attendance';
import { assertError } from './support/assert-error';
import {
  buildIn,
  buildOut,
  buildPunchRecord,
  fetchDay,
  sendPunchBatch,
} from './support/punches';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const MONDAY = '2027-02-08';

const server = await startTestServer({ startTime: toInstant('02-08 18:00') });
const company = await server.createCompany();
const selfieCompany = await server.createCompany({
  attendance_mode: 'selfie_location',
});
after(() => server.stop());

const sendPunches = (employee: TestEmployee, ...punches: unknown[]) =>
  sendPunchBatch(employee, server.clock.now(), punches);

async function listPunches(
  employee: TestEmployee,
  filter = '',
): Promise<AdminPunch[]> {
  const path = `/admin/punches?employee_id=${employee.id}&${filter}`;
  return (await requireSuccess(company.admin.get(path))).items;
}

describe('uploading punches', () => {
  it('stores a punch with its selfie, inside the site', async () => {
    const employee = await selfieCompany.addEmployee();
    const record = buildIn({
      selfie_path: await employee.uploadPhoto('selfie'),
    });
    assert.deepEqual(await sendPunches(employee, record), ['accepted']);
    const [punch] = (await fetchDay(employee, MONDAY)).punches;
    assert.deepEqual(
      [punch?.taken_at, punch?.selfie_path, punch?.inside_site, punch?.source],
      [record.taken_at, record.selfie_path, true, 'app'],
    );
  });

  it("ignores the phone's own inside_site and source", async () => {
    const employee = await company.addEmployee();
    await sendPunches(
      employee,
      buildIn({ lat: 13, inside_site: true, source: 'regularized' }),
    );
    const [punch] = await listPunches(employee);
    assert.deepEqual([punch?.inside_site, punch?.source], [false, 'app']);
  });

  it('adds a punch to the change feed once', async () => {
    const employee = await company.addEmployee();
    const record = buildIn();
    await sendPunches(employee, record);
    await sendPunches(employee, record);
    const { items } = await requireSuccess(employee.get('/changes'));
    assert.equal(
      items.filter(({ id }: { id: string }) => id === record.id).length,
      1,
    );
  });

  it('rejects malformed records without failing the rest', async () => {
    const malformed = [
      null,
      7,
      buildIn({ id: '\0' }),
      buildIn({ lat: 123 }),
      buildIn({ lng: null }),
      buildIn({ taken_at: '2027-02-30T09:00:00Z' }),
    ];
    assert.deepEqual(
      await sendPunches(await company.addEmployee(), ...malformed, buildIn()),
      [...malformed.map(() => 'invalid_record'), 'accepted'],
    );
  });

  it('accepts an offset that PostgreSQL does not parse', async () => {
    const record = buildIn({ taken_at: '2027-02-08T23:00:00+23:00' });
    assert.deepEqual(await sendPunches(await company.addEmployee(), record), [
      'accepted',
    ]);
  });

  const emptyBatch = { sent_at: toInstant('02-08 18:00'), punches: [] };

  it('answers 403 before onboarding is approved', async () => {
    const joiner = await company.addEmployee({ onboarding_status: 'draft' });
    assertError(
      await joiner.post('/punches/batch', emptyBatch),
      403,
      'not_approved',
    );
  });

  it('answers 401 after deactivation', async () => {
    const leaver = await company.addEmployee();
    await company.admin.patch(`/admin/employees/${leaver.id}`, {
      active: false,
    });
    assertError(
      await leaver.post('/punches/batch', emptyBatch),
      401,
      'unauthorized',
    );
  });
});

describe('repeated ids', () => {
  it('answers duplicate to a retry, and keeps the first record', async () => {
    const employee = await company.addEmployee();
    const record = buildIn();
    await sendPunches(employee, record);
    const edited = { ...record, taken_at: toInstant('02-08 08:00') };
    assert.deepEqual(await sendPunches(employee, edited), ['duplicate']);
    assert.deepEqual(
      (await listPunches(employee)).map(punch => punch.taken_at),
      [record.taken_at],
    );
  });

  it('answers duplicate within one batch, in any letter case', async () => {
    const record = buildIn();
    const copy = { ...record, id: record.id.toUpperCase() };
    assert.deepEqual(
      await sendPunches(await company.addEmployee(), record, copy),
      ['accepted', 'duplicate'],
    );
  });

  it('checks a refused id again, and then stops listing it', async () => {
    const employee = await company.addEmployee();
    const record = buildIn();
    await sendPunches(employee, { ...record, accuracy_m: 500 });
    assert.deepEqual(await sendPunches(employee, record), ['accepted']);
    assert.deepEqual(await listPunches(employee, 'status=rejected'), []);
  });
});

describe('selfies', () => {
  it('requires one in a selfie mode', async () => {
    assert.deepEqual(
      await sendPunches(await selfieCompany.addEmployee(), buildIn()),
      ['selfie_required'],
    );
  });

  it("does not find an unknown path, a receipt or a colleague's selfie", async () => {
    const employee = await selfieCompany.addEmployee();
    const colleague = await selfieCompany.addEmployee();
    const paths = [
      'unknown.jpg',
      await employee.uploadPhoto('receipt'),
      await colleague.uploadPhoto('selfie'),
    ];
    assert.deepEqual(
      await sendPunches(
        employee,
        ...paths.map(path => buildIn({ selfie_path: path })),
      ),
      paths.map(() => 'selfie_not_found'),
    );
  });

  it('lets one selfie serve one punch of a batch', async () => {
    const employee = await selfieCompany.addEmployee();
    const selfie = { selfie_path: await employee.uploadPhoto('selfie') };
    assert.deepEqual(
      await sendPunches(employee, buildIn(selfie), buildOut(selfie)),
      ['accepted', 'selfie_already_used'],
    );
  });
});

describe('punch order', () => {
  it('pairs a batch in time order, whatever its own order', async () => {
    assert.deepEqual(
      await sendPunches(await company.addEmployee(), buildOut(), buildIn()),
      ['accepted', 'accepted'],
    );
  });

  it('accepts only the first of three "in"s at one instant', async () => {
    const employee = await company.addEmployee();
    await sendPunches(employee, buildIn());
    assert.deepEqual(await sendPunches(employee, buildIn(), buildIn()), [
      'punch_order',
      'punch_order',
    ]);
  });

  it('counts a rejected "out" once its "in" arrives', async () => {
    const employee = await company.addEmployee();
    assert.deepEqual(await sendPunches(employee, buildOut()), ['punch_order']);
    await sendPunches(employee, buildIn());
    assert.equal((await fetchDay(employee, MONDAY)).worked_minutes, 480);
  });

  it('accepts a resent unpaired punch once, when it has come to count', async () => {
    const employee = await company.addEmployee();
    const out = buildOut();
    const results = [];
    for (const record of [out, out, buildIn(), out, out]) {
      results.push(...(await sendPunches(employee, record)));
    }
    assert.deepEqual(results, [
      'punch_order',
      'punch_order',
      'accepted',
      'accepted',
      'duplicate',
    ]);
  });
});

describe('clock skew', () => {
  const sendFromSlowPhone = (employee: TestEmployee, ...punches: unknown[]) =>
    sendPunchBatch(employee, server.clock.now() - 52 * MINUTE_MS, punches);

  it('makes 08:58 on a phone 52 minutes slow 40 minutes late', async () => {
    const employee = await company.addEmployee();
    await sendFromSlowPhone(employee, buildPunchRecord('in', '02-08 08:58'));
    assert.equal((await fetchDay(employee, MONDAY)).late_minutes, 40);
  });

  it("flags the punch and keeps the phone's time", async () => {
    const employee = await company.addEmployee();
    const record = buildIn({
      taken_at: toIsoInstant(server.clock.now() - 52 * MINUTE_MS),
    });
    await sendFromSlowPhone(employee, record);
    const [punch] = await listPunches(employee);
    assert.deepEqual(
      [punch?.flags, punch?.device_taken_at],
      [['clock_skew'], record.taken_at],
    );
  });

  it('moves both ends of a day alike', async () => {
    const employee = await company.addEmployee();
    await sendFromSlowPhone(employee, buildIn(), buildOut());
    assert.equal((await fetchDay(employee, MONDAY)).worked_minutes, 480);
  });
});

describe("a record's own clock offset", () => {
  async function storePunch(timing: object, takenAt = '02-08 16:58') {
    const employee = await company.addEmployee();
    // The phone's clock is 3 hours fast by the time of the upload.
    await sendPunchBatch(employee, server.clock.now() + 180 * MINUTE_MS, [
      buildIn({ taken_at: toInstant(takenAt), ...timing }),
    ]);
    const [punch] = await listPunches(employee);
    return [punch?.taken_at, punch?.flags];
  }

  it('corrects the punch, whatever sent_at says', async () => {
    assert.deepEqual(
      await storePunch({
        clock_offset_ms: 60 * MINUTE_MS,
        time_verified: true,
      }),
      [toInstant('02-08 17:58'), ['clock_skew']],
    );
  });

  it('applies an offset within 2 minutes without a flag', async () => {
    assert.deepEqual(
      await storePunch(
        { clock_offset_ms: -MINUTE_MS, time_verified: true },
        '02-08 17:59',
      ),
      [toInstant('02-08 17:58'), []],
    );
  });

  for (const time_verified of [false, undefined]) {
    it(`flags the punch when time_verified is ${time_verified}`, async () => {
      assert.deepEqual(
        await storePunch({ clock_offset_ms: 0, time_verified }, '02-08 17:58'),
        [toInstant('02-08 17:58'), ['time_unverified']],
      );
    });
  }

  it('refuses an offset that is malformed or leaves the supported years', async () => {
    const employee = await company.addEmployee();
    const offsets = ['60000', 1e300, -9e12];
    assert.deepEqual(
      await sendPunches(
        employee,
        ...offsets.map(clock_offset_ms => buildIn({ clock_offset_ms })),
      ),
      offsets.map(() => 'invalid_record'),
    );
  });
});

describe("the admin's punches", () => {
  it('filters by flag', async () => {
    const employee = await company.addEmployee();
    const mockedOut = buildOut({ mocked: true });
    await sendPunches(employee, buildIn(), mockedOut);
    const flagged = await listPunches(employee, 'flag=mock_location');
    assert.deepEqual(
      flagged.map(punch => punch.id),
      [mockedOut.id],
    );
  });

  it('lists rejected records with their reasons on request', async () => {
    const employee = await company.addEmployee();
    const futureIn = buildPunchRecord('in', '02-09 09:00');
    await sendPunches(
      employee,
      buildIn({ lat: 123 }),
      buildOut(),
      futureIn,
      futureIn,
    );
    const rejected = await listPunches(employee, 'status=rejected');
    assert.deepEqual(
      rejected.map(punch => punch.rejection_code),
      ['punch_in_future', 'punch_order', 'invalid_record'],
    );
  });

  it("does not list another company's", async () => {
    const otherCompanyEmployee = await selfieCompany.addEmployee();
    const selfie = {
      selfie_path: await otherCompanyEmployee.uploadPhoto('selfie'),
    };
    await sendPunches(otherCompanyEmployee, buildIn(selfie), buildOut());
    assert.deepEqual(await listPunches(otherCompanyEmployee), []);
    assert.deepEqual(
      await listPunches(otherCompanyEmployee, 'status=rejected'),
      [],
    );
  });

  function addPunch(employee: TestEmployee, time: string) {
    return company.admin.post('/admin/punches', {
      employee_id: employee.id,
      type: 'in',
      taken_at: toInstant(time),
      reason: 'Phone lost',
    });
  }

  it('adds a punch as regularized', async () => {
    const employee = await company.addEmployee();
    const punch = await requireSuccess(addPunch(employee, '02-08 09:00'));
    assert.equal(punch.source, 'regularized');
    assert.deepEqual(await listPunches(employee), [punch]);
  });

  it('refuses to add a punch in the future', async () => {
    assertError(
      await addPunch(await company.addEmployee(), '02-09 09:00'),
      422,
      'punch_in_future',
    );
  });

  it("answers 404 for another company's employee", async () => {
    assertError(
      await addPunch(await selfieCompany.addEmployee(), '02-08 09:00'),
      404,
      'not_found',
    );
  });
});
