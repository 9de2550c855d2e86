import { MINUTE_MS } from '@muster/domain/time/calendar';
import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { sequencePendingChanges } from '../../server/src/features/changes/queries';
import { queryRows } from '../../server/src/core/db/query';
import { isRefused } from '../../src/services/outbox/outbox-format';
import type { SimulatedPhone } from './simulated-phone';
import type { PlannedRecord } from './workload';

/** The correction of a skewed clock includes the request's latency. */
const SKEWED_TIME_TOLERANCE_MS = MINUTE_MS;

export interface Participant {
  phone: SimulatedPhone;
  records: PlannedRecord[];
  clockSkewMs: number;
}

interface StoredRecord {
  id: string;
  kind: string;
  instant: string;
}

function listStoredRecords(db: Pool, employeeId: string) {
  return queryRows<StoredRecord>(
    db,
    sql`
      SELECT id, coalesce(rejection_code, type) AS kind, taken_at AS instant
      FROM punches WHERE employee_id = ${employeeId}
      UNION ALL
      SELECT id, rejection_code, taken_at FROM refused_punches WHERE employee_id = ${employeeId}
      UNION ALL
      SELECT id, 'point', recorded_at FROM location_points WHERE employee_id = ${employeeId}`,
  );
}

function compareSets(
  subject: string,
  actual: Set<string>,
  expected: Set<string>,
): string[] {
  const missing = [...expected].filter(value => !actual.has(value));
  const unexpected = [...actual].filter(value => !expected.has(value));
  return [
    ...missing.map(value => `${subject} ${value} is missing`),
    ...unexpected.map(value => `${subject} ${value} is unexpected`),
  ];
}

const collectIds = (records: { id: string }[]) =>
  new Set(records.map(record => record.id));

/** Each confirmed record has one row, under its employee and at its true time. */
async function checkStoredRecords(
  db: Pool,
  { phone, records, clockSkewMs }: Participant,
): Promise<string[]> {
  const rows = await listStoredRecords(db, phone.employeeId);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const violations = compareSets('row', collectIds(rows), collectIds(records));
  if (rowsById.size < rows.length) {
    violations.push(`${rows.length - rowsById.size} rows are duplicates`);
  }
  const toleranceMs = clockSkewMs === 0 ? 0 : SKEWED_TIME_TOLERANCE_MS;
  for (const { id, kind, atMs, isInaccurate } of records) {
    const row = rowsById.get(id);
    const expectedKind = isInaccurate ? 'location_inaccurate' : kind;
    if (row && row.kind !== expectedKind) {
      violations.push(`row ${id} is ${row.kind}, expected ${expectedKind}`);
    }
    if (row && Math.abs(Date.parse(row.instant) - atMs) > toleranceMs) {
      violations.push(`row ${id} is misdated as ${row.instant}`);
    }
  }
  return violations;
}

/** The outbox holds no queued record and no selfie, and lists each refused punch. */
function checkOutbox({ phone, records }: Participant): Promise<string[]> {
  return phone.runInApp(({ outbox, store }) => {
    const refusedPunches = outbox.getPunches().filter(isRefused);
    const { errorCode } = store.getState().uploads;
    return [
      ...(outbox.hasQueuedRecords()
        ? [`the outbox is not empty (error code ${errorCode})`]
        : []),
      ...compareSets(
        'listed refusal',
        collectIds(refusedPunches.map(punch => punch.record)),
        collectIds(records.filter(record => record.isInaccurate)),
      ),
      ...[...phone.device.files.storedFiles.keys()].map(
        path => `file ${path} was not deleted`,
      ),
    ];
  });
}

/** The phone has received each of its changes after `startCursor`, and no other. */
async function checkChanges(
  db: Pool,
  { phone }: Participant,
  startCursor: string,
): Promise<string[]> {
  await sequencePendingChanges(db);
  const changes = await queryRows<{ id: string }>(
    db,
    sql`
      SELECT position::text AS id FROM changes
      WHERE position > ${startCursor} AND (employee_id = ${phone.employeeId} OR employee_id IS NULL)`,
  );
  const receivedCursors = [...phone.receivedCursors].filter(
    cursor => Number(cursor) > Number(startCursor),
  );
  return compareSets('change', new Set(receivedCursors), collectIds(changes));
}

export async function listViolations(
  db: Pool,
  participant: Participant,
  startCursor: string,
): Promise<string[]> {
  const violations = [
    ...(await checkOutbox(participant)),
    ...(await checkStoredRecords(db, participant)),
    ...(await checkChanges(db, participant, startCursor)),
    ...participant.phone.internalErrorPaths.map(path => `${path} answered 500`),
  ];
  return violations.map(
    violation => `Employee ${participant.phone.employeeId}: ${violation}`,
  );
}
