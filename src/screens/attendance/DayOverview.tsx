import type { DaySummary } from '@muster/domain/attendance/schemas';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/cards/Card';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Notice } from '../../components/feedback/Notice';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import {
  getDayOutcome,
  getElapsedMinutes,
} from '../../hooks/attendance/day-outcome';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useIsLeaver } from '../../hooks/auth/useIsLeaver';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { spacing } from '../../themes/metrics';
import { DayChart } from './DayChart';
import { OUTCOME_STYLES } from './outcome-styles';

interface DayOverviewProps {
  day: DaySummary;
}

export function DayOverview({ day }: DayOverviewProps) {
  const { t } = useTranslation('attendance');
  const { formatDuration, formatShortDuration } = useFormat();
  const { formatOutcome, formatPlan } = useDayFormat();
  const { formatDayLabel } = useLeaveFormat();
  const context = useIsLeaver() ? 'leaver' : undefined;
  const outcome = getDayOutcome(day);
  const { tone } = OUTCOME_STYLES[outcome];
  const hasNotice =
    outcome === 'missing_punch' ||
    outcome === 'absent' ||
    outcome === 'pending';
  const isVoided = outcome === 'absent' && day.voided_punches.length > 0;

  return (
    <>
      <Card>
        <View style={styles.heading}>
          <View accessible>
            <Text variant="headline">
              {formatDuration(getElapsedMinutes(day))}
            </Text>
            <Text color="muted">
              {day.expected_minutes > 0
                ? t('detail.workedOf', {
                    duration: formatShortDuration(day.expected_minutes),
                  })
                : t('totals.worked')}
            </Text>
          </View>
          <StatusBadge label={formatOutcome(day)} tone={tone} />
        </View>
        <DayChart day={day} />
        <IconText icon={CalendarDays} text={formatPlan(day.plan)} />
        {day.plan.kind === 'work' && day.plan.site_name !== null && (
          <IconText icon={MapPin} text={day.plan.site_name} />
        )}
        {day.leave.map(leave => (
          <IconText
            key={leave.id}
            icon={TreePalm}
            text={formatDayLabel(leave)}
          />
        ))}
      </Card>
      {hasNotice && (
        <Notice
          tone={tone}
          message={
            isVoided
              ? t('notices.voided')
              : t(`notices.${outcome}`, { context })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
