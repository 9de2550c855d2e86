import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { useUnlockMethod } from '../../hooks/auth/useUnlockMethod';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { AuthLayout } from './AuthLayout';
import { DeviceUnlock } from './DeviceUnlock';
import { PinEntry } from './PinEntry';
import { PinSetup } from './PinSetup';
import { SignInAgainButton } from './SignInAgainButton';

/** Keeps the keyboard and Android's back button from reaching the covered screens. */
function useBlockCoveredInput() {
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        BackHandler.exitApp();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: method, error, refetch } = useUnlockMethod();
  useBlockCoveredInput();

  switch (method) {
    case 'device':
      return <DeviceUnlock />;
    case 'pin':
      return <PinEntry />;
    case 'pin_setup':
      return <PinSetup />;
    case 'sign_in':
      return (
        <AuthLayout title={t('lock.title')} message={t('lock.removed')}>
          <SignInAgainButton label={t('lock.signInAgain')} />
        </AuthLayout>
      );
    case undefined:
      return (
        <AuthLayout
          title={t('lock.title')}
          message={error ? getErrorMessage(error) : ''}
        >
          {error && (
            <Button label={t('common:actions.retry')} onPress={refetch} />
          )}
        </AuthLayout>
      );
  }
}
