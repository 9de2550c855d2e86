import {
  ACCEPTED_MIME_TYPES,
  MAX_MEDIA_BYTES,
} from '@muster/domain/media/schemas';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../device/pickers';
import { importAttachment } from '../../services/media/attachments';
import { useDevice } from '../app/useDevice';
import { useFilePicker } from '../media/useFilePicker';
import { useOnboardingFormContext } from './useOnboardingForm';

export function useIdPhotoField() {
  const { t } = useTranslation('onboarding');
  const { files } = useDevice();
  const { control, setError } = useOnboardingFormContext();
  const { field, fieldState } = useController({ control, name: 'idPhoto' });

  async function setPhoto([file]: PickedFile[]): Promise<void> {
    if (!file) {
      return;
    }
    const isAccepted =
      ACCEPTED_MIME_TYPES.id_doc.includes(file.mime) &&
      file.sizeBytes <= MAX_MEDIA_BYTES;
    if (isAccepted) {
      field.onChange(await importAttachment(files, file));
    } else {
      setError('idPhoto', { message: t('identity.unsupported') });
    }
    await files.deleteTemporaryFile(file.uri);
  }

  const picker = useFilePicker(1, setPhoto);

  return {
    photo: field.value,
    picker,
    errorMessage: picker.hasFailed
      ? t('identity.pickerFailed')
      : fieldState.error?.message,
  };
}
