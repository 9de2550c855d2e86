import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormError } from '../../components/feedback/FormError';
import { useDeviceUnlock } from '../../hooks/auth/useDeviceUnlock';
import { AuthLayout } from './AuthLayout';
import { SignInAgainButton } from './SignInAgainButton';

export function DeviceUnlock() {
  const { t } = useTranslation('auth');
  const { openPrompt, isPromptOpen, hasFailed } = useDeviceUnlock();
  return (
    <AuthLayout title={t('lock.title')} message={t('lock.message')}>
      {hasFailed && <FormError message={t('lock.failed')} align="center" />}
      <Button
        label={t('lock.unlock')}
        icon={LockOpen}
        isBusy={isPromptOpen}
        onPress={openPrompt}
      />
      <SignInAgainButton label={t('lock.signInAgain')} />
    </AuthLayout>
  );
}
