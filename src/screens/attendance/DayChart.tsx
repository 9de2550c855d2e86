import type {
  DayInterval,
  DaySummary,
} from '@muster/domain/attendance/schemas';
import type { Interval } from '@muster/domain/schedule/interval';
import { getShiftInterval } from '@muster/domain/schedule/shift-interval';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Text } from '../../components/text/Text';
import { useNow } from '../../hooks/app/useNow';
import { useDayFormat } from '../../hooks/attendance/useDayFormat';
import { useFormat } from '../../hooks/format/useFormat';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { toFraction } from '../../utils/clamp';

const BAR_HEIGHT = scaleSize(20);
const BAR_RADIUS = 5;
const MIN_WIDTH_PERCENT = 2;

interface Segment extends Interval {
  tone: Tone;
}

interface DayChartProps {
  day: DaySummary;
}

function toSegment(interval: DayInterval, nowMs: number): Segment {
  const startMs = Date.parse(interval.in_at);
  if (interval.state === 'overdue') {
    return { startMs, endMs: startMs, tone: 'bad' };
  }
  return {
    startMs,
    endMs: interval.out_at ? Date.parse(interval.out_at) : nowMs,
    tone: interval.is_pending ? 'waiting' : 'good',
  };
}

/** Draws the day's work intervals over its shift, on one time axis. */
export function DayChart({ day }: DayChartProps) {
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const { formatPlan, formatSpan } = useDayFormat();
  const nowMs = useNow();
  const shift = getShiftInterval(day.plan, day.plan.timezone);
  const segments = day.stretches.map(interval => toSegment(interval, nowMs));
  if (shift) {
    segments.unshift({ ...shift, tone: 'muted' });
  }
  if (segments.length === 0) {
    return null;
  }

  const axisStartMs = Math.min(...segments.map(({ startMs }) => startMs));
  const axisEndMs = Math.max(...segments.map(({ endMs }) => endMs));
  const toPercent = (durationMs: number) =>
    100 * toFraction(durationMs, axisEndMs - axisStartMs);
  const spans = day.stretches.map(interval => formatSpan(day.date, interval));

  return (
    <View
      accessible
      role="img"
      aria-label={[formatPlan(day.plan), ...spans].join(', ')}
      style={styles.chart}
    >
      <Svg width="100%" height={BAR_HEIGHT}>
        {segments.map(({ startMs, endMs, tone }, index) => (
          <Rect
            key={index}
            x={`${toPercent(startMs - axisStartMs)}%`}
            width={`${Math.max(MIN_WIDTH_PERCENT, toPercent(endMs - startMs))}%`}
            height={BAR_HEIGHT}
            rx={BAR_RADIUS}
            fill={colors.fills[tone]}
          />
        ))}
      </Svg>
      <View style={styles.axis}>
        {[axisStartMs, axisEndMs].map((epochMs, index) => (
          <Text key={index} variant="caption" color="muted">
            {formatTime(epochMs)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
