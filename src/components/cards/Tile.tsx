import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useUnreadLabel } from '../../hooks/format/useUnreadLabel';
import { useTheme } from '../../hooks/theme/useTheme';
import type { Pastel } from '../../themes/colors';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import type { Action } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';
import { CountBadge } from './CountBadge';

interface TileProps extends Action {
  icon: LucideIcon;
  pastel: Pastel;
  /** Number of unread items, shown as a badge. */
  count?: number;
}

export function Tile({ icon, label, pastel, count = 0, onPress }: TileProps) {
  const backgroundColor = useTheme().colors.pastels[pastel];
  const styles = useStyles();
  const accessibleName = useUnreadLabel(label, count);

  return (
    <Touchable
      aria-label={accessibleName}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.iconCircle, { backgroundColor }]}>
        <Icon icon={icon} color="onAccent" size={scaleSize(22)} />
      </View>
      <Text variant="caption" align="center">
        {label}
      </Text>
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: scaleSize(6),
    paddingHorizontal: spacing.xs,
    paddingVertical: scaleSize(9),
    borderRadius: radii.input,
    backgroundColor: colors.tile,
  },
  iconCircle: { padding: scaleSize(10), borderRadius: radii.pill },
  badge: { position: 'absolute', top: spacing.sm, right: spacing.sm },
}));
