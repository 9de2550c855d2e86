import type {
  DayInterval,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import { getTimeZoneOn } from '@muster/domain/company/zone-history';
import type { DayPlan } from '@muster/domain/schedule/schemas';
import { getWeekday } from '@muster/domain/time/calendar';
import { toLocalDate, toLocalTime } from '@muster/domain/time/zone';
import { useTranslation } from 'react-i18next';
import { useZoneHistory } from '../app/useTimeZone';
import { useFormat } from '../format/useFormat';
import { getDayOutcome } from './day-outcome';

export function useDayFormat() {
  const { t } = useTranslation('attendance');
  const { formatShortDuration, formatWeekday } = useFormat();
  const zoneHistory = useZoneHistory();

  /** "Present" or "Late 15 min" */
  function formatOutcome(
    day: DaySummary,
    outcome = getDayOutcome(day),
  ): string {
    return outcome === 'late'
      ? t('day.lateBy', { duration: formatShortDuration(day.late_minutes) })
      : t(`outcomes.${outcome}`);
  }

  /** "Shift 09:00 – 18:00", "Week-off" or a holiday's name */
  function formatPlan(plan: DayPlan): string {
    return plan.kind === 'work'
      ? t('day.shift', { start: plan.start_time, end: plan.end_time })
      : (plan.holiday_name ?? t(`outcomes.${plan.kind}`));
  }

  /** "06:10", or "Tue 06:10" when `instant` is not on `date` */
  function formatTimeOn(date: string, instant: string): string {
    const timeZone = getTimeZoneOn(zoneHistory, date);
    const localDate = toLocalDate(Date.parse(instant), timeZone);
    const time = toLocalTime(Date.parse(instant), timeZone);
    return localDate === date
      ? time
      : `${formatWeekday(getWeekday(localDate))} ${time}`;
  }

  /** "09:01 – 18:01", "09:04 – now" or "08:58 – ?" */
  function formatSpan(date: string, first: DayInterval, last = first): string {
    const missingEnd = last.state === 'open' ? t('day.now') : '?';
    const startDate = toLocalDate(
      Date.parse(first.in_at),
      getTimeZoneOn(zoneHistory, date),
    );
    const end = last.out_at ? formatTimeOn(startDate, last.out_at) : missingEnd;
    return `${formatTimeOn(date, first.in_at)} – ${end}`;
  }

  return { formatOutcome, formatPlan, formatTimeOn, formatSpan };
}
