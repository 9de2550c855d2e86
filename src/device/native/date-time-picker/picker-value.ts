import { clampNumber } from '../../../utils/clamp';
import type { DateTimePickerProps } from '../../date-time-picker';

// Values are wall-clock text in the company's time zone, which the phone's zone
// must not shift. A time is picked in UTC, where none is skipped by daylight
// saving. A date is picked at local noon, because Android reads its limits in
// the phone's zone.

function toLocalNoon(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function buildPickerOptions({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerProps) {
  if (mode === 'time') {
    return {
      mode,
      timeZoneName: 'UTC',
      value: new Date(`2000-01-01T${value}:00Z`),
    };
  }
  const earliest = minimumDate ? toLocalNoon(minimumDate) : undefined;
  const latest = maximumDate ? toLocalNoon(maximumDate) : undefined;
  // iOS shows an out-of-range value clamped, but reports no change.
  const initialTime = clampNumber(
    toLocalNoon(value).getTime(),
    earliest?.getTime() ?? -Infinity,
    latest?.getTime() ?? Infinity,
  );
  return {
    mode,
    value: new Date(initialTime),
    minimumDate: earliest,
    maximumDate: latest,
  };
}

export function formatPickerValue(
  mode: DateTimePickerProps['mode'],
  date: Date,
): string {
  if (mode === 'time') {
    return date.toISOString().slice(11, 16);
  }
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
