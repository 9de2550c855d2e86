import type { BatchResult } from '@muster/domain/api/batch';
import {
  getIntervalBounds,
  type HistoryBounds,
} from '@muster/domain/attendance/input-bounds';
import {
  getClockCorrectionMs,
  isInFuture,
} from '@muster/domain/punches/clock-skew';
import { listDutyIntervals } from '@muster/domain/punches/punch-state';
import {
  containsInstant,
  type Interval,
} from '@muster/domain/schedule/interval';
import { DAY_MS } from '@muster/domain/time/calendar';
import {
  wasFieldAt,
  type FieldFlagHistory,
} from '@muster/domain/tracking/field-flag';
import {
  newLocationPointSchema,
  type LocationPointBatch,
  type PointRejectionCode,
} from '@muster/domain/tracking/schemas';
import { z } from 'zod';
import type { AccessClaims } from '../../core/auth/tokens';
import type { Context } from '../../core/context';
import { toPunchHistory } from '../attendance/history-queries';
import {
  findPointBatchFacts,
  insertPoints,
  type ParsedPoint,
  type PointBatchFacts,
} from './queries';

// Compiled, because each runs once per point.
const pointSchema = z.compile(newLocationPointSchema);
const sentIdSchema = z.compile(z.object({ id: z.string() }));

interface BatchEntry {
  /** The id as it was sent, which the result echoes. */
  sentId: string | null;
  /** Undefined for a malformed record. */
  point: ParsedPoint | undefined;
}

interface ParsedBatch {
  entries: BatchEntry[];
  bounds: HistoryBounds;
  nowMs: number;
}

interface AcceptanceRules {
  fieldFlag: FieldFlagHistory;
  duty: Interval[];
  nowMs: number;
}

function parseBatch(batch: LocationPointBatch, nowMs: number): BatchEntry[] {
  const correctionMs = batch.sent_at
    ? getClockCorrectionMs(Date.parse(batch.sent_at), nowMs)
    : 0;
  return batch.points.map(input => {
    const record = pointSchema.safeParse(input).data;
    return {
      sentId: sentIdSchema.safeParse(input).data?.id ?? null,
      point: record && {
        record,
        recordedAtMs:
          Date.parse(record.recorded_at) +
          (record.clock_offset_ms ?? correctionMs),
      },
    };
  });
}

function findRejectionCode(
  point: ParsedPoint | undefined,
  { fieldFlag, duty, nowMs }: AcceptanceRules,
): PointRejectionCode | undefined {
  if (!point) {
    return 'invalid_record';
  }
  if (!wasFieldAt(fieldFlag, point.recordedAtMs)) {
    return 'not_field_employee';
  }
  if (isInFuture(point.recordedAtMs, nowMs)) {
    return 'point_in_future';
  }
  return duty.some(interval => containsInstant(interval, point.recordedAtMs))
    ? undefined
    : 'off_duty';
}

export async function readPointBatch(
  { db, clock }: Context,
  claims: AccessClaims,
  body: LocationPointBatch,
) {
  const nowMs = clock.now();
  const entries = parseBatch(body, nowMs);
  const points = entries
    .map(entry => entry.point)
    .filter(point => point !== undefined);
  const bounds = getIntervalBounds({
    startMs: Math.min(nowMs, ...points.map(point => point.recordedAtMs)),
    endMs: nowMs + DAY_MS,
  });
  const facts = await findPointBatchFacts(db, claims, bounds);
  return { facts, batch: { entries, bounds, nowMs } };
}

export async function uploadPoints(
  { db }: Context,
  facts: PointBatchFacts,
  { entries, bounds, nowMs }: ParsedBatch,
): Promise<{ results: BatchResult[] }> {
  const rules = {
    fieldFlag: facts,
    duty: listDutyIntervals(toPunchHistory(facts, bounds)),
    nowMs,
  };
  const codes = entries.map(({ point }) => findRejectionCode(point, rules));
  const validPoints = entries.flatMap(({ point }, index) =>
    point && !codes[index] ? point : [],
  );
  const insertedIds = await insertPoints(db, facts, validPoints, nowMs);

  const results = entries.map(({ sentId: id, point }, index): BatchResult => {
    const code = codes[index];
    if (!point || code) {
      return { id, status: 'rejected', code };
    }
    // Deleting the id makes a repeat within the batch a duplicate.
    const isNew = insertedIds.delete(point.record.id);
    return { id, status: isNew ? 'accepted' : 'duplicate' };
  });
  return { results };
}
