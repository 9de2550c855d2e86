import { createAdjustableClock } from '../../dev/adjustable-clock';
import type { Clock, ClockReading } from '../../src/device/clock';

/** A phone's two clocks. `setTime` and `advanceTime` move both, as time does. */
export class FakeClock implements Clock {
  /** The wall clock minus the true time. Setting it leaves the since-boot clock alone. */
  errorMs = 0;
  private readonly trueClock = createAdjustableClock();
  private bootCount = 1;
  private bootedAtMs = this.trueClock.now();

  setTime = this.trueClock.setTime;
  advanceTime = this.trueClock.advanceTime;

  now() {
    return this.trueClock.now() + this.errorMs;
  }

  takeReading(): ClockReading {
    const trueMs = this.trueClock.now();
    return {
      wallMs: trueMs + this.errorMs,
      uptimeMs: trueMs - this.bootedAtMs,
      bootId: String(this.bootCount),
    };
  }

  /** Continues the boot of `reading`, as if it had been taken just now. */
  setReading({ wallMs, uptimeMs, bootId }: ClockReading): void {
    const trueMs = this.trueClock.now();
    this.errorMs = wallMs - trueMs;
    this.bootedAtMs = trueMs - uptimeMs;
    this.bootCount = Number(bootId);
  }

  /** Call this only while the services are stopped. */
  startNewBoot(): void {
    this.bootCount += 1;
    this.bootedAtMs = this.trueClock.now();
  }
}
