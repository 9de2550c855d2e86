import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useScreenReaderAlert } from '../../hooks/feedback/useScreenReaderAlert';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  useScreenReaderAlert(message);
  return (
    <EmptyState
      icon={CircleAlert}
      iconColor="bad"
      title={title ?? t('states.errorTitle')}
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
