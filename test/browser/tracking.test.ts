import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import { buildIn, sendPunchBatch } from '../../server/test/support/punches';
import { waitUntil } from '../../server/test/support/wait-until';
import { setUpHarness } from './support/harness';
import { submitPunch } from './support/submit-punch';

const harness = await setUpHarness();
const company = await harness.server.createCompany();

async function fetchPointTimes(employeeId: string): Promise<number[]> {
  const { body } = await company.admin.get(
    `/admin/location-points?employee_id=${employeeId}`,
  );
  return body.items.map((point: LocationPoint) =>
    Date.parse(point.recorded_at),
  );
}

test('acceptance check 5: a backgrounded field phone records about every 2 minutes until punch-out', async () => {
  const { id: employeeId } = await company.addEmployee({ is_field: true });
  const phone = await harness.openPhone({ employeeId });
  await submitPunch(phone, 'in');
  await phone.waitForText('Tracking is on');
  await waitUntil(async () => (await fetchPointTimes(employeeId)).length);

  await phone.controls.setState({ lifecycle: 'background', isWalking: true });
  await harness.advanceTime(30 * MINUTE_MS, MINUTE_MS);
  const times = await waitUntil(async () => {
    const storedTimes = await fetchPointTimes(employeeId);
    return storedTimes.length >= 16 && storedTimes;
  });
  const intervals = times
    .slice(1)
    .map((time, index) =>
      Math.round((time - (times[index] ?? NaN)) / MINUTE_MS),
    );
  assert.deepEqual(intervals, Array(15).fill(2));

  await phone.controls.setState({ lifecycle: 'active' });
  await submitPunch(phone, 'out');
  await phone.waitForText('Tracking is off');
  await harness.advanceTime(10 * MINUTE_MS, MINUTE_MS);
  assert.equal((await phone.controls.getState()).trackerPlan.recording, null);
  assert.deepEqual(await fetchPointTimes(employeeId), times);
});

test('a disclosure precedes the background location prompt', async () => {
  const { id: employeeId } = await company.addEmployee({ is_field: true });
  const phone = await harness.openPhone({
    employeeId,
    permissions: { backgroundLocation: 'denied' },
  });
  await submitPunch(phone, 'in');
  await phone.waitForText('Tracking is limited');

  await phone.getButton('Allow in the background').click();
  await phone.waitForText(/even when the app is closed/);
  const { permissions } = await phone.controls.getState();
  assert.equal(permissions.backgroundLocation, 'denied');

  await phone.getButton('Agree and continue').click();
  await phone.waitForText('Tracking is on');
});

test('the status screen shows the points that wait offline', async () => {
  const { id: employeeId } = await company.addEmployee({ is_field: true });
  const phone = await harness.openPhone({ employeeId });
  await phone.waitForText('Tracking is off');
  await phone.controls.setState({ network: 'offline', isWalking: true });
  await submitPunch(phone, 'in');
  await phone.getButton('Tracking is on').click();
  await phone.waitForText('1 point');

  await harness.advanceTime(4 * MINUTE_MS, MINUTE_MS);
  await phone.waitForText('Waiting to send3 points');
});

test('rejecting "I left at 17:00" does not restart tracking', async () => {
  await harness.setTime('2027-02-08T20:30:00+05:30');
  const employee = await company.addEmployee({ is_field: true });
  await sendPunchBatch(employee, harness.server.clock.now(), [buildIn()]);
  const phone = await harness.openPhone({ employeeId: employee.id });
  await phone.getButton('Punch out').click();
  await phone.getButton('I left at 17:00').click();
  await phone.getField('Reason').fill('I forgot');
  await phone.getButton('Submit').click();
  await phone.waitForText('Tracking is off');

  const { body } = await employee.get('/regularizations');
  await company.admin.patch(`/admin/regularizations/${body.items[0].id}`, {
    status: 'rejected',
  });

  await phone.waitForText('No punch out for Mon 8 Feb');
  await phone.getButton('Punch in').waitFor();
  assert.equal((await phone.controls.getState()).trackerPlan.recording, null);
});
