import { isCancelledInFull } from '@muster/domain/leave/cancellation';
import { FULL_DAY_HOURS, HALF_DAY_HOURS } from '@muster/domain/leave/count';
import type { LeaveRequest } from '@muster/domain/leave/schemas';
import type { ScheduledLeave } from '@muster/domain/schedule/schemas';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../format/useFormat';

type DescribedLeave = Omit<ScheduledLeave, 'status'>;

/** Whole half days become days alone: 36 is 4.5 days, and 35 is 4 days 3 hours. */
export function splitLeaveHours(totalHours: number) {
  const magnitude = Math.abs(totalHours);
  const hours =
    magnitude % HALF_DAY_HOURS === 0 ? 0 : magnitude % FULL_DAY_HOURS;
  const days = (magnitude - hours) / FULL_DAY_HOURS;
  return { sign: totalHours < 0 ? '−' : '', days, hours };
}

export function useLeaveFormat() {
  const { t } = useTranslation('leave');
  const { formatDateRange, formatDecimal, formatShortDuration } = useFormat();

  function formatDays(count: number): string {
    return t('amount.days', { count, value: formatDecimal(count) });
  }

  /** Rounds, because balances have two decimals: 2.33 is "2h 20m". */
  function formatCompactHours(hours: number): string {
    return formatShortDuration(Math.round(hours * 60));
  }

  /** "3 hours" or "2h 40m" */
  function formatHours(count: number): string {
    return Number.isInteger(count)
      ? t('amount.hours', { count, value: count })
      : formatCompactHours(count);
  }

  /** "4.5 days", "3 hours" or "4 days 3 hours" */
  function formatAmount(totalHours: number): string {
    const { sign, days, hours } = splitLeaveHours(totalHours);
    const parts = { days: formatDays(days), hours: formatHours(hours) };
    if (hours === 0) {
      return sign + parts.days;
    }
    return sign + (days === 0 ? parts.hours : t('amount.daysAndHours', parts));
  }

  /** Like `formatAmount`, but "4d 3h" when both units are needed. */
  function formatCompactAmount(totalHours: number): string {
    const { sign, days, hours } = splitLeaveHours(totalHours);
    return days > 0 && hours > 0
      ? sign +
          t('amount.compact', { days, duration: formatCompactHours(hours) })
      : formatAmount(totalHours);
  }

  /** A statement's figure, in days unless marked: "+1.5", "−3h" or "+1d 2h" */
  function formatChange(totalHours: number): string {
    const { sign, days, hours } = splitLeaveHours(totalHours);
    const prefix = sign || '+';
    if (hours === 0) {
      return prefix + formatDecimal(days);
    }
    const duration = formatCompactHours(hours);
    return (
      prefix + (days === 0 ? duration : t('amount.compact', { days, duration }))
    );
  }

  /** In the unit that was asked in: "3 days", "half a day" or "4 hours" */
  function formatInUnit(unit: LeaveRequest['unit'], hours: number): string {
    if (unit === 'hourly') {
      return formatHours(hours);
    }
    return hours === HALF_DAY_HOURS
      ? t('amount.halfOfDay')
      : formatAmount(hours);
  }

  /** "Casual · 3 days", "Casual · half day" or "Casual · 2 hours" */
  function formatTitle(request: LeaveRequest): string {
    const { leave_type_name: name, unit, hours } = request;
    const length =
      unit === 'half' && hours > 0
        ? t('amount.halfDay')
        : formatInUnit(unit, hours);
    return isCancelledInFull(request) ? name : `${name} · ${length}`;
  }

  /** "15 – 17 Feb", "14 Jan, second half" or "12 Jan, from 16:00" */
  function formatPeriod(leave: LeaveRequest): string {
    const date = formatDateRange(
      leave.start_time_date ?? leave.start_date,
      leave.start_time_date ?? leave.end_date,
    );
    if (leave.half) {
      return t(`period.${leave.half}`, { date });
    }
    return leave.start_time
      ? t('period.hourly', { date, time: leave.start_time })
      : date;
  }

  /** "Full day", "Second half" or "2 hours from 16:00" */
  function formatDayPart({ half, start_time, hours }: DescribedLeave): string {
    if (half) {
      return t(`half.${half}`);
    }
    return start_time
      ? t('period.hoursFrom', { hours: formatHours(hours), time: start_time })
      : t('unit.full');
  }

  /** "Casual · Second half" */
  function formatDayLabel(leave: DescribedLeave): string {
    return `${leave.leave_type_name} · ${formatDayPart(leave)}`;
  }

  return {
    formatDayLabel,
    formatAmount,
    formatCompactAmount,
    formatCompactHours,
    formatChange,
    formatInUnit,
    formatTitle,
    formatPeriod,
  };
}
