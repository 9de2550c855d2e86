import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { toFraction } from '../../utils/clamp';
import { Text } from '../text/Text';
import { Bar } from './Bar';

const PLOT_HEIGHT = scaleSize(64);
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  bars: readonly {
    /** Shown below the bar, such as "M". */
    axisLabel: string;
    /** The text equivalent of the bar, such as "Monday, 9h 00m, present". */
    label: string;
    value: number;
    tone: Tone;
  }[];
  /** The value of a full-height bar, unless a bar exceeds it. */
  max?: number;
  /** 2 shows every second axis label, each with the width of two bars. */
  axisLabelInterval?: number;
}

export function BarChart({
  bars,
  max = 0,
  axisLabelInterval = 1,
}: BarChartProps) {
  const axisMax = Math.max(max, ...bars.map(bar => bar.value));
  const axisLabelStyle = { minWidth: `${100 * axisLabelInterval}%` } as const;
  return (
    <View style={styles.chart}>
      {bars.map(({ axisLabel, label, value, tone }, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={label}
          style={styles.column}
        >
          <View style={styles.plot}>
            <Bar
              tone={tone}
              height={Math.max(
                MIN_BAR_HEIGHT,
                Math.round(PLOT_HEIGHT * toFraction(value, axisMax)),
              )}
            />
          </View>
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            align="center"
            style={axisLabelStyle}
          >
            {index % axisLabelInterval === 0 ? axisLabel : ''}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  plot: {
    width: '66%',
    maxWidth: scaleSize(30),
    height: PLOT_HEIGHT,
    justifyContent: 'flex-end',
  },
});
