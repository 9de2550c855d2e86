import { useTranslation } from 'react-i18next';
import { TextButton } from '../../components/buttons/TextButton';
import { useDevice } from '../../hooks/app/useDevice';
import { useToast } from '../../hooks/feedback/useToast';

export function PrivacyPolicyLink() {
  const { t } = useTranslation('profile');
  const { privacyPolicyUrl: url, system } = useDevice();
  const showToast = useToast();
  if (!url) {
    return null;
  }

  const openPolicy = () =>
    system
      .openUrl(url)
      .catch(() => showToast(t('privacyPolicy.noBrowser', { url }), 'bad'));

  return (
    <TextButton
      label={t('privacyPolicy.label')}
      color="muted"
      onPress={openPolicy}
    />
  );
}
