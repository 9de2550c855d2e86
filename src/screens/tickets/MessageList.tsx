import type { TicketMessage } from '@muster/domain/tickets/schemas';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { MessageBubble } from '../../components/cards/MessageBubble';
import { NextPageStatus } from '../../components/layout/NextPageStatus';
import type { ListQuery } from '../../components/layout/screen-query';
import { useNextPageLoader } from '../../components/layout/useNextPageLoader';
import { useFormat } from '../../hooks/format/useFormat';
import { spacing } from '../../themes/metrics';

interface MessageListProps {
  /** Newest first. */
  query: ListQuery<TicketMessage>;
  /** Shown below the newest message. */
  notice: ReactElement;
  listRef: Ref<FlatList<TicketMessage>>;
}

/** Inverted, so the newest message stays in view when the keyboard opens. */
export function MessageList({ query, notice, listRef }: MessageListProps) {
  const { t } = useTranslation('tickets');
  const { formatDateTime } = useFormat();
  const requestNextPage = useNextPageLoader(query);

  return (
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
      ListHeaderComponent={notice}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={requestNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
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
