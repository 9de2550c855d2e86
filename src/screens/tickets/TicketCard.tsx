import type { Ticket } from '@muster/domain/tickets/schemas';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../../components/cards/CountBadge';
import { ListCard } from '../../components/cards/ListCard';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../hooks/format/useFormat';
import { useCategoryLabel } from '../../hooks/format/useCategoryLabel';
import { spacing } from '../../themes/metrics';
import { toPreviewText } from '../../utils/preview-text';
import { TICKET_TONES } from './ticket-tones';

interface TicketCardProps {
  ticket: Ticket;
}

export function TicketCard({ ticket }: TicketCardProps) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const getCategoryLabel = useCategoryLabel('tickets');
  const { id, status, unread_count: unreadCount } = ticket;

  return (
    <ListCard
      title={ticket.subject}
      subtitle={t('summary', {
        category: getCategoryLabel(ticket.category),
        time: formatDateTime(ticket.updated_at),
      })}
      badge={{ label: t(`status.${status}`), tone: TICKET_TONES[status] }}
      onPress={() => navigation.navigate('TicketThread', { id })}
    >
      <View style={styles.lastMessage}>
        <Text
          numberOfLines={1}
          color={unreadCount > 0 ? 'text' : 'muted'}
          style={styles.preview}
        >
          {toPreviewText(ticket.last_message_preview)}
        </Text>
        {unreadCount > 0 && (
          <View
            role="img"
            aria-label={t('unreadReplies', { count: unreadCount })}
          >
            <CountBadge count={unreadCount} />
          </View>
        )}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  lastMessage: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  preview: { flex: 1 },
});
