import { isTimeVerified } from '@muster/domain/punches/clock-skew';
import type { HistoryBounds } from '@muster/domain/attendance/input-bounds';
import { toIsoInstant } from '@muster/domain/time/calendar';
import type { PointListQuery } from '@muster/domain/tracking/admin-endpoints';
import type { FieldFlagHistory } from '@muster/domain/tracking/field-flag';
import type {
  LocationPoint,
  NewLocationPoint,
} from '@muster/domain/tracking/schemas';
import sql, { type Sql } from 'sql-template-tag';
import type { AdminActor, EmployeeActor } from '../../core/auth/actors';
import { selectEmployeeActor } from '../../core/auth/queries';
import type { AccessClaims } from '../../core/auth/tokens';
import { filterByLocalDates, filterByValue } from '../../core/db/filters';
import { queryPage } from '../../core/db/pagination';
import { queryOptionalRow, queryRow, type Database } from '../../core/db/query';
import {
  selectHistoryColumns,
  toSqlBounds,
  type HistoryRow,
} from '../attendance/history-queries';
import { FIELD_FLAG_COLUMNS } from '../employees/field-flag-queries';

/** The caller, and everything stored that bears on their batch. */
export interface PointBatchFacts
  extends EmployeeActor, HistoryRow, FieldFlagHistory {}

type PointOwner = Pick<EmployeeActor, 'companyId' | 'employeeId'>;

export interface ParsedPoint {
  record: NewLocationPoint;
  /** Corrected for clock skew. */
  recordedAtMs: number;
}

/** Returns no row when the session has ended. */
export function findPointBatchFacts(
  db: Database,
  claims: AccessClaims,
  bounds: HistoryBounds,
) {
  return queryOptionalRow<PointBatchFacts>(
    db,
    sql`
      SELECT actor.*, ${FIELD_FLAG_COLUMNS}, ${selectHistoryColumns(toSqlBounds(bounds))}
      FROM (${selectEmployeeActor(claims)}) AS actor
      JOIN employees ON employees.id = actor."employeeId"`,
    'find_point_batch_facts',
  );
}

/** For UUIDs, numbers, booleans and null, which JSON writes as PostgreSQL does, and faster than pg. */
function toArrayLiteral(values: (string | number | boolean | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

export function buildPointInsert(
  { companyId, employeeId }: PointOwner,
  points: ParsedPoint[],
  nowMs: number,
): Sql {
  const records = points.map(point => point.record);
  return sql`
    WITH inserted AS (
      INSERT INTO location_points (
        company_id, employee_id, synced_at, recorded_at, id, lat, lng, accuracy_m, battery_pct,
        mocked, time_verified
      )
      SELECT
        ${companyId}, ${employeeId}, ${toIsoInstant(nowMs)}, to_timestamp(recorded_at_ms / 1000),
        id, lat, lng, accuracy_m, battery_pct, mocked, time_verified
      FROM unnest(
        ${toArrayLiteral(points.map(point => point.recordedAtMs))}::float8[],
        ${toArrayLiteral(records.map(record => record.id))}::uuid[],
        ${toArrayLiteral(records.map(record => record.lat))}::float8[],
        ${toArrayLiteral(records.map(record => record.lng))}::float8[],
        ${toArrayLiteral(records.map(record => record.accuracy_m))}::float8[],
        ${toArrayLiteral(records.map(record => record.battery_pct ?? null))}::smallint[],
        ${toArrayLiteral(records.map(record => record.mocked ?? false))}::boolean[],
        ${toArrayLiteral(records.map(isTimeVerified))}::boolean[]
      ) AS point (recorded_at_ms, id, lat, lng, accuracy_m, battery_pct, mocked, time_verified)
      ON CONFLICT (id) DO NOTHING
      RETURNING id
    )
    SELECT coalesce(json_agg(id), '[]') AS ids FROM inserted`;
}

/** Returns the ids that were not stored before. */
export async function insertPoints(
  db: Database,
  owner: PointOwner,
  points: ParsedPoint[],
  nowMs: number,
): Promise<Set<string>> {
  const { ids } = await queryRow<{ ids: string[] }>(
    db,
    buildPointInsert(owner, points, nowMs),
    'insert_location_points',
  );
  return new Set(ids);
}

/** Includes off-duty points, which the caller must remove. */
export function listStoredPoints(
  db: Database,
  actor: AdminActor,
  query: PointListQuery,
) {
  return queryPage<LocationPoint>(db, query, {
    select: sql`id, employee_id, recorded_at, lat, lng, accuracy_m, battery_pct, mocked, time_verified, synced_at`,
    from: sql`location_points`,
    where: [
      sql`company_id = ${actor.companyId}`,
      filterByValue('employee_id', query.employee_id),
      filterByLocalDates('recorded_at', query, actor.zoneHistory),
    ],
    orderBy: ['recorded_at', 'id'],
    direction: query.order === 'oldest_first' ? 'ASC' : 'DESC',
  });
}
