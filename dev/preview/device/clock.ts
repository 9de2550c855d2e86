import type { Clock } from '../../../src/device/clock';
import type { PhoneStore } from '../simulator/phone-store';

export interface SimulatedClock extends Clock {
  /** The time of the simulated world, whatever the phone's clock is set to. */
  getTrueTime(): number;
}

export function createClock(store: PhoneStore): SimulatedClock {
  const getTrueTime = () => Date.now() + store.getState().timeOffsetMs;
  return {
    getTrueTime,
    now: () => getTrueTime() + store.getState().clockErrorMs,
    takeReading() {
      const { boot, clockErrorMs } = store.getState();
      const trueMs = getTrueTime();
      return {
        wallMs: trueMs + clockErrorMs,
        uptimeMs: trueMs - boot.startedAtMs,
        bootId: String(boot.count),
      };
    },
  };
}
