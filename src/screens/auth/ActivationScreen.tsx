import { activationSchema } from '@muster/domain/auth/schemas';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { FormError } from '../../components/feedback/FormError';
import { TextField } from '../../components/fields/TextField';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useZodForm } from '../../hooks/forms/useZodForm';
import type { ScreenProps } from '../../types/navigation';
import { getErrorCode } from '../../utils/error-code';
import { AuthLayout } from './AuthLayout';

const formSchema = activationSchema.pick({ code: true });

export function ActivationScreen({ navigation }: ScreenProps<'Activation'>) {
  const { t } = useTranslation('auth');
  const signIn = useSignIn();
  const form = useZodForm(formSchema, { code: '' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    signIn.mutateAsync,
  );
  const isCodeRefused =
    errorMessage && getErrorCode(signIn.error) === 'invalid_code';

  return (
    <AuthLayout title={t('activation.title')} message={t('activation.message')}>
      <TextField
        control={form.control}
        name="code"
        label={t('activation.label')}
        isLabelHidden
        icon={KeyRound}
        placeholder={t('activation.placeholder')}
        // Both show Latin letters and digits, whatever the keyboard's language.
        keyboardType={
          Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password'
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormError
        message={isCodeRefused ? t('activation.refused') : errorMessage}
        align="center"
      />
      <Button
        label={t('code.submit')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <TextButton
        label={t('activation.useEmail')}
        onPress={navigation.goBack}
      />
    </AuthLayout>
  );
}
