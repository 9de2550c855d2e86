export interface Clock {
  /** The phone's own wall clock in epoch milliseconds, uncorrected. */
  now(): number;
}
