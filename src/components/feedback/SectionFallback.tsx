import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import type { ScreenQuery } from '../layout/screen-query';
import { LoadingState } from './LoadingState';
import { Notice } from './Notice';

interface SectionFallbackProps {
  query: ScreenQuery<unknown>;
}

/** A compact `QueryFallback`, for one section of a screen that has other content. */
export function SectionFallback({ query }: SectionFallbackProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const errorMessage =
    isOnline && query.error ? getErrorMessage(query.error) : null;
  useScreenReaderAlert(errorMessage);

  if (!isOnline) {
    return (
      <Notice
        tone="muted"
        icon={CloudOff}
        title={t('states.offlineTitle')}
        message={t('states.offlineMessage')}
      />
    );
  }
  if (errorMessage) {
    return (
      <Notice
        tone="bad"
        title={t('states.errorTitle')}
        message={errorMessage}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return <LoadingState />;
}
