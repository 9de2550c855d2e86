const INITIAL_DELAY_MS = 1000;

/**
 * Schedules `retry` with exponential backoff. The jitter spreads the retries of
 * phones that lost the same server at the same moment.
 */
export function createBackoffTimer(retry: () => void, maxDelayMs: number) {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    scheduleRetry(minDelayMs = 0): void {
      const delayMs = Math.min(
        INITIAL_DELAY_MS * 2 ** failureCount,
        maxDelayMs,
      );
      failureCount += 1;
      clearTimeout(timer);
      timer = setTimeout(
        retry,
        Math.max(minDelayMs, delayMs * (0.5 + Math.random() / 2)),
      );
    },
    /** Cancels the scheduled retry and returns to the initial delay. */
    reset(): void {
      failureCount = 0;
      clearTimeout(timer);
    },
  };
}
