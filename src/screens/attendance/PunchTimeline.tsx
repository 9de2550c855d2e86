import type {
  DayInterval,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import type { PunchType } from '@muster/domain/punches/schemas';
import { countMinutesBetween } from '@muster/domain/schedule/interval';
import { useTranslation } from 'react-i18next';
import { Timeline, type TimelineStep } from '../../components/cards/Timeline';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';

interface PunchTimelineProps {
  day: DaySummary;
}

/** The punches that count, each with the time until the next one. */
export function PunchTimeline({ day }: PunchTimelineProps) {
  const { t } = useTranslation('attendance');
  const { formatShortDuration } = useFormat();
  const { formatTimeOn } = useDayFormat();

  function formatTitle(type: PunchType, instant: string): string {
    return `${formatTimeOn(day.date, instant)} · ${t(`punch.types.${type}`)}`;
  }

  function buildInStep(interval: DayInterval): TimelineStep {
    const title = formatTitle('in', interval.in_at);
    if (interval.is_pending) {
      return { title, tone: 'waiting', caption: t('outcomes.pending') };
    }
    const duration = formatShortDuration(interval.minutes);
    const caption = t(`timeline.${interval.state}`, { duration });
    return { title, tone: 'good', caption };
  }

  function buildOutStep(
    interval: DayInterval,
    next?: DayInterval,
  ): TimelineStep {
    if (!interval.out_at) {
      return interval.state === 'open'
        ? { title: t('punch.types.out') }
        : { title: t('intervals.noOut'), tone: 'bad' };
    }
    const breakMinutes = next
      ? countMinutesBetween(Date.parse(interval.out_at), Date.parse(next.in_at))
      : 0;
    const duration = formatShortDuration(breakMinutes);
    return {
      title: formatTitle('out', interval.out_at),
      tone: interval.is_pending ? 'waiting' : 'muted',
      caption: next && t('timeline.break', { duration }),
    };
  }

  const steps = day.stretches.flatMap((interval, index) => [
    buildInStep(interval),
    buildOutStep(interval, day.stretches[index + 1]),
  ]);
  return steps.length > 0 ? <Timeline steps={steps} /> : null;
}
