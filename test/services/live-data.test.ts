import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import type { Change } from '@muster/domain/changes/schemas';
import { payslipEndpoints } from '@muster/domain/payslips/endpoints';
import { scheduleEndpoints } from '@muster/domain/schedule/endpoints';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { QueryObserver } from '@tanstack/query-core';
import { publishTestPayslip } from '../../server/test/support/payslips';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { buildQueryKey } from '../../src/services/queries/query-key';
import {
  MAX_QUERY_COUNT,
  MAX_TOTAL_LENGTH,
} from '../../src/services/queries/query-persistence';
import {
  startPhoneFixture,
  waitUntilSynchronized,
} from './support/phone-fixture';
import { startTestPhone, type TestPhone } from './support/test-phone';

const { server, company, startSignedInPhone } = await startPhoneFixture();

// Holidays are company-wide, so each test has a year of its own.
let nextYear = 2030;

function addHoliday(date: string): Promise<{ id: string }> {
  return requireSuccess(
    company.admin.post('/admin/holidays', { date, name: 'Test Holiday' }),
  );
}

function createHolidayObserver({ services }: TestPhone, year: number) {
  return new QueryObserver(
    services.queryClient,
    services.queries.buildOptions(scheduleEndpoints.listHolidays, {
      query: { year },
    }),
  );
}

/** Keeps the query in use, as a screen does, and returns a getter of its item count. */
function observeHolidays(
  testContext: TestContext,
  phone: TestPhone,
  year: number,
) {
  const observer = createHolidayObserver(phone, year);
  testContext.after(observer.subscribe(() => {}));
  return () => observer.getCurrentResult().data?.items.length;
}

function readCachedHolidays(phone: TestPhone, year: number) {
  return createHolidayObserver(phone, year).getCurrentResult().data;
}

function collectChanges(phone: TestPhone): Change[] {
  const changes: Change[] = [];
  phone.services.stream.onChange(change => changes.push(change));
  return changes;
}

describe('stream', () => {
  test('a change refreshes only the queries that depend on its entity', async t => {
    const { phone } = await startSignedInPhone(t);
    const year = nextYear++;
    const countHolidays = observeHolidays(t, phone, year);
    await waitUntil(() => countHolidays() === 0);

    await addHoliday(`${year}-01-26`);
    await waitUntil(() => countHolidays() === 1);
    assert.equal(phone.proxy.listRequests('/holidays').length, 2);
    assert.equal(phone.proxy.listRequests('/me').length, 0);
  });

  test('a change during a query’s first request is not missed', async t => {
    const { phone } = await startSignedInPhone(t);
    const year = nextYear++;
    const changes = collectChanges(phone);
    async function changeBeforeDelivery() {
      await addHoliday(`${year}-01-26`);
      await waitUntil(() => changes.length);
    }
    phone.proxy.injectFault('/holidays', changeBeforeDelivery, 1);
    assert.equal(await waitUntil(observeHolidays(t, phone, year)), 1);
  });

  test('changes made during a gap cause one refresh', async t => {
    const { phone } = await startSignedInPhone(t);
    const year = nextYear++;
    const countHolidays = observeHolidays(t, phone, year);
    await waitUntil(() => countHolidays() === 0);

    phone.disconnectStream();
    await Promise.all(
      ['01', '02', '03'].map(day => addHoliday(`${year}-01-${day}`)),
    );
    phone.proxy.removeFault('/stream');
    await waitUntil(() => countHolidays() === 3);
    assert.equal(phone.proxy.listRequests('/holidays').length, 2);
  });

  test('a restarted app receives the changes that it missed, in order', async t => {
    const { phone } = await startSignedInPhone(t);
    const year = nextYear++;
    phone.goOffline();
    const missedHolidays = [
      await addHoliday(`${year}-01-01`),
      await addHoliday(`${year}-01-02`),
    ];
    await phone.restartApp();
    const changes = collectChanges(phone);

    phone.goOnline();
    await waitUntil(() => changes.length >= 2);
    assert.deepEqual(
      changes.map(change => change.id),
      missedHolidays.map(holiday => holiday.id),
    );
  });

  test('a live change does not skip one whose catch-up failed', async t => {
    const { phone } = await startSignedInPhone(t);
    const year = nextYear++;
    const changes = collectChanges(phone);
    phone.goOffline();
    const missedHoliday = await addHoliday(`${year}-01-01`);
    phone.proxy.injectFault('/changes', 'drop_response');
    phone.goOnline();
    await waitUntil(
      () => phone.proxy.listRequests('/changes').length || changes.length,
    );

    const laterHoliday = await addHoliday(`${year}-01-02`);
    phone.proxy.removeFault('/changes');
    await waitUntil(() => changes.length >= 2);
    assert.deepEqual(
      changes.map(change => change.id),
      [missedHoliday.id, laterHoliday.id],
    );
  });

  test('a change between sign-in and the first heartbeat is not missed', async t => {
    const employee = await company.addEmployee();
    const phone = await startTestPhone(t, server);
    phone.proxy.injectFault('/stream', 'drop_request');
    await phone.signIn(employee.email);
    await company.admin.patch(`/admin/employees/${employee.id}`, {
      code: 'E-42',
    });

    phone.proxy.removeFault('/stream');
    assert.equal(
      await waitUntil(() => phone.services.offlineStore.getProfile()?.code),
      'E-42',
    );
  });

  test('the stream refreshes a token that the server refuses', async t => {
    const { phone } = await startSignedInPhone(t);
    await phone.restartApp(() => server.clock.advanceTime(16 * MINUTE_MS));
    await waitUntilSynchronized(phone);
    assert.equal(phone.proxy.listRequests('/auth/refresh').length, 1);
  });
});

describe('query cache', () => {
  async function startPhoneWithCachedHoliday(testContext: TestContext) {
    const year = nextYear++;
    await addHoliday(`${year}-01-26`);
    const { phone } = await startSignedInPhone(testContext);
    await createHolidayObserver(phone, year).refetch();
    return { phone, year };
  }

  test('cached data is available synchronously after an offline restart', async t => {
    const { phone, year } = await startPhoneWithCachedHoliday(t);
    phone.goOffline();
    await phone.restartApp();
    assert.equal(readCachedHolidays(phone, year)?.items.length, 1);
  });

  test('a record that the server no longer has is not restored', async t => {
    const { phone, employee } = await startSignedInPhone(t);
    const { queries, queryClient } = phone.services;
    const { id } = await publishTestPayslip(company, employee);
    const options = queries.buildOptions(payslipEndpoints.getPayslip, {
      params: { id },
    });
    await queryClient.fetchQuery(options);
    await requireSuccess(company.admin.delete(`/admin/payslips/${id}`));
    await queryClient.prefetchQuery({ ...options, staleTime: 0 });

    await phone.restartApp();

    assert.equal(
      phone.services.queryClient.getQueryData(options.queryKey),
      undefined,
    );
  });

  test('restored data is stale', async t => {
    const { phone, year } = await startPhoneWithCachedHoliday(t);
    await phone.restartApp();
    assert.equal(
      createHolidayObserver(phone, year).getCurrentResult().isStale,
      true,
    );
  });

  for (const damagedText of ['{"items":[', '{"items":7}']) {
    test(`the cache entry ${damagedText} is dropped`, async t => {
      const { phone, year } = await startPhoneWithCachedHoliday(t);
      const { cache } = phone.device.storage.stores;
      const key = cache
        .getAllKeys()
        .find(candidate => candidate.includes('/holidays'));
      assert.ok(key);
      await phone.restartApp(() => cache.setItem(key, damagedText));
      assert.equal(readCachedHolidays(phone, year), undefined);
      assert.equal(cache.getItem(key), undefined);
    });
  }

  test('an update of the app drops the responses of the previous version', async t => {
    const { phone, year } = await startPhoneWithCachedHoliday(t);
    phone.device.system.appVersion = '9.0.0';
    await phone.restartApp();
    assert.equal(readCachedHolidays(phone, year), undefined);
  });

  /** Caches one result of each length, oldest first, in a separate run of the app for each list. */
  async function listRestoredIndexes(
    testContext: TestContext,
    ...runs: number[][]
  ) {
    const phone = await startTestPhone(testContext, server);
    const startedAt = Date.now();
    let index = 0;
    for (const lengths of runs) {
      for (const length of lengths) {
        phone.services.queryClient.setQueryData(
          buildQueryKey(`/${index}`),
          'x'.repeat(length),
          { updatedAt: startedAt + index },
        );
        index += 1;
      }
      await phone.restartApp();
    }
    return [...runs.flat().keys()].filter(key =>
      phone.services.queryClient.getQueryData(buildQueryKey(`/${key}`)),
    );
  }

  test('the oldest results past the count limit are not restored', async t => {
    const indexes = await listRestoredIndexes(
      t,
      Array(MAX_QUERY_COUNT).fill(1),
      [1, 1],
    );
    assert.deepEqual([indexes[0], indexes.length], [2, MAX_QUERY_COUNT]);
  });

  test('the oldest results past the size limit are not restored', async t => {
    const lengths = Array(3).fill(MAX_TOTAL_LENGTH * 0.4);
    assert.deepEqual(await listRestoredIndexes(t, lengths), [1, 2]);
  });

  test('a result that exceeds the size limit alone evicts no other', async t => {
    assert.deepEqual(await listRestoredIndexes(t, [1, MAX_TOTAL_LENGTH]), [0]);
  });

  test('a query that failed offline loads on reconnect', async t => {
    const year = nextYear++;
    await addHoliday(`${year}-01-26`);
    const { phone } = await startSignedInPhone(t);
    phone.goOffline();
    const countHolidays = observeHolidays(t, phone, year);
    await waitUntil(() => phone.services.queryClient.isFetching() === 0);

    phone.goOnline();
    assert.equal(await waitUntil(countHolidays), 1);
  });
});
