import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/fields/TextField';
import { useOnboardingFormContext } from '../../hooks/onboarding/useOnboardingForm';
import { InputStepScreen } from './InputStepScreen';

export function ContactStep() {
  const { t } = useTranslation(['onboarding', 'profile']);
  const { control, setFocus } = useOnboardingFormContext();

  return (
    <InputStepScreen step="contact">
      <TextField
        control={control}
        name="phone"
        label={t('profile:fields.phone')}
        icon={Phone}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <TextField
        control={control}
        name="address"
        label={t('profile:fields.address')}
        hint={t('contact.addressHint')}
        autoComplete="street-address"
        autoCapitalize="words"
        multiline
      />
    </InputStepScreen>
  );
}
