import { sumBy } from '../collections/sum-by';

/** Removes floating-point error; balances have two decimal places. */
export function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100 || 0;
}

export function sumHours(entries: readonly { hours: number }[]): number {
  return roundHours(sumBy(entries, entry => entry.hours));
}
