import {
  MAX_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
} from '@muster/domain/auth/schemas';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OtpInputRef } from 'react-native-otp-entry';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { FormError } from '../../components/feedback/FormError';
import { CodeInput } from '../../components/fields/CodeInput';
import { RESEND_DELAY_SECONDS } from '../../constants/auth';
import { useStoreSelector } from '../../hooks/app/useStoreSelector';
import { useCountdown } from '../../hooks/auth/useCountdown';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useToast } from '../../hooks/feedback/useToast';
import { useErrorMessage } from '../../hooks/format/useErrorMessage';
import { codeAbandoned, codeRefused } from '../../redux/auth-slice';
import type { ScreenProps } from '../../types/navigation';
import { getErrorCode } from '../../utils/error-code';
import { AuthLayout } from './AuthLayout';

export function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  const showToast = useToast();
  const signIn = useSignIn();
  const codeRequest = useRequestCode();
  const dispatch = useDispatch();
  const pendingCode = useStoreSelector(state => state.auth.pendingCode);
  const remainingSeconds = useCountdown(
    pendingCode?.sentAt ?? 0,
    RESEND_DELAY_SECONDS,
  );
  const inputRef = useRef<OtpInputRef>(null);
  const [code, setCode] = useState('');
  const error = signIn.error ?? codeRequest.error;

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => dispatch(codeAbandoned())),
    [navigation, dispatch],
  );

  function clearCode() {
    inputRef.current?.clear();
    setCode('');
  }

  function submitCode(enteredCode: string) {
    if (signIn.isPending) {
      return;
    }
    codeRequest.reset();
    signIn.mutate(
      { email, code: enteredCode },
      {
        onError(signInError) {
          // After any other failure, the same code can be sent again.
          if (getErrorCode(signInError) === 'invalid_code') {
            clearCode();
            dispatch(codeRefused());
          }
        },
      },
    );
  }

  function resendCode() {
    signIn.reset();
    codeRequest.mutate(email, {
      onSuccess() {
        clearCode();
        showToast(t('code.resent'));
      },
    });
  }

  const changeEmailButton = (
    <TextButton label={t('code.changeEmail')} onPress={navigation.goBack} />
  );

  if (pendingCode && pendingCode.wrongCount >= MAX_CODE_ATTEMPTS) {
    return (
      <AuthLayout
        title={t('code.usedUpTitle')}
        message={t('code.usedUpMessage', { email })}
      >
        <FormError
          message={codeRequest.error && getErrorMessage(codeRequest.error)}
          align="center"
        />
        <Button
          label={t('code.sendNew')}
          isBusy={codeRequest.isPending}
          onPress={resendCode}
        />
        {changeEmailButton}
      </AuthLayout>
    );
  }

  return (
    <AuthLayout title={t('code.title')} message={t('code.message', { email })}>
      <CodeInput
        ref={inputRef}
        label={t('code.label')}
        length={SIGN_IN_CODE_LENGTH}
        errorMessage={error && getErrorMessage(error)}
        onChange={setCode}
        onFilled={submitCode}
      />
      <Button
        label={t('code.submit')}
        isBusy={signIn.isPending}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <View>
        <TextButton
          label={
            remainingSeconds > 0
              ? t('code.resendIn', { seconds: remainingSeconds })
              : t('code.resend')
          }
          isDisabled={remainingSeconds > 0 || codeRequest.isPending}
          onPress={resendCode}
        />
        {changeEmailButton}
      </View>
    </AuthLayout>
  );
}
