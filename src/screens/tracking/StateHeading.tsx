import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint, type Tone } from '../../themes/colors';
import { radii, sizes, spacing } from '../../themes/metrics';

interface StateHeadingProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  reason: string;
}

export function StateHeading({ icon, tone, title, reason }: StateHeadingProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.circle, { backgroundColor: toTint(colors[tone]) }]}>
        <Icon icon={icon} color={tone} />
      </View>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant="title"
          color={tone === 'muted' ? 'text' : tone}
        >
          {title}
        </Text>
        <Text color="muted">{reason}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  circle: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  texts: { flex: 1 },
});
