import { getWeekday } from '@muster/domain/time/calendar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Tone } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';

interface DayCardProps {
  date: string;
  /** The stripe's colour; `muted` also dims the date and the title. */
  tone: Tone;
  title: string;
  badge?: StatusBadgeProps;
  onPress?(): void;
  /** Lines below the title. */
  children?: ReactNode;
}

/** One date of a list, with a status stripe and a date column. */
export function DayCard({
  date,
  tone,
  title,
  badge,
  onPress,
  children,
}: DayCardProps) {
  const { colors } = useTheme();
  const { formatDayOfMonth, formatWeekday } = useFormat();
  const styles = useStyles();
  const textColor = tone === 'muted' ? 'muted' : 'text';

  const content = (
    <>
      <View style={[styles.stripe, { backgroundColor: colors.fills[tone] }]} />
      <View style={styles.date}>
        <Text
          variant="title"
          weight="medium"
          color={textColor}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatDayOfMonth(date)}
        </Text>
        <Text
          variant="caption"
          color="muted"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {formatWeekday(getWeekday(date))}
        </Text>
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <Text weight="medium" color={textColor} style={styles.title}>
            {title}
          </Text>
          {badge && <StatusBadge {...badge} />}
        </View>
        {children}
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.card}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.dayCardBorder,
    backgroundColor: colors.dayCard,
  },
  stripe: { width: 4 },
  date: {
    width: scaleSize(64),
    marginVertical: spacing.sm + 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderRightColor: colors.divider,
  },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
}));
