import { StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/metrics';
import type { FontWeight } from '../../themes/typography';
import { Text, type TextColor } from '../text/Text';

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  valueWeight?: FontWeight;
  isTotal?: boolean;
}

/** A value that does not fit beside its label moves to the next line. */
export function ValueRow({
  label,
  value,
  valueColor,
  valueWeight,
  isTotal = false,
}: ValueRowProps) {
  const weight = isTotal ? 'bold' : 'regular';
  return (
    <View accessible style={styles.row}>
      <Text
        weight={weight}
        color={isTotal ? 'text' : 'muted'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        weight={valueWeight ?? weight}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
