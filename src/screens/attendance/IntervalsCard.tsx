import type {
  DayInterval,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/cards/Divider';
import { ValueRow } from '../../components/cards/ValueRow';
import { getElapsedMinutes } from '../../hooks/attendance/day-outcome';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';

interface IntervalsCardProps {
  day: DaySummary;
}

/** The sum behind a day's worked time. */
export function IntervalsCard({ day }: IntervalsCardProps) {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormat();
  const { formatSpan } = useDayFormat();

  function describeValue({ state, is_pending, minutes }: DayInterval) {
    if (state === 'overdue') {
      return { value: t('intervals.noOut'), valueColor: 'bad' } as const;
    }
    if (is_pending) {
      return { value: t('outcomes.pending'), valueColor: 'waiting' } as const;
    }
    return { value: formatDuration(minutes) };
  }

  return (
    <Card>
      {day.stretches.map(interval => (
        <ValueRow
          key={interval.in_at}
          label={formatSpan(day.date, interval)}
          {...describeValue(interval)}
        />
      ))}
      <Divider />
      <ValueRow
        isTotal
        label={t(day.status === 'working' ? 'totals.soFar' : 'totals.worked')}
        value={formatDuration(getElapsedMinutes(day))}
      />
    </Card>
  );
}
