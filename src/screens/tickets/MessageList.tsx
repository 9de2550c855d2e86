import type { TicketMessage } from '@muster/domain/tickets/schemas';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { ThreadMessage } from '../../components/cards/ThreadMessage';
import { NextPageStatus } from '../../components/layout/NextPageStatus';
import type { ListQuery } from '../../components/layout/screen-query';
import { useNextPageLoader } from '../../components/layout/useNextPageLoader';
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
  const requestNextPage = useNextPageLoader(query);

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={query.data}
      keyExtractor={message => message.id}
      renderItem={({ item }) => (
        <ThreadMessage
          message={item}
          authorName={t(`author.${item.author_role}`)}
        />
      )}
      ListHeaderComponent={notice}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={requestNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end places a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
