import type { DaySummary } from '@muster/domain/attendance/schemas';
import { countDays } from '@muster/domain/timesheets/day-counts';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../components/text/IconText';
import {
  getDayOutcome,
  getLeftEarlyMinutes,
  type DayOutcome,
} from '../../hooks/attendance/day-outcome';
import { useProfile } from '../../hooks/auth/useProfile';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';
import { OUTCOME_STYLES } from './outcome-styles';

const OUTCOMES = Object.keys(OUTCOME_STYLES) as DayOutcome[];

interface OutcomeLegendProps {
  days: DaySummary[];
}

/** Names the calendar's icons, each with its days as the muster roll counts them. */
export function OutcomeLegend({ days }: OutcomeLegendProps) {
  const { t } = useTranslation('attendance');
  const { formatDecimal } = useFormat();
  const { company } = useProfile();
  const counts = countDays(days, company);
  const dayCounts: Partial<Record<DayOutcome, number>> = {
    present: counts.presentDays,
    absent: counts.absentDays,
    on_leave: counts.leaveDays,
    late: days.filter(day => day.late_minutes > 0).length,
    early: days.filter(day => getLeftEarlyMinutes(day) > 0).length,
  };

  function renderEntry(outcome: DayOutcome) {
    const { icon, tone } = OUTCOME_STYLES[outcome];
    const dayCount =
      dayCounts[outcome] ??
      days.filter(day => getDayOutcome(day) === outcome).length;
    return icon && dayCount > 0 ? (
      <IconText
        key={outcome}
        icon={icon}
        iconColor={tone}
        variant="caption"
        color="muted"
        text={`${t(`outcomes.${outcome}`)} · ${formatDecimal(dayCount, 3)}`}
      />
    ) : null;
  }

  return <View style={styles.legend}>{OUTCOMES.map(renderEntry)}</View>;
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
