import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useServices } from '../../hooks/app/useServices';
import { useFormat } from '../../hooks/format/useFormat';
import { isNetworkError } from '../../utils/error-code';
import type { ScreenQuery } from '../layout/screen-query';
import { Banner } from './Banner';

interface StaleDataBannerProps {
  query: ScreenQuery<unknown>;
}

/** Says how old the cached data is while it cannot be refreshed. */
export function StaleDataBanner({ query }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { times } = useServices().queries;
  const { data, dataUpdatedAt, error } = query;
  // The offline store's data, which outlives the cache, has no fetch time.
  if (data === undefined || !dataUpdatedAt || (isOnline && !error)) {
    return null;
  }

  const time = formatDateTime(times.toServerTime(dataUpdatedAt));
  const isOffline = !isOnline || isNetworkError(error);
  return (
    <Banner
      message={
        isOffline
          ? t('states.offlineUpdated', { time })
          : t('states.refreshFailed', { time })
      }
    />
  );
}
