import { onboardingEndpoints } from '@muster/domain/onboarding/endpoints';
import { onboardingDetailsSchema } from '@muster/domain/onboarding/schemas';
import { useTranslation } from 'react-i18next';
import { sendWithUploads } from '../../services/media/attachments';
import { sendWrite } from '../../services/writes/send-write';
import { useServices } from '../app/useServices';
import { useProfile } from '../auth/useProfile';
import { useToast } from '../feedback/useToast';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useOnboardingFormContext } from './useOnboardingForm';

const { submitOnboarding } = onboardingEndpoints;

export function useSubmitOnboarding() {
  const { t } = useTranslation('onboarding');
  const services = useServices();
  const previous = useProfile();
  const showToast = useToast();

  return useFormSubmit(useOnboardingFormContext(), values =>
    sendWithUploads(services, 'id_doc', [values.idPhoto], async ([path]) => {
      // Parsing drops the form's own fields, and the rest of the profile.
      const body = onboardingDetailsSchema.parse({
        ...values,
        bank_account: values.bank_account || undefined,
        id_doc_path: path,
        previous,
      });
      const profile = await sendWrite(services, submitOnboarding, { body });
      services.offlineStore.updateData({ profile });
      showToast(t('sent'));
    }),
  );
}
