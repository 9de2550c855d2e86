import type { Page } from '@muster/domain/api/pagination';
import { getIntervalBounds } from '@muster/domain/attendance/input-bounds';
import { MAX_INTERVAL_MS } from '@muster/domain/punches/work-interval';
import { listTrailIntervals } from '@muster/domain/punches/punch-state';
import { containsInstant } from '@muster/domain/schedule/interval';
import type { PointListQuery } from '@muster/domain/tracking/admin-endpoints';
import type { LocationPoint } from '@muster/domain/tracking/schemas';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { fillPage } from '../../core/db/fill-page';
import type { Database } from '../../core/db/query';
import { loadHistoriesByEmployee } from '../attendance/history-queries';
import { listStoredPoints } from './queries';

async function removeOffDutyPoints(
  db: Database,
  points: LocationPoint[],
): Promise<LocationPoint[]> {
  if (points.length === 0) {
    return [];
  }
  const times = points.map(point => Date.parse(point.recorded_at));
  const employeeIds = new Set(points.map(point => point.employee_id));
  const bounds = getIntervalBounds({
    startMs: Math.min(...times),
    endMs: Math.max(...times) + MAX_INTERVAL_MS,
  });
  const histories = await loadHistoriesByEmployee(db, [...employeeIds], bounds);
  const dutyByEmployee = new Map(
    [...histories].map(([id, history]) => [id, listTrailIntervals(history)]),
  );
  return points.filter(({ employee_id, recorded_at }) =>
    dutyByEmployee
      .get(employee_id)
      ?.some(interval => containsInstant(interval, Date.parse(recorded_at))),
  );
}

/** Omits the points that a later "out" shows to be off duty. */
export function listTrail(
  { db }: Context,
  actor: AdminActor,
  query: PointListQuery,
): Promise<Page<LocationPoint>> {
  return fillPage(query, async pageQuery => {
    const page = await listStoredPoints(db, actor, { ...query, ...pageQuery });
    return { ...page, items: await removeOffDutyPoints(db, page.items) };
  });
}
