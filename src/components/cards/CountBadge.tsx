import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { COMPACT_FONT_SCALE_LIMIT } from '../../themes/typography';
import { Text } from '../text/Text';

const MAX_COUNT = 99;

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the enclosing control's label has the count. */
export function CountBadge({ count, style }: CountBadgeProps) {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text
        variant="caption"
        weight="bold"
        color="onAccent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
