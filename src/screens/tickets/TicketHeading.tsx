import type { Ticket } from '@muster/domain/tickets/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { StatusBadge } from '../../components/cards/StatusBadge';
import { BottomSheet } from '../../components/feedback/BottomSheet';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import { createThemedStyles } from '../../themes/create-themed-styles';
import { sizes, spacing } from '../../themes/metrics';
import { TICKET_TONES } from './ticket-tones';

interface TicketHeadingProps {
  ticket: Ticket;
}

/** It is pinned, so it shortens the subject. A press shows the whole. */
export function TicketHeading({ ticket }: TicketHeadingProps) {
  const { t } = useTranslation('tickets');
  const styles = useStyles();
  const getCategoryLabel = useCategoryLabel('tickets');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { subject, category, status } = ticket;

  return (
    <View style={styles.heading}>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.button}>
        <View style={styles.texts}>
          <Text role="heading" weight="bold" numberOfLines={2}>
            {subject}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {getCategoryLabel(category)}
          </Text>
        </View>
        <Icon icon={ChevronDown} color="muted" size={sizes.iconSmall} />
      </Touchable>
      <StatusBadge label={t(`status.${status}`)} tone={TICKET_TONES[status]} />
      <BottomSheet
        isVisible={isSheetOpen}
        title={t('form.subject')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text selectable variant="input">
          {subject}
        </Text>
        <Text color="muted">{getCategoryLabel(category)}</Text>
      </BottomSheet>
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
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  texts: { flex: 1 },
}));
