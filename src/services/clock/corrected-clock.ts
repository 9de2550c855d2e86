import { getClockCorrectionMs } from '@muster/domain/punches/clock-skew';
import { z } from 'zod';
import type { Clock } from '../../device/clock';
import type { KeyValueStore } from '../../device/storage';
import { createEmitter } from '../events/emitter';
import { createStoredValue } from '../storage/stored-value';

const MAX_SAMPLE_ROUND_TRIP_MS = 20_000;
const LATENCY_JITTER_MS = 5000;

/**
 * The phone's clock plus its last known offset from the server's, for display.
 * Uploaded records carry `device.clock` times, which only the server corrects.
 */
export function createCorrectedClock(
  phoneClock: Clock,
  stateStore: KeyValueStore,
) {
  const storedOffset = createStoredValue(
    stateStore,
    'clock-offset',
    z.number(),
  );
  const offsetChanges = createEmitter();
  let offsetMs = storedOffset.read() ?? 0;

  /** `requestedAt` is the phone's time at the start of the request. */
  function recordServerTime(serverTime: number, requestedAt: number): void {
    const roundTripMs = phoneClock.now() - requestedAt;
    if (roundTripMs < 0 || roundTripMs > MAX_SAMPLE_ROUND_TRIP_MS) {
      return;
    }
    // The server's own rule, so the time shown for a punch is the time stored.
    const sampledOffsetMs = getClockCorrectionMs(
      Math.round(requestedAt + roundTripMs / 2),
      serverTime,
    );
    if (Math.abs(sampledOffsetMs - offsetMs) > LATENCY_JITTER_MS) {
      offsetMs = sampledOffsetMs;
      storedOffset.write(offsetMs);
      offsetChanges.emit();
    }
  }

  return {
    now: () => phoneClock.now() + offsetMs,
    /** Positive when the phone's clock is behind the server's. */
    getOffsetMs: () => offsetMs,
    subscribe: offsetChanges.subscribe,
    recordServerTime,
  };
}

export type CorrectedClock = ReturnType<typeof createCorrectedClock>;
