import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { TextField } from '../../components/fields/TextField';
import { IconText } from '../../components/text/IconText';
import { useProfile } from '../../hooks/auth/useProfile';
import { useOnboardingFormContext } from '../../hooks/onboarding/useOnboardingForm';
import { InputStepScreen } from './InputStepScreen';

// An IBAN and a bank code contain letters, so a number pad would not do.
const IDENTIFIER_INPUT = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function BankStep() {
  const { t } = useTranslation(['onboarding', 'profile']);
  const { control, setFocus } = useOnboardingFormContext();
  const { bank_account: storedAccount } = useProfile();

  return (
    <InputStepScreen step="bank">
      {storedAccount !== null && (
        <Notice message={t('bank.stored', { account: storedAccount })} />
      )}
      <TextField
        {...IDENTIFIER_INPUT}
        control={control}
        name="bank_account"
        label={t('profile:fields.bank_account')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('repeatedBankAccount')}
      />
      <TextField
        {...IDENTIFIER_INPUT}
        control={control}
        name="repeatedBankAccount"
        label={t('bank.repeatLabel')}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('bank_code')}
      />
      <TextField
        {...IDENTIFIER_INPUT}
        control={control}
        name="bank_code"
        label={t('profile:fields.bank_code')}
        hint={t('bank.codeHint')}
      />
      <IconText
        icon={Lock}
        text={t('bank.privacy')}
        variant="caption"
        color="muted"
      />
    </InputStepScreen>
  );
}
