import { mediaEndpoints } from '@muster/domain/media/endpoints';
import { onboardingEndpoints } from '@muster/domain/onboarding/endpoints';
import type {
  IdPhoto,
  OnboardingValues,
} from '@muster/domain/onboarding/form-schema';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { sendWrite } from '../../services/writes/send-write';
import { useServices } from '../app/useServices';
import { useToast } from '../feedback/useToast';
import { useFormSubmit } from '../forms/useFormSubmit';
import { useOnboardingFormContext } from './useOnboardingForm';

export function useSubmitOnboarding() {
  const { t } = useTranslation('onboarding');
  const services = useServices();
  const { http, profile } = services;
  const showToast = useToast();
  const form = useOnboardingFormContext();
  const lastUpload = useRef<{ phonePath: string; serverPath: string }>(null);

  /** Uploads a photo once, so that the body of a retry is identical. */
  async function uploadPhoto(photo: IdPhoto): Promise<string> {
    if (photo.location === 'server') {
      return photo.path;
    }
    if (lastUpload.current?.phonePath !== photo.path) {
      const media = await http.upload(
        mediaEndpoints.uploadMedia,
        { kind: 'id_doc' },
        photo,
      );
      lastUpload.current = { phonePath: photo.path, serverPath: media.path };
    }
    return lastUpload.current.serverPath;
  }

  async function sendDetails(values: OnboardingValues) {
    return sendWrite(services, onboardingEndpoints.submitOnboarding, {
      body: {
        full_name: values.full_name,
        date_of_birth: values.date_of_birth,
        phone: values.phone,
        address: values.address,
        bank_account: values.bank_account || undefined,
        bank_code: values.bank_code,
        id_doc_path: await uploadPhoto(values.idPhoto),
      },
    });
  }

  return useFormSubmit(form, async values => {
    profile.setProfile(await sendDetails(values));
    showToast(t('sent'));
  });
}
