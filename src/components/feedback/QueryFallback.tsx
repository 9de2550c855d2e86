import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import type { ScreenQuery } from '../layout/screen-query';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryFallbackProps {
  query: ScreenQuery<unknown>;
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return <LoadingState />;
}
