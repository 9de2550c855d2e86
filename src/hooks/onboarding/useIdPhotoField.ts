import type { Attachment } from '@muster/domain/media/attachment';
import {
  ACCEPTED_MIME_TYPES,
  MAX_MEDIA_BYTES,
} from '@muster/domain/media/schemas';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/pickers';
import { hasStatus } from '../../services/http/api-error';
import {
  buildUploadQuery,
  importAttachment,
} from '../../services/media/attachments';
import { useServices } from '../app/useServices';
import { useHiddenFailureToast } from '../forms/useSaveToast';
import { useFilePicker } from '../media/useFilePicker';
import { useOnboardingFormContext } from './useOnboardingForm';

export function useIdPhotoField() {
  const { t } = useTranslation(['onboarding', 'common']);
  const services = useServices();
  const { files } = services.device;
  const showHiddenFailure = useHiddenFailureToast();
  const { control, getValues } = useOnboardingFormContext();
  const { field, fieldState } = useController({ control, name: 'idPhoto' });
  const [rejectionMessage, setRejectionMessage] = useState<string>();

  /** Drops `photo` if the server refuses it. After any other failure, Send uploads it. */
  async function uploadPhoto(photo: Attachment): Promise<void> {
    try {
      await services.queryClient.fetchQuery(
        buildUploadQuery(services, 'id_doc', photo),
      );
    } catch (error) {
      const isCurrent = getValues('idPhoto')?.path === photo.path;
      if (isCurrent && hasStatus(error, 413, 415)) {
        field.onChange(null);
        setRejectionMessage(
          t(
            hasStatus(error, 413)
              ? 'common:errors.image_too_large'
              : 'identity.damaged',
          ),
        );
        showHiddenFailure(error);
      }
    }
  }

  async function setPhoto([file]: PickedFile[]): Promise<void> {
    if (!file) {
      return;
    }
    const isAccepted =
      ACCEPTED_MIME_TYPES.id_doc.includes(file.mime) &&
      file.sizeBytes <= MAX_MEDIA_BYTES;
    setRejectionMessage(isAccepted ? undefined : t('identity.unsupported'));
    if (isAccepted) {
      const photo = await importAttachment(files, file);
      field.onChange(photo);
      void uploadPhoto(photo);
    }
    await files.deleteTemporaryFile(file.uri);
  }

  const picker = useFilePicker(1, setPhoto);

  return {
    photo: field.value,
    picker,
    errorMessage: picker.hasFailed
      ? t('identity.pickerFailed')
      : (rejectionMessage ?? fieldState.error?.message),
  };
}
