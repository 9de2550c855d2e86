import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useUnreadLabel } from '../../hooks/format/useUnreadLabel';
import { sizes } from '../../themes/metrics';
import { CountBadge } from '../cards/CountBadge';
import { Icon } from '../text/Icon';
import type { TextColor } from '../text/Text';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: TextColor;
  /** Number of unread items, shown as a badge. */
  count?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  count = 0,
  isDisabled = false,
}: IconButtonProps) {
  const accessibleName = useUnreadLabel(label, count);
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={sizes.iconLarge} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.3 },
  badge: { position: 'absolute', top: 3, right: 3 },
});
