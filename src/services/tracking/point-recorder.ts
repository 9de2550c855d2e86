import { getCurrentWorkDate } from '@muster/domain/attendance/current-shift';
import { getPunchState } from '@muster/domain/punches/punch-state';
import { toIsoInstant } from '@muster/domain/time/calendar';
import type { TrackingFacts } from '@muster/domain/tracking/policy';
import {
  summarizeTrackingDay,
  type TrackingDay,
} from '@muster/domain/tracking/status';
import {
  applyFix,
  getLogForDate,
  trackingLogSchema,
  type TrackingLog,
} from '@muster/domain/tracking/tracking-log';
import { v4 as createUuid } from 'uuid';
import type { TrackerLocation } from '../../device/tracker';
import type { EmployeeAttendance } from '../offline/current-attendance';
import { createSessionValue } from '../storage/session-value';
import type { Services } from '../types';
import type { PhoneConditions } from './phone-conditions';

/** Turns the tracker's locations into outbox points, and stores the day's log. */
export function createPointRecorder(services: Services) {
  const { clock, device, outbox } = services;
  const storedLog = createSessionValue(
    services,
    'tracking-log',
    trackingLogSchema,
  );

  function recordLocation(
    facts: TrackingFacts,
    previousLog: TrackingLog,
    { lat, lng, accuracyMeters, isMocked }: TrackerLocation,
  ): TrackingLog {
    const fix = { atMs: clock.now(), lat, lng, accuracyMeters };
    const { log, isPoint } = applyFix(facts, previousLog, fix);
    if (isPoint) {
      outbox.addPoint({
        id: createUuid(),
        recorded_at: toIsoInstant(device.clock.now()),
        lat,
        lng,
        accuracy_m: accuracyMeters,
        battery_pct: facts.batteryPercent,
        mocked: isMocked,
      });
    }
    return log;
  }

  /** Returns the work day after `locations`, or null for non-field staff. */
  function recordLocations(
    { profile, inputs }: EmployeeAttendance,
    conditions: PhoneConditions,
    locations: TrackerLocation[],
  ): TrackingDay | null {
    if (!profile.is_field) {
      storedLog.remove();
      return null;
    }
    const nowMs = clock.now();
    const facts: TrackingFacts = {
      ...conditions,
      isField: profile.is_field,
      punchState: getPunchState(inputs, nowMs),
    };
    const workDate = getCurrentWorkDate(inputs, nowMs);
    let log = getLogForDate(storedLog.read(), workDate, nowMs);
    for (const location of locations) {
      log = recordLocation(facts, log, location);
    }
    storedLog.write(log);
    return summarizeTrackingDay(facts, log, inputs, nowMs);
  }

  return { recordLocations, start: storedLog.start };
}
