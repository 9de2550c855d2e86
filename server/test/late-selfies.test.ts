import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import type { PunchRecord } from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { buildIn, buildOut } from './support/punches';
import { requireSuccess } from './support/test-client';
import type { TestEmployee } from './support/test-company';
import { startTestServer } from './support/test-server';

const server = await startTestServer({
  startTime: '2027-02-08T18:00:00+05:30',
});
const company = await server.createCompany({ attendance_mode: 'selfie' });
after(() => server.stop());

async function sendRecord(employee: TestEmployee, record: PunchRecord) {
  const { results } = await requireSuccess(
    employee.post('/punches/batch', {
      sent_at: toIsoInstant(server.clock.now()),
      punches: [{ ...record, selfie_pending: true }],
    }),
  );
  return [results[0].status, results[0].selfie_missing];
}

async function fetchSelfieState({ id }: PunchRecord) {
  const { items } = await requireSuccess(company.admin.get('/admin/punches'));
  const punch = items.find((item: PunchRecord) => item.id === id);
  return [punch.selfie_path, punch.flags.includes('selfie_missing')];
}

describe('a punch whose selfie is pending', () => {
  it('is accepted and flagged', async () => {
    const record = buildIn();
    assert.deepEqual(await sendRecord(await company.addEmployee(), record), [
      'accepted',
      true,
    ]);
    assert.deepEqual(await fetchSelfieState(record), [null, true]);
  });

  it('gets the selfie that follows, and loses the flag', async () => {
    const employee = await company.addEmployee();
    const record = buildIn();
    await sendRecord(employee, record);
    const selfie_path = await employee.uploadPhoto('selfie');

    assert.deepEqual(await sendRecord(employee, { ...record, selfie_path }), [
      'duplicate',
      undefined,
    ]);
    assert.deepEqual(await fetchSelfieState(record), [selfie_path, false]);
  });

  it('is accepted when a restore lost its upload', async () => {
    const record = buildIn({ selfie_path: 'lost.jpg' });
    assert.deepEqual(await sendRecord(await company.addEmployee(), record), [
      'accepted',
      true,
    ]);
  });

  it('never replaces a stored selfie', async () => {
    const employee = await company.addEmployee();
    const record = buildIn({
      selfie_path: await employee.uploadPhoto('selfie'),
    });
    await sendRecord(employee, record);

    await sendRecord(employee, {
      ...record,
      selfie_path: await employee.uploadPhoto('selfie'),
    });

    assert.deepEqual(await fetchSelfieState(record), [
      record.selfie_path,
      false,
    ]);
  });

  it("takes no colleague's selfie", async () => {
    const colleague = await company.addEmployee();
    const record = buildIn({
      selfie_path: await colleague.uploadPhoto('selfie'),
    });
    await sendRecord(await company.addEmployee(), record);
    assert.deepEqual(await fetchSelfieState(record), [null, true]);
  });

  it('takes no selfie that another punch has', async () => {
    const employee = await company.addEmployee();
    const selfie_path = await employee.uploadPhoto('selfie');
    const record = buildOut();
    await sendRecord(employee, buildIn({ selfie_path }));
    await sendRecord(employee, record);

    assert.deepEqual(await sendRecord(employee, { ...record, selfie_path }), [
      'duplicate',
      true,
    ]);
  });

  it('lacks nothing in a mode without selfies', async () => {
    const employee = await (await server.createCompany()).addEmployee();
    assert.deepEqual(await sendRecord(employee, buildIn()), [
      'accepted',
      undefined,
    ]);
  });
});
