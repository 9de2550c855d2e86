import { randomUUID } from 'node:crypto';
import type { PunchType } from '@muster/domain/punches/schemas';
import { MINUTE_MS, toIsoInstant } from '@muster/domain/time/calendar';
import { TEST_SITE } from '../../server/test/support/test-company';
import { SAMPLE_JPEG } from '../stand-ins/fake-media';
import { createRandom } from './random';
import type { SimulatedPhone } from './simulated-phone';

const RECORD_INTERVAL_MS = 2 * MINUTE_MS;
const PUNCH_OUT_PROBABILITY = 0.05;
const INACCURATE_PUNCH_PROBABILITY = 0.1;

export interface PlannedRecord {
  id: string;
  kind: PunchType | 'point';
  /** The true time, whatever the phone's clock shows. */
  atMs: number;
  /** A punch with an inaccurate position, which the server must refuse. */
  isInaccurate: boolean;
}

/** Alternating punches with points between them, which end at the current time. */
export function planRecords(
  seed: string,
  recordCount: number,
): PlannedRecord[] {
  const random = createRandom(seed);
  const startMs = Date.now() - recordCount * RECORD_INTERVAL_MS;
  let isPunchedIn = false;

  return Array.from({ length: recordCount }, (_, index): PlannedRecord => {
    const id = randomUUID();
    const atMs = startMs + index * RECORD_INTERVAL_MS;
    if (isPunchedIn && !random.drawBoolean(PUNCH_OUT_PROBABILITY)) {
      return { id, atMs, kind: 'point', isInaccurate: false };
    }
    const kind = isPunchedIn ? 'out' : 'in';
    const isInaccurate = random.drawBoolean(INACCURATE_PUNCH_PROBABILITY);
    if (!isInaccurate) {
      isPunchedIn = !isPunchedIn;
    }
    return { id, atMs, kind, isInaccurate };
  });
}

/** Resolves once a running app has confirmed that the record is stored. */
export async function addRecord(
  { device, bootIdsByRecordId, runInApp }: SimulatedPhone,
  { id, kind, atMs, isInaccurate }: PlannedRecord,
): Promise<void> {
  const phoneTime = toIsoInstant(atMs + device.clock.errorMs);
  const { lat, lng } = TEST_SITE;
  const fields = { id, lat, lng, accuracy_m: isInaccurate ? 500 : 8 };
  bootIdsByRecordId.set(id, device.clock.takeReading().bootId);
  await runInApp(({ outbox }) =>
    kind === 'point'
      ? outbox.addPoint({ ...fields, recorded_at: phoneTime })
      : outbox.addPunch(
          { ...fields, type: kind, taken_at: phoneTime },
          device.files.createTemporaryFile(SAMPLE_JPEG),
        ),
  );
}
