import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint, type Tone } from '../../themes/colors';
import { radii, spacing } from '../../themes/metrics';
import { Text } from '../text/Text';

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: StatusBadgeProps) {
  const color = useTheme().colors[tone];
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.badge,
          { borderColor: color, backgroundColor: toTint(color) },
        ]}
      >
        <Text variant="caption" color={tone} align="center">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The row keeps the badge as wide as its label inside a column.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 1,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});
