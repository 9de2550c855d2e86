import { codeRequestSchema } from '@muster/domain/auth/schemas';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormError } from '../../components/feedback/FormError';
import { Notice } from '../../components/feedback/Notice';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/text/Text';
import { useStoreSelector } from '../../hooks/app/useStoreSelector';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useZodForm } from '../../hooks/forms/useZodForm';
import type { ScreenProps } from '../../types/navigation';
import { PrivacyPolicyLink } from '../profile/PrivacyPolicyLink';
import { AuthLayout } from './AuthLayout';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const signOutReason = useStoreSelector(state => state.auth.signOutReason);
  const codeRequest = useRequestCode();
  const form = useZodForm(codeRequestSchema, { email: '' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ email }) => {
      await codeRequest.mutateAsync({ body: { email } });
      navigation.navigate('CodeEntry', { email });
    },
  );

  return (
    <AuthLayout title={t('signIn.title')} message={t('signIn.message')}>
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        isLabelHidden
        icon={Mail}
        placeholder={t('signIn.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormError message={errorMessage} align="center" />
      <Button
        label={t('signIn.send')}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Text variant="caption" color="muted" align="center">
        {t('signIn.hint')}
      </Text>
      {signOutReason && (
        <Notice tone="waiting" message={t(`signedOut.${signOutReason}`)} />
      )}
      <PrivacyPolicyLink />
    </AuthLayout>
  );
}
