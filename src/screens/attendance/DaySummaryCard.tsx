import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useNavigation } from '@react-navigation/native';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { DayCard } from '../../components/cards/DayCard';
import { IconText } from '../../components/text/IconText';
import { Text } from '../../components/text/Text';
import {
  getDayOutcome,
  getElapsedMinutes,
  getLeftEarlyMinutes,
  needsRegularization,
} from '../../hooks/attendance/day-outcome';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useCanRequest } from '../../hooks/auth/useCanRequest';
import { useFormat } from '../../hooks/format/useFormat';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat';
import { spacing } from '../../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { OUTCOME_STYLES } from './outcome-styles';

interface DaySummaryCardProps {
  day: DaySummary;
}

export function DaySummaryCard({ day }: DaySummaryCardProps) {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const { formatDate, formatDuration, formatShortDuration } = useFormat();
  const { formatOutcome, formatPlan, formatSpan } = useDayFormat();
  const { formatDayLabel } = useLeaveFormat();
  const canRegularize = useCanRequest() && needsRegularization(day);
  const { date, plan, stretches } = day;
  const [firstInterval] = stretches;
  const { tone } = OUTCOME_STYLES[getDayOutcome(day)];
  const isDayOff = !firstInterval && plan.kind !== 'work';
  const partialLeave = day.status === 'on_leave' ? [] : day.leave;

  function getTitle(): string {
    if (firstInterval) {
      return formatSpan(date, firstInterval, stretches[stretches.length - 1]);
    }
    if (day.status === 'on_leave') {
      return day.leave.map(leave => leave.leave_type_name).join(', ');
    }
    if (isDayOff) {
      return formatPlan(plan);
    }
    if (!plan.is_attendance_required) {
      return t('day.notRequired');
    }
    return t(day.status === 'absent' ? 'day.noPunchIn' : 'day.notInYet');
  }

  function getCaption(): string {
    if (day.early_minutes === 0) {
      return formatPlan(plan);
    }
    return t(getLeftEarlyMinutes(day) > 0 ? 'day.leftEarly' : 'day.timeLeft', {
      duration: formatShortDuration(day.early_minutes),
    });
  }

  return (
    <View>
      <DayCard
        date={date}
        tone={tone}
        title={getTitle()}
        badge={
          tone === 'muted' ? undefined : { label: formatOutcome(day), tone }
        }
        onPress={() => navigation.navigate('DayDetail', { date })}
      >
        {partialLeave.map(leave => (
          <IconText
            key={leave.id}
            icon={TreePalm}
            variant="caption"
            text={formatDayLabel(leave)}
          />
        ))}
        {!isDayOff && (
          <View style={[styles.details, canRegularize && styles.besideAction]}>
            <Text variant="caption" color="muted" style={styles.caption}>
              {getCaption()}
            </Text>
            {firstInterval && !canRegularize && (
              <Text variant="caption" color="muted">
                {formatDuration(getElapsedMinutes(day))}
              </Text>
            )}
          </View>
        )}
      </DayCard>
      {canRegularize && (
        // A sibling of the card, because screen readers skip a nested button.
        <Touchable
          aria-label={`${t('regularize')}, ${formatDate(date)}`}
          onPress={() => navigation.navigate('Regularize', { date })}
          style={styles.action}
        >
          <Text
            variant="caption"
            weight="medium"
            color="good"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {t('regularize')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  besideAction: { marginRight: '45%' },
  caption: { flexGrow: 1, flexShrink: 1 },
  action: {
    position: 'absolute',
    right: 1,
    bottom: 1,
    justifyContent: 'flex-end',
    padding: spacing.md,
  },
});
