import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPunchState } from '@muster/domain/punches/punch-state';
import {
  DAY_MS,
  HOUR_MS,
  toIsoInstant,
  truncateToMinute,
} from '@muster/domain/time/calendar';
import { toLocalDate } from '@muster/domain/time/zone';
import { requireSuccess } from '../../server/test/support/test-client';
import type { TestEmployee } from '../../server/test/support/test-company';
import { waitUntil } from '../../server/test/support/wait-until';
import { getCurrentDay } from '../../src/services/home/current-day';
import { getCurrentAttendance } from '../../src/services/offline/current-attendance';
import { buildHomeQuery } from '../../src/services/home/home-query';
import { invalidateUpToCursor } from '../../src/services/queries/invalidation';
import { startPhoneFixture } from './support/phone-fixture';
import { addSitePunch } from './support/site-punch';
import type { TestPhone } from './support/test-phone';
import { listRejectionCodes } from './support/uploads';

const { server, startSignedInPhone } = await startPhoneFixture();

function fetchHome({ services }: TestPhone) {
  return services.queryClient.fetchQuery({
    ...buildHomeQuery(services),
    staleTime: 0,
  });
}

function regularizePunchIn(employee: TestEmployee, epochMs: number) {
  return requireSuccess(
    employee.post('/regularizations', {
      date: toLocalDate(epochMs, 'Asia/Kolkata'),
      punch_type: 'in',
      proposed_time: toIsoInstant(truncateToMinute(epochMs)),
      reason: 'The GPS failed',
    }),
  );
}

function readAttendance({ services }: TestPhone) {
  const attendance = getCurrentAttendance(services);
  assert.ok(attendance);
  const { inputs, profile } = attendance;
  const nowMs = services.clock.now();
  return {
    nextType: getPunchState(inputs, nowMs).nextType,
    plan: getCurrentDay(inputs, profile, nowMs).summary.plan,
  };
}

test('a stale reply after a punch does not change the button back', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.disconnectStream();
  phone.proxy.injectFault('/home', () => addSitePunch(phone, 'in'), 1);

  const staleHome = await fetchHome(phone);
  assert.deepEqual(staleHome.attendance.punches, []);
  assert.equal(phone.services.outbox.hasQueuedRecords(), false);
  assert.equal(readAttendance(phone).nextType, 'out');
});

test('an offline cold start is punched in although the cached reply predates the punch', async t => {
  const { phone } = await startSignedInPhone(t);
  await fetchHome(phone);
  phone.disconnectStream();
  await addSitePunch(phone, 'in');

  phone.goOffline();
  await phone.restartApp();
  assert.equal(readAttendance(phone).nextType, 'out');
});

test('an offline cold start is punched in although the cache is damaged', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.disconnectStream();
  await addSitePunch(phone, 'in');
  await fetchHome(phone);

  phone.goOffline();
  const { cache } = phone.device.storage.stores;
  await phone.restartApp(() =>
    cache.getAllKeys().forEach(key => cache.setItem(key, '{')),
  );
  assert.equal(readAttendance(phone).nextType, 'out');
});

test('the usual week applies once the cached plans have run out', async t => {
  const { phone } = await startSignedInPhone(t);
  await fetchHome(phone);
  phone.goOffline();

  phone.device.clock.setTime(Date.parse('2027-03-15T09:00:00+05:30'));
  const { date, start_time, end_time } = readAttendance(phone).plan;
  assert.deepEqual(
    [date, start_time, end_time],
    ['2027-03-15', '09:00', '17:00'],
  );
});

test('a change that the reply already reflects does not invalidate Home', async t => {
  const { phone } = await startSignedInPhone(t);
  const home = await fetchHome(phone);
  const { queryClient } = phone.services;
  const { queryKey } = buildHomeQuery(phone.services);
  const query = queryClient.getQueryCache().find({ queryKey });
  assert.ok(query);
  await invalidateUpToCursor(queryClient, query, Number(home.change_cursor));
  assert.deepEqual(phone.proxy.listPaths(), ['/home']);
});

test('an old acknowledged punch leaves the outbox only after Home is fetched', async t => {
  const { phone } = await startSignedInPhone(t);
  await addSitePunch(phone, 'in');
  phone.goOffline();
  server.clock.advanceTime(2 * DAY_MS);
  await phone.restartApp(() => phone.device.clock.advanceTime(2 * DAY_MS));
  assert.equal(phone.services.outbox.getPunches().length, 1);

  await waitUntil(() => phone.services.queryClient.isFetching() === 0);
  phone.goOnline();
  await fetchHome(phone);
  assert.equal(phone.services.outbox.getPunches().length, 0);
});

test('a refused punch leaves the outbox once it counts', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  await addSitePunch(phone, 'out');
  await fetchHome(phone);
  assert.deepEqual(listRejectionCodes(phone), ['punch_order']);

  await regularizePunchIn(employee, server.clock.now() - HOUR_MS);

  await waitUntil(() => listRejectionCodes(phone).length === 0);
});

test('a refused punch leaves the outbox once it is regularized', async t => {
  const { phone, employee } = await startSignedInPhone(t);
  const takenAtMs = server.clock.now() - HOUR_MS;
  await addSitePunch(phone, 'in', {
    taken_at: toIsoInstant(takenAtMs),
    accuracy_m: 500,
  });
  assert.deepEqual(listRejectionCodes(phone), ['location_inaccurate']);

  await regularizePunchIn(employee, takenAtMs);

  await waitUntil(() => listRejectionCodes(phone).length === 0);
});

test('a new date refetches Home although no record changed', async t => {
  const { phone } = await startSignedInPhone(t);

  phone.advanceClocks(DAY_MS);
  phone.device.lifecycle.setState('active');

  await waitUntil(() => phone.proxy.listPaths().includes('/home'));
});
