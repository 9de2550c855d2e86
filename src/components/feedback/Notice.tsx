import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/theme/useTheme';
import { toTint, type Tone } from '../../themes/colors';
import { radii, spacing } from '../../themes/metrics';
import type { Action } from '../buttons/Button';
import { TextButton } from '../buttons/TextButton';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

const ICONS_BY_TONE: Record<Tone, LucideIcon> = {
  good: CircleCheck,
  waiting: TriangleAlert,
  bad: CircleAlert,
  neutral: Info,
  muted: Info,
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
  /** Shown beside `action`. */
  secondaryAction?: Action;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = ICONS_BY_TONE[tone],
  action,
  secondaryAction,
}: NoticeProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: toTint(colors[tone]) }]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        {title ? <Text weight="bold">{title}</Text> : null}
        <Text>{message}</Text>
        {action && (
          <View style={styles.actions}>
            <TextButton {...action} color={tone} />
            {secondaryAction && (
              <TextButton {...secondaryAction} color="text" />
            )}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.sm,
  },
});
