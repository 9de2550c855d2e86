import type { Pool } from 'pg';
import sql from 'sql-template-tag';
import { sequencePendingChanges } from '../../server/src/features/changes/queries';
import { queryRows } from '../../server/src/core/db/query';
import { buildSelfiePath } from '../../src/services/outbox/selfie-file';
import type { SimulatedPhone } from './simulated-phone';
import type { PlannedRecord } from './workload';

const TIME_TOLERANCE_MS = 2000;

/** A misdated punch can be in the future, or put others out of order. */
const MISDATING_CODES = ['punch_in_future', 'punch_order'];

export interface Participant {
  phone: SimulatedPhone;
  records: PlannedRecord[];
  changesClock: boolean;
}

interface StoredRecord {
  id: string;
  kind: string;
  instant: string;
  is_verified: boolean;
}

export function listStoredRecords(db: Pool, employeeId: string) {
  return queryRows<StoredRecord>(
    db,
    sql`
      SELECT id, coalesce(rejection_code, type) AS kind, taken_at AS instant,
        'time_unverified' <> ALL (flags) AS is_verified
      FROM punches WHERE employee_id = ${employeeId}
      UNION ALL
      SELECT id, rejection_code, taken_at, 'time_unverified' <> ALL (flags)
      FROM refused_punches WHERE employee_id = ${employeeId}
      UNION ALL
      SELECT id, 'point', recorded_at, time_verified
      FROM location_points WHERE employee_id = ${employeeId}`,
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

function isMisdated({ atMs }: PlannedRecord, epochMs: number): boolean {
  return Math.abs(epochMs - atMs) > TIME_TOLERANCE_MS;
}

/** A record is at its true time or is flagged, and with an anchor in its boot is not flagged. */
function checkTime(
  phone: SimulatedPhone,
  record: PlannedRecord,
  row: StoredRecord,
): string[] {
  if (row.is_verified) {
    return isMisdated(record, Date.parse(row.instant))
      ? [`row ${row.id} is misdated as ${row.instant}`]
      : [];
  }
  return phone.anchoredBootIds.has(phone.bootIdsByRecordId.get(row.id) ?? '')
    ? [`row ${row.id} is unverified although its boot has an anchor`]
    : [];
}

/** Each confirmed record has one row, under its employee and at its true time. */
function checkStoredRecords(
  { phone, records }: Participant,
  rows: StoredRecord[],
): string[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  // The server judges by the times that it is given, and stores no off-duty point.
  const hasSentWrongTime = records.some(record =>
    isMisdated(
      record,
      phone.uploadLog.unverifiedTimesById.get(record.id) ?? record.atMs,
    ),
  );
  const mayBeRefused = (id: string) =>
    hasSentWrongTime && phone.uploadLog.answeredPointIds.has(id);
  const expectedRecords = records.filter(
    ({ id }) => rowsById.has(id) || !mayBeRefused(id),
  );

  const violations = compareSets(
    'row',
    collectIds(rows),
    collectIds(expectedRecords),
  );
  if (rowsById.size < rows.length) {
    violations.push(`${rows.length - rowsById.size} rows are duplicates`);
  }
  for (const record of records) {
    const row = rowsById.get(record.id);
    if (!row) {
      continue;
    }
    const expectedKind = record.isInaccurate
      ? 'location_inaccurate'
      : record.kind;
    const allowedKinds = [
      expectedKind,
      ...(hasSentWrongTime ? MISDATING_CODES : []),
    ];
    if (!allowedKinds.includes(row.kind)) {
      violations.push(`row ${row.id} is ${row.kind}, expected ${expectedKind}`);
    }
    violations.push(...checkTime(phone, record, row));
  }
  return violations;
}

/** The outbox holds no queued record, lists each refused punch, and keeps only the others' selfies. */
function checkOutbox(
  { phone }: Participant,
  rows: StoredRecord[],
): Promise<string[]> {
  const storedPunches = rows.filter(({ kind }) =>
    ['in', 'out', 'punch_order'].includes(kind),
  );
  return phone.runInApp(({ outbox, store }) => {
    const refusedPunches = outbox
      .getPunches()
      .filter(punch => punch.answer?.rejectionCode === 'location_inaccurate');
    const { errorCode } = store.getState().uploads;
    return [
      ...(outbox.hasQueuedRecords()
        ? [`the outbox is not empty (error code ${errorCode})`]
        : []),
      ...compareSets(
        'listed refusal',
        collectIds(refusedPunches.map(punch => punch.record)),
        collectIds(rows.filter(row => row.kind === 'location_inaccurate')),
      ),
      ...compareSets(
        'file',
        new Set(phone.device.files.storedFiles.keys()),
        new Set(
          storedPunches.map(({ id }) => buildSelfiePath(phone.employeeId, id)),
        ),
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
  const rows = await listStoredRecords(db, participant.phone.employeeId);
  const violations = [
    ...(await checkOutbox(participant, rows)),
    ...checkStoredRecords(participant, rows),
    ...(await checkChanges(db, participant, startCursor)),
    ...participant.phone.internalErrorPaths.map(path => `${path} answered 500`),
  ];
  return violations.map(
    violation => `Employee ${participant.phone.employeeId}: ${violation}`,
  );
}
