import { computeTotals } from '@muster/domain/attendance/compute';
import type { DaySummary } from '@muster/domain/attendance/schemas';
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
import { spacing } from '../../themes/metrics';

interface PeriodTotalsProps {
  unit: PeriodUnit;
  days: DaySummary[];
}

export function PeriodTotals({ unit, days }: PeriodTotalsProps) {
  const { t } = useTranslation('attendance');
  const { formatDuration, formatShortDuration } = useFormat();
  const hasLargeText = useHasLargeText();
  const totals = computeTotals(
    days.map(day => ({ ...day, early_minutes: getLeftEarlyMinutes(day) })),
  );

  /** "2 · 35 min": the number of days, and their minutes together. */
  function formatOccurrences(dayCount: number, minutes: number): string {
    const duration = formatShortDuration(minutes);
    return dayCount > 0 && unit !== 'day'
      ? `${dayCount} · ${duration}`
      : duration;
  }

  const openDay = unit === 'day' && days.find(day => day.status === 'working');
  const figures = [
    {
      label: t(openDay ? 'totals.soFar' : 'totals.worked'),
      value: formatDuration(
        openDay ? getElapsedMinutes(openDay) : totals.worked_minutes,
      ),
    },
    {
      label: t('outcomes.late'),
      value: formatOccurrences(totals.late_days, totals.late_minutes),
    },
    {
      label: t('outcomes.early'),
      value: formatOccurrences(totals.early_days, totals.early_minutes),
    },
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
