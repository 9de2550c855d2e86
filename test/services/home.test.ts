import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { getPunchState } from '@muster/domain/punches/punch-state';
import { DAY_MS } from '@muster/domain/time/calendar';
import { QueryObserver } from '@tanstack/query-core';
import { waitUntil } from '../../server/test/support/wait-until';
import { buildHomeQuery } from '../../src/services/home/home-query';
import { addLocalPunches } from '../../src/services/outbox/local-punches';
import { invalidateUpToCursor } from '../../src/services/queries/invalidation';
import {
  startPhoneFixture,
  waitUntilSynchronized,
} from './support/phone-fixture';
import { addSitePunch } from './support/site-punch';
import type { TestPhone } from './support/test-phone';

const { server, startSignedInPhone } = await startPhoneFixture();

function observeHome(testContext: TestContext, { services }: TestPhone) {
  const observer = new QueryObserver(
    services.queryClient,
    buildHomeQuery(services),
  );
  testContext.after(observer.subscribe(() => {}));

  function getNextPunchType() {
    const home = observer.getCurrentResult().data;
    const inputs =
      home &&
      addLocalPunches(home.attendance, services.outbox.getPunches(), null, 0);
    return inputs && getPunchState(inputs, services.clock.now()).nextType;
  }
  return { observer, getNextPunchType };
}

test('a stale reply after a punch does not change the button back', async t => {
  const { phone } = await startSignedInPhone(t);
  phone.disconnectStream();
  phone.proxy.injectFault('/home', () => addSitePunch(phone, 'in'), 1);
  const { observer, getNextPunchType } = observeHome(t, phone);

  const { data: staleHome } = await observer.refetch();
  assert.deepEqual(staleHome?.attendance.punches, []);
  assert.equal(phone.services.outbox.hasQueuedRecords(), false);
  assert.equal(getNextPunchType(), 'out');
});

test('an offline cold start is punched in although the cached reply predates the punch', async t => {
  const { phone } = await startSignedInPhone(t);
  assert.equal(await waitUntil(observeHome(t, phone).getNextPunchType), 'in');
  phone.disconnectStream();
  await addSitePunch(phone, 'in');

  phone.goOffline();
  await phone.restartApp();
  assert.equal(observeHome(t, phone).getNextPunchType(), 'out');
});

test('an app start refreshes Home with one request', async t => {
  const { phone } = await startSignedInPhone(t);
  await phone.restartApp();
  observeHome(t, phone);
  await waitUntilSynchronized(phone);
  assert.deepEqual(phone.proxy.listPaths(), ['/home']);
});

test('a change that the reply already reflects does not refresh Home', async t => {
  const { phone } = await startSignedInPhone(t);
  const { observer } = observeHome(t, phone);
  const home = await waitUntil(() => observer.getCurrentResult().data);
  const { queryClient } = phone.services;
  const query = queryClient
    .getQueryCache()
    .find({ queryKey: observer.options.queryKey });
  assert.ok(query);
  await invalidateUpToCursor(queryClient, query, Number(home.change_cursor));
  assert.deepEqual(phone.proxy.listPaths(), []);
});

test('an old acknowledged punch leaves the outbox only after Home is fetched', async t => {
  const { phone } = await startSignedInPhone(t);
  await addSitePunch(phone, 'in');
  server.clock.advanceTime(2 * DAY_MS);
  await phone.restartApp(() => phone.device.clock.advanceTime(2 * DAY_MS));
  assert.equal(phone.services.outbox.getPunches().length, 1);

  await waitUntilSynchronized(phone);
  assert.equal(phone.services.outbox.getPunches().length, 0);
});
