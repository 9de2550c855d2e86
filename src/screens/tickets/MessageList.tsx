import type {
  TicketDetail,
  TicketMessage,
} from '@muster/domain/tickets/schemas';
import { useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { MessageBubble } from '../../components/cards/MessageBubble';
import { NextPageStatus } from '../../components/layout/NextPageStatus';
import type { ListQuery } from '../../components/layout/screen-query';
import { useNextPageLoader } from '../../components/layout/useNextPageLoader';
import { useThreadReadMark } from '../../hooks/api/useReadMark';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';
import { TicketStatusNotice } from './TicketStatusNotice';
import { UnreadRepliesButton } from './UnreadRepliesButton';

/** Up to this scroll offset the list follows new messages; beyond it, it stays still. */
const MAX_FOLLOWING_OFFSET = 48;

interface MessageListProps {
  ticket: TicketDetail;
  /** Newest first. */
  query: ListQuery<TicketMessage>;
  listRef: RefObject<FlatList<TicketMessage> | null>;
}

/** Inverted, so the newest message stays in view when the keyboard opens. */
export function MessageList({ ticket, query, listRef }: MessageListProps) {
  const { t } = useTranslation('tickets');
  const { formatDateTime } = useFormat();
  const requestNextPage = useNextPageLoader(query);
  const [isAtNewest, setIsAtNewest] = useState(true);
  const { id, messages, unread_count } = ticket;
  const isSeen = isAtNewest && unread_count > 0;
  useThreadReadMark({ entity: 'ticket', id }, isSeen ? messages : undefined);

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        tabIndex={0}
        data={query.data}
        keyExtractor={message => message.id}
        renderItem={({ item }) => (
          <View style={styles.message}>
            <MessageBubble
              body={item.body}
              caption={t(`sentBy.${item.author_role}`, {
                time: formatDateTime(item.created_at),
              })}
              isOwn={item.author_role === 'employee'}
            />
          </View>
        )}
        ListHeaderComponent={<TicketStatusNotice ticket={ticket} />}
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: MAX_FOLLOWING_OFFSET,
        }}
        onScroll={({ nativeEvent }) =>
          setIsAtNewest(nativeEvent.contentOffset.y <= MAX_FOLLOWING_OFFSET)
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtNewest && ticket.unread_count > 0 && (
        <UnreadRepliesButton
          count={ticket.unread_count}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so flex-end and paddingBottom apply at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  message: { paddingBottom: spacing.md },
});
