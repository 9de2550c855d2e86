import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OtpInputRef } from 'react-native-otp-entry';
import { CodeInput } from '../../components/fields/CodeInput';
import { PIN_LENGTH } from '../../constants/auth';
import { useLockActions } from '../../hooks/auth/useLockActions';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { AuthLayout } from './AuthLayout';

export function PinSetup() {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const { pinSave } = useLockActions();
  const inputRef = useRef<OtpInputRef>(null);
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function restartSetup(reason: string) {
    setFirstPin(null);
    setErrorMessage(reason);
  }

  function submitPin(pin: string) {
    inputRef.current?.clear();
    if (firstPin === null) {
      setFirstPin(pin);
      setErrorMessage(null);
    } else if (pin === firstPin) {
      pinSave.mutate(pin, {
        onError: error => restartSetup(getErrorMessage(error)),
      });
    } else {
      restartSetup(t('pin.mismatch'));
    }
  }

  return (
    <AuthLayout
      title={firstPin ? t('pin.confirmTitle') : t('pin.setupTitle')}
      message={firstPin ? t('pin.confirmMessage') : t('pin.setupMessage')}
    >
      <CodeInput
        ref={inputRef}
        label={t('pin.label')}
        length={PIN_LENGTH}
        isSecret
        errorMessage={errorMessage}
        onFilled={submitPin}
      />
    </AuthLayout>
  );
}
