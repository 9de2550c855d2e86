import type { TestContext } from 'node:test';
import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import { requireSuccess } from '../../../server/test/support/test-client';
import { TEST_SITE } from '../../../server/test/support/test-company';
import { TEST_START_TIME } from '../../../server/test/support/test-server';
import type { startPhoneFixture } from './phone-fixture';

const METERS_PER_DEGREE = 111_195;

type PhoneFixture = Awaited<ReturnType<typeof startPhoneFixture>>;

/** A field employee at 09:00, punched out, whose GPS follows the tracker's plan. */
export async function startFieldPhone(
  { server, company, startSignedInPhone }: PhoneFixture,
  testContext: TestContext,
) {
  server.clock.setTime(TEST_START_TIME);
  const { phone, employee } = await startSignedInPhone(testContext, {
    is_field: true,
  });
  const { tracker } = phone.device;
  let lat = TEST_SITE.lat;
  let minutesSinceFix = Infinity;

  function emitFix({ isMocked = false } = {}): Promise<void> {
    minutesSinceFix = 0;
    return tracker.emitEvent({
      type: 'location',
      location: {
        lat,
        lng: TEST_SITE.lng,
        accuracyMeters: 8,
        isMocked,
      },
    });
  }

  async function simulateMinutes(
    minuteCount: number,
    metersPerMinute = 80,
  ): Promise<void> {
    await tracker.emitEvent({ type: 'heartbeat' });
    for (let minute = 0; minute < minuteCount; minute++) {
      const { recording } = tracker.plan;
      if (recording && minutesSinceFix >= recording.intervalMinutes) {
        await emitFix();
      }
      phone.advanceClocks(MINUTE_MS);
      minutesSinceFix += 1;
      lat += metersPerMinute / METERS_PER_DEGREE;
    }
  }

  async function fetchTrail(): Promise<LocationPoint[]> {
    const path = `/admin/location-points?employee_id=${employee.id}&limit=1000`;
    return (await requireSuccess(company.admin.get(path))).items;
  }

  /** The whole minutes between consecutive stored points. */
  async function fetchIntervals(): Promise<number[]> {
    const times = (await fetchTrail()).map(point =>
      Date.parse(point.recorded_at),
    );
    return times
      .slice(1)
      .map((time, index) =>
        Math.round((time - (times[index] ?? NaN)) / MINUTE_MS),
      );
  }

  return {
    phone,
    employee,
    tracker,
    emitFix,
    simulateMinutes,
    fetchTrail,
    fetchIntervals,
    getStatus: () => phone.services.store.getState().tracking.status,
  };
}
