import { randomUUID } from 'node:crypto';
import type { BatchResult } from '@muster/domain/api/batch';
import type { DaySummary } from '@muster/domain/attendance/schemas';
import type { PunchRecord, PunchType } from '@muster/domain/punches/schemas';
import { toIsoInstant } from '@muster/domain/time/calendar';
import { toInstant } from '../../../domain/test/support/attendance';
import { requireSuccess, type TestClient } from './test-client';
import { TEST_SITE } from './test-company';

/** A punch at the test site. `time` is `MM-DD HH:mm` in 2027, Asia/Kolkata. */
export function buildPunchRecord(
  type: PunchType,
  time: string,
  overrides: Partial<PunchRecord> = {},
): PunchRecord {
  return {
    id: randomUUID(),
    type,
    taken_at: toInstant(time),
    lat: TEST_SITE.lat,
    lng: TEST_SITE.lng,
    accuracy_m: 10,
    ...overrides,
  };
}

export function buildIn(overrides = {}): PunchRecord {
  return buildPunchRecord('in', '02-08 09:00', overrides);
}

export function buildOut(overrides = {}): PunchRecord {
  return buildPunchRecord('out', '02-08 17:00', overrides);
}

/** Returns each record's rejection code, or else its status. */
export async function sendPunchBatch(
  employee: TestClient,
  sentAtMs: number,
  punches: unknown[],
): Promise<string[]> {
  const { results } = await requireSuccess(
    employee.post('/punches/batch', {
      sent_at: toIsoInstant(sentAtMs),
      punches,
    }),
  );
  return results.map((result: BatchResult) => result.code ?? result.status);
}

export async function fetchDay(
  employee: TestClient,
  date: string,
): Promise<DaySummary> {
  const { days } = await requireSuccess(
    employee.get(`/attendance?from=${date}&to=${date}`),
  );
  return days[0];
}
