import type { CostlyDay } from '@muster/domain/timesheets/attention';
import type { Adjustment } from '@muster/domain/timesheets/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format/useFormat';

/** A day's smallest part is a sixteenth, and payroll gets it unrounded. */
const DAY_FRACTION_DIGITS = 4;

export function useTimesheetFormat() {
  const { t } = useTranslation('timesheets');
  const { formatDecimal, formatShortDuration } = useFormat();

  function formatDays(
    count: number,
    key: 'dayCount' | 'paidDayCount' | 'dayOffCount' = 'dayCount',
  ) {
    return t(key, { count, days: formatDecimal(count, DAY_FRACTION_DIGITS) });
  }

  function describeCause({
    status,
    remedy,
    worked_minutes,
    expected_minutes,
  }: CostlyDay): string {
    if (remedy === 'unpaid_leave') {
      return t('causes.unpaidLeave');
    }
    return status === 'missing_punch' || status === 'absent'
      ? t(`causes.${status}`)
      : t('causes.short', {
          worked: formatShortDuration(worked_minutes),
          expected: formatShortDuration(expected_minutes),
        });
  }

  /** "Absent · 1 day" */
  function describeCostlyDay(day: CostlyDay): string {
    const { unpaid_days } = day;
    const cost = unpaid_days === 0.5 ? t('halfDay') : formatDays(unpaid_days);
    return `${describeCause(day)} · ${unpaid_days > 0 ? cost : t('timeNotCounted')}`;
  }

  /** Such as "+1 day" and "−30 min overtime". Time worked alone changes no pay. */
  function listChanges(adjustment: Adjustment): string[] {
    const formatChange = (
      value: number,
      formatSize: (size: number) => string,
    ) =>
      value === 0
        ? []
        : `${value > 0 ? '+' : '−'}${formatSize(Math.abs(value))}`;
    const formatMinutes =
      (key: 'overtime' | 'onDaysOff' | 'worked') => (minutes: number) =>
        t(`changes.${key}`, { duration: formatShortDuration(minutes) });
    const payChanges = [
      formatChange(adjustment.paid_days, formatDays),
      formatChange(adjustment.overtime_minutes, formatMinutes('overtime')),
      formatChange(adjustment.days_off_worked, count =>
        formatDays(count, 'dayOffCount'),
      ),
      formatChange(adjustment.day_off_minutes, formatMinutes('onDaysOff')),
    ].flat();
    return payChanges.length > 0
      ? payChanges
      : [
          formatChange(adjustment.worked_minutes, formatMinutes('worked')),
        ].flat();
  }

  return { formatDays, describeCostlyDay, listChanges };
}
