import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { scaleSize } from '../../themes/scale';
import { Button, type Action } from '../buttons/Button';
import { Icon } from '../text/Icon';
import { Text, type TextColor } from '../text/Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  iconColor?: TextColor;
  title: string;
  /** Says what to do next, or when content will appear. */
  message?: string;
  action?: Action;
}

export function EmptyState({
  icon,
  iconColor = 'muted',
  title,
  message,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon icon={icon} color={iconColor} size={scaleSize(32)} />
      </View>
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="secondary" />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconCircle: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  action: { marginTop: spacing.md, maxWidth: '100%' },
}));
