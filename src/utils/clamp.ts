export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns `value / max` within 0–1, and 0 when `max` is not positive. */
export function toFraction(value: number, max: number): number {
  return max > 0 ? clampNumber(value / max, 0, 1) : 0;
}
