import type { Ticket } from '@muster/domain/tickets/schemas';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { Text } from '../../components/text/Text';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { spacing } from '../../themes/metrics';
import { TICKET_TONES } from './ticket-tones';

interface TicketHeadingProps {
  ticket: Ticket;
}

export function TicketHeading({ ticket }: TicketHeadingProps) {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const getCategoryLabel = useCategoryLabel('tickets');
  const { subject, category, status } = ticket;

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" weight="bold" numberOfLines={2}>
          {subject}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {getCategoryLabel(category)}
        </Text>
      </View>
      <StatusBadge label={t(`status.${status}`)} tone={TICKET_TONES[status]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1 },
}));
