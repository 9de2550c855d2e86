import { randomUUID } from 'node:crypto';
import { getIntervalBounds } from '@muster/domain/attendance/input-bounds';
import { listDutyIntervals } from '@muster/domain/punches/punch-state';
import type { Interval } from '@muster/domain/schedule/interval';
import type { Coordinates } from '@muster/domain/sites/distance';
import { DAY_MS, MINUTE_MS, toIsoInstant } from '@muster/domain/time/calendar';
import { INTERVAL_MINUTES } from '@muster/domain/tracking/policy';
import type { NewLocationPoint } from '@muster/domain/tracking/schemas';
import { loadPunchHistory } from '../../server/src/features/attendance/history-queries';
import type { Seeder } from './demo-seed';
import { sendPoints } from './upload';

const HISTORY_MS = 3 * DAY_MS;
const TRAVEL_MINUTES_PER_HOUR = 20;
/** About 300 m between two points. */
const STEP_DEGREES = 0.0027;

/** Each hour is a drive in a new direction, followed by a customer visit. */
function buildRoute(
  start: Coordinates,
  { startMs, endMs }: Interval,
): NewLocationPoint[] {
  const points: NewLocationPoint[] = [];
  let { lat, lng } = start;
  let minute = 0;
  while (startMs + minute * MINUTE_MS <= endMs) {
    points.push({
      id: randomUUID(),
      recorded_at: toIsoInstant(startMs + minute * MINUTE_MS),
      lat,
      lng,
      accuracy_m: 6 + (minute % 9),
      battery_pct: Math.round(95 - minute / 20),
    });
    const isMoving = minute % 60 < TRAVEL_MINUTES_PER_HOUR;
    if (isMoving) {
      const headingRadians = Math.floor(minute / 60) + Math.sin(minute / 3);
      lat += STEP_DEGREES * Math.cos(headingRadians);
      lng += STEP_DEGREES * Math.sin(headingRadians);
    }
    minute += INTERVAL_MINUTES[isMoving ? 'moving' : 'still'];
  }
  return points;
}

export const seedTracking: Seeder = async ({
  context,
  employees,
  sites,
  now,
}) => {
  const history = await loadPunchHistory(
    context.db,
    employees.field.employeeId,
    getIntervalBounds({ startMs: now - HISTORY_MS, endMs: now }),
  );
  for (const { startMs, endMs } of listDutyIntervals(history)) {
    const points = buildRoute(sites.headOffice, {
      startMs,
      endMs: Math.min(endMs, now),
    });
    await sendPoints(context, employees.field, { points });
  }
};
