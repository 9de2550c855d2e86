import type { Device } from '../../device/device';
import type { PositionFailure, PositionFix } from '../../device/position';
import type { Unsubscribe } from '../../device/types';
import { MAX_FIX_AGE_MS, type Captured } from './evidence';

export type PositionReading = Captured<PositionFix> | PositionFailure;

/**
 * Reports each fix, and `unavailable` after `MAX_FIX_AGE_MS` without one. The
 * watch continues after a failure.
 */
export function watchFreshPosition(
  { position, clock }: Device,
  onReading: (reading: PositionReading) => void,
): Unsubscribe {
  let hasFreshFix = false;
  let timer = startTimeout();

  function startTimeout() {
    return setTimeout(() => reportFailure('unavailable'), MAX_FIX_AGE_MS);
  }

  function reportFailure(failure: PositionFailure): void {
    clearTimeout(timer);
    hasFreshFix = false;
    onReading(failure);
  }

  const stopWatching = position.watchPosition({
    onFix(fix) {
      clearTimeout(timer);
      timer = startTimeout();
      hasFreshFix = true;
      onReading({ ...fix, capturedAtMs: clock.takeReading().uptimeMs });
    },
    onFailure(failure) {
      // A brief loss of signal does not invalidate the fix before it.
      if (failure !== 'unavailable' || !hasFreshFix) {
        reportFailure(failure);
      }
    },
  });

  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
