import { countMinutesBetween } from '@muster/domain/schedule/interval';
import { toLocalDate } from '@muster/domain/time/zone';
import { useTranslation } from 'react-i18next';
import type { CurrentDay } from '../../services/home/current-day';
import type { Tone } from '../../themes/colors';
import { useNow } from '../app/useNow';
import { useTimeZone } from '../app/useTimeZone';
import { useFormat } from '../format/useFormat';

interface DayNote {
  text: string;
  tone: Tone;
}

/** The one fact that best explains the day's phase, if there is one. */
export function useDayNote({
  summary,
  phase,
  shift,
  nextShift,
}: CurrentDay): DayNote | null {
  const { t } = useTranslation('home', { keyPrefix: 'shift.notes' });
  const { formatDate, formatTime, formatShortDuration } = useFormat();
  const timeZone = useTimeZone();
  const nowMs = useNow();
  const early = summary.early_breakdown;

  if (summary.pending_regularizations.length > 0) {
    return { text: t('pending'), tone: 'waiting' };
  }
  if (early && early.minutes > 0) {
    const duration = formatShortDuration(early.minutes);
    return phase === 'on_break'
      ? { text: t('timeLeft', { duration }), tone: 'muted' }
      : { text: t('early', { duration }), tone: 'waiting' };
  }
  if (summary.late_minutes > 0) {
    const duration = formatShortDuration(summary.late_minutes);
    return { text: t('late', { duration }), tone: 'waiting' };
  }
  if (shift && phase === 'before_shift') {
    const duration = formatShortDuration(
      countMinutesBetween(nowMs, shift.startMs),
    );
    return { text: t('startsIn', { duration }), tone: 'muted' };
  }
  if (nextShift && phase !== 'punched_in' && phase !== 'shift_started') {
    const date = formatDate(toLocalDate(nextShift.startMs, timeZone));
    const time = formatTime(nextShift.startMs);
    const site = nextShift.siteName;
    const text =
      site && site !== summary.plan.site_name
        ? t('nextShiftAt', { date, time, site })
        : t('nextShift', { date, time });
    return { text, tone: 'muted' };
  }
  return phase === 'unpublished'
    ? { text: t('unpublished'), tone: 'muted' }
    : null;
}
