import type { Interval } from '@muster/domain/schedule/interval';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../hooks/theme/useTheme';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';

const BAR_HEIGHT = 10;

interface CoverageBarProps {
  duty: Interval[];
  gaps: Interval[];
}

/** The day from its first "in". The rows below it are its text equivalent. */
export function CoverageBar({ duty, gaps }: CoverageBarProps) {
  const { formatTime } = useFormat();
  const { fills } = useTheme().colors;
  const styles = useStyles();
  const dayStartMs = Math.min(...duty.map(interval => interval.startMs));
  const dayEndMs = Math.max(...duty.map(interval => interval.endMs));

  const toPercentage = (durationMs: number) =>
    `${(100 * durationMs) / (dayEndMs - dayStartMs)}%`;

  const renderIntervals = (intervals: Interval[], fill: string) =>
    intervals.map(({ startMs, endMs }) => (
      <Rect
        key={startMs}
        x={toPercentage(startMs - dayStartMs)}
        width={toPercentage(endMs - startMs)}
        height={BAR_HEIGHT}
        fill={fill}
      />
    ));

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.track}>
        <Svg width="100%" height={BAR_HEIGHT}>
          {renderIntervals(duty, fills.good)}
          {renderIntervals(gaps, fills.waiting)}
        </Svg>
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="muted">
          {formatTime(dayStartMs)}
        </Text>
        <Text variant="caption" color="muted">
          {formatTime(dayEndMs)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
