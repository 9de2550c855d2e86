import { useTranslation } from 'react-i18next';
import { useClockOffset } from '../../hooks/app/useClockOffset';
import { useIsOnline } from '../../hooks/app/useIsOnline';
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
  const clockOffsetMs = useClockOffset();
  const { data, dataUpdatedAt, error } = query;
  if (data === undefined || (isOnline && !error)) {
    return null;
  }

  const time = formatDateTime(dataUpdatedAt + clockOffsetMs);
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
