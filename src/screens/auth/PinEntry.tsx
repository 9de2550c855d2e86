import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { CodeInput } from '../../components/fields/CodeInput';
import { PIN_LENGTH } from '../../constants/auth';
import { useLockActions } from '../../hooks/auth/useLockActions';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { AuthLayout } from './AuthLayout';
import { SignInAgainButton } from './SignInAgainButton';

export function PinEntry() {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { pinCheck } = useLockActions();
  const inputRef = useRef<OtpInputRef>(null);
  const wrongPinMessage =
    pinCheck.data?.isUnlocked === false
      ? t('pin.wrong', { count: pinCheck.data.remainingAttempts })
      : null;

  function submitPin(pin: string) {
    if (!pinCheck.isPending) {
      pinCheck.mutate(pin, { onSettled: () => inputRef.current?.clear() });
    }
  }

  return (
    <AuthLayout title={t('pin.entryTitle')} message={t('pin.entryMessage')}>
      <CodeInput
        ref={inputRef}
        label={t('pin.label')}
        length={PIN_LENGTH}
        isSecret
        errorMessage={
          pinCheck.error ? getErrorMessage(pinCheck.error) : wrongPinMessage
        }
        onFilled={submitPin}
      />
      <SignInAgainButton label={t('pin.forgot')} />
    </AuthLayout>
  );
}
