import { sumBy } from '@muster/domain/collections/sum-by';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../themes/colors';
import { spacing } from '../../themes/metrics';
import { Text } from '../text/Text';
import { Bar } from './Bar';

const BAR_HEIGHT = 10;

interface SplitBarProps {
  /** Each `label`, such as "Take-home 83%", is shown below the bar. */
  segments: readonly { label: string; value: number; tone: Tone }[];
  /** False where the text around the bar already gives its figures. */
  hasLegend?: boolean;
}

/** Shows how a whole divides into parts. */
export function SplitBar({ segments, hasLegend = true }: SplitBarProps) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = sumBy(visibleSegments, segment => segment.value);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.bar}>
        {visibleSegments.map(({ label, value, tone }) => (
          <View
            key={label}
            style={[styles.segment, { flex: (100 * value) / total }]}
          >
            <Bar height={BAR_HEIGHT} tone={tone} />
          </View>
        ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {segments.map(({ label }) => (
            <Text key={label} variant="caption" color="muted">
              {label}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: BAR_HEIGHT },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
