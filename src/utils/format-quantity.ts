import type { TFunction } from 'i18next';

const METERS_PER_KILOMETER = 1000;
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** "4.5", without trailing zeros or digit grouping. Not for money. */
export function formatDecimal(
  t: TFunction,
  value: number,
  maxFractionDigits = 2,
): string {
  const rounded = Number(value.toFixed(maxFractionDigits));
  return String(rounded).replace('.', t('format.decimalSeparator'));
}

/** "5h 12m", "9h 00m" or "0h 15m": always both units, for time worked. */
export function formatDuration(t: TFunction, totalMinutes: number): string {
  return t('format.duration.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(Math.floor(totalMinutes % 60)).padStart(2, '0'),
  });
}

/** "5h 12m", "9h" or "15 min": omits a unit whose value is zero. */
export function formatShortDuration(
  t: TFunction,
  totalMinutes: number,
): string {
  const minutes = Math.floor(totalMinutes);
  if (minutes < 60) {
    return t('format.duration.minutes', { minutes });
  }
  return minutes % 60 === 0
    ? t('format.duration.hours', { hours: minutes / 60 })
    : formatDuration(t, minutes);
}

/** "32 m" or "1.2 km" */
export function formatDistance(t: TFunction, meters: number): string {
  const wholeMeters = Math.round(meters);
  if (wholeMeters < METERS_PER_KILOMETER) {
    return t('format.meters', { value: wholeMeters });
  }
  const value = formatDecimal(t, meters / METERS_PER_KILOMETER, 1);
  return t('format.kilometers', { value });
}

/** "96 KB" or "2.4 MB" */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  if (sizeBytes < MEGABYTE) {
    return t('format.kilobytes', { value: Math.ceil(sizeBytes / KILOBYTE) });
  }
  const value = formatDecimal(t, sizeBytes / MEGABYTE, 1);
  return t('format.megabytes', { value });
}
