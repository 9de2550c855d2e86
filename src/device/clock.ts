/** Both of the phone's clocks at one instant. */
export interface ClockReading {
  /** The wall clock in epoch milliseconds, which the user can set. */
  wallMs: number;
  /** Time since the boot, including sleep. Nothing can set it. */
  uptimeMs: number;
  /** Two values of `uptimeMs` are comparable only if this is equal. */
  bootId: string;
}

export interface Clock {
  /** The phone's own wall clock in epoch milliseconds, uncorrected. */
  now(): number;
  takeReading(): ClockReading;
}
