import type { DateRange } from '../api/fields';

/** From the earliest to the latest date of `records`, which must not be empty. */
export function getEnclosingRange(records: { date: string }[]): DateRange {
  const dates = records.map(record => record.date);
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function containsDate({ from, to }: DateRange, date: string): boolean {
  return from <= date && date <= to;
}
