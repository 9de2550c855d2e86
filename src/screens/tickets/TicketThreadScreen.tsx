import type { TicketMessage } from '@muster/domain/tickets/schemas';
import { isTicketReadOnly } from '@muster/domain/tickets/status';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { StaleDataBanner } from '../../components/feedback/StaleDataBanner';
import { MessageComposer } from '../../components/fields/MessageComposer';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { useTicketThread } from '../../hooks/tickets/useTicketThread';
import { sizes } from '../../themes/metrics';
import type { ScreenProps } from '../../types/navigation';
import { ClosedTicketFooter } from './ClosedTicketFooter';
import { MessageList } from './MessageList';
import { TicketHeading } from './TicketHeading';

export function TicketThreadScreen({ route }: ScreenProps<'TicketThread'>) {
  const { t } = useTranslation('tickets');
  const { ticket, messagesQuery } = useTicketThread(route.params.id);
  const listRef = useRef<FlatList<TicketMessage>>(null);

  if (!ticket) {
    return (
      <ScrollScreen title={t('thread.title')}>
        <QueryFallback query={messagesQuery} />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      // A notification can open another ticket here; its state must not carry over.
      key={ticket.id}
      title={t('thread.title')}
      banner={<StaleDataBanner query={messagesQuery} />}
      footer={
        isTicketReadOnly(ticket.status) ? (
          <ClosedTicketFooter ticket={ticket} />
        ) : (
          <MessageComposer
            thread="ticket"
            id={ticket.id}
            label={t('thread.reply')}
            onSent={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        )
      }
    >
      <View style={styles.column}>
        <TicketHeading ticket={ticket} />
        <MessageList ticket={ticket} query={messagesQuery} listRef={listRef} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
});
