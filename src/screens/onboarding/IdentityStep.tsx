import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { TextButton } from '../../components/buttons/TextButton';
import { Notice } from '../../components/feedback/Notice';
import { Field } from '../../components/fields/Field';
import { useIdPhotoField } from '../../hooks/onboarding/useIdPhotoField';
import { IdPhotoPreview } from './IdPhotoPreview';
import { InputStepScreen } from './InputStepScreen';

export function IdentityStep() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { photo, picker, errorMessage } = useIdPhotoField();

  return (
    <InputStepScreen step="identity">
      <Field hint={t('identity.hint')} errorMessage={errorMessage}>
        <IdPhotoPreview photo={photo} />
      </Field>
      {picker.isCameraDenied && (
        <Notice
          tone="waiting"
          message={t('identity.cameraDenied')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: picker.openSettings,
          }}
        />
      )}
      <Button
        variant="secondary"
        icon={Camera}
        label={t(photo ? 'identity.retake' : 'identity.take')}
        isDisabled={picker.isPicking}
        onPress={() => picker.pickFiles('camera')}
      />
      <TextButton
        icon={Images}
        label={t('identity.choose')}
        isDisabled={picker.isPicking}
        onPress={() => picker.pickFiles('library')}
      />
    </InputStepScreen>
  );
}
