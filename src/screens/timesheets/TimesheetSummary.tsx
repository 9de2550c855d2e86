import type { Timesheet } from '@muster/domain/timesheets/schemas';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { ValueRow } from '../../components/cards/ValueRow';
import { SplitBar } from '../../components/charts/SplitBar';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useTimesheetFormat } from '../../hooks/timesheets/useTimesheetFormat';
import { spacing } from '../../themes/metrics';

export function TimesheetSummary({ timesheet }: { timesheet: Timesheet }) {
  const { from, to, status, totals } = timesheet;
  const { t } = useTranslation('timesheets');
  const { formatDateRange, formatShortDuration } = useFormat();
  const { formatDays } = useTimesheetFormat();
  const paidDays = formatDays(totals.paid_days, 'paidDayCount');
  const daysOff = formatDays(totals.days_off_worked);

  return (
    <Card>
      <View style={styles.heading}>
        <Text color="muted">{formatDateRange(from, to)}</Text>
        <StatusBadge
          label={t(`statuses.${status}`)}
          tone={status === 'open' ? 'neutral' : 'muted'}
        />
      </View>
      <Text variant="headline">{paidDays}</Text>
      <SplitBar
        hasLegend={false}
        segments={[
          { label: t('paid'), value: totals.paid_days, tone: 'good' },
          { label: t('unpaid'), value: totals.unpaid_days, tone: 'bad' },
        ]}
      />
      <ValueRow label={t('unpaid')} value={formatDays(totals.unpaid_days)} />
      <ValueRow
        label={t('overtime')}
        value={formatShortDuration(totals.overtime_minutes)}
      />
      <ValueRow
        label={t('daysOffWorked')}
        value={
          totals.days_off_worked > 0
            ? `${daysOff} (${formatShortDuration(totals.day_off_minutes)})`
            : daysOff
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
