import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@muster/domain/time/calendar';
import { parseTime, toInstant } from '../../domain/test/support/attendance';
import { sendPunchBatch } from '../../server/test/support/punches';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { requestPermission } from '../../src/services/permissions/permission-query';
import { startFieldPhone } from './support/field-phone';
import {
  startPhoneFixture,
  waitUntilSynchronized,
} from './support/phone-fixture';
import { addSitePunch, buildSitePunch } from './support/site-punch';

const OFF_PLAN = { recording: null, geofences: [] };

const fixture = await startPhoneFixture();
const { server, company } = fixture;

async function startOnDuty(testContext: TestContext) {
  const field = await startFieldPhone(fixture, testContext);
  await addSitePunch(field.phone, 'in');
  await waitUntil(() => field.tracker.plan.recording);
  return field;
}

/** On duty in the background, where no socket reports changes. */
async function startHeadless(testContext: TestContext) {
  const field = await startFieldPhone(fixture, testContext);
  field.phone.disconnectStream();
  await addSitePunch(field.phone, 'in');
  field.phone.device.lifecycle.setState('background');
  await field.simulateMinutes(2);
  return field;
}

function punchOnOtherPhone(
  { phone, employee }: Awaited<ReturnType<typeof startOnDuty>>,
  type: 'in' | 'out',
) {
  return sendPunchBatch(employee, server.clock.now(), [
    buildSitePunch(phone, type),
  ]);
}

describe('recording', () => {
  test('a still phone slows to 10 minutes, and returns to 2 when it moves', async t => {
    const field = await startOnDuty(t);
    await field.simulateMinutes(17, 0);
    await field.simulateMinutes(14);
    assert.deepEqual(await field.fetchIntervals(), [2, 2, 2, 10, 10, 2, 2]);
  });

  test('a battery below 20% records every 15 minutes', async t => {
    const field = await startOnDuty(t);
    field.phone.device.system.batteryPercent = 19;
    await field.simulateMinutes(46);
    assert.deepEqual(await field.fetchIntervals(), [15, 15, 15]);
  });

  test('an offline day continues through a restart and uploads each point once', async t => {
    const field = await startFieldPhone(fixture, t);
    const { phone, tracker } = field;
    phone.goOffline();
    await addSitePunch(phone, 'in');
    await field.simulateMinutes(6);
    await phone.restartApp(() => tracker.applyPlan(OFF_PLAN));
    await field.simulateMinutes(5);
    phone.goOnline();
    await waitUntil(() => !phone.services.outbox.hasQueuedRecords());
    assert.deepEqual(await field.fetchIntervals(), [2, 2, 2, 2, 2]);
    assert.equal(Math.round(field.getStatus()?.distanceMeters ?? 0), 800);
  });

  test('a phone that is 52 minutes slow is tracked normally', async t => {
    const field = await startFieldPhone(fixture, t);
    field.phone.device.clock.errorMs = -52 * MINUTE_MS;
    await addSitePunch(field.phone, 'in');
    field.phone.advanceClocks(MINUTE_MS);
    await field.simulateMinutes(5);
    assert.deepEqual(await field.fetchIntervals(), [2, 2]);
  });

  test("a mocked position is flagged in the admin's trail", async t => {
    const field = await startOnDuty(t);
    await field.emitFix({ isMocked: true });
    assert.equal((await field.fetchTrail())[0]?.mocked, true);
  });

  test('losing the query cache offline does not stop tracking', async t => {
    const field = await startFieldPhone(fixture, t);
    const { phone } = field;
    await punchOnOtherPhone(field, 'in');
    await waitUntil(() => field.tracker.plan.recording);
    phone.goOffline();
    await phone.restartApp(() => phone.device.storage.stores.cache.clear());
    await field.simulateMinutes(3);
    assert.equal(phone.services.outbox.countPoints(), 2);
  });

  test('non-field staff get the geofence and are never tracked', async t => {
    const { phone } = await fixture.startSignedInPhone(t);
    await addSitePunch(phone, 'in');
    await phone.device.tracker.emitEvent({ type: 'heartbeat' });
    const { recording, geofences } = phone.device.tracker.plan;
    assert.deepEqual([recording, geofences[0]?.id], [null, company.site.id]);
  });
});

describe('health', () => {
  test('without "always", tracking is limited to the foreground', async t => {
    const field = await startOnDuty(t);
    field.phone.device.permissions.statuses.backgroundLocation = 'denied';
    await field.simulateMinutes(1);
    assert.equal(field.tracker.plan.recording?.runsInBackground, false);
    assert.deepEqual(field.getStatus()?.problems, ['no_background']);
  });

  test('with location denied, tracking is off until it is granted', async t => {
    const field = await startOnDuty(t);
    const { phone, tracker } = field;
    phone.device.permissions.statuses.location = 'denied';
    await phone.restartApp();
    await field.simulateMinutes(1);
    assert.deepEqual(
      [tracker.plan, field.getStatus()?.problems],
      [OFF_PLAN, ['no_permission']],
    );
    await requestPermission(phone.services, 'location');
    await waitUntil(() => tracker.plan.recording);
  });

  test('blocked notifications are reported, and do not stop tracking', async t => {
    const field = await startOnDuty(t);
    field.phone.device.permissions.statuses.notifications = 'blocked';
    await field.simulateMinutes(1);
    assert.deepEqual(field.getStatus()?.problems, ['no_notifications']);
    assert.equal((await field.fetchTrail()).length, 1);
  });

  test('over 20 minutes without a fix is reported', async t => {
    const field = await startOnDuty(t);
    field.phone.advanceClocks(21 * MINUTE_MS);
    await field.tracker.emitEvent({ type: 'heartbeat' });
    assert.deepEqual(field.getStatus()?.problems, ['no_signal']);
  });

  test('a tracker failure is reported, and the next event retries', async t => {
    const field = await startFieldPhone(fixture, t);
    t.mock.method(console, 'warn', () => {});
    const applyPlan = t.mock.method(field.tracker, 'applyPlan', () =>
      Promise.reject(new Error('start() failed.')),
    );
    await addSitePunch(field.phone, 'in');
    await waitUntil(() =>
      field.getStatus()?.problems.includes('tracker_failed'),
    );
    applyPlan.mock.restore();
    await field.simulateMinutes(1);
    assert.equal((await field.fetchTrail()).length, 1);
  });
});

describe('stopping', () => {
  test('an offline punch-out stops it, and a late fix is dropped on the phone', async t => {
    const field = await startHeadless(t);
    field.phone.goOffline();
    await addSitePunch(field.phone, 'out');
    await waitUntil(() => field.tracker.plan.recording === null);
    await field.emitFix();
    assert.equal(field.phone.services.outbox.countPoints(), 0);
  });

  test('a punch-out on another phone stops it through the stream', async t => {
    const field = await startOnDuty(t);
    await waitUntilSynchronized(field.phone);
    await punchOnOtherPhone(field, 'out');
    await waitUntil(() => field.tracker.plan.recording === null);
  });

  test('headless, a punch-out on another phone stops it at the first refused point', async t => {
    const field = await startHeadless(t);
    await punchOnOtherPhone(field, 'out');
    field.phone.advanceClocks(MINUTE_MS);
    await field.emitFix();
    assert.equal(field.tracker.plan.recording, null);
  });

  test('headless and without fixes, a punch-out on another phone stops it in 30 minutes', async t => {
    const field = await startHeadless(t);
    await punchOnOtherPhone(field, 'out');
    field.phone.advanceClocks(30 * MINUTE_MS);
    await field.tracker.emitEvent({ type: 'heartbeat' });
    assert.equal(field.tracker.plan.recording, null);
  });

  test('headless, clearing the field flag stops it', async t => {
    const field = await startHeadless(t);
    await company.admin.patch(`/admin/employees/${field.employee.id}`, {
      is_field: false,
    });
    await field.emitFix();
    assert.equal(field.tracker.plan.recording, null);
  });

  test('offline points are kept when the field flag is cleared before their upload', async t => {
    const field = await startOnDuty(t);
    field.phone.goOffline();
    await field.simulateMinutes(6);
    await company.admin.patch(`/admin/employees/${field.employee.id}`, {
      is_field: false,
    });
    field.phone.goOnline();
    await waitUntil(
      () =>
        !field.tracker.plan.recording &&
        !field.phone.services.outbox.hasQueuedRecords(),
    );
    assert.equal((await field.fetchTrail()).length, 3);
  });

  test('leaving the company stops it, and removes the geofence', async t => {
    const { employee, tracker } = await startOnDuty(t);
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      left_on: '2027-02-07',
    });
    await waitUntil(
      () => !tracker.plan.recording && tracker.plan.geofences.length === 0,
    );
  });

  test('headless, deactivation stops it', async t => {
    const field = await startHeadless(t);
    await company.admin.patch(`/admin/employees/${field.employee.id}`, {
      active: false,
    });
    await field.emitFix();
    assert.deepEqual(field.tracker.plan, OFF_PLAN);
  });

  test('it stops offline after 20 hours', async t => {
    const field = await startHeadless(t);
    field.phone.goOffline();
    field.phone.advanceClocks(20 * HOUR_MS);
    await field.emitFix();
    assert.deepEqual(
      [field.tracker.plan.recording, field.phone.services.outbox.countPoints()],
      [null, 0],
    );
  });

  test('sign-out stops it and leaves no position on the phone', async t => {
    const { phone, tracker } = await startHeadless(t);
    await phone.services.auth.signOut();
    await waitUntil(
      () => !tracker.plan.recording && tracker.plan.geofences.length === 0,
    );
    const storedValues = [...phone.device.storage.stores.state.items.values()];
    assert.doesNotMatch(storedValues.join(), /"lat"/);
  });

  test('closing the app does not stop it', async t => {
    const { phone, tracker } = await startOnDuty(t);
    const applyPlan = t.mock.method(tracker, 'applyPlan');
    await phone.restartApp();
    await tracker.emitEvent({ type: 'heartbeat' });
    const intervals = applyPlan.mock.calls.map(
      call => call.arguments[0].recording?.intervalMinutes,
    );
    assert.deepEqual(intervals, [2]);
  });
});

describe("only the employee's own action starts tracking", () => {
  async function learnOfChanges({
    phone,
    emitFix,
  }: Awaited<ReturnType<typeof startOnDuty>>) {
    await phone.services.queries.invalidateEntities(['punch']);
    await emitFix();
  }

  test('an "in" that an admin adds does not', async t => {
    const field = await startFieldPhone(fixture, t);
    await requireSuccess(
      company.admin.post('/admin/punches', {
        employee_id: field.employee.id,
        type: 'in',
        taken_at: toInstant('02-08 08:55'),
        reason: 'Seen at the gate',
      }),
    );
    await learnOfChanges(field);
    assert.deepEqual(
      [field.tracker.plan.recording, await field.fetchTrail()],
      [null, []],
    );
  });

  test('rejecting "I left at 19:00" does not, and shows no later point', async t => {
    const field = await startOnDuty(t);
    const advanceTo = (time: string) =>
      field.phone.advanceClocks(parseTime(time) - server.clock.now());
    for (const time of ['02-08 18:30', '02-08 20:30']) {
      advanceTo(time);
      await field.emitFix();
    }
    const { id } = await requireSuccess(
      field.employee.post('/regularizations', {
        date: '2027-02-08',
        punch_type: 'out',
        proposed_time: toInstant('02-08 19:00'),
        reason: 'I forgot to punch out',
      }),
    );
    advanceTo('02-08 20:40');
    await requireSuccess(
      company.admin.patch(`/admin/regularizations/${id}`, {
        status: 'rejected',
      }),
    );
    await learnOfChanges(field);

    assert.deepEqual(field.getStatus()?.decision, {
      isTracking: false,
      reason: 'punch_overdue',
    });
    assert.deepEqual(
      [field.tracker.plan.recording, (await field.fetchTrail()).length],
      [null, 1],
    );
  });
});
