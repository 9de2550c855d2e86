import { computeTotals } from '@muster/domain/attendance/compute';
import type { DaySummary } from '@muster/domain/attendance/schemas';
import { sumBy } from '@muster/domain/collections/sum-by';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text/Text';
import {
  getElapsedMinutes,
  getLeftEarlyMinutes,
} from '../../hooks/attendance/day-outcome';
import type { PeriodUnit } from '../../hooks/attendance/periods';
import { useFormat } from '../../hooks/format/useFormat';
import { useHasLargeText } from '../../hooks/theme/useHasLargeText';
import { useTimesheetFormat } from '../../hooks/timesheets/useTimesheetFormat';
import { spacing } from '../../themes/metrics';

interface PeriodTotalsProps {
  unit: PeriodUnit;
  days: DaySummary[];
}

export function PeriodTotals({ unit, days }: PeriodTotalsProps) {
  const { t } = useTranslation('attendance');
  const { formatDuration, formatShortDuration } = useFormat();
  const { formatDays } = useTimesheetFormat();
  const hasLargeText = useHasLargeText();
  const totals = computeTotals(
    days.map(day => ({ ...day, early_minutes: getLeftEarlyMinutes(day) })),
  );

  /** "35 min" above "Late, 2 days". */
  function describeOccurrences(outcome: 'late' | 'early') {
    const name = t(`outcomes.${outcome}`);
    const dayCount = totals[`${outcome}_days`];
    return {
      label:
        dayCount > 0 && unit !== 'day'
          ? `${name}, ${formatDays(dayCount)}`
          : name,
      value: formatShortDuration(totals[`${outcome}_minutes`]),
    };
  }

  const isWorking = days.some(day => day.status === 'working');
  const figures = [
    {
      label: t(isWorking ? 'totals.soFar' : 'totals.worked'),
      value: formatDuration(sumBy(days, getElapsedMinutes)),
    },
    describeOccurrences('late'),
    describeOccurrences('early'),
  ];

  return (
    <View style={[styles.row, hasLargeText && styles.wideGaps]}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
        >
          <Text variant="section">{value}</Text>
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wideGaps: { columnGap: spacing.xl },
});
