import type { DaySummary } from '@muster/domain/attendance/schemas';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/cards/Card';
import type { Period } from '../../hooks/attendance/usePeriod';
import { spacing } from '../../themes/metrics';
import { DayChart } from './DayChart';
import { MonthCalendar } from './MonthCalendar';
import { OutcomeLegend } from './OutcomeLegend';
import { PeriodTotals } from './PeriodTotals';
import { PunchTimeline } from './PunchTimeline';
import { WeekChart } from './WeekChart';

interface PeriodSummaryProps {
  period: Period;
  days: DaySummary[];
}

export function PeriodSummary({ period, days }: PeriodSummaryProps) {
  const [firstDay] = days;
  return (
    <Card style={styles.card}>
      <PeriodTotals unit={period.unit} days={days} />
      {period.unit === 'day' && firstDay && (
        <>
          <DayChart day={firstDay} />
          <PunchTimeline day={firstDay} />
        </>
      )}
      {period.unit === 'week' && <WeekChart days={days} />}
      {period.unit === 'month' && (
        <>
          <MonthCalendar period={period} days={days} />
          <OutcomeLegend days={days} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
