import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconText } from '../../components/text/IconText';
import {
  getDayOutcome,
  type DayOutcome,
} from '../../hooks/attendance/day-outcome';
import { spacing } from '../../themes/metrics';
import { OUTCOME_STYLES } from './outcome-styles';

const OUTCOMES = Object.keys(OUTCOME_STYLES) as DayOutcome[];

interface OutcomeLegendProps {
  days: DaySummary[];
}

/** Names the calendar's icons, each with its number of days. */
export function OutcomeLegend({ days }: OutcomeLegendProps) {
  const { t } = useTranslation('attendance');

  function renderEntry(outcome: DayOutcome) {
    const { icon, tone } = OUTCOME_STYLES[outcome];
    const dayCount = days.filter(day => getDayOutcome(day) === outcome).length;
    return icon && dayCount > 0 ? (
      <IconText
        key={outcome}
        icon={icon}
        iconColor={tone}
        variant="caption"
        color="muted"
        text={`${t(`outcomes.${outcome}`)} · ${dayCount}`}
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
