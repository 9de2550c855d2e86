import assert from 'node:assert/strict';
import { beforeEach, describe, test, type TestContext } from 'node:test';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toIsoInstant,
  truncateToMinute,
} from '@muster/domain/time/calendar';
import { toLocalTime } from '@muster/domain/time/zone';
import {
  TIME_ZONE,
  parseTime,
  toInstant,
} from '../../domain/test/support/attendance';
import { createCorrectedClock } from '../../src/services/clock/corrected-clock';
import { buildHomeQuery } from '../../src/services/home/home-query';
import { toPunch } from '../../src/services/outbox/local-punches';
import { FakeClock } from '../stand-ins/fake-clock';
import { MemoryStorage } from '../stand-ins/memory-storage';
import { startFieldPhone } from './support/field-phone';
import {
  startPhoneFixture,
  waitUntilSynchronized,
} from './support/phone-fixture';
import { addSitePunch } from './support/site-punch';
import type { TestPhone } from './support/test-phone';
import { listStoredPunches, waitUntilUploaded } from './support/uploads';

const PUNCH_PATH = '/punches/batch';

const fixture = await startPhoneFixture();
const { server, company } = fixture;
beforeEach(() => server.clock.setTime(parseTime('02-08 09:50') + 10_000));

const formatTime = (instant: string) =>
  toLocalTime(Date.parse(instant), TIME_ZONE);

/** A phone that has gone offline at 09:50. */
async function startOfflinePhone(testContext: TestContext) {
  const { phone, employee } = await fixture.startSignedInPhone(testContext);
  const { clock, lifecycle } = phone.device;
  phone.goOffline();

  return {
    phone,
    setClockInSettings(errorMs: number): void {
      lifecycle.setState('background');
      clock.errorMs = errorMs;
      lifecycle.setState('active');
    },
    /** Reconnects, and returns each stored punch's time and flags, oldest first. */
    async uploadPunches(): Promise<string[]> {
      phone.goOnline();
      await waitUntilUploaded(phone);
      return (await listStoredPunches(company, employee.id))
        .map(punch => [formatTime(punch.taken_at), ...punch.flags].join(' '))
        .reverse();
    },
  };
}

describe('with an anchor in its boot', () => {
  for (const [name, errorMs] of Object.entries({
    slow: -HOUR_MS,
    fast: HOUR_MS,
  })) {
    test(`a punch keeps its time when a ${name} clock is corrected before the upload`, async t => {
      const { phone, setClockInSettings, uploadPunches } =
        await startOfflinePhone(t);
      setClockInSettings(errorMs);
      await addSitePunch(phone, 'in');
      setClockInSettings(0);
      assert.deepEqual(await uploadPunches(), ['09:50 clock_skew']);
    });

    test(`a punch keeps its time when the clock is set ${name} before the upload`, async t => {
      const { phone, setClockInSettings, uploadPunches } =
        await startOfflinePhone(t);
      await addSitePunch(phone, 'in');
      setClockInSettings(errorMs);
      assert.deepEqual(await uploadPunches(), ['09:50']);
    });
  }

  test('a day keeps its length when the clock changes between its punches', async t => {
    const { phone, setClockInSettings, uploadPunches } =
      await startOfflinePhone(t);
    setClockInSettings(-HOUR_MS);
    await addSitePunch(phone, 'in');
    phone.advanceClocks(4 * HOUR_MS);
    setClockInSettings(3 * HOUR_MS);
    await addSitePunch(phone, 'out');
    assert.deepEqual(await uploadPunches(), [
      '09:50 clock_skew offline',
      '13:50 clock_skew',
    ]);
  });

  test('a later response verifies a punch that followed an offline reboot', async t => {
    const { phone, setClockInSettings, uploadPunches } =
      await startOfflinePhone(t);
    await phone.reboot();
    setClockInSettings(-HOUR_MS);
    await addSitePunch(phone, 'in');
    setClockInSettings(0);
    assert.deepEqual(await uploadPunches(), ['09:50 clock_skew']);
  });

  test('a later response also corrects the time shown for a punch that is still queued', async t => {
    const { phone, setClockInSettings } = await startOfflinePhone(t);
    await phone.reboot();
    setClockInSettings(-HOUR_MS);
    await addSitePunch(phone, 'in');
    phone.proxy.injectFault(PUNCH_PATH, 'drop_request');
    phone.goOnline();
    await waitUntilSynchronized(phone);
    assert.deepEqual(
      phone.services.outbox
        .getPunches()
        .map(punch => formatTime(toPunch(punch, null).taken_at)),
      ['09:50'],
    );
  });

  test('a punch stays verified through a reboot before the upload', async t => {
    const { phone, uploadPunches } = await startOfflinePhone(t);
    await addSitePunch(phone, 'in');
    await phone.reboot();
    assert.deepEqual(await uploadPunches(), ['09:50']);
  });

  test('a suspension during the upload does not move a punch', async t => {
    const { phone, uploadPunches } = await startOfflinePhone(t);
    // The access token expires, so the first attempt answers 401.
    phone.advanceClocks(HOUR_MS);
    await addSitePunch(phone, 'in');
    phone.proxy.injectFault(
      PUNCH_PATH,
      async () => phone.advanceClocks(3 * HOUR_MS),
      1,
    );
    assert.match((await uploadPunches()).join(), /^10:50/);
  });

  test('points keep their interval when the clock changes between them', async t => {
    const field = await startFieldPhone(fixture, t);
    await addSitePunch(field.phone, 'in');
    field.phone.goOffline();
    for (const errorMs of [0, -HOUR_MS, 5 * HOUR_MS]) {
      field.phone.device.clock.errorMs = errorMs;
      await field.simulateMinutes(4);
    }
    field.phone.goOnline();
    await waitUntilUploaded(field.phone);
    assert.deepEqual(await field.fetchIntervals(), [2, 2, 2, 2, 2]);
  });
});

describe('with no anchor in its boot', () => {
  test('a punch takes the last known offset, and is flagged', async t => {
    const { phone, setClockInSettings, uploadPunches } =
      await startOfflinePhone(t);
    setClockInSettings(-HOUR_MS);
    await phone.reboot();
    await addSitePunch(phone, 'in');
    await phone.reboot();
    setClockInSettings(0);
    assert.deepEqual(await uploadPunches(), [
      '09:50 clock_skew time_unverified',
    ]);
  });

  test('a punch from a clock that was set back unseen is flagged', async t => {
    const { phone, setClockInSettings, uploadPunches } =
      await startOfflinePhone(t);
    await phone.reboot();
    setClockInSettings(-HOUR_MS);
    await addSitePunch(phone, 'in');
    await phone.reboot();
    assert.deepEqual(await uploadPunches(), ['08:50 time_unverified offline']);
  });
});

describe('offline', () => {
  test("the app's time ignores a change of the phone's clock", async t => {
    const { phone, setClockInSettings } = await startOfflinePhone(t);
    setClockInSettings(-HOUR_MS);
    await phone.restartApp();
    assert.equal(toLocalTime(phone.services.clock.now(), TIME_ZONE), '09:50');
  });

  test('each change of the clock is noticed on the return from the settings', async t => {
    const { phone, setClockInSettings } = await startOfflinePhone(t);
    const offsetsInMinutes = [-52 * MINUTE_MS, 0].map(errorMs => {
      setClockInSettings(errorMs);
      return Math.round(
        Math.abs(phone.services.clock.getOffsetMs()) / MINUTE_MS,
      );
    });
    assert.deepEqual(offsetsInMinutes, [52, 0]);
  });
});

describe('"last updated"', () => {
  /** On a phone, setting the clock also changes Date.now(), which the query library reads. */
  function setSystemClock(
    testContext: TestContext,
    { device }: TestPhone,
    errorMs: number,
  ): void {
    const readSystemClock = Date.now;
    testContext.mock.method(Date, 'now', () => readSystemClock() + errorMs);
    device.clock.advanceTime(-errorMs);
    device.clock.errorMs = errorMs;
  }

  function getUpdateTime({ services }: TestPhone): string | undefined {
    const state = services.queryClient.getQueryState(
      buildHomeQuery(services).queryKey,
    );
    return (
      state &&
      toIsoInstant(
        truncateToMinute(
          services.queries.times.toServerTime(state.dataUpdatedAt),
        ),
      )
    );
  }

  test('keeps its time when the clock is set while the app runs', async t => {
    const { phone } = await startOfflinePhone(t);
    setSystemClock(t, phone, -HOUR_MS);
    phone.device.lifecycle.setState('active');
    assert.equal(getUpdateTime(phone), toInstant('02-08 09:50'));
  });

  test('keeps its time, and its data, when a closed phone is set a year ahead', async t => {
    const { phone } = await startOfflinePhone(t);
    await phone.restartApp(() => setSystemClock(t, phone, 365 * DAY_MS));
    assert.equal(getUpdateTime(phone), toInstant('02-08 09:50'));
  });
});

describe('on a slow network', () => {
  /** Each exchange is the delay of a request and that of its response. */
  function measureErrorSeconds(...exchanges: [number, number][]): number {
    const phoneClock = new FakeClock();
    phoneClock.errorMs = HOUR_MS;
    const getTrueTime = () => phoneClock.now() - phoneClock.errorMs;
    const clock = createCorrectedClock(
      phoneClock,
      new MemoryStorage().stores.state,
    );
    for (const [requestMs, responseMs] of exchanges) {
      const requestedAt = phoneClock.takeReading();
      phoneClock.advanceTime(requestMs);
      const serverTime = getTrueTime();
      phoneClock.advanceTime(responseMs);
      clock.recordServerTime(serverTime, requestedAt);
    }
    return Math.round(Math.abs(clock.now() - getTrueTime()) / 1000);
  }

  test('the first anchor is off by at most half of the round trip', () => {
    assert.equal(measureErrorSeconds([4000, 0]), 2);
  });

  test('a fast response corrects a slow one', () => {
    assert.equal(measureErrorSeconds([0, 18_000], [50, 50]), 0);
  });

  test('a slow response does not undo a fast one', () => {
    assert.equal(measureErrorSeconds([50, 50], [0, 18_000]), 0);
  });
});

test('the since-boot clock itself is never uploaded', async t => {
  const { phone } = await fixture.startSignedInPhone(t);
  await addSitePunch(phone, 'in');
  const [request] = phone.proxy.listRequests(PUNCH_PATH);
  assert.match(String(request?.body), /"time_verified":true/);
  assert.doesNotMatch(String(request?.body), /uptime|boot/i);
});
