import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../themes/metrics';
import { Icon } from '../text/Icon';
import { Text, type TextColor } from '../text/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  icon?: LucideIcon;
  color?: TextColor;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = 'good',
  isDisabled = false,
}: TextButtonProps) {
  const labelColor = isDisabled ? 'muted' : color;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      {icon && <Icon icon={icon} color={labelColor} size={sizes.iconSmall} />}
      <Text weight="medium" color={labelColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
