import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes/metrics';
import { Icon } from './Icon';
import { Text, type TextColor } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  variant?: 'body' | 'caption';
  color?: TextColor;
  iconColor?: TextColor;
  numberOfLines?: number;
}

export function IconText({
  icon,
  text,
  variant,
  color,
  iconColor = 'muted',
  numberOfLines,
}: IconTextProps) {
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={iconColor} size={sizes.iconSmall} />
      <Text
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
