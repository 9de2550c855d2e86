/** A running clock that can be moved to any instant. */
export interface AdjustableClock {
  now(): number;
  /** Takes epoch milliseconds or an ISO 8601 instant. */
  setTime(instant: number | string): void;
  advanceTime(durationMs: number): void;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}
