import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useTheme } from '../../hooks/theme/useTheme';
import type { ScreenQuery } from './screen-query';

/** Pull to refresh for `queries`. Background refetches show no spinner. */
export function useRefreshControl(queries: readonly ScreenQuery<unknown>[]) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await Promise.allSettled(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      // Offline, a refetch stays pending until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={refetchQueries}
      colors={[colors.good]}
      tintColor={colors.muted}
      progressBackgroundColor={colors.dayCard}
    />
  );
}
