import { codeRequestSchema } from '@muster/domain/auth/schemas';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { FormError } from '../../components/feedback/FormError';
import { TextField } from '../../components/fields/TextField';
import { Text } from '../../components/text/Text';
import { useRequestCode } from '../../hooks/auth/useRequestCode';
import { useFormSubmit } from '../../hooks/forms/useFormSubmit';
import { useZodForm } from '../../hooks/forms/useZodForm';
import type { ScreenProps } from '../../types/navigation';
import { PrivacyPolicyLink } from '../profile/PrivacyPolicyLink';
import { AuthLayout } from './AuthLayout';
import { LanguageChoice } from './LanguageChoice';
import { SignOutNotice } from './SignOutNotice';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const codeRequest = useRequestCode();
  const form = useZodForm(codeRequestSchema, { email: '' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async ({ email }) => {
      await codeRequest.mutateAsync(email);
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
      <SignOutNotice />
      <View>
        <TextButton
          label={t('activation.action')}
          onPress={() => navigation.navigate('Activation')}
        />
        <LanguageChoice />
        <PrivacyPolicyLink />
      </View>
    </AuthLayout>
  );
}
