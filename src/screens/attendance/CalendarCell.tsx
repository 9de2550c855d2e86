import type { DaySummary } from '@muster/domain/attendance/schemas';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useToday } from '../../hooks/app/useToday';
import { getCalendarOutcome } from '../../hooks/attendance/day-outcome';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { OUTCOME_STYLES } from './outcome-styles';

const ICON_SIZE = scaleSize(12);

interface CalendarCellProps {
  date: string;
  /** Undefined while the day is not on the phone. */
  day: DaySummary | undefined;
  isUpcoming: boolean;
}

export function CalendarCell({ date, day, isUpcoming }: CalendarCellProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { formatDate, formatDayOfMonth } = useFormat();
  const { formatOutcome } = useDayFormat();
  const styles = useStyles();
  const isToday = useToday() === date;
  const outcome = day ? getCalendarOutcome(day) : 'none';
  const { tone, icon } = OUTCOME_STYLES[outcome];

  return (
    <Touchable
      aria-label={
        day
          ? `${formatDate(date)}, ${formatOutcome(day, outcome)}`
          : formatDate(date)
      }
      disabled={!day || isUpcoming}
      onPress={() => navigation.navigate('DayDetail', { date })}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          icon && { backgroundColor: toTint(colors.fills[tone]) },
          isToday && styles.today,
        ]}
      >
        <Text
          color={tone}
          weight={icon ? 'medium' : 'regular'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatDayOfMonth(date)}
        </Text>
        <View style={styles.icon}>
          {icon && <Icon icon={icon} color={tone} size={ICON_SIZE} />}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: 0, padding: 2 },
  cell: {
    alignItems: 'center',
    paddingBottom: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.text },
  icon: { height: ICON_SIZE },
}));
