import { idSchema, instantSchema } from '@muster/domain/api/fields';
import {
  getIntervalBounds,
  type HistoryBounds,
} from '@muster/domain/attendance/input-bounds';
import {
  getClockCorrectionMs,
  recordTimingSchema,
} from '@muster/domain/punches/clock-skew';
import {
  punchRecordSchema,
  punchTypeSchema,
  type AdminPunch,
  type PunchBatch,
  type PunchRecord,
} from '@muster/domain/punches/schemas';
import { HOUR_MS, toIsoInstant } from '@muster/domain/time/calendar';
import { z } from 'zod';
import { buildPunchRow } from './punch-row';

/** Whatever is readable in a record, however malformed the rest is. */
const readableFieldsSchema = z
  .object({
    id: z.string().nullable().catch(null),
    type: punchTypeSchema.nullable().catch(null),
    taken_at: instantSchema.nullable().catch(null),
    clock_offset_ms: recordTimingSchema.shape.clock_offset_ms.catch(null),
  })
  .catch({ id: null, type: null, taken_at: null });

// Compiled, because they run for every punch.
const recordSchema = z.compile(punchRecordSchema);
const supportedInstantSchema = z.compile(instantSchema);

export interface BatchEntry {
  /** The id as it was sent, which the result echoes. */
  sentId: string | null;
  /** Null for a malformed record. */
  record: PunchRecord | null;
  /** The readable fields as a row; null when the record has no UUID. */
  row: AdminPunch | null;
}

export interface ParsedBatch {
  entries: BatchEntry[];
  /** The history that decides whether each record counts. */
  bounds: HistoryBounds;
  /** Applies to a record without its own `clock_offset_ms`. */
  correctionMs: number;
  nowMs: number;
}

/** Returns the instant in UTC, or null when it leaves the supported years. */
function shiftInstant(instant: string | null, offsetMs: number): string | null {
  const shifted = instant && toIsoInstant(Date.parse(instant) + offsetMs);
  return supportedInstantSchema.safeParse(shifted).data ?? null;
}

export function parseBatch(
  batch: PunchBatch,
  employeeId: string,
  nowMs: number,
): ParsedBatch {
  const correctionMs = getClockCorrectionMs(Date.parse(batch.sent_at), nowMs);
  const deviceSentAt = shiftInstant(batch.sent_at, 0);
  const syncedAt = toIsoInstant(nowMs);

  function parseEntry(input: unknown): BatchEntry {
    const sent = readableFieldsSchema.parse(input);
    const id = idSchema.safeParse(sent.id).data;
    if (!id) {
      return { sentId: sent.id, record: null, row: null };
    }
    const row = buildPunchRow({
      id,
      employee_id: employeeId,
      type: sent.type,
      taken_at: shiftInstant(
        sent.taken_at,
        sent.clock_offset_ms ?? correctionMs,
      ),
      source: 'app',
      device_taken_at: shiftInstant(sent.taken_at, 0),
      device_sent_at: deviceSentAt,
      synced_at: syncedAt,
    });
    const record = row.taken_at ? recordSchema.safeParse(input).data : null;
    return { sentId: sent.id, record: record ?? null, row };
  }

  const entries = batch.punches.map(parseEntry);
  const takenTimes = entries
    .flatMap(entry => entry.row?.taken_at ?? [])
    .map(takenAt => Date.parse(takenAt));
  const bounds = getIntervalBounds({
    startMs: Math.min(nowMs, ...takenTimes),
    endMs: nowMs + HOUR_MS,
  });
  return { entries, bounds, correctionMs, nowMs };
}
