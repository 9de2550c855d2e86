import assert from 'node:assert/strict';
import { describe, test, type TestContext } from 'node:test';
import { authEndpoints } from '@muster/domain/auth/endpoints';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import { QueryObserver } from '@tanstack/query-core';
import { requireSuccess } from '../../server/test/support/test-client';
import { waitUntil } from '../../server/test/support/wait-until';
import { createDrainLoop } from '../../src/services/events/drain-loop';
import { buildHomeQuery } from '../../src/services/home/home-query';
import { createChangeDelay } from '../../src/services/stream/change-delay';
import {
  startPhoneFixture,
  waitUntilSynchronized,
} from './support/phone-fixture';

const { company, startSignedInPhone } = await startPhoneFixture();

describe('an announcement while Home is open', () => {
  async function openHome(t: TestContext) {
    const { phone } = await startSignedInPhone(t);
    const { services } = phone;
    const observer = new QueryObserver(
      services.queryClient,
      buildHomeQuery(services),
    );
    t.after(observer.subscribe(() => {}));
    await waitUntilSynchronized(phone);
    phone.proxy.forwardedRequests.length = 0;

    async function showAnnouncement(title: string): Promise<void> {
      await requireSuccess(
        company.admin.post('/admin/announcements', { title, body: 'Text' }),
      );
      await waitUntil(
        () =>
          observer.getCurrentResult().data?.latest_announcement?.title ===
          title,
      );
    }
    return { proxy: phone.proxy, showAnnouncement };
  }

  test('is shown without fetching the rest of Home', async t => {
    const { proxy, showAnnouncement } = await openHome(t);
    await showAnnouncement('Fire drill');
    assert.equal(proxy.listRequests('/home').length, 0);
  });

  test('is shown through the whole of Home if its part fails', async t => {
    const { proxy, showAnnouncement } = await openHome(t);
    proxy.injectFault('/home/activity', 'drop_request');
    await showAnnouncement('Canteen');
    assert.equal(proxy.listRequests('/home').length, 1);
  });
});

describe('a change with fetch_delay_ms', () => {
  function startDelay(t: TestContext) {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const deliveredCursors: string[] = [];
    const delay = createChangeDelay(({ cursor }) =>
      deliveredCursors.push(cursor),
    );
    const addChange = (cursor: string, fetch_delay_ms?: number) =>
      delay.addChange({
        cursor,
        fetch_delay_ms,
        entity: 'payslip',
        id: '',
        employee_id: null,
        changed_at: '',
      });
    return { ...delay, addChange, deliveredCursors };
  }

  test('is delivered after that delay', t => {
    const { addChange, deliveredCursors } = startDelay(t);
    addChange('1', 5000);
    t.mock.timers.tick(4999);
    assert.deepEqual(deliveredCursors, []);
    t.mock.timers.tick(251);
    assert.deepEqual(deliveredCursors, ['1']);
  });

  test('holds up no later change, and keeps its order', t => {
    const { addChange, deliveredCursors } = startDelay(t);
    addChange('1', 5000);
    addChange('2');
    assert.deepEqual(deliveredCursors, ['1', '2']);
  });

  test('is not delivered once its socket has closed', t => {
    const { addChange, discardChanges, deliveredCursors } = startDelay(t);
    addChange('1', 5000);
    discardChanges();
    t.mock.timers.tick(6000);
    assert.deepEqual(deliveredCursors, []);
  });
});

test("a queue retries after one to two times the server's Retry-After", async t => {
  const { phone } = await startSignedInPhone(t);
  const requests = Array.from({ length: 6 }, () =>
    phone.services.http.request(authEndpoints.requestCode, {
      body: { email: 'limited@example.com' },
    }),
  );
  await Promise.allSettled(requests);
  // The sixth request was refused for 10 minutes.
  const runStep = t.mock.fn(() => Promise.all(requests));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const loop = createDrainLoop(phone.device, () => true, runStep);
  t.after(loop.stop);
  await loop.flush();

  const callCounts = [9, 11].map(minuteCount => {
    t.mock.timers.tick(minuteCount * MINUTE_MS);
    return runStep.mock.callCount();
  });
  t.mock.timers.reset();
  assert.deepEqual(callCounts, [1, 2]);
});
