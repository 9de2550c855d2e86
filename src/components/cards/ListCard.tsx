import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/theme/useHasLargeText';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { radii, spacing } from '../../themes/metrics';
import { Icon } from '../text/Icon';
import { Text, type TextColor } from '../text/Text';
import { Card } from './Card';
import { StatusBadge, type StatusBadgeProps } from './StatusBadge';

interface ListCardProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: TextColor;
  /** A prominent figure at the trailing edge, such as an amount. */
  value?: string;
  /** A muted note at the trailing edge, such as "2 h". */
  caption?: string;
  badge?: StatusBadgeProps;
  isUnread?: boolean;
  /** Makes the card a button, with a chevron unless there is a `caption`. */
  onPress?(): void;
  /** Extra content below the row, such as a progress bar. */
  children?: ReactNode;
}

export function ListCard({
  title,
  subtitle,
  icon,
  iconColor = 'good',
  value,
  caption,
  badge,
  isUnread = false,
  onPress,
  children,
}: ListCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Text is truncated only when a press leads to the rest of it.
  const lineLimit = onPress ? 2 : undefined;
  const isStacked = useHasLargeText();
  const details =
    value || caption || badge ? (
      <View style={isStacked ? styles.stacked : styles.trailing}>
        {value ? <Text weight="bold">{value}</Text> : null}
        {caption ? (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        ) : null}
        {badge && <StatusBadge {...badge} />}
      </View>
    ) : null;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        {icon && <Icon icon={icon} color={iconColor} />}
        <View style={styles.texts}>
          <Text weight={isUnread ? 'bold' : 'medium'} numberOfLines={lineLimit}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          ) : null}
          {isStacked && details}
        </View>
        {!isStacked && details}
        {isUnread && (
          <View
            role="img"
            aria-label={t('labels.unread')}
            style={styles.unreadMark}
          />
        )}
        {onPress && !caption && (
          <View style={styles.chevron}>
            <Icon icon={ChevronRight} color="muted" />
          </View>
        )}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md + 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
  stacked: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    marginTop: 2,
  },
  unreadMark: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.good,
  },
  chevron: { marginHorizontal: -spacing.xs },
}));
