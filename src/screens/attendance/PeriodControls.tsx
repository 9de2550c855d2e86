import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PeriodSwitcher } from '../../components/fields/PeriodSwitcher';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { PERIOD_UNITS } from '../../hooks/attendance/periods';
import type { Period } from '../../hooks/attendance/usePeriod';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';

interface PeriodControlsProps {
  period: Period;
}

export function PeriodControls({ period }: PeriodControlsProps) {
  const { t } = useTranslation('attendance');
  const { formatDate, formatDateRange, formatMonth } = useFormat();
  const { unit, date, range } = period;
  const titles = {
    day: formatDate(date),
    week: formatDateRange(range.from, range.to),
    month: formatMonth(date),
  };

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={t('period.label')}
        options={PERIOD_UNITS.map(value => ({
          value,
          label: t(`period.units.${value}`),
        }))}
        value={unit}
        onChange={period.setUnit}
      />
      <PeriodSwitcher
        title={titles[unit]}
        previous={{
          label: t(`period.previous.${unit}`),
          isDisabled: !period.hasPrevious,
          onPress: period.selectPrevious,
        }}
        next={{
          label: t(`period.next.${unit}`),
          isDisabled: !period.hasNext,
          onPress: period.selectNext,
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, marginBottom: -spacing.sm },
});
