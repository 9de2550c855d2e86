import { onboardingEndpoints } from '@muster/domain/onboarding/endpoints';
import type { OnboardingValues } from '@muster/domain/onboarding/form-schema';
import { storedDetailsSchema } from '@muster/domain/onboarding/schemas';
import { useTranslation } from 'react-i18next';
import { sendWithUploads } from '../../services/media/attachments';
import { sendWrite } from '../../services/writes/send-write';
import { useServices } from '../app/useServices';
import { useProfile } from '../auth/useProfile';
import { useToast } from '../feedback/useToast';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useOnboardingFormContext } from './useOnboardingForm';

export function useSubmitOnboarding() {
  const { t } = useTranslation('onboarding');
  const services = useServices();
  const profile = useProfile();
  const showToast = useToast();

  function sendDetails(values: OnboardingValues) {
    return sendWithUploads(
      services,
      'id_doc',
      [values.idPhoto],
      ([path = '']) =>
        sendWrite(services, onboardingEndpoints.submitOnboarding, {
          body: {
            full_name: values.full_name,
            date_of_birth: values.date_of_birth,
            phone: values.phone,
            address: values.address,
            bank_account: values.bank_account || undefined,
            bank_code: values.bank_code,
            id_doc_path: path,
            previous: storedDetailsSchema.parse(profile),
          },
        }),
    );
  }

  return useFormSubmit(useOnboardingFormContext(), async values => {
    services.offlineStore.updateData({ profile: await sendDetails(values) });
    showToast(t('sent'));
  });
}
