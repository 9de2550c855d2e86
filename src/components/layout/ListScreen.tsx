import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../themes/metrics';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { QueryFallback } from '../feedback/QueryFallback';
import { StaleDataBanner } from '../feedback/StaleDataBanner';
import { NextPageStatus } from './NextPageStatus';
import { Screen, type ScreenProps } from './Screen';
import type { ListQuery, ScreenQuery } from './screen-query';
import { useNextPageLoader } from './useNextPageLoader';
import { useRefreshControl } from './useRefreshControl';
import { useScreenLayout } from './useScreenLayout';

interface ListScreenProps<Item> extends Omit<
  ScreenProps,
  'banner' | 'children'
> {
  query: ListQuery<Item>;
  /** Other queries on the screen, which a pull refreshes too. */
  relatedQueries?: readonly ScreenQuery<unknown>[];
  getItemKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  /** Scrolls with the list, and is shown in every state. */
  header?: ReactNode;
  /** Follows the last item, once every page has loaded. */
  listFooter?: ReactElement;
  empty: EmptyStateProps;
  listRef?: Ref<FlatList<Item>>;
}

export function ListScreen<Item>({
  query,
  relatedQueries = [],
  getItemKey,
  renderItem,
  header,
  listFooter,
  empty,
  listRef,
  ...screenProps
}: ListScreenProps<Item>) {
  const layout = useScreenLayout(Boolean(screenProps.footer));
  const refreshControl = useRefreshControl([query, ...relatedQueries]);
  const requestNextPage = useNextPageLoader(query);

  return (
    <Screen {...screenProps} banner={<StaleDataBanner query={query} />}>
      <FlatList
        ref={listRef}
        tabIndex={0}
        data={query.data}
        keyExtractor={getItemKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        ListHeaderComponent={
          header ? <View style={styles.header}>{header}</View> : null
        }
        ListEmptyComponent={
          query.data ? (
            <EmptyState {...empty} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={
          query.hasNextPage ? <NextPageStatus query={query} /> : listFooter
        }
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
