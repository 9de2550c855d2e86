import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { AuthLayout } from './AuthLayout';

interface StartupFailureScreenProps {
  onRetry(): void;
}

export function StartupFailureScreen({ onRetry }: StartupFailureScreenProps) {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <AuthLayout title={t('startup.title')} message={t('startup.message')}>
      <Button label={t('common:actions.retry')} onPress={onRetry} />
    </AuthLayout>
  );
}
