import { getYear } from '@muster/domain/time/calendar';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../components/fields/DateTimeField';
import { TextField } from '../../components/fields/TextField';
import { useToday } from '../../hooks/app/useToday';
import { useOnboardingFormContext } from '../../hooks/onboarding/useOnboardingForm';
import { InputStepScreen } from './InputStepScreen';

const TYPICAL_AGE_YEARS = 25;

export function PersonalStep() {
  const { t } = useTranslation(['onboarding', 'profile']);
  const { control } = useOnboardingFormContext();
  const today = useToday();

  return (
    <InputStepScreen step="personal">
      <TextField
        control={control}
        name="full_name"
        label={t('profile:fields.full_name')}
        hint={t('personal.nameHint')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <DateTimeField
        control={control}
        name="date_of_birth"
        label={t('profile:fields.date_of_birth')}
        mode="date"
        maximumDate={today}
        initialPickerValue={`${getYear(today) - TYPICAL_AGE_YEARS}-01-01`}
      />
    </InputStepScreen>
  );
}
