import { z } from 'zod';
import type { Clock, ClockReading } from '../../device/clock';
import type { KeyValueStore } from '../../device/storage';
import { createEmitter } from '../events/emitter';
import { createStoredValue } from '../storage/stored-value';
import { createBootAnchors } from './boot-anchors';

/** A longer round trip means that the app was suspended, or was uploading a file. */
const MAX_ROUND_TRIP_MS = 20_000;
/** The two clocks drift, so a smaller change of the offset is not reported. */
const OFFSET_TOLERANCE_MS = 1000;

/** The phone's clocks when a record was made. It never leaves the phone. */
export const clockStampSchema = z.object({
  wallMs: z.number(),
  uptimeMs: z.number(),
  bootId: z.string(),
  lastKnownOffsetMs: z.number(),
});

export type ClockStamp = z.infer<typeof clockStampSchema>;

/**
 * The server read `serverTime` during the round trip, which bounds the time at
 * its end. An estimate near those bounds only moves into them, so that a slow
 * response cannot undo the accuracy of a fast one.
 */
function refineTime(
  estimate: number,
  serverTime: number,
  roundTripMs: number,
): number {
  const midpoint = Math.round(serverTime + roundTripMs / 2);
  return Math.abs(estimate - midpoint) > roundTripMs
    ? midpoint
    : Math.min(Math.max(estimate, serverTime), serverTime + roundTripMs);
}

/**
 * The server's time. Once a response has anchored a boot, it comes from the
 * since-boot clock; until then, from the wall clock and its last known offset.
 */
export function createCorrectedClock(
  phoneClock: Clock,
  stateStore: KeyValueStore,
) {
  const anchors = createBootAnchors(stateStore);
  const storedOffset = createStoredValue(
    stateStore,
    'last-clock-offset',
    z.number(),
  );
  // Version 1.0 wrote this key, and queued its records without a stamp.
  const unstampedOffsetMs =
    createStoredValue(stateStore, 'clock-offset', z.number()).read() ?? 0;
  const offsetChanges = createEmitter();
  let offsetMs = storedOffset.read() ?? unstampedOffsetMs;

  function getTimeAt(reading: ClockReading): number {
    return anchors.findServerTime(reading) ?? reading.wallMs + offsetMs;
  }

  /** Notices that the wall clock was set, of which the system tells nothing. */
  function updateOffset(): void {
    const reading = phoneClock.takeReading();
    const currentOffsetMs = getTimeAt(reading) - reading.wallMs;
    if (Math.abs(currentOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
      offsetMs = currentOffsetMs;
      storedOffset.write(offsetMs);
      offsetChanges.emit();
    }
  }

  function recordServerTime(
    serverTime: number,
    requestedAt: ClockReading,
  ): void {
    const reading = phoneClock.takeReading();
    const roundTripMs = reading.uptimeMs - requestedAt.uptimeMs;
    if (roundTripMs < 0 || roundTripMs > MAX_ROUND_TRIP_MS) {
      return;
    }
    const time = refineTime(getTimeAt(reading), serverTime, roundTripMs);
    if (time !== anchors.findServerTime(reading)) {
      anchors.setServerTime(reading, time);
    }
    updateOffset();
  }

  function createStamp(): ClockStamp {
    updateOffset();
    return { ...phoneClock.takeReading(), lastKnownOffsetMs: offsetMs };
  }

  /** The fields with which a record that has `stamp` is uploaded. */
  function getTiming(stamp: ClockStamp | undefined) {
    const serverTime = stamp && anchors.findServerTime(stamp);
    if (stamp && serverTime !== undefined) {
      return {
        clock_offset_ms: serverTime - stamp.wallMs,
        time_verified: true,
      };
    }
    return {
      clock_offset_ms: stamp?.lastKnownOffsetMs ?? unstampedOffsetMs,
      time_verified: false,
    };
  }

  updateOffset();
  return {
    now: () => getTimeAt(phoneClock.takeReading()),
    /** Positive when the phone's wall clock is behind the server's. */
    getOffsetMs: () => offsetMs,
    isAnchored: () =>
      anchors.findServerTime(phoneClock.takeReading()) !== undefined,
    subscribe: offsetChanges.subscribe,
    updateOffset,
    recordServerTime,
    createStamp,
    getTiming,
  };
}

export type CorrectedClock = ReturnType<typeof createCorrectedClock>;
