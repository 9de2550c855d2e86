import type { ReactNode } from 'react';
import { QueryFallback } from '../feedback/QueryFallback';
import { StaleDataBanner } from '../feedback/StaleDataBanner';
import type { ScreenHeaderOptions } from './Screen';
import type { ScreenQuery } from './screen-query';
import { ScrollScreen } from './ScrollScreen';
import { useRefreshControl } from './useRefreshControl';

interface DetailScreenProps<Data> extends ScreenHeaderOptions {
  query: ScreenQuery<Data>;
  /** Other queries on the screen, which a pull refreshes too. */
  relatedQueries?: readonly ScreenQuery<unknown>[];
  /** Shown above the content in every state, such as a period selector. */
  header?: ReactNode;
  renderFooter?(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

export function DetailScreen<Data>({
  query,
  relatedQueries = [],
  header,
  renderFooter,
  children: renderContent,
  ...screenProps
}: DetailScreenProps<Data>) {
  const refreshControl = useRefreshControl([query, ...relatedQueries]);
  const { data } = query;

  return (
    <ScrollScreen
      {...screenProps}
      banner={<StaleDataBanner query={query} />}
      footer={data !== undefined && renderFooter?.(data)}
      refreshControl={refreshControl}
    >
      {header}
      {data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        renderContent(data)
      )}
    </ScrollScreen>
  );
}
