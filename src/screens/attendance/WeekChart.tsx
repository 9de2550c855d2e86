import type { DaySummary } from '@muster/domain/attendance/schemas';
import {
  WEEKDAYS,
  getWeekday,
  type Weekday,
} from '@muster/domain/time/calendar';
import { BarChart } from '../../components/charts/BarChart';
import {
  getDayOutcome,
  getElapsedMinutes,
} from '../../hooks/attendance/day-outcome';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';
import { OUTCOME_STYLES } from './outcome-styles';

interface WeekChartProps {
  /** Days of one week. Offline, some can be missing. */
  days: DaySummary[];
}

export function WeekChart({ days }: WeekChartProps) {
  const { formatWeekday, formatDuration } = useFormat();
  const { formatOutcome } = useDayFormat();

  function buildBar(weekday: Weekday) {
    const day = days.find(({ date }) => getWeekday(date) === weekday);
    const name = formatWeekday(weekday, 'long');
    const minutes = day ? getElapsedMinutes(day) : 0;
    return {
      axisLabel: formatWeekday(weekday, 'initial'),
      label: day
        ? `${name}, ${formatDuration(minutes)}, ${formatOutcome(day)}`
        : name,
      value: minutes,
      tone: OUTCOME_STYLES[day ? getDayOutcome(day) : 'none'].tone,
    };
  }

  return (
    <BarChart
      bars={WEEKDAYS.map(buildBar)}
      max={Math.max(...days.map(day => day.expected_minutes))}
    />
  );
}
